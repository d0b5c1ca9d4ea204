import { LIMITS, offeredPlaces } from "@tih/rules";
import { useWatch } from "react-hook-form";
import { useHoursSummary } from "../../hooks/useHours.js";
import { useInspections } from "../../hooks/useInspections.js";
import { useSession } from "../../hooks/useSession.js";
import { FormField } from "../form/FormField.js";
import { Button, ButtonRow, share } from "../ui/Button.js";

/** A form's `location`. While it is empty, the likely places are a tap away. */
export function PlaceField({ form }) {
  const { homeTerminal } = useSession().user;
  const { lastLocation } = useHoursSummary();
  const places = offeredPlaces({ lastLocation, inspections: useInspections(), homeTerminal });
  const isEmpty = !useWatch({ control: form.control, name: "location" });
  const choose = (place) =>
    form.setValue("location", place, { shouldDirty: true, shouldValidate: true });
  return (
    <>
      <FormField
        form={form}
        name="location"
        label="Place"
        placeholder="Town or highway location"
        maxLength={LIMITS.locationChars}
        selectTextOnFocus
      />
      {isEmpty && places.length > 0 && (
        <ButtonRow>
          {places.map((place) => (
            <Button
              key={place}
              label={place}
              aria-label={`Use ${place}`}
              icon="location"
              look="outline"
              style={share}
              onPress={() => choose(place)}
            />
          ))}
        </ButtonRow>
      )}
    </>
  );
}
