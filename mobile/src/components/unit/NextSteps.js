import { useNavigation } from "@react-navigation/native";
import { isPowerUnit, unitName } from "@tih/rules";
import { useReportsToTakeOver } from "../../hooks/useTakeOver.js";
import { Button, ButtonRow, share } from "../ui/Button.js";

const TALL = [share, { minHeight: 64 }];

/** Home's main buttons. The one that is filled is what the driver has to do next, if anything. */
export function NextSteps({ hasDraft, standings }) {
  const navigation = useNavigation();
  const offerFor = useReportsToTakeOver();
  const uncovered = standings.filter(({ minutesLeft }) => minutesLeft === 0).map((it) => it.unit);
  const isPowerCovered = standings.some((it) => isPowerUnit(it.unit) && it.minutesLeft > 0);
  const [unit] = hasDraft ? [] : uncovered;
  // A truck's own walk-around does for its trailers too.
  const [label, screen] =
    (unit && offerFor(unit) && ["Take over", "TakeOver"]) ||
    (unit && isPowerCovered && ["Inspect", "StartInspection"]) ||
    [];
  return (
    <ButtonRow>
      <Button
        label={hasDraft ? "Resume Inspection" : "Start Inspection"}
        icon={label ? null : "clipboard"}
        look={hasDraft || !(label || isPowerCovered) ? "filled" : "outline"}
        style={TALL}
        onPress={() => navigation.navigate(hasDraft ? "Checklist" : "StartInspection")}
      />
      {label && (
        <Button
          label={label}
          detail={unitName(unit)}
          style={TALL}
          onPress={() => navigation.navigate(screen, { unit })}
        />
      )}
    </ButtonRow>
  );
}
