import { SCHEDULES, SEVERITY_LABELS } from "@tih/rules";
import { Sheet } from "../sheet/Sheet.js";
import { Notice } from "../ui/Notice.js";
import { Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

export function ScheduleSheet({ schedule, onClose }) {
  const { title, parts } = SCHEDULES[schedule];
  return (
    <Sheet title={title} detail="Summary by Part" onClose={onClose}>
      <Notice text="This is a plain-language summary, not the official wording. Keep the official schedule in the cab." />
      {parts.map(({ part, name, defects }) => (
        <Stack key={part}>
          <Text variant="large">{`Part ${part}. ${name}`}</Text>
          {defects.map(({ id, severity, text }) => (
            <Text key={id}>
              <Text variant="strong" tone={severity === "major" ? "danger" : "caution"}>
                {SEVERITY_LABELS[severity]}:
              </Text>{" "}
              {text}
            </Text>
          ))}
        </Stack>
      ))}
    </Sheet>
  );
}
