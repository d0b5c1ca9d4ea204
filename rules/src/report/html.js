const ESCAPES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class Markup {
  constructor(source) {
    this.source = source;
  }
  toString() {
    return this.source;
  }
}

/** Marks a string that this package built from numbers alone as markup. */
export const trusted = (source) => new Markup(source);

function render(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(render).join("");
  if (value === null || value === undefined || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** A template tag that escapes every value but the result of another `html` template. */
export const html = (strings, ...values) =>
  new Markup(strings.reduce((source, next, index) => source + render(values[index - 1]) + next));
