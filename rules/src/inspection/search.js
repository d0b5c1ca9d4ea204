import { matchesWords } from "../words.js";

// What drivers say, and the checklist's word for it.
const SYNONYMS = {
  light: "lamp",
  bulb: "lamp",
  headlight: "headlamp",
  taillight: "tail",
  blinker: "signal",
  tyre: "tire",
  bald: "tread",
  lug: "wheel",
  nut: "fastener",
  windscreen: "windshield",
  diesel: "fuel",
  airbag: "bag",
  gladhand: "line",
  kingpin: "coupl",
  extinguisher: "emergency",
  triangle: "emergency",
  slack: "pushrod",
};

const FILLER = new Set(["a", "an", "the", "is", "are", "my", "in", "on", "of"]);

function stem(word) {
  const root = word.replace(/(?<=\w{3})(ing|ed|s)$/, "");
  return Object.hasOwn(SYNONYMS, root) ? SYNONYMS[root] : root;
}

/**
 * The `{item, description}` pairs that fit what the driver typed: first those whose own words
 * match, then those that match with the help of their item's title and what to look at.
 */
export function searchDefects(items, query) {
  const words = query
    .toLowerCase()
    .split(/[\s,.]+/)
    .filter((word) => word && !FILLER.has(word))
    .map(stem)
    .join(" ");
  const pairs = items.flatMap((item) => item.defects.map((description) => ({ item, description })));
  const widening = [
    ({ description }) => description.text,
    ({ item, description }) => `${description.text} ${item.title}`,
    ({ item, description }) => `${description.text} ${item.title} ${item.look}`,
  ];
  return [
    ...new Set(
      widening.flatMap((textOf) => pairs.filter((pair) => matchesWords(textOf(pair), words))),
    ),
  ];
}
