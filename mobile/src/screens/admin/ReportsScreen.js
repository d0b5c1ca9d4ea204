import { useMutation } from "@tanstack/react-query";
import { addDays, auditFormSchema, auditPeriod, dateOf, partContents } from "@tih/rules";
import { useWatch } from "react-hook-form";
import { Actions } from "../../components/admin/Actions.js";
import { DriversField, VehiclesField } from "../../components/admin/RosterPickers.js";
import { ChoiceField } from "../../components/form/ChoiceField.js";
import { DateTimeField } from "../../components/form/DateTimeField.js";
import { FieldRow } from "../../components/form/FieldRow.js";
import { FormField } from "../../components/form/FormField.js";
import { Button, ButtonRow, share } from "../../components/ui/Button.js";
import { Card } from "../../components/ui/Card.js";
import { ListRow } from "../../components/ui/ListRow.js";
import { ErrorNotice, Notice } from "../../components/ui/Notice.js";
import { Row, Stack } from "../../components/ui/Row.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { auditQueryOf, useAuditExport } from "../../hooks/admin/useReports.js";
import { useNow } from "../../hooks/useNow.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useTimezone } from "../../hooks/useSession.js";

const SCOPES = { fleet: "Whole fleet", drivers: "Drivers", vehicles: "Vehicles" };

const TABLES = {
  inspections: "Inspections",
  defects: "Defects",
  hours: "Daily hours",
  exceptions: "Exceptions",
};

const CONTENTS =
  "Each inspection with its photos and signature, the defects and repairs, and the exceptions";
const WITH_HOURS = `${CONTENTS}. Then each driver's daily logs or punches.`;

const Parts = ({ plan: { parts, made }, onExport }) => (
  <Card title="Parts">
    <Stack gap={0}>
      {parts.map((part, at) => (
        <ListRow
          key={at}
          title={`Part ${at + 1}${made.includes(at) ? ", exported" : ""}`}
          detail={partContents(part)}
          icon={made.includes(at) ? "checkmark-circle" : "share-outline"}
          style={{ paddingHorizontal: 0 }}
          onPress={() => onExport(at)}
        />
      ))}
    </Stack>
  </Card>
);

export function ReportsScreen() {
  const timezone = useTimezone();
  const today = dateOf(useNow(), timezone);
  const { progress, plan: lastPlan, cancel, ...exporter } = useAuditExport();
  const form = useSchemaForm(
    auditFormSchema,
    { from: addDays(today, -6), to: today, scope: "fleet", drivers: [], vehicles: [], table: null },
    ({ table, ...choice }) =>
      table
        ? exporter.exportTable(table, auditQueryOf(choice))
        : exporter.exportPdf(auditQueryOf(choice)),
  );
  const partExport = useMutation({ mutationFn: exporter.exportPart });
  const choice = useWatch({ control: form.control });
  const { scope } = choice;
  const plan = JSON.stringify(lastPlan?.query) === JSON.stringify(auditQueryOf(choice)) && lastPlan;
  const nextPart = plan ? plan.parts.findIndex((_, at) => !plan.made.includes(at)) : -1;

  function submit(table) {
    partExport.reset();
    form.setValue("table", table);
    form.submit();
  }
  function chooseAuditPeriod() {
    for (const [name, date] of Object.entries(auditPeriod(today))) {
      form.setValue(name, date, { shouldValidate: true });
    }
  }

  const main =
    nextPart < 0
      ? { label: "Export PDF", onPress: () => submit(null) }
      : {
          label: `Export part ${nextPart + 1} of ${plan.parts.length}`,
          onPress: () => partExport.mutate(nextPart),
        };
  const footer = (
    <>
      {progress ? (
        <Row spread wrap>
          <Text role="status" variant="strong">
            {progress}
          </Text>
          <Button label="Cancel" look="plain" onPress={cancel} />
        </Row>
      ) : (
        plan && (
          <Notice
            tone={nextPart < 0 ? "good" : "primary"}
            text={
              nextPart < 0
                ? `All ${plan.parts.length} parts are exported.`
                : `This report comes as ${plan.parts.length} numbered PDFs, one at a time.`
            }
          />
        )
      )}
      <ErrorNotice error={form.error ?? (plan && partExport.error)} />
      <Actions buttons={[{ ...main, icon: "share-outline", busy: Boolean(progress) }]} />
    </>
  );
  return (
    <Screen title="Reports" lead="menu" footer={footer}>
      <FieldRow>
        <FormField form={form} as={DateTimeField} mode="date" name="from" label="From" />
        <FormField form={form} as={DateTimeField} mode="date" name="to" label="To" />
      </FieldRow>
      <Button label="Use the last 6 months" look="plain" onPress={chooseAuditPeriod} />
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
      {plan && <Parts plan={plan} onExport={partExport.mutate} />}
      <Card title="Tables for a spreadsheet">
        <ButtonRow>
          {Object.entries(TABLES).map(([name, label]) => (
            <Button
              key={name}
              label={`${label} CSV`}
              look="outline"
              style={share}
              disabled={name === "hours" && scope === "vehicles"}
              held={Boolean(progress)}
              onPress={() => submit(name)}
            />
          ))}
        </ButtonRow>
      </Card>
      <Text variant="detail">{`Letter paper, with days and times in ${timezone}. A large report is split into numbered PDFs.`}</Text>
    </Screen>
  );
}
