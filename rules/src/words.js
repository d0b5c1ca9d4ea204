export const plural = (count, noun, nouns = `${noun}s`) => `${count} ${count === 1 ? noun : nouns}`;

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Text as it is searched: in lower case and without accents, so that "nguyen" finds "Nguyễn". */
export const searchable = (text) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** Orders text as people do: "unit 9" before "Unit 10". */
export const sortKey = (text) =>
  searchable(text).replace(/\d+/g, (digits) => digits.padStart(10, "0"));

// How units and people are found, on the phone and in the database alike. Stored text is only
// made `searchable`; all the tolerance is in the patterns, so it reaches rows of any age.

const MARK = `[\\s,;#/.:·'’‘ʼ\x60"“”()‐–—-]`;
const MARKS = new RegExp(MARK, "g");
export const VIN_CHARS = 17;
const VIN_LOOKALIKES = { o: "[o0]", 0: "[o0]", i: "[i1]", 1: "[i1]" };

// "Unit 7" and "plate AB 1234" say what the number is, and nothing stores that word.
const LABEL = /(^|\s)(?:(?:unit|vehicle|tractor|plate|vin|number|no)[\s.:#]*)+(?=[a-z]{0,4}\W?\d)/g;

const lookalikes = (word, character) => word.length === VIN_CHARS && VIN_LOOKALIKES[character];

const literal = (character) => character.replace(/[$*+?[\\\]^{|}]/, "\\$&");

/** The word's characters, with any spaces and punctuation between them. */
const spelledOut = (word) =>
  [...word].map((it) => lookalikes(word, it) || literal(it)).join(`${MARK}*`);

// One or two characters occur inside nearly every plate and VIN. They count only where a word or
// a unit's number begins, or straight after the word that was typed before them.
function patternOf(word, before) {
  if (word.length > 2) return spelledOut(word);
  const alone = /^\d+$/.test(word)
    ? String.raw`[a-z]?0*${word}\d*[a-z]?($|${MARK})`
    : spelledOut(word);
  const begins = `(^|${MARK})${alone}`;
  return before ? `${begins}|${spelledOut(before + word)}` : begins;
}

/**
 * Each word that was typed, as a `pattern` that JavaScript and PostgreSQL read alike. A `searchable`
 * text is found when it matches them all. It then has each word's `characters` in their order.
 */
export const searchTerms = (typed) =>
  searchable(typed)
    .replace(LABEL, " ")
    .split(/[\s,;#/]+/)
    .map((word) => word.replace(MARKS, ""))
    .filter(Boolean)
    .map((word, at, words) => ({
      pattern: patternOf(word, words[at - 1]),
      characters: [...word].filter((it) => !lookalikes(word, it)),
    }));

let last = { typed: "", patterns: [] };

/** True when the text has every word that was typed, in any order, case and punctuation. */
export function matchesWords(text, typed) {
  // A list asks once for each of its rows.
  if (typed !== last.typed) {
    last = { typed, patterns: searchTerms(typed).map(({ pattern }) => new RegExp(pattern)) };
  }
  const haystack = searchable(text);
  return last.patterns.every((pattern) => pattern.test(haystack));
}
