import MiniSearch from "minisearch";
import { stemmer } from "stemmer";
import words from "../../data/defect-words.json" with { type: "json" };
import { searchable } from "../words.js";

// Reads a driver's words as the parts and faults that data/defect-words.json names.

const FILLER = new Set(words.filler.split(" "));
// One lamp out is minor and both are major, so here the "s" that a stem drops counts.
const PLURALS = new Set(words.plurals.split(" "));
const LONGEST_PHRASE = 4;

// The stem of "one" would be "on".
const stem = (word) => (word.length > 3 ? stemmer(word) : word);

const lettersOf = (word) => [...word].sort().join("");

const split = (text) =>
  searchable(text)
    .replace(/['’‘`]/g, "")
    .split(/[^a-z0-9]+/)
    .filter(Boolean);

/** The stems of a text's words, without those that say nothing. */
export const stemsOf = (text) =>
  split(text)
    .filter((word) => !FILLER.has(word))
    .map(stem);

/** Each phrase of the trade, stemmed, with the parts and faults that it can mean. */
function readPhrases() {
  const meanings = new Map();
  for (const [name, list] of Object.entries({ ...words.parts, ...words.faults })) {
    for (const phrase of list.split(", ")) {
      const key = split(phrase).map(stem).join(" ");
      meanings.set(key, new Set(meanings.get(key)).add(name));
    }
  }
  return meanings;
}

/** A function that gives the stem of a typed word, or of the known word that was most likely meant. */
function createSpeller(texts) {
  const known = [...new Set(texts.flatMap(split))];
  const stems = new Set(known.map(stem));
  const index = new MiniSearch({ fields: ["id"] });
  index.addAll(known.map((id) => ({ id })));
  return (word, isUnfinished) => {
    if (word.length < 3 || FILLER.has(word) || stems.has(stem(word))) return stem(word);
    const isSwap = (other) => lettersOf(other) === lettersOf(word);
    const [meant] = index.search(word, {
      // Two swapped letters count as two slips, which is otherwise too many for a short word.
      fuzzy: word.length > 3 && (word.length > 4 || known.some(isSwap) ? 2 : 1),
      prefix: isUnfinished,
      // A slip seldom hits the first letter, and another real word often differs in it.
      filter: ({ id }) => id[0] === word[0],
      boostDocument: (id) => (isSwap(id) ? 2 : 1),
    });
    return stem(meant?.id ?? word);
  };
}

/**
 * Returns `read(typed)`, which gives `{names, stems}`: the parts and faults that were meant, and the
 * words with their spelling mended. `texts` hold other words that are spelt right.
 */
export function createReader(texts) {
  const meanings = readPhrases();
  const spell = createSpeller([...texts, ...Object.values({ ...words.parts, ...words.faults })]);
  return function read(typed) {
    const typedWords = split(typed);
    const stems = typedWords.map((word, at) => spell(word, at === typedWords.length - 1));
    const names = new Set(typedWords.some((word) => PLURALS.has(word)) ? ["both"] : []);
    for (let at = 0, length; at < stems.length; at += length) {
      // The longest phrase wins: a "brake light" is no brake.
      const phrase = () => meanings.get(stems.slice(at, at + length).join(" "));
      for (length = Math.min(LONGEST_PHRASE, stems.length - at); length > 1 && !phrase();) length--;
      for (const name of phrase() ?? []) names.add(name);
    }
    return { names: [...names], stems: stems.filter((_, at) => !FILLER.has(typedWords[at])) };
  };
}

/** For each description's id: its `parts`, its `faults`, and a `weight` that favours the commoner. */
export const describedBy = new Map(
  words.descriptions.flatMap(({ ids, ...entry }) => ids.split(" ").map((id) => [id, entry])),
);
