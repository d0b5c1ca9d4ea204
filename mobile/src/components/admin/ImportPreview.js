import { CYCLE_NAMES, fateLabel, LOG_MODE_LABELS, ROSTER_FIELDS, rosterLine } from "@tih/rules";
import { useState } from "react";
import { useHasSidebar } from "../../hooks/useHasSidebar.js";
import { ChoiceField } from "../form/ChoiceField.js";
import { FieldRow } from "../form/FieldRow.js";
import { PickerField } from "../form/PickerField.js";
import { Badge } from "../ui/Badge.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { Table } from "./Table.js";
import { TYPE_LABELS } from "./VehicleSheet.js";

const CHOICES = { type: TYPE_LABELS, logMode: LOG_MODE_LABELS, cycle: CYCLE_NAMES };
const FATE_TONES = { new: "good", existing: "neutral", refused: "danger" };
const NO_COLUMN = { key: "none", title: "None" };
const QUESTIONS_SHOWN = 20;
const ROWS_AT_ONCE = 100;

/** Which column each field is read from. */
export function ImportColumns({ kind, result: { headings, columns, problems }, onChoose }) {
  const options = headings.map((heading, column) => ({
    key: String(column),
    title: heading || `Column ${column + 1}`,
  }));
  return (
    <Card title="Columns">
      <FieldRow least={140}>
        {Object.entries(ROSTER_FIELDS[kind]).map(([field, { label }]) => (
          <PickerField
            key={field}
            label={label}
            options={[NO_COLUMN, ...options]}
            value={String(columns[field] ?? NO_COLUMN.key)}
            error={problems.find((problem) => problem.field === field)?.message}
            onChange={(key) => onChoose(field, key === NO_COLUMN.key ? null : Number(key))}
          />
        ))}
      </FieldRow>
    </Card>
  );
}

/** Asks once about each value that could mean more than one thing. */
export function ImportQuestions({ kind, questions, answers = [], onAnswer }) {
  if (questions.length === 0) return null;
  return (
    <Card title="What do these mean?">
      {questions.slice(0, QUESTIONS_SHOWN).map(({ field, typed }) => (
        <ChoiceField
          key={`${field} ${typed}`}
          label={`${ROSTER_FIELDS[kind][field].label} ${typed ? `“${typed}”` : "not given"}`}
          choices={CHOICES[field]}
          value={answers.find((it) => it.field === field && it.typed === typed)?.choice}
          onChange={(choice) => onAnswer({ field, typed, choice })}
        />
      ))}
    </Card>
  );
}

const inWords = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [field, CHOICES[field]?.[value] ?? value]),
  );

const Fate = ({ row: { fate, remarks } }) => (
  <>
    <Badge quiet tone={FATE_TONES[fate]} label={fateLabel(fate)} />
    {remarks.length > 0 && (
      <Text variant="detail" tone={fate === "refused" ? "danger" : undefined}>
        {remarks.join(" ")}
      </Text>
    )}
  </>
);

const columnsFor = (kind) => [
  { title: "Line", share: 0.4, cell: (row) => String(row.line) },
  ...Object.entries(ROSTER_FIELDS[kind])
    .filter(([field]) => !["firstName", "lastName"].includes(field))
    .map(([field, { label }]) => ({
      title: label,
      share: ["vin", "email"].includes(field) ? 1.7 : 1,
      cell: (row) => inWords(row.fields)[field],
    })),
  { title: "Result", share: 1.8, cell: (row) => <Fate row={row} /> },
];

/** Each row's fate, with those that need a look first. */
export function ImportRows({ kind, rows }) {
  const [count, setCount] = useState(ROWS_AT_ONCE);
  const atDesk = useHasSidebar();
  const need = ({ fate, remarks }) => (fate === "refused" ? 2 : Math.min(remarks.length, 1));
  const shown = [...rows].sort((a, b) => need(b) - need(a) || a.line - b.line).slice(0, count);
  if (rows.length === 0) return null;
  return (
    <>
      {atDesk ? (
        <Table label="Rows" columns={columnsFor(kind)} items={shown} keyOf={(row) => row.line} />
      ) : (
        shown.map((row) => (
          <Card key={row.line}>
            <Text>{`Line ${row.line}: ${rosterLine(kind, inWords(row.fields))}`}</Text>
            <Row wrap>
              <Fate row={row} />
            </Row>
          </Card>
        ))
      )}
      {rows.length > count && (
        <Button
          label="Show more"
          detail={`${rows.length - count} more rows`}
          look="plain"
          onPress={() => setCount(count + ROWS_AT_ONCE)}
        />
      )}
    </>
  );
}
