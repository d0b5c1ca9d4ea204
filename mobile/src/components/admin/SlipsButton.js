import { useMutation } from "@tanstack/react-query";
import { SLIPS_TITLE, slipsHtml } from "@tih/rules";
import { sharePdf } from "../../device/index.js";
import { useSession } from "../../hooks/useSession.js";
import { Button } from "../ui/Button.js";
import { ErrorNotice } from "../ui/Notice.js";

/** Prints a sign-in slip for each of `people`, who are `{name, email, temporaryPassword}`. */
export function SlipsButton({ people, look, onPrinted }) {
  const { server: address, fleet } = useSession();
  const printing = useMutation({
    mutationFn: () => sharePdf(slipsHtml(people, { address, fleetName: fleet.name }), SLIPS_TITLE),
    onSuccess: onPrinted,
  });
  return (
    <>
      <ErrorNotice error={printing.error} />
      <Button
        label={people.length === 1 ? "Print sign-in slip" : "Print sign-in slips"}
        icon="print-outline"
        look={look}
        busy={printing.isPending}
        onPress={() => printing.mutate()}
      />
    </>
  );
}
