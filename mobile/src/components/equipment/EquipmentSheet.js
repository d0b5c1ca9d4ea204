import { useMutation } from "@tanstack/react-query";
import { EQUIPMENT_PARTS, isPowerUnit, unitName } from "@tih/rules";
import { useState } from "react";
import { useUnitEquipment } from "../../hooks/useEquipment.js";
import { FormFooter } from "../form/FormFooter.js";
import { Sheet } from "../sheet/Sheet.js";
import { ErrorNotice, Notice } from "../ui/Notice.js";
import { EquipmentFields } from "./EquipmentFields.js";
import { EquipmentView, UnitPicture } from "./EquipmentView.js";
import { PictureChoices } from "./PictureChoices.js";

/**
 * Asks what a unit is fitted with: a picture first, then whatever differs from it. `odometerUnit` is
 * what the driver said with the reading. `onSaved` may give the open sheet another unit.
 */
export function EquipmentSheet({ unit, odometerUnit, onClose, onSaved = onClose }) {
  const stored = useUnitEquipment(unit);
  const [steps, setSteps] = useState({});
  const { edited, repicking } = steps[unit.id] ?? {};
  const setStep = (step) => setSteps({ [unit.id]: step });
  const edit = (changed) => setStep({ edited: changed });
  const equipment = edited ?? stored.equipment;
  const saving = useMutation({ mutationFn: stored.save, onSuccess: () => onSaved() });
  const sheet = { title: unitName(unit), onClose };
  const justSaid = !stored.equipment && isPowerUnit(unit) ? odometerUnit : undefined;

  // Every step renders the same Sheet: iOS cannot present one modal while it dismisses another.
  if (!stored.mayChange) {
    return (
      <Sheet {...sheet} detail="What is fitted">
        <EquipmentView unit={{ ...unit, equipment: stored.equipment }} />
        <Notice text="Your admin set this, so tell them if it is wrong. You can still answer any item yourself on today's report." />
      </Sheet>
    );
  }

  if (!equipment || repicking) {
    const pick = (picture) =>
      edit({ ...picture, odometerUnit: justSaid ?? (equipment ?? picture).odometerUnit });
    return (
      <Sheet {...sheet} detail="Which is it most like? You can adjust it next.">
        <PictureChoices type={unit.type} onPick={pick} />
      </Sheet>
    );
  }

  const parts = EQUIPMENT_PARTS[unit.type].filter((part) => part !== "odometerUnit" || !justSaid);
  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <FormFooter
        cancelLabel="Other picture"
        saveLabel="Save equipment"
        busy={saving.isPending}
        onCancel={() => setStep({ edited, repicking: true })}
        onSave={() => saving.mutate(equipment)}
      />
    </>
  );
  return (
    <Sheet
      {...sheet}
      step="adjust"
      detail="Change what differs. Every driver gets this."
      footer={footer}
    >
      <UnitPicture unit={{ ...unit, equipment }} />
      <EquipmentFields type={unit.type} parts={parts} value={equipment} onChange={edit} />
    </Sheet>
  );
}
