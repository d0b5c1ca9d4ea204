import { useNavigation } from "@react-navigation/native";
import { isPowerUnit, unitName } from "@tih/rules";
import { useWindowDimensions } from "react-native";
import { scalable } from "../../device/index.js";
import { useReportsToTakeOver } from "../../hooks/useTakeOver.js";
import { RoadsideButton } from "../account/RoadsideButton.js";
import { ReportDefectButton } from "../defect/ReportDefectButton.js";
import { Button, ButtonRow, share } from "../ui/Button.js";

// Room for the longest word, "Inspection", at the usual text size.
const LEAST_WIDTH = 106;

/** Home's footer. With large text a button's words wrap before its row does, so that Home keeps its room. */
export function HomeButtons({ hasDraft, standings }) {
  const half = [share, { flexBasis: scalable(LEAST_WIDTH * useWindowDimensions().fontScale) }];
  return (
    <>
      <ButtonRow>
        <ReportDefectButton style={half} />
        <RoadsideButton icon={null} style={half} />
      </ButtonRow>
      <NextSteps hasDraft={hasDraft} standings={standings} style={[half, { minHeight: 64 }]} />
    </>
  );
}

/** The button that is filled is what the driver has to do next, if anything. */
function NextSteps({ hasDraft, standings, style }) {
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
        style={style}
        onPress={() => navigation.navigate(hasDraft ? "Checklist" : "StartInspection")}
      />
      {label && (
        <Button
          label={label}
          detail={unitName(unit)}
          style={style}
          onPress={() => navigation.navigate(screen, { unit })}
        />
      )}
    </ButtonRow>
  );
}
