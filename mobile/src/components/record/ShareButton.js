import { useShareReports } from "../../hooks/useShareReports.js";
import { Button, share } from "../ui/Button.js";

export function ShareButton({ model }) {
  const sharing = useShareReports(model);
  return (
    <Button
      label="Share as PDF"
      detail={sharing.error && `That failed: ${sharing.error.message}`}
      icon="share-outline"
      look="outline"
      tone={sharing.isError ? "danger" : "primary"}
      busy={sharing.isPending}
      style={share}
      onPress={() => sharing.mutate()}
    />
  );
}
