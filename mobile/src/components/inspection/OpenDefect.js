import { DO_NOT_OPERATE, unitName } from "@tih/rules";
import { View } from "react-native";
import { useDraftActions } from "../../hooks/useDraft.js";
import { RADIUS, themed } from "../../styles/theme.js";
import { DefectProgress, FixedItButton } from "../alert/FixedItButton.js";
import { DefectLine } from "../defect/DefectLine.js";
import { Button, ButtonRow, share } from "../ui/Button.js";
import { Text } from "../ui/Text.js";

const whyStillOpen = ({ severity, unit }) =>
  severity === "major"
    ? `${unitName(unit)} stays flagged "${DO_NOT_OPERATE}". Only your admin can close a defect, so phone them before you drive.`
    : "It stays open until your admin closes it.";

/** A defect from an earlier report, which the driver must answer before its item counts. */
export function OpenDefect({ defect }) {
  const styles = useStyles();
  const actions = useDraftActions("inspection");
  const answer = (label, onPress) => ({
    label,
    "aria-label": `${label}: ${defect.text}`,
    look: "outline",
    style: share,
    onPress: () => onPress(defect),
  });
  return (
    <View style={styles.box}>
      <Text variant="label">Open from an earlier report</Text>
      <DefectLine timed defect={defect} />
      <DefectProgress defect={defect} />
      {defect.notThereNow && (
        <Text
          role="alert"
          variant="label"
          tone={defect.severity === "major" ? "danger" : "caution"}
        >
          Not there now. {whyStillOpen(defect)}
        </Text>
      )}
      <ButtonRow>
        <Button {...answer("Still there", actions.stillThere)} tone="caution" />
        {!defect.notThereNow && (
          <Button {...answer("Not there now", actions.notThereNow)} tone="neutral" />
        )}
        {defect.notThereNow && <FixedItButton defects={[defect]} style={share} />}
      </ButtonRow>
    </View>
  );
}

const useStyles = themed((colors) => ({
  box: { padding: 10, gap: 8, borderRadius: RADIUS.control, backgroundColor: colors.background },
}));
