import { extendStroke } from "@tih/rules";
import { useState } from "react";
import { createStore, useStore } from "zustand";
import { FingerTrail } from "../../device/index.js";
import { Strokes } from "./Strokes.js";

/**
 * A surface that a finger draws on. `drawing` is `{width, height, strokes}`, shown at `scale`. The
 * stroke under way lives here, so that it redraws nothing else, and goes to `onStroke` when the
 * finger lifts. It has at most `room` points, each a `step` or more from the last.
 */
export function StrokePad(props) {
  const { drawing, pens, scale = 1, room, step, onStroke, onDrawing, children, ...view } = props;
  // Not React's state: several touches can arrive between two redraws.
  const [underWay] = useState(() => createStore(() => ({ stroke: [] })));
  const shown = useStore(underWay).stroke;

  function extend({ x, y }) {
    const limits = { ...drawing, room, step };
    const point = [x / scale, y / scale];
    underWay.setState(({ stroke }) => ({ stroke: extendStroke(stroke, point, limits) }));
  }

  function begin(touch) {
    onDrawing?.(true);
    extend(touch);
  }

  function finish() {
    const { stroke } = underWay.getState();
    if (stroke.length > 0) onStroke(stroke);
    underWay.setState({ stroke: [] });
    onDrawing?.(false);
  }

  const strokes = shown.length > 0 ? [...drawing.strokes, shown] : drawing.strokes;
  return (
    <FingerTrail accessible role="img" onBegin={begin} onMove={extend} onEnd={finish} {...view}>
      {children}
      <Strokes drawing={{ ...drawing, strokes }} pens={pens} />
    </FingerTrail>
  );
}
