import { searchable } from "../words.js";

// What a spreadsheet's cells mean.

const EMPTY = /^(n\/?a|none|null|unknown|tbd|[-–—?]+)$/i;

/** A cell without what spreadsheets add to keep "0072" text, and without invisible characters. */
export function cellText(cell = "") {
  const text = cell
    .normalize("NFC")
    .replace(/[\u200b\u200e\u200f\u2060\ufeff]/g, "")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/^="(.*)"$|^'(\d.*)$|^(?:mailto:|<)([^<>]*@[^<>]*)>?$/, "$1$2$3");
  return EMPTY.test(text) ? "" : text;
}

// What accents turn into when UTF-8, or a Mac's or DOS's own encoding, is read as Windows's.
const GARBLED =
  /[\ufffd\p{Cc}ƒ‚†‡ˆ‰™]|Ã[\u00a0-\u00bf]|â€|[a-z][ŽŠŒÕ]|Ÿ[a-z]|Õ[A-Z][a-z]|[ao]‘|\p{L}[“”•]\p{L}/u;

/** How a cell was damaged on its way here, if it was. */
export function damageTo(text) {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(text)) {
    return `The spreadsheet has rounded this to ${text}. Format the column as text, and type it again.`;
  }
  if (/^#(N\/A|REF!|VALUE!|NAME\?|#+)$/.test(text))
    return `The spreadsheet shows the error ${text}.`;
  if (GARBLED.test(text)) {
    return `“${text}” has garbled letters. Correct it, and save the file as “CSV UTF-8”.`;
  }
  return null;
}

const FOREIGN = "another jurisdiction's";

// For each field with a few choices, lists of what names a choice: the first list that has a match
// decides, so "Reefer truck" is a truck. "Van" and "Flatbed" can be either, and are asked about.
const CHOICES = {
  type: [
    { truck: /truck|tractor|camion|tracteur/, trailer: /trailer|remorque/, bus: /bus\b|coach/ },
    {
      truck: /^(semi|vehicle)$|day ?cab|sleeper|pick ?up|straight|power unit|(cargo|cube) van/,
      trailer: /reefer|dry ?van|low ?boy|(step|drop) ?deck|dolly|chassis|unpowered/,
    },
  ],
  logMode: [
    { logbook: /\b(non|not) ?exempt/ },
    { exempt160: /160|exempt|local|radius|punch/, logbook: /log|rods|^eld$|long ?haul|ca south/ },
  ],
  cycle: [
    { [FOREIGN]: /north|\bus\b|usa|\btx\b|\b8 ?day/ },
    {
      c1_70_7: /^(c|cycle)? ?1$|cycle ?1\b|^70( ?h[a-z]*)?$|\b70\D+7\b|\b7 ?day/,
      c2_120_14: /^(c|cycle)? ?2$|cycle ?2\b|^120( ?h[a-z]*)?$|\b120\D+14\b|\b14 ?day/,
    },
  ],
};

export const isChoice = (field) => field in CHOICES;

/** The choice that a cell names, or undefined where it names none or several. */
export function choiceNamed(field, text) {
  const typed = searchable(text).replace(/[-_]/g, " ");
  const named = CHOICES[field]
    .map((patterns) => Object.keys(patterns).filter((choice) => patterns[choice].test(typed)))
    .find((choices) => choices.length > 0);
  return named?.length === 1 && named[0] !== FOREIGN ? named[0] : undefined;
}
