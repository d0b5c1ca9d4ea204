import { defectProblem, findItem, sectionsFor, unitsForItem, unusedDescriptions } from "@tih/rules";
import { useState } from "react";
import { useDraft, useDraftActions } from "../../hooks/useDraft.js";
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
  const item = findItem(items, draft.editing.itemCode);
  const defect = draft.defects.find(({ id }) => id === draft.editing.id);

  function add(toItem, description) {
    const units = unitsForItem(toItem, draft.units);
    const vehicleId = units.length === 1 ? units[0].id : null;
    actions.addDefect({ itemCode: toItem.code, defectId: description.id, vehicleId });
  }

  if (!item) {
    const sections = sectionsFor(items, draft.units);
    const goTo = ({ item: found, description }) => {
      actions.set({ section: sections.findIndex(({ name }) => name === found.section) });
      const isNew = unusedDescriptions(draft, found).includes(description);
      return isNew ? add(found, description) : actions.edit(found.code);
    };
    return (
      <Sheet list title="Find a defect" onClose={actions.stopEditing}>
        <DefectFinder items={sections.flatMap((section) => section.items)} onPick={goTo} />
      </Sheet>
    );
  }

  if (!defect || repicking) {
    const pick = (description) => {
      setRepicking(false);
      if (defect) actions.changeDefect(defect.id, { defectId: description.id });
      else add(item, description);
    };
    const close = () => (repicking ? setRepicking(false) : actions.stopEditing());
    return (
      <Sheet flush title={item.title} detail="What is wrong?" onClose={close}>
        <DescriptionList descriptions={unusedDescriptions(draft, item, defect)} onPick={pick} />
      </Sheet>
    );
  }

  const problem = defectProblem(defect, items, draft.units);
  const save = () => (problem ? setTriedToSave(true) : actions.stopEditing());
  const remove = () => actions.removeDefect(defect.id);
  return (
    <Sheet
      title={item.title}
      onClose={actions.stopEditing}
      footer={<DefectFooter saveLabel="Save defect" onSave={save} onRemove={remove} />}
    >
      <DefectForm
        slot={SLOT}
        item={item}
        defect={defect}
        units={unitsForItem(item, draft.units)}
        problem={triedToSave ? problem : null}
        onChangeDescription={() => setRepicking(true)}
      />
    </Sheet>
  );
}
