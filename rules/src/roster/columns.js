import { searchable } from "../words.js";

// A roster's fields, and what other tools and offices call them. A field is read from the column
// with one of its `headings`, or failing that one of its `otherwise`, which can also mean other things.

const words = (list) => list.split(/,\s*/);

const field = (label, headings, otherwise = "") => ({
  label,
  headings: words(headings),
  otherwise: words(otherwise),
});

export const ROSTER_FIELDS = {
  vehicles: {
    unitNumber: field(
      "Unit number",
      `unit, unit number, unit id, vehicle number, asset number, truck number, trailer number,
        fleet number, equipment number, unite, numero d'unite`,
      `name, number, vehicle, vehicle name, vehicle id, asset, asset id, asset name, truck, trailer,
        fleet id, equip id, equipment id, description`,
    ),
    plate: field(
      "Plate",
      `plate, plates, plate number, licence plate, licence plate number, lic plate,
        vehicle licence plate, registration licence plate, plaque, immatriculation`,
      "licence, licence number, registration, registration number, tag",
    ),
    jurisdiction: field(
      "Province or state",
      `jurisdiction, plate jurisdiction, plate province, plate prov, plate state, licence state,
        licence plate region, licence plate state, licence plate province, vehicle licence state,
        registration state, registration province, province, prov, province state, prov state,
        state province, state prov, province or state`,
      "state",
    ),
    vin: field(
      "VIN",
      `vin, vin number, trailer vin, vehicle vin, vehicle identification number, vin serial,
        vin serial number, vin sn, niv`,
      "serial, serial number, numero de serie",
    ),
    type: field(
      "Type",
      "type, vehicle type, vehicle type name, unit type, asset type",
      "equip type, equipment type, body type, kind, category, class",
    ),
  },
  drivers: {
    name: field("Name", "name, full name, driver name, employee name", "driver, employee, nom"),
    firstName: field("First name", "first name, given name, given names, first, prenom"),
    lastName: field("Last name", "last name, surname, family name, last, nom de famille"),
    email: field(
      "E-mail",
      "email, email address, user email, driver email, courriel",
      "app username, username, login, mail, work email, personal email",
    ),
    licenceNumber: field(
      "Licence number",
      `licence number, driver licence, driver licence number, drivers licence,
        drivers licence number, dl, dl number, permis, numero de permis`,
      "licence",
    ),
    logMode: field("Log mode", "log mode, log type, compliance mode, hos status", "method, log"),
    cycle: field("Cycle", "cycle, hos cycle, primary cycle", "hos rule set, rule set"),
    homeTerminal: field(
      "Home terminal",
      "home terminal, terminal, home terminal name, carrier settings home terminal name",
      "yard, depot, base, location, base location ref code, depots base markers",
    ),
  },
};

/** "Unit #", "UNIT_NO." and "UnitNumber" are one heading. */
const headingKey = (heading) =>
  searchable(heading)
    .replace(/\((required|optional)\)/, "")
    .replace(/license/g, "licence")
    .replace(/(?<=[a-z.]\s*)#|[\s_](no|num|nbr)\.?\s*$/g, "number")
    .replace(/[^a-z0-9]/g, "");

/** For each field that some heading names, the columns that fit it best: more than one is a tie. */
export function matchColumns(kind, headings) {
  const keys = headings.map(headingKey);
  const columnsNamed = (names) => {
    const wanted = names.map(headingKey);
    return keys.flatMap((key, column) => (key && wanted.includes(key) ? [column] : []));
  };
  return Object.fromEntries(
    Object.entries(ROSTER_FIELDS[kind])
      .map(([name, it]) => [
        name,
        [it.headings, it.otherwise].map(columnsNamed).find((found) => found.length > 0),
      ])
      .filter(([, columns]) => columns),
  );
}
