import { resultLines } from "@tih/rules";
import { useChecklistOf } from "../../hooks/useInspections.js";
import { Card } from "../ui/Card.js";
import { Fill, Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

/** Each item of a signed report with its answer. */
export function ResultList({ inspection }) {
  const items = useChecklistOf(inspection);
  return (
    <Card title="Items inspected">
      {resultLines(inspection, items).map(({ code, title, ok, answer }) => (
        <Row key={code}>
          <Fill>
            <Text>{`${code}. ${title}`}</Text>
          </Fill>
          <Text variant="strong" tone={ok ? undefined : "danger"}>
            {answer}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
