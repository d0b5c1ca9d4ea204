import { useNavigation } from "@react-navigation/native";
import { formatDateTime, timelineOf } from "@tih/rules";
import { useState } from "react";
import { View } from "react-native";
import { useTimezone } from "../../hooks/useSession.js";
import { themed, useColors } from "../../styles/theme.js";
import { asArrived, PhotosToCome } from "../admin/PhotosToCome.js";
import { PhotoStrip } from "../defect/PhotoStrip.js";
import { Button } from "../ui/Button.js";
import { LabelValue } from "../ui/Card.js";
import { Icon } from "../ui/Icon.js";
import { Fill } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";

/** The icon and tone of each kind of entry. */
export const MARKS = {
  report: { icon: "clipboard", tone: "neutral" },
  fixed_by_driver: { icon: "hammer", tone: "primary" },
  waiting: { icon: "hourglass", tone: "caution" },
  repaired: { icon: "build", tone: "good" },
  no_repair_needed: { icon: "checkmark", tone: "good" },
  reopened: { icon: "arrow-undo", tone: "danger" },
};

const SHOWN_AT_FIRST = 20;

/** An entry that came from this device has its photos here, and no addresses for them yet. */
export const withPhotosAtHand = (entry) => (entry.photoUris ? asArrived(entry) : entry);

function Entry({ entry, isLast }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const timezone = useTimezone();
  const { kind, at, title, by, note, fields, remark, defectId, photoIds, inspectionId } = entry;
  const { tint, ink } = useColors()[MARKS[kind].tone];
  const author = by && `${kind === "report" ? "Reported" : "Entered"} by ${by}`;
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.mark, { backgroundColor: tint }]}>
          <Icon name={MARKS[kind].icon} size={18} color={ink} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <Fill style={[styles.body, isLast && styles.last]}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail">
          {[formatDateTime(at, timezone), author].filter(Boolean).join(" · ")}
        </Text>
        {note ? <Text>{kind === "report" ? `Note: ${note}` : note}</Text> : null}
        {fields.map(([label, value]) => (
          <LabelValue key={label} label={label} value={value} />
        ))}
        {remark ? <Text tone="caution">{remark}</Text> : null}
        {photoIds.length > 0 && <PhotoStrip defect={{ ...entry, id: defectId }} />}
        {entry.photoUris && <PhotosToCome defect={entry} />}
        {inspectionId && (
          <Touch
            style={styles.link}
            onPress={() => navigation.navigate("Inspection", { id: inspectionId })}
          >
            <Text variant="label" tone="primary">
              Open the report
            </Text>
          </Touch>
        )}
      </Fill>
    </View>
  );
}

/** A history's reports and actions, oldest first. A long one starts with its latest. */
export function Timeline({ history }) {
  const entries = timelineOf(history, useTimezone());
  const [skipped, setSkipped] = useState(Math.max(0, entries.length - SHOWN_AT_FIRST));
  const shown = entries.slice(skipped).map(withPhotosAtHand);
  return (
    <>
      {skipped > 0 && (
        <Button label={`Show ${skipped} earlier`} look="outline" onPress={() => setSkipped(0)} />
      )}
      <View role="list">
        {shown.map((entry, index) => (
          <Entry key={entry.id} entry={entry} isLast={index === shown.length - 1} />
        ))}
      </View>
    </>
  );
}

const useStyles = themed((colors) => ({
  entry: { flexDirection: "row", gap: 12 },
  rail: { alignItems: "center" },
  mark: { width: 32, height: 32, borderRadius: 16, alignItems: "center", justifyContent: "center" },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  body: { gap: 4, paddingTop: 4, paddingBottom: 14 },
  last: { paddingBottom: 0 },
  link: { alignSelf: "flex-start", justifyContent: "center", marginVertical: -8 },
}));
