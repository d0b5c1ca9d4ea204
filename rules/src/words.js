export const plural = (count, noun, nouns = `${noun}s`) => `${count} ${count === 1 ? noun : nouns}`;

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Text as it is searched: in lower case and without accents, so that "nguyen" finds "Nguyễn". */
export const searchable = (text) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** True when every word of the query occurs in the text. */
export function matchesWords(text, query) {
  const haystack = searchable(text);
  return searchable(query)
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}
