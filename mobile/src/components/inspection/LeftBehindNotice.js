import { leftBehindOf, plural, unitName } from "@tih/rules";
import { Notice } from "../ui/Notice.js";

/** Says what becomes of the defects that were found on a trailer before it was dropped. */
export function LeftBehindNotice({ draft }) {
  const defects = leftBehindOf(draft);
  if (defects.length === 0) return null;
  const names = [...new Set(defects.map(({ unit }) => unitName(unit)))].join(" and ");
  return (
    <Notice
      tone="caution"
      title={`${plural(defects.length, "defect")} on ${names}, now dropped`}
      text="Your fleet gets this when you sign. Phone it in now, before someone else hooks up."
    />
  );
}
