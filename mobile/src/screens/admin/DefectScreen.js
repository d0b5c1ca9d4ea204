import { repairSchema, unitName, unitPlate } from "@tih/rules";
import { useState } from "react";
import { FormSheet } from "../../components/sheet/FormSheet.js";
import { LoadState } from "../../components/admin/LoadState.js";
import { asArrived, PhotosToCome } from "../../components/admin/PhotosToCome.js";
import { DefectLine } from "../../components/defect/DefectLine.js";
import { FormField } from "../../components/form/FormField.js";
import { Button } from "../../components/ui/Button.js";
import { Card, LabelValue } from "../../components/ui/Card.js";
import { Notice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { useDefect } from "../../hooks/admin/useDefects.js";
import { useMarkRepaired, useQueuedRepair } from "../../hooks/admin/useRepairs.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

function RepairSheet({ defect, onClose }) {
  const markRepaired = useMarkRepaired(defect);
  const form = useSchemaForm(
    repairSchema,
    { state: "repaired", repairNote: "" },
    async (repair) => {
      await markRepaired(repair);
      onClose();
    },
  );
  return (
    <FormSheet
      queued
      title="Mark repaired"
      detail={`${unitName(defect.unit)}: ${defect.text}`}
      saveLabel="Save repair"
      form={form}
      error={form.error}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="repairNote"
        label="Repair note"
        hint="What was done, and by whom. It goes on the record and cannot be changed."
        multiline
      />
    </FormSheet>
  );
}

function QueuedRepair({ repair: { status, repairNote, lastError, sendAgain } }) {
  if (status === "sent") return <Notice tone="good" title="Repair sent" text={repairNote} />;
  if (status === "refused") {
    return (
      <Notice tone="danger" title="Repair refused: the defect is still open" text={lastError}>
        <Button label="Send again" look="outline" tone="danger" onPress={sendAgain} />
      </Notice>
    );
  }
  return (
    <Notice
      icon="time"
      title="Repair waiting to send"
      text={`Saved on this device. Drivers see the defect until it is sent. Note: ${repairNote}`}
    />
  );
}

/** One alert, with each report of it. `params.defect` is its row, which serves when offline. */
export function DefectScreen({ navigation, route: { params } }) {
  const query = useDefect(params.defect.id);
  const defect = query.data ?? params.defect;
  const queued = useQueuedRepair(defect.id);
  const [repairing, setRepairing] = useState(false);
  const isOpen = defect.state === "open";
  return (
    <Screen
      title={unitName(defect.unit)}
      footer={
        isOpen &&
        !queued && <Button label="Mark repaired" icon="build" onPress={() => setRepairing(true)} />
      }
    >
      {isOpen && queued && <QueuedRepair repair={queued} />}
      <LoadState query={query} hasContent />
      {(defect.reports ?? [defect]).map(asArrived).map((report) => (
        <Card key={report.id}>
          <DefectLine timed defect={report}>
            <PhotosToCome defect={report} />
          </DefectLine>
          <LabelValue label="Plate" value={unitPlate(report.unit)} />
          {report.inspectionId && (
            <>
              <LabelValue label="Reported by" value={report.driverName} />
              <Button
                label="Open the report"
                icon="clipboard-outline"
                look="outline"
                onPress={() => navigation.navigate("Inspection", { id: report.inspectionId })}
              />
            </>
          )}
        </Card>
      ))}
      {repairing && <RepairSheet defect={defect} onClose={() => setRepairing(false)} />}
    </Screen>
  );
}
