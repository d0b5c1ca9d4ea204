/** A gloved or bumped finger lands again within this long, and within a fingertip of the spot. */
export const DOUBLE_TAP_MS = 400;
const FINGERTIP_PX = 56;

let lastTap = null;

/** A keyboard or a screen reader presses at no spot, and does not bounce. */
function tapOf(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x || y ? { x, y, at: event.timeStamp } : null;
}

const isBounce = (first, second) =>
  Math.abs(second.at - first.at) < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < FINGERTIP_PX;

/**
 * Wraps a press handler so that the second of two taps does nothing, whatever is under it by then:
 * the same control, its replacement, a sheet, or what a sheet uncovered. The times are the touches'
 * own, so a slow redraw between them changes nothing. After a tap `inPlace`, which leaves every
 * control where it was, the next counts at once.
 */
export const onceOnly = (onPress, inPlace) => (event) => {
  const tap = tapOf(event);
  if (tap && lastTap && isBounce(lastTap, tap)) return undefined;
  lastTap = inPlace ? null : tap;
  return onPress?.(event);
};
