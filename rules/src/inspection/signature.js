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

/** SVG path data. Each stroke starts with a zero-length line so that the dot on an i shows. */
export const signaturePath = (strokes) =>
  strokes
    .map((stroke) => {
      const points = stroke.map(([x, y]) => `${Number(x)} ${Number(y)}`);
      return `M${points[0]}L${points.join("L")}`;
    })
    .join("");

export const signatureSvg = ({ width, height, strokes }) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${Number(width)} ${Number(height)}">` +
  `<path d="${signaturePath(strokes)}" fill="none" stroke="#1b1b33" stroke-width="2.5" ` +
  `stroke-linecap="round" stroke-linejoin="round"/></svg>`;
