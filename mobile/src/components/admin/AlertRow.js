import { useNavigation } from "@react-navigation/native";
import {
  ACTION_KINDS,
  confirmationOf,
  defectPlace,
  formatDateTime,
  isClosing,
  positionWords,
  unitName,
} from "@tih/rules";
import { View } from "react-native";
import { fixToConfirm } from "../../hooks/admin/useDefects.js";
import { useHasSidebar } from "../../hooks/useHasSidebar.js";
import { useTimezone } from "../../hooks/useSession.js";
import { themed } from "../../styles/theme.js";
import { CloseButton } from "../alert/CloseButton.js";
import { MARKS } from "../alert/Timeline.js";
import { Badge, DoNotOperateBadge, SeverityBadge } from "../ui/Badge.js";
import { ListRow } from "../ui/ListRow.js";
import { Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { CellText } from "./Table.js";

// An alert in a list. An open one is from `useOpenAlerts` and has its `history`; a closed one is an
// item of GET /defects.

const WHOLE_LINE = { width: "100%" };

export function useOpenAlert() {
  const navigation = useNavigation();
  return ({ id }) => navigation.navigate("Defect", { id });
}

const progressOf = (alert) => (alert.history?.alert ?? alert).progress;

function standingOf(alert) {
  const { unsent = [], beforeRepair } = alert.history ?? {};
  const closing = unsent.filter(isClosing).pop();
  if (closing?.send.refused)
    return { label: "Repair refused", icon: "alert-circle", tone: "danger" };
  if (closing) return { label: "Repair waiting to send", icon: "time" };
  const { kind } = progressOf(alert) ?? {};
  if (kind) return { label: ACTION_KINDS[kind].label, ...MARKS[kind] };
  return beforeRepair && { label: "Dated before its repair", icon: "time", tone: "caution" };
}

function Badges({ alert }) {
  const times = alert.history?.reports.length ?? alert.timesReported;
  const standing = standingOf(alert);
  return (
    <>
      <SeverityBadge severity={alert.severity} />
      {times > 1 && <Badge quiet label={`Reported ${times} times`} />}
      {standing && <Badge quiet {...standing} />}
    </>
  );
}

function useFound(alert) {
  const { driverName } = alert.history?.reports.find(({ id }) => id === alert.id) ?? alert;
  return [formatDateTime(alert.foundAt, useTimezone()), driverName].filter(Boolean);
}

const Found = ({ alert }) => <Text variant="detail">{useFound(alert).join("\n")}</Text>;

/** For "Something else", this is all that says what is wrong. */
const DriversNote = ({ alert: { note } }) =>
  note ? <Text variant="detail" numberOfLines={2} style={WHOLE_LINE}>{`“${note}”`}</Text> : null;

/** The last note on an alert, and for a driver's fix the button that confirms it. */
function LastWord({ alert, style }) {
  const timezone = useTimezone();
  const { note, at } = progressOf(alert) ?? {};
  const fix = alert.history && fixToConfirm(alert.history);
  if (!note) return null;
  return (
    <Stack style={style}>
      <Text variant="detail" numberOfLines={fix ? undefined : 2}>
        {`${fix ? fix.authorName : formatDateTime(at, timezone)}: ${note}`}
      </Text>
      {fix && (
        <CloseButton
          key={fix.id}
          label="Confirm the fix"
          aria-label={`Confirm the fix on ${unitName(alert.unit)}`}
          defect={alert}
          seen={alert.history}
          closing={confirmationOf(fix)}
        />
      )}
    </Stack>
  );
}

export const ALERT_COLUMNS = [
  { title: "Defect", share: 3, cell: (alert) => alert.text },
  { title: "Unit", share: 1.3, cell: (alert) => unitName(alert.unit) },
  {
    title: "Item",
    share: 2.5,
    cell: (alert) => (
      <>
        <CellText>
          {[alert.itemTitle, positionWords(alert.position)].filter(Boolean).join(", ")}
        </CellText>
        <DriversNote alert={alert} />
      </>
    ),
  },
  { title: "Found", share: 2, cell: (alert) => <Found alert={alert} /> },
  {
    title: "Status",
    share: 3,
    cell: (alert) => (
      <>
        <Badges alert={alert} />
        <LastWord alert={alert} style={WHOLE_LINE} />
      </>
    ),
  },
];

/** `flush` leaves out the side padding, for a row inside a card. */
export function AlertRow({ alert, flush }) {
  const styles = useStyles();
  const open = useOpenAlert();
  return (
    <View style={[styles.alert, !flush && styles.padded]}>
      <ListRow
        title={alert.text}
        detail={`${defectPlace(alert)}\n${useFound(alert).join(" · ")}`}
        badges={
          <>
            <DriversNote alert={alert} />
            <Badges alert={alert} />
          </>
        }
        style={styles.row}
        onPress={() => open(alert)}
      />
      <LastWord alert={alert} style={styles.lastWord} />
    </View>
  );
}

const GROUP_TITLES = { fixes: "Drivers' fixes to confirm", others: "Other open defects" };

/** The heading above the first alert of a run of `groupAlerts`. */
export function GroupHeading({ group: { kind, unit, isDown } = {} }) {
  const styles = useStyles();
  const inTable = useHasSidebar();
  const title = unit ? unitName(unit) : GROUP_TITLES[kind];
  if (!title) return null;
  return (
    <View role={inTable ? "row" : undefined} style={styles.heading}>
      <Row wrap role={inTable ? "cell" : undefined}>
        <Text variant="heading">{title}</Text>
        {isDown && <DoNotOperateBadge />}
      </Row>
    </View>
  );
}

const useStyles = themed((colors) => ({
  alert: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  padded: { paddingHorizontal: 16 },
  row: { paddingHorizontal: 0, borderBottomWidth: 0 },
  lastWord: { marginTop: -4, paddingBottom: 12 },
  heading: {
    paddingHorizontal: 16,
    paddingTop: 14,
    paddingBottom: 8,
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
