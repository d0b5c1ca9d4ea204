import { addDays, auditFormSchema, dateOf, LIMITS } from "@tih/rules";
import { useWatch } from "react-hook-form";
import { DateRow } from "../../components/admin/DateRow.js";
import { DriversField, VehiclesField } from "../../components/admin/RosterPickers.js";
import { ChoiceField } from "../../components/form/ChoiceField.js";
import { DateTimeField } from "../../components/form/DateTimeField.js";
import { FormField } from "../../components/form/FormField.js";
import { Button } from "../../components/ui/Button.js";
import { ErrorNotice } from "../../components/ui/Notice.js";
import { Row } from "../../components/ui/Row.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { useAuditExport } from "../../hooks/admin/useReports.js";
import { useNow } from "../../hooks/useNow.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useTimezone } from "../../hooks/useSession.js";

const SCOPES = { fleet: "Whole fleet", drivers: "Drivers", vehicles: "Vehicles" };

const CONTENTS = "Each inspection with its defects, photos, repairs and signature";
const WITH_HOURS = `${CONTENTS}, then each driver's daily logs or punches.`;

const SIZE_LIMIT =
  `One report holds at most ${LIMITS.reportDays} days, ${LIMITS.reportInspections} inspections, ` +
  `${LIMITS.reportPhotos} photos and ${LIMITS.reportDriverDays} driver-days (drivers × days).`;

export function ReportsScreen() {
  const timezone = useTimezone();
  const today = dateOf(useNow(), timezone);
  const { progress, start, cancel } = useAuditExport();
  const form = useSchemaForm(
    auditFormSchema,
    { from: addDays(today, -6), to: today, scope: "fleet", drivers: [], vehicles: [] },
    start,
  );
  const scope = useWatch({ control: form.control, name: "scope" });

  const footer = (
    <>
      {progress && (
        <Row spread wrap>
          <Text role="status" variant="strong">
            {progress}
          </Text>
          <Button label="Cancel" look="plain" onPress={cancel} />
        </Row>
      )}
      <ErrorNotice error={form.error} />
      <Button
        label="Export PDF"
        icon="share-outline"
        busy={Boolean(progress)}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title="Reports" lead="menu" footer={footer}>
      <DateRow
        from={<FormField form={form} as={DateTimeField} mode="date" name="from" label="From" />}
        to={<FormField form={form} as={DateTimeField} mode="date" name="to" label="To" />}
      />
      <FormField
        form={form}
        as={ChoiceField}
        name="scope"
        label="Report on"
        choices={SCOPES}
        hint={scope === "vehicles" ? `${CONTENTS}.` : WITH_HOURS}
      />
      {scope === "drivers" && <FormField form={form} as={DriversField} name="drivers" />}
      {scope === "vehicles" && <FormField form={form} as={VehiclesField} name="vehicles" />}
      <Text variant="detail">{`Letter paper, with days and times in ${timezone}. ${SIZE_LIMIT}`}</Text>
    </Screen>
  );
}
