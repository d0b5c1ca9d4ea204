import {
  canAdd,
  defectProblem,
  findItem,
  onlyUnitWith,
  sectionsFor,
  unitsForItem,
} from "@tih/rules";
import { useState } from "react";
import { useDraft, useDraftActions } from "../../hooks/useDraft.js";
import { useEquipped } from "../../hooks/useEquipment.js";
import { Sheet } from "../sheet/Sheet.js";
import { DefectFinder } from "./DefectFinder.js";
import { DefectFooter } from "./DefectFooter.js";
import { DefectForm } from "./DefectForm.js";
import { DescriptionList } from "./DescriptionList.js";

const SLOT = "inspection";

/** Defect Detail for the checklist. It is open for as long as the draft says so. */
export function DefectSheet({ items }) {
  const isOpen = useDraft(SLOT, (draft) => Boolean(draft.editing));
  return isOpen ? <OpenSheet items={items} /> : null;
}

// Every step renders the same Sheet: iOS cannot present one modal while it dismisses another.
function OpenSheet({ items }) {
  const draft = useDraft(SLOT);
  const actions = useDraftActions(SLOT);
  const [repicking, setRepicking] = useState(false);
  const [triedToSave, setTriedToSave] = useState(false);
  const rig = useEquipped(draft.units);
  const defect = draft.defects.find(({ id }) => id === draft.editing.id);
  const item = findItem(items, (defect ?? draft.editing).itemCode);

  if (!item) {
    const sections = sectionsFor(items, draft.units);
    const goTo = ({ item: found, description }) => {
      actions.set({ section: sections.findIndex(({ name }) => name === found.section) });
      if (!description || !canAdd(draft, found, description)) return actions.edit(found.code);
      const vehicleId = onlyUnitWith(found, rig);
      actions.addDefect({ itemCode: found.code, defectId: description.id, vehicleId });
    };
    return (
      <Sheet list title="Find a defect" onClose={actions.stopEditing}>
        <DefectFinder
          items={sections.flatMap((section) => section.items)}
          units={rig}
          onPick={goTo}
        />
      </Sheet>
    );
  }

  const about = { slot: SLOT, item, defect, units: unitsForItem(item, draft.units) };
  if (!defect || repicking) {
    const pick = (fields) => {
      setRepicking(false);
      if (defect) actions.changeDefect(defect.id, fields);
      else actions.addDefect(fields);
    };
    const close = () => (repicking ? setRepicking(false) : actions.stopEditing());
    return (
      <Sheet flush title={item.title} detail="What is wrong?" onClose={close}>
        <DescriptionList {...about} onPick={pick} />
      </Sheet>
    );
  }

  const problem = defectProblem(defect, items, draft.units);
  const save = () => (problem ? setTriedToSave(true) : actions.stopEditing());
  const remove = () => actions.removeDefect(defect.id);
  return (
    <Sheet
      step="form"
      title={item.title}
      onClose={actions.stopEditing}
      footer={<DefectFooter saveLabel="Save defect" onSave={save} onRemove={remove} />}
    >
      <DefectForm
        {...about}
        problem={triedToSave ? problem : null}
        onChangeDescription={() => setRepicking(true)}
      />
    </Sheet>
  );
}
