import { NO_DEFECTS, reportFields, SIGNED_STATEMENT } from "@tih/rules";
import { useTimezone } from "../../hooks/useSession.js";
import { DefectList } from "../defect/DefectList.js";
import { Card, LabelValue } from "../ui/Card.js";
import { Notice } from "../ui/Notice.js";
import { Text } from "../ui/Text.js";
import { SignatureImage } from "./SignatureImage.js";

/**
 * A signed report with every field that the law asks for, then what was found after it. Read-only.
 * `extraFields` are more `[label, value]` pairs; `below` renders something under each defect.
 */
export function ReportView({ inspection, large, localOnly, extraFields = [], below }) {
  const timezone = useTimezone();
  const { defects, laterDefects, remarks, signature, driverName } = inspection;
  const lines = { large, localOnly, below };
  return (
    <>
      <Card title="Daily inspection report">
        {[...reportFields(inspection, timezone), ...extraFields].map(([label, value], index) => (
          <LabelValue key={index} large={large} label={label} value={value} />
        ))}
        {remarks ? <LabelValue large={large} label="Remarks" value={remarks} /> : null}
      </Card>
      {defects.length === 0 && <Notice tone="good" loud={large} title={NO_DEFECTS} />}
      <DefectList title="Defects" defects={defects} {...lines} />
      <Card title="Signed statement">
        <Text variant={large ? "large" : "body"}>{SIGNED_STATEMENT}</Text>
        <SignatureImage signature={signature} name={driverName} />
        <Text variant={large ? "large" : "strong"}>{driverName}</Text>
      </Card>
      <DefectList timed title="Found after signing" defects={laterDefects} {...lines} />
    </>
  );
}
