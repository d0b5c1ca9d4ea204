import { defectPlace, onRosterUnit, repairLine, unitName, unitPlate } from "@tih/rules";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Actions } from "../../components/admin/Actions.js";
import { LoadState } from "../../components/admin/LoadState.js";
import {
  ArrivedNotice,
  ClosedMeanwhileNotice,
  OneTapNotice,
  UnsentNotice,
} from "../../components/alert/HistoryNotices.js";
import { LargePhoto, usePhotosOf } from "../../components/alert/LargePhotos.js";
import { NoteSheet } from "../../components/alert/NoteSheet.js";
import { RepairSheet } from "../../components/alert/RepairSheet.js";
import { Timeline } from "../../components/alert/Timeline.js";
import { DefectSpot } from "../../components/defect/DefectSpot.js";
import { Badge, SeverityBadge } from "../../components/ui/Badge.js";
import { Card } from "../../components/ui/Card.js";
import { Row, Stack } from "../../components/ui/Row.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { answering, useDefectHistory, useSeenHistory } from "../../hooks/admin/useDefects.js";
import { useHasSidebar } from "../../hooks/useHasSidebar.js";
import { useTimezone } from "../../hooks/useSession.js";
import { useVehicles } from "../../hooks/useUnits.js";

function Summary({ defect, alert }) {
  const timezone = useTimezone();
  const isOpen = alert.state === "open";
  const lastClosed = alert.reports.find(({ repairedAt }) => repairedAt === alert.closedAt);
  return (
    <Card>
      <Row wrap>
        <SeverityBadge severity={defect.severity} />
        <Badge quiet tone={isOpen ? "neutral" : "good"} label={isOpen ? "Open" : "Closed"} />
      </Row>
      <Stack gap={2}>
        <Text variant="heading">{defect.text}</Text>
        <Text variant="detail">{defectPlace(defect)}</Text>
        <Text variant="detail">Plate {unitPlate(defect.unit)}</Text>
      </Stack>
      {isOpen && defect.warning ? <Text tone="caution">{defect.warning}</Text> : null}
      {!isOpen && <Text tone="good">{repairLine(lastClosed, timezone)}</Text>}
      <DefectSpot defect={defect} />
    </Card>
  );
}

// By state, the buttons and the sheet that each opens.
const BUTTONS = {
  open: {
    waiting: { label: "Waiting", icon: "hourglass-outline", look: "outline" },
    closing: { label: "Mark repaired", icon: "build" },
  },
  repaired: { reopened: { label: "Reopen", icon: "arrow-undo", look: "outline" } },
};

function Alert({ id, query, history, alerts }) {
  const { seen, news, acknowledge } = useSeenHistory(history, !query.isFetching);
  const photos = usePhotosOf(history);
  const photosBeside = useHasSidebar() && photos.length > 0;
  const [sheet, setSheet] = useState(null);
  const asked = history.reports.find((report) => report.id === id);
  const defect = onRosterUnit(asked, useVehicles());
  const hasNews = news.reports.length + news.actions.length > 0;
  const others = alerts.filter(
    ({ vehicleId, history: { alert } }) =>
      vehicleId === defect.vehicleId && alert.state === "open" && alert.fault !== defect.fault,
  );
  const buttons = Object.entries(BUTTONS[history.alert.state]).map(([name, button]) => ({
    ...button,
    onPress: () => setSheet(name),
  }));
  const sheetProps = { defect, onClose: () => setSheet(null) };
  return (
    <Screen
      wide={photosBeside}
      title={unitName(defect.unit)}
      footer={<Actions buttons={buttons} />}
    >
      {hasNews && <ArrivedNotice news={news} onRead={acknowledge} />}
      {history.unsent.map((action) => (
        <UnsentNotice key={action.id} action={action} />
      ))}
      <LoadState query={query} hasContent />
      <View style={photosBeside && styles.columns}>
        <Stack gap={12} style={photosBeside && styles.column}>
          <Summary defect={defect} alert={history.alert} />
          {!hasNews && <OneTapNotice defect={defect} history={history} />}
          <Card>
            <Timeline history={history} />
          </Card>
        </Stack>
        {photosBeside && (
          <Stack gap={12} style={styles.column}>
            {photos.map((photo) => (
              <LargePhoto key={photo.photoId} photo={photo} />
            ))}
          </Stack>
        )}
      </View>
      {sheet === "closing" && (
        <RepairSheet {...sheetProps} seen={seen} others={others}>
          <ClosedMeanwhileNotice history={history} />
        </RepairSheet>
      )}
      {sheet && sheet !== "closing" && (
        <NoteSheet {...sheetProps} kind={sheet} fields={answering([history])} />
      )}
    </Screen>
  );
}

/** One alert with its timeline. `params.id` is the id of any of its reports. */
export function DefectScreen({ route: { params } }) {
  const { query, history, alerts } = useDefectHistory(params.id);
  if (history) return <Alert key={params.id} id={params.id} {...{ query, history, alerts }} />;
  return (
    <Screen title="Defect">
      <LoadState query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
  column: { flex: 1, minWidth: 0 },
});
