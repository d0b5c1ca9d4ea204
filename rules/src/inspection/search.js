import MiniSearch from "minisearch";
import { LATEST_EDITION } from "../checklist.js";
import { spotKind } from "./spots.js";
import { createReader, describedBy, stemsOf } from "./tradeWords.js";

// The part says most: "cracked" fits a dozen descriptions, and "mirror" two.
const BOOST = { parts: 6, faults: 2, text: 0.2 };
// A long list of names must not count against a description.
const NO_LENGTH_PENALTY = { k: 1.2, b: 0, d: 0.5 };
const LEAST_SHARE_OF_BEST = 0.08;
const MOST_CHARS = 200;

let read;
const catalogues = new WeakMap();

const wordsOf = (items) =>
  items.flatMap((item) => [item.title, item.look, ...item.defects.map(({ text }) => text)]);

const termsOf = ({ names, stems }) => new Set([...names, ...stems]);

/** Built at the first search of a list of items, so that the app's start pays nothing for it. */
function catalogueOf(items) {
  if (catalogues.has(items)) return catalogues.get(items);
  const places = new Map();
  for (const item of items) {
    const clues = [item.title, `${item.section} ${item.title} ${item.look}`].flatMap((text) => [
      ...termsOf(read(text)),
    ]);
    for (const description of item.defects) {
      const others = places.get(description.id) ?? [];
      places.set(description.id, [...others, { item, description, clues }]);
    }
  }
  const index = new MiniSearch({
    fields: Object.keys(BOOST),
    tokenize: (text) => text.split(" "),
    processTerm: (term) => term,
  });
  index.addAll(
    [...places].map(([id, [{ description }]]) => ({
      ...describedBy.get(id),
      id,
      text: [...new Set(stemsOf(description.text))].join(" "),
    })),
  );
  catalogues.set(items, { index, places });
  return catalogues.get(items);
}

/**
 * The items that offer a description, first the one that the driver's words point to. Of two alike,
 * the one where it has a wheel or a lamp to tap is its home.
 */
function likeliestFirst(places, typed) {
  const fit = ({ clues }) => clues.filter((clue) => typed.has(clue)).length;
  const isHome = ({ item, description }) => Boolean(spotKind(item, description.id));
  return [...places]
    .sort((a, b) => fit(b) - fit(a) || isHome(b) - isHome(a))
    .map(({ item, description }) => ({ item, description }));
}

/**
 * The `{item, description}` pairs that fit what the driver typed, best first. Each description
 * comes once, at its likeliest item, before any comes again at another.
 */
export function searchDefects(items, query) {
  read ??= createReader(wordsOf([...LATEST_EDITION.checklist, ...LATEST_EDITION.busChecklist]));
  const { index, places } = catalogueOf(items);
  const { names, stems } = read(query.slice(0, MOST_CHARS));
  const scoresOf = (terms, fields) =>
    index.search(terms.join(" "), { fields, boost: BOOST, bm25: NO_LENGTH_PENALTY });

  const scores = new Map();
  for (const { id, score, queryTerms } of [
    ...scoresOf(names, ["parts", "faults"]),
    ...scoresOf(stems, ["text"]),
  ]) {
    // The library multiplies by the number of words matched, which would let faults outvote the part.
    const weighed = (score / queryTerms.length) * (describedBy.get(id)?.weight ?? 1);
    scores.set(id, (scores.get(id) ?? 0) + weighed);
  }
  const ranked = [...scores].sort(([, a], [, b]) => b - a);
  const found = ranked
    .filter(([, score]) => score >= ranked[0][1] * LEAST_SHARE_OF_BEST)
    .map(([id]) => likeliestFirst(places.get(id), termsOf({ names, stems })));
  return [...found.map(([best]) => best), ...found.flatMap((pairs) => pairs.slice(1))];
}
