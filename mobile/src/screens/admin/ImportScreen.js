import { LIMITS, plural } from "@tih/rules";
import { useState } from "react";
import { Actions } from "../../components/admin/Actions.js";
import {
  ImportColumns,
  ImportQuestions,
  ImportRows,
} from "../../components/admin/ImportPreview.js";
import { ImportSlips } from "../../components/admin/ImportSlips.js";
import { TextField } from "../../components/form/TextField.js";
import { ErrorNotice, Notice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { useImport } from "../../hooks/admin/useImport.js";

const KINDS = {
  vehicles: {
    noun: "vehicle",
    needs:
      "Each vehicle needs a unit number, plate, VIN and type. Plates are Ontario's unless a column says otherwise.",
    example: "Unit number, Plate, VIN, Type",
  },
  drivers: {
    noun: "driver",
    needs:
      "Each driver needs a name and an e-mail address. Licence number, home terminal, log mode and cycle may be left out: the defaults are a logbook on cycle 1.",
    example: "Name, E-mail, Licence number",
  },
};

function Outcome({ noun, name, result: { counts, problems, saved } }) {
  const already = `${counts.existing} already there`;
  if (saved)
    return (
      <Notice
        tone="good"
        title={`${plural(counts.new, noun)} added`}
        text={counts.existing > 0 && `${already}.`}
      />
    );
  if (problems.length > 0)
    return <Notice tone="caution" title={name} text="Choose the columns that are marked below." />;
  const title = `${name}: ${counts.new} new, ${already}, ${counts.refused} refused`;
  if (counts.refused > 0) {
    return (
      <Notice
        tone="danger"
        title={title}
        text="Nothing is saved while a row is refused. Answer any questions below, or correct the rows and start over."
      />
    );
  }
  return (
    <Notice
      title={title}
      text={counts.new > 0 ? "Nothing is saved yet." : "There is nothing to add."}
    />
  );
}

function ImportScreen({ kind, navigation }) {
  const { noun, needs, example } = KINDS[kind];
  const { source, result, busy, error, ...actions } = useImport(kind);
  const [text, setText] = useState("");
  const isFinished =
    result &&
    (result.saved || (result.rows.length > 0 && result.counts.existing === result.rows.length));

  function buttons() {
    const other = { look: "outline", held: busy };
    if (isFinished) return [{ ...other, label: "Done", onPress: () => navigation.goBack() }];
    if (!result) {
      return [
        { ...other, label: "Choose file", icon: "document-outline", onPress: actions.chooseFile },
        { label: "Preview", busy, disabled: !text.trim(), onPress: () => actions.paste(text) },
      ];
    }
    const disabled = result.counts.refused + result.problems.length > 0;
    return [
      { ...other, label: "Start over", onPress: actions.startOver },
      { label: `Add ${plural(result.counts.new, noun)}`, busy, disabled, onPress: actions.save },
    ];
  }

  return (
    <Screen
      wide
      title={`Import ${kind}`}
      footer={
        <>
          <ErrorNotice error={error} />
          <Actions buttons={buttons()} />
        </>
      }
    >
      {result ? (
        <>
          <Outcome noun={noun} name={source.name} result={result} />
          {isFinished ? (
            <ImportSlips rows={result.rows} />
          ) : (
            <>
              <ImportColumns kind={kind} result={result} onChoose={actions.chooseColumn} />
              <ImportQuestions
                kind={kind}
                questions={result.questions}
                answers={source.answers}
                onAnswer={actions.answer}
              />
            </>
          )}
          {!result.saved && <ImportRows kind={kind} rows={result.rows} />}
        </>
      ) : (
        <>
          <Text>{`Choose a CSV file, or copy the rows from a spreadsheet with their headings. ${needs}`}</Text>
          <TextField
            multiline
            label="Paste rows"
            hint={`You see what becomes of each row before anything is saved. At most ${LIMITS.importRows[kind].toLocaleString("en-CA")} ${kind} and ${LIMITS.importBytes / 2 ** 20} MB.`}
            placeholder={example}
            autoCapitalize="none"
            autoCorrect={false}
            scrollEnabled
            style={{ height: 240 }}
            value={text}
            onChange={setText}
          />
        </>
      )}
    </Screen>
  );
}

export const ImportVehiclesScreen = (props) => <ImportScreen kind="vehicles" {...props} />;

export const ImportDriversScreen = (props) => <ImportScreen kind="drivers" {...props} />;
