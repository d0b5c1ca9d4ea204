import {
  customerTrailer,
  customerTrailerSchema,
  DO_NOT_OPERATE,
  hasAnyOf,
  isPowerUnit,
  isTrailer,
  RuleError,
  toUnit,
  unitKeywords,
  unitName,
  unitPlate,
} from "@tih/rules";
import { useEffect, useMemo, useState } from "react";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";
import { useSync } from "../../hooks/useSync.js";
import { useVehicles } from "../../hooks/useUnits.js";
import { FormField } from "../form/FormField.js";
import { FormFooter } from "../form/FormFooter.js";
import { JurisdictionField } from "../form/PickerField.js";
import { SearchList } from "../sheet/SearchSheet.js";
import { Sheet } from "../sheet/Sheet.js";
import { DoNotOperateBadge } from "../ui/Badge.js";
import { Button } from "../ui/Button.js";

export const NO_VEHICLES = "Ask your admin to add a vehicle.";

/** A function that makes a unit's line in a picker, with its flag. */
export function useUnitOption() {
  const defects = useOpenDefects();
  const isFlagged = useMemo(
    () => hasAnyOf(defects.filter((defect) => defect.severity === "major")),
    [defects],
  );
  return (unit) => ({
    key: unit.id,
    title: unitName(unit),
    detail: unitPlate(unit),
    keywords: unitKeywords(unit),
    ...(isFlagged(unit) && {
      badges: <DoNotOperateBadge />,
      badgeText: DO_NOT_OPERATE,
    }),
  });
}

const NONE_LEFT = {
  trailers: "The fleet has no other trailer.",
  power: "The fleet has no other truck or bus.",
};

/**
 * Picks a unit of the fleet, or a customer's trailer by its plate. `only` is "trailers" or "power",
 * and `except` are already taken.
 */
export function UnitSheet({ title, only, except = [], onPick, onClose }) {
  const vehicles = useVehicles();
  const unitOption = useUnitOption();
  const [typingPlate, setTypingPlate] = useState(false);
  const { refresh } = useSync();
  // Someone may have flagged or inspected a unit since the last download.
  useEffect(() => void refresh(), [refresh]);
  const isTaken = ({ id }) => except.some((unit) => unit.id === id);
  const pick = (unit) => {
    onClose();
    if (!isTaken(unit)) onPick(unit);
  };
  const form = useSchemaForm(customerTrailerSchema, { plate: "", jurisdiction: "ON" }, (typed) => {
    const ours = vehicles.find(
      ({ plate, jurisdiction }) => plate === typed.plate && jurisdiction === typed.jurisdiction,
    );
    if (ours && !isTrailer(ours)) {
      throw new RuleError("plate", `This is the plate of ${unitName(ours)}.`);
    }
    pick(ours ? toUnit(ours) : customerTrailer(typed));
  });

  if (typingPlate) {
    return (
      <Sheet
        title="Customer's trailer"
        onClose={onClose}
        footer={<FormFooter saveLabel="Use trailer" onSave={form.submit} onCancel={onClose} />}
      >
        <FormField
          form={form}
          name="plate"
          label="Plate"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField form={form} name="jurisdiction" as={JurisdictionField} />
      </Sheet>
    );
  }

  const offered = [
    ...(only === "trailers" ? [] : vehicles.filter(isPowerUnit)),
    ...(only === "power" ? [] : vehicles.filter(isTrailer)),
  ].filter((unit) => !isTaken(unit));
  return (
    <Sheet
      list
      title={title}
      onClose={onClose}
      footer={
        only !== "power" && (
          <Button
            label="Customer's trailer"
            icon="create-outline"
            look="outline"
            onPress={() => setTypingPlate(true)}
          />
        )
      }
    >
      <SearchList
        searchLabel="Search by unit or plate"
        emptyText={NONE_LEFT[only] ?? NO_VEHICLES}
        options={offered}
        optionOf={unitOption}
        onPick={(unit) => pick(toUnit(unit))}
      />
    </Sheet>
  );
}
