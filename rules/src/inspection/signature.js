const LEAST_EXTENT_PX = 24;

export const countPoints = (strokes) => strokes.reduce((sum, stroke) => sum + stroke.length, 0);

const extent = (values) => Math.max(...values) - Math.min(...values);

/** Dots, and the smudge of a glove, are not a signature. */
export const looksSigned = (strokes) =>
  strokes.some(
    (stroke) =>
      Math.hypot(extent(stroke.map(([x]) => x)), extent(stroke.map(([, y]) => y))) >=
      LEAST_EXTENT_PX,
  );

const within = (value, most) => Math.round(Math.min(most, Math.max(0, value)));

/** Adds the finger's place to a stroke, if there is `room` and it has moved a `step` or more. */
export function extendStroke(stroke, [x, y], { width, height, room, step }) {
  const point = [within(x, width), within(y, height)];
  const last = stroke[stroke.length - 1];
  const hasMoved = !last || Math.hypot(point[0] - last[0], point[1] - last[1]) >= step;
  return hasMoved && stroke.length < room ? [...stroke, point] : stroke;
}

/** SVG path data. Each stroke starts with a zero-length line so that the dot on an i shows. */
export const signaturePath = (strokes) =>
  strokes
    .map((stroke) => {
      const points = stroke.map(([x, y]) => `${Number(x)} ${Number(y)}`);
      return `M${points[0]}L${points.join("L")}`;
    })
    .join("");

/** A drawing, `{width, height, strokes}`, as an SVG document. Each pen goes over the last. */
export function strokesSvg({ width, height, strokes }, pens) {
  const paths = pens.map(
    (pen) =>
      `<path d="${signaturePath(strokes)}" fill="none" stroke="${pen.colour}" ` +
      `stroke-width="${pen.width}" stroke-linecap="round" stroke-linejoin="round"/>`,
  );
  const viewBox = `0 0 ${Number(width)} ${Number(height)}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${paths.join("")}</svg>`;
}

export const SIGNATURE_PENS = [{ colour: "#1b1b33", width: 2.5 }];

export const signatureSvg = (signature) => strokesSvg(signature, SIGNATURE_PENS);
