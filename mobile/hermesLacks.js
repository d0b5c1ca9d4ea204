// ESLint's rules against built-ins that Node and the browsers have, and the phone's engine may not.
// The tests would pass with one, and the app would crash.

const message = "Hermes, the phone's JavaScript engine, lacks this.";

const GLOBALS = ["Atomics", "FinalizationRegistry", "Iterator", "Temporal", "WebAssembly"];

const STATIC = {
  Array: ["fromAsync"],
  Intl: [
    ...["DisplayNames", "DurationFormat", "ListFormat", "Locale", "PluralRules"],
    ...["RelativeTimeFormat", "Segmenter", "supportedValuesOf"],
  ],
  Map: ["groupBy"],
  Object: ["groupBy"],
  Promise: ["try"],
  RegExp: ["escape"],
  Uint8Array: ["fromBase64", "fromHex"],
};

const METHODS = [
  ...["toSorted", "isWellFormed", "toWellFormed", "toBase64", "toHex"],
  ...["union", "intersection", "difference", "symmetricDifference"],
  ...["isSubsetOf", "isSupersetOf", "isDisjointFrom"],
];

// Such as `map.values().filter(…)`. With an argument it is `Object.values(…)`, an array.
const ITERATOR_HELPER =
  "MemberExpression[property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/]" +
  "[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]";

export const hermesRules = {
  "no-restricted-globals": ["error", ...GLOBALS.map((name) => ({ name, message }))],
  "no-restricted-properties": [
    "error",
    ...Object.entries(STATIC).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
    // zod has a union and an intersection of its own.
    ...METHODS.map((property) => ({ property, allowObjects: ["z"], message })),
  ],
  "no-restricted-syntax": [
    "error",
    { selector: ITERATOR_HELPER, message },
    { selector: "Literal[regex.flags=/v/]", message },
  ],
};
