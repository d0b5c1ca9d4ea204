export const plural = (count, noun, nouns = `${noun}s`) => `${count} ${count === 1 ? noun : nouns}`;

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** True when every word of the query occurs in the text, whatever the case. */
export function matchesWords(text, query) {
  const haystack = text.toLowerCase();
  return query
    .toLowerCase()
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}
