import { useMutation } from "@tanstack/react-query";
import { operatingNotices } from "@tih/rules";
import { call } from "../../device/index.js";
import { useSession } from "../../hooks/useSession.js";
import { TextDispatchButton } from "../alert/TextDispatchButton.js";
import { Button } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";
import { Text } from "../ui/Text.js";

/** `notices` come from the rules. */
export const Notices = ({ notices }) =>
  notices.map((notice) => <Notice key={notice.title} {...notice} />);

/** What these open defects forbid: all driving, or driving under some condition. */
export const OperatingNotices = ({ defects }) => <Notices notices={operatingNotices(defects)} />;

/** Nobody may be watching the dashboard, and the record may be waiting in the queue. */
export function ReportNowNotice({ defects }) {
  const { dispatchPhone } = useSession().fleet;
  const calling = useMutation({ mutationFn: () => call(dispatchPhone) });
  return (
    <Notice
      tone="caution"
      icon="call"
      title="Report the defect to your operator now"
      text="Phone it in: this record may not be read right away."
    >
      {dispatchPhone ? (
        <Button
          label="Call dispatch"
          detail={dispatchPhone}
          tone="caution"
          onPress={() => calling.mutate()}
        />
      ) : null}
      <TextDispatchButton defects={defects} />
      {calling.isError && (
        <Text tone="caution">This device cannot make calls. Use another phone.</Text>
      )}
    </Notice>
  );
}
