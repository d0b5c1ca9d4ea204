import { Button, share } from "../ui/Button.js";

/** `sharing` is from a hook in useShare.js. */
export const ShareButton = ({ sharing }) => (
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
