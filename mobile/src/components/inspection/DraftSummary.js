import { useNavigation } from "@react-navigation/native";
import { airTestSummary, formatOdometer, KIND_LABELS, openDefectsOf, unitName } from "@tih/rules";
import { DefectSummaryBadge } from "../record/InspectionRow.js";
import { Badge } from "../ui/Badge.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Fill, Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

/** What is about to be signed, in counts. `defects` are the draft's, described. */
export function DraftSummary({ draft, defects }) {
  const navigation = useNavigation();
  const { units, kind, odometerKm, location, marks } = draft;
  const count = (answer) => Object.values(marks).filter((mark) => mark?.answer === answer).length;
  const readings = airTestSummary(draft);
  const details = [KIND_LABELS[kind], odometerKm !== null && formatOdometer(draft), location];
  return (
    <Card style={{ gap: 6, paddingVertical: 10 }}>
      <Row wrap>
        <Fill style={{ flexBasis: 170, flexGrow: 1 }}>
          <Text variant="heading">{units.map(unitName).join(" + ")}</Text>
          <Text variant="detail">{details.filter(Boolean).join(" · ")}</Text>
        </Fill>
        <Button
          label="Change"
          aria-label="Change odometer, place or kind"
          look="plain"
          onPress={() => navigation.navigate("StartInspection", { amend: true })}
        />
      </Row>
      <Row wrap>
        <Badge quiet label={`${count("ok")} OK`} />
        {count("absent") > 0 && <Badge quiet label={`${count("absent")} not fitted or carried`} />}
        {defects.length === 0 && openDefectsOf(draft).length > 0 ? (
          <Badge quiet label="No new defects" />
        ) : (
          <DefectSummaryBadge defects={defects} />
        )}
      </Row>
      {readings ? <Text variant="detail">{`Air-brake test: ${readings}`}</Text> : null}
    </Card>
  );
}
