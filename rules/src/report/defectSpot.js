import { MARK_RADIUS, rigDrawing } from "../equipment/drawing.js";
import { spotWords } from "../inspection/position.js";
import { html } from "./html.js";

const FILLS = {
  panel: "#fff",
  frame: "#dde1e5",
  tank: "#dde1e5",
  glass: "#0058b8",
  tire: "#76828c",
};
const MARK_FILLS = { minor: "#FF9800", major: "#D32F2F" };

/** The defect's unit from above with a mark on the spot, or nothing if it has no position. */
export function defectSpotHtml(defect) {
  if (!defect.position) return "";
  const { width, height, shapes, marks } = rigDrawing([defect.unit], [defect]);
  const rectangles = shapes.map(
    (shape) =>
      html`<rect x="${shape.x}" y="${shape.y}" width="${shape.width}" height="${shape.height}" rx="${shape.rx}" fill="${FILLS[shape.paint]}" />`,
  );
  // The ring is dark, so that it shows on a black-and-white copy too.
  const rings = marks.map(
    ({ x, y, severity }) =>
      html`<circle cx="${x}" cy="${y}" r="${MARK_RADIUS.ring}" fill="none" stroke="#1b1b33" stroke-width="2" /><circle cx="${x}" cy="${y}" r="${MARK_RADIUS.dot}" fill="${MARK_FILLS[severity]}" />`,
  );
  return html`<div class="muted">Front <svg role="img" aria-label="${spotWords(defect)}" width="${width}" height="${height}" style="vertical-align: middle"><g stroke="#76828c">${rectangles}</g>${rings}</svg></div>`;
}
