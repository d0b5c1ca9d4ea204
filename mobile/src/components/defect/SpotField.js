import { sideOf, spotWords } from "@tih/rules";
import { Button } from "../ui/Button.js";
import { Icon } from "../ui/Icon.js";
import { Fill, Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { LampPicker } from "./LampPicker.js";
import { WheelPicker } from "./WheelPicker.js";

/**
 * Where a defect is, as `{vehicleId, position}`. It asks while `position` is undefined, and a
 * driver who skips the question makes it null. `kind` is a `spotKind`.
 */
export function SpotField({ item, kind, units, others, value: { vehicleId, position }, onChange }) {
  const part = kind === "lamp" ? "lamp" : "wheel";
  const ask = () => onChange({ vehicleId, position: undefined });

  if (position === null) {
    return <Button look="outline" icon="locate" label={`Say which ${part}`} onPress={ask} />;
  }
  if (position) {
    const unit = units.find(({ id }) => id === vehicleId);
    return (
      <Row>
        <Icon name="locate" tone="primary" />
        <Fill>
          <Text variant="strong">{spotWords({ unit, position })}</Text>
        </Fill>
        <Button look="plain" label="Change" aria-label={`Change ${part}`} onPress={ask} />
      </Row>
    );
  }
  const picker = { units, others, onPick: onChange };
  return (
    <Stack>
      <Row>
        <Fill>
          <Text variant="strong">{kind === "lamp" ? "Which lamp?" : "Tap the wheel"}</Text>
          <Text variant="detail">Left is the driver’s side.</Text>
        </Fill>
        <Button look="plain" label="Skip" onPress={() => onChange({ vehicleId, position: null })} />
      </Row>
      {kind === "lamp" ? (
        <LampPicker item={item} {...picker} />
      ) : (
        <WheelPicker kind={kind} side={sideOf(item)} {...picker} />
      )}
    </Stack>
  );
}
