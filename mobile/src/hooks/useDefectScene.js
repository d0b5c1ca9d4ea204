import { defectsOn, describeDefect } from "@tih/rules";
import { useDraft } from "./useDraft.js";
import { useEquipped } from "./useEquipment.js";
import { useChecklistOf } from "./useInspections.js";
import { useOpenDefects } from "./useOpenDefects.js";

/**
 * What surrounds a defect that is being written: the `draft`, its checklist `items`, the `rig` with
 * its equipment, and the `others` that are open or in the draft.
 */
export function useDefectScene(slot, defect) {
  const draft = useDraft(slot);
  const items = useChecklistOf(draft);
  const rig = useEquipped(draft.units);
  const drafted = draft.defects
    .filter(({ id }) => id !== defect?.id)
    .map((other) => describeDefect(other, items, rig));
  const open = defectsOn(useOpenDefects(), rig).filter(
    ({ id }) => id !== defect?.continuesDefectId,
  );
  const inRig = (units) => rig.filter((unit) => units.some(({ id }) => id === unit.id));
  return { draft, items, rig, others: [...drafted, ...open], inRig };
}
