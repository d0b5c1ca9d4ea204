import {
  ACTION_KINDS,
  dateTimeFields,
  odometerDoubt,
  odometerReadings,
  plural,
  positionWords,
  repairFormSchema,
  SEVERITY_LABELS,
  spotWords,
} from "@tih/rules";
import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { answering } from "../../hooks/admin/useDefects.js";
import { useDefectActions } from "../../hooks/useDefectActions.js";
import { useUnitEquipment } from "../../hooks/useEquipment.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useTimezone } from "../../hooks/useSession.js";
import { useVehicles } from "../../hooks/useUnits.js";
import { ChoiceField } from "../form/ChoiceField.js";
import { DateTimeField } from "../form/DateTimeField.js";
import { Field } from "../form/Field.js";
import { FieldRow } from "../form/FieldRow.js";
import { FormField } from "../form/FormField.js";
import { Question } from "../form/Question.js";
import { FormSheet } from "../sheet/FormSheet.js";
import { ListRow } from "../ui/ListRow.js";
import { Text } from "../ui/Text.js";
import { PhotosField } from "./NoteSheet.js";

const OUTCOMES = {
  repaired: ACTION_KINDS.repaired.label,
  no_repair_needed: ACTION_KINDS.no_repair_needed.label,
};

function detailOf({ severity, itemTitle, position, history: { reports } }) {
  const what = [SEVERITY_LABELS[severity], itemTitle, positionWords(position)];
  const notes = new Set(reports.map(({ note }) => note));
  return [[...what, plural(reports.length, "report")].filter(Boolean).join(" · "), ...notes]
    .filter(Boolean)
    .join("\n");
}

const OtherDefects = ({ others, value, onChange }) => (
  <Field label="Also close on this unit">
    {others.map((other) => {
      const chosen = value.includes(other.id);
      return (
        <ListRow
          key={other.id}
          role="checkbox"
          aria-checked={chosen}
          title={other.text}
          detail={detailOf(other)}
          icon={chosen ? "checkbox" : "square-outline"}
          style={{ paddingHorizontal: 0 }}
          onPress={() =>
            onChange(chosen ? value.filter((id) => id !== other.id) : [...value, other.id])
          }
        />
      );
    })}
  </Field>
);

const WorkFields = ({ form, odometerUnit }) => (
  <>
    <Text variant="detail">The rest is optional. An auditor looks for each of these.</Text>
    <FormField form={form} name="doneBy" label="Work done by" autoCapitalize="words" />
    <FieldRow>
      <FormField form={form} as={DateTimeField} mode="date" name="date" label="Date" />
      <FormField form={form} as={DateTimeField} mode="time" name="time" label="Time" />
    </FieldRow>
    <FormField
      form={form}
      name="odometer"
      label={`Odometer (${odometerUnit})`}
      inputMode="numeric"
    />
    <FormField form={form} name="parts" label="Parts" />
    <FormField
      form={form}
      name="workOrder"
      label="Work order or invoice number"
      autoCorrect={false}
    />
  </>
);

/**
 * Closes the reports of `seen`, and those of the unit's `others` alerts that are ticked. Both are
 * taken as they were when the sheet opened: nothing that arrives behind it is closed.
 * `children` go above the form.
 */
export function RepairSheet({ defect, onClose, children, ...props }) {
  const [{ seen, others }] = useState(props);
  const { add, now } = useDefectActions();
  const timezone = useTimezone();
  const odometerUnit = useUnitEquipment(defect.unit).equipment?.odometerUnit ?? "km";
  const [opened] = useState(() => dateTimeFields(now(), timezone));
  const blank = { note: "", doneBy: "", odometer: "", parts: "", workOrder: "" };
  const vehicle = useVehicles().find(({ id }) => id === defect.vehicleId) ?? defect.unit;
  const [doubted, setDoubted] = useState(null);
  const confirmedKm = useRef(null);

  async function save({ alsoIds, ...record }) {
    const also = others.filter(({ id }) => alsoIds.includes(id)).map(({ history }) => history);
    await add(defect, { ...record, ...answering([seen, ...also]) });
    onClose();
  }
  const form = useSchemaForm(
    repairFormSchema({ timezone, now, odometerUnit, reports: seen.reports, opened }),
    { kind: "repaired", ...blank, ...opened, photoIds: [], alsoIds: [] },
    (typed) => {
      const doubt =
        Number.isInteger(typed.odometerKm) &&
        typed.odometerKm !== confirmedKm.current &&
        odometerDoubt(typed.odometerKm, odometerReadings([], vehicle), now(), odometerUnit);
      return doubt ? setDoubted({ doubt, km: typed.odometerKm }) : save(typed);
    },
  );
  function confirmReading() {
    confirmedKm.current = doubted.km;
    setDoubted(null);
    form.submit();
  }
  const question = doubted && (
    <Question
      text={doubted.doubt}
      keepLabel="Change it"
      confirmLabel="It is right"
      tone="primary"
      onKeep={() => setDoubted(null)}
      onConfirm={confirmReading}
    />
  );
  const wasRepaired = useWatch({ control: form.control, name: "kind" }) === "repaired";
  return (
    <FormSheet
      queued
      title="Close the defect"
      detail={`${spotWords(defect)}: ${defect.text}`}
      saveLabel={wasRepaired ? "Save repair" : "Close defect"}
      form={form}
      error={form.error}
      question={question}
      onClose={onClose}
    >
      {children}
      <FormField form={form} as={ChoiceField} name="kind" label="Outcome" choices={OUTCOMES} />
      <FormField
        form={form}
        name="note"
        label={wasRepaired ? "Repair note" : "Why no repair is needed"}
        hint={`${wasRepaired ? "What was done" : "Such as a mistake or the wrong unit"}. It goes on the record and cannot be changed.`}
        multiline
      />
      {others.length > 0 && (
        <FormField form={form} as={OtherDefects} name="alsoIds" others={others} />
      )}
      {wasRepaired && <WorkFields form={form} odometerUnit={odometerUnit} />}
      <PhotosField form={form} />
    </FormSheet>
  );
}
