import { defectProblem, describeDefect, plural, spotWords } from "@tih/rules";
import { useDraftActions } from "../../hooks/useDraft.js";
import { RADIUS, themed } from "../../styles/theme.js";
import { SeverityBadge } from "../ui/Badge.js";
import { ListRow } from "../ui/ListRow.js";
import { Text } from "../ui/Text.js";

/** A defect on today's report, under its item. A tap opens it to be changed or removed. */
export function DraftDefectRow({ item, units, defect }) {
  const styles = useStyles();
  const actions = useDraftActions("inspection");
  const { text, severity, unit, note, photoIds } = describeDefect(defect, [item], units);
  const problem = defectProblem(defect, [item], units);
  const details = [
    spotWords({ unit: units.length > 1 && unit, position: defect.position }),
    defect.continuesDefectId && "Still there",
    photoIds.length > 0 && plural(photoIds.length, "photo"),
    note,
  ];
  return (
    <ListRow
      title={text}
      detail={details.filter(Boolean).join(" · ")}
      badges={
        <>
          <SeverityBadge severity={severity} />
          {problem && (
            <Text variant="label" tone="danger">
              Not finished. {problem.message}
            </Text>
          )}
        </>
      }
      icon="create-outline"
      style={styles.row}
      onPress={() => actions.edit(item.code, defect.id)}
    />
  );
}

const useStyles = themed((colors) => ({
  row: {
    paddingHorizontal: 10,
    borderBottomWidth: 0,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
