import { MARK_PENS } from "../inspection/photoMarks.js";
import { strokesSvg } from "../inspection/signature.js";
import { html, trusted } from "./html.js";

/** Those of a defect's photos that the server holds. */
export const arrivedPhotoIds = ({ photoUris = [] }) => photoUris.map((uri) => uri.split("/").pop());

/** One of a defect's photos, with its marks over it. `source` is a data URI. */
export function photoHtml(defect, id, source) {
  const marks = defect.photoMarks?.[id];
  const image = html`<img class="photo" alt="Photo of the defect" src="${source}" />`;
  if (!marks) return image;
  return html`<span class="marked">${image}${trusted(strokesSvg(marks, MARK_PENS))}</span>`;
}
