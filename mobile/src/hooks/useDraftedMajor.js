import { checklistFor, defectsOn, describeDefect, hasMajor } from "@tih/rules";
import { useDraft } from "./useDraft.js";
import { useEditionOf } from "./useInspections.js";

/** Whether a draft holds a major defect that is, or may yet be put, on one of these units. */
export function useDraftedMajor(units) {
  const editionOf = useEditionOf();
  const holdsOne = (draft) =>
    draft.defects.some((drafted) => {
      const items = checklistFor(editionOf(draft), draft.units);
      const defect = describeDefect(drafted, items, draft.units);
      return hasMajor([defect]) && (!defect.unit || defectsOn([defect], units).length > 0);
    });
  const inInspection = useDraft("inspection", holdsOne);
  return useDraft("road", holdsOne) || inInspection;
}
