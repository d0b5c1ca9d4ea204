import { useMutation } from "@tanstack/react-query";
import { IMPORT_TOO_LARGE, LIMITS, MINUTE_MS } from "@tih/rules";
import { useState } from "react";
import { pickRosterFile } from "../../device/index.js";
import { useServerChange, useServerRequest } from "./useServer.js";

// The server hashes a password for each new driver.
const TIMEOUT_MS = 4 * MINUTE_MS;

/**
 * An import of "vehicles" or "drivers". `result` is the server's last word on `source`: a preview,
 * or what it saved. Each action resolves nothing, and leaves its failure in `error`.
 */
export function useImport(kind) {
  const ask = useServerRequest();
  const change = useServerChange();
  const [{ source, result }, setState] = useState({});
  const {
    mutate: run,
    isPending: busy,
    error,
    reset,
  } = useMutation({ mutationFn: (step) => step() });

  async function send(next, dryRun) {
    const { name, ...data } = next;
    const call = dryRun ? ask : change;
    const reply = await call("post", `/imports/${kind}`, { ...data, dryRun }, TIMEOUT_MS);
    setState({ source: next, result: reply });
  }
  const preview = (next) => send(next, true);

  async function chooseFile() {
    const picked = await pickRosterFile();
    if (!picked) return;
    if (picked.size > LIMITS.importBytes) throw new Error(IMPORT_TOO_LARGE);
    await preview({ name: picked.name, file: await picked.base64() });
  }

  function withAnswer(answer) {
    const isOther = ({ field, typed }) => field !== answer.field || typed !== answer.typed;
    return { ...source, answers: [...(source.answers ?? []).filter(isOther), answer] };
  }

  return {
    source,
    result,
    busy,
    error,
    chooseFile: () => run(chooseFile),
    paste: (text) => run(() => preview({ name: "Pasted rows", text })),
    chooseColumn: (field, column) =>
      run(() => preview({ ...source, columns: { ...source.columns, [field]: column } })),
    answer: (answer) => run(() => preview(withAnswer(answer))),
    save: () => run(() => send(source, false)),
    startOver() {
      reset();
      setState({});
    },
  };
}
