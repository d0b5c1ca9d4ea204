import { useMutation } from "@tanstack/react-query";
import { DO_NOT_OPERATE, MUST_NOT_OPERATE, unitName } from "@tih/rules";
import { call } from "../../device/index.js";
import { useSession } from "../../hooks/useSession.js";
import { Button } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";
import { Text } from "../ui/Text.js";

const unitNames = (defects) => [...new Set(defects.map(({ unit }) => unitName(unit)))].join(", ");

/** What these open defects forbid: all driving, or driving under some condition. */
export function OperatingNotices({ defects }) {
  const majors = defects.filter((defect) => defect.severity === "major" && defect.unit);
  const warnings = new Set(defects.map((defect) => defect.warning).filter(Boolean));
  return (
    <>
      {majors.length > 0 && (
        <Notice
          loud
          tone="danger"
          icon="hand-left"
          title={MUST_NOT_OPERATE}
          text={`${DO_NOT_OPERATE}: major defect on ${unitNames(majors)}.`}
        />
      )}
      {[...warnings].map((warning) => (
        <Notice
          key={warning}
          tone="caution"
          title={warning}
          text={unitNames(defects.filter((defect) => defect.unit && defect.warning === warning))}
        />
      ))}
    </>
  );
}

/** Nobody may be watching the dashboard, and the record may be waiting in the queue. */
export function ReportNowNotice() {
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
      {calling.isError && (
        <Text tone="caution">This device cannot make calls. Use another phone.</Text>
      )}
    </Notice>
  );
}
