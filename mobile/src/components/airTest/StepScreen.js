import { AIR_TEST, airTestOf } from "@tih/rules";
import { useDraft } from "../../hooks/useDraft.js";
import { Button, ButtonRow, share } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Notice } from "../ui/Notice.js";
import { Fill, Row } from "../ui/Row.js";
import { Screen } from "../ui/Screen.js";
import { Text } from "../ui/Text.js";

/**
 * One step of the air-brake test. `value` is its reading so far, and `onNext` is to keep it. A
 * timer's `action`, as a Button's props, is the main button until the timer has run.
 */
export function StepScreen({ step, timer, instructions, value, action, onNext, children }) {
  const { name, number, count, trailers, onForget } = step;
  const { title, limit, isPast, words } = AIR_TEST[name];
  const kept = useDraft("inspection", (draft) => airTestOf(draft)?.[name]);
  const hasValue = value !== undefined;
  const fails = hasValue && isPast(value, trailers);
  const onward = number < count ? "Next step" : "Finish test";
  return (
    <Screen
      title={title}
      detail={`Air-brake test, step ${number} of ${count}`}
      footer={
        <>
          {hasValue && (
            <Text role="alert" variant="strong" tone={fails ? "danger" : "good"}>
              {`${words(value)}: ${fails ? "past" : "within"} the limit`}
            </Text>
          )}
          <ButtonRow>
            <Button
              label={fails ? "Record the defect" : onward}
              look={action && !fails ? "outline" : "filled"}
              style={[!action && share, { minHeight: 64 }]}
              onPress={onNext}
            />
            {action && <Button {...action} style={[share, { minHeight: 64 }]} />}
          </ButtonRow>
        </>
      }
    >
      <Notice icon="speedometer" title={limit(trailers)} />
      {timer}
      {instructions && (
        <Card style={{ gap: 6 }}>
          {instructions.map((instruction, index) => (
            <Row key={instruction} style={{ alignItems: "flex-start" }}>
              <Text variant="strong" tone="primary">{`${index + 1}.`}</Text>
              <Fill>
                <Text>{instruction}</Text>
              </Fill>
            </Row>
          ))}
        </Card>
      )}
      {children && <Card>{children}</Card>}
      {kept !== undefined && (
        <Notice tone="neutral" title={`On your report: ${words(kept)}`}>
          <Button label="Remove this reading" look="outline" tone="neutral" onPress={onForget} />
        </Notice>
      )}
    </Screen>
  );
}
