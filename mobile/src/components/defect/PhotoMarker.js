import { MARK_PENS, markFrame } from "@tih/rules";
import { useState } from "react";
import { GestureRoot } from "../../device/index.js";
import { StrokePad } from "../record/StrokePad.js";
import { MarkedPhoto } from "./MarkedPhoto.js";

const LEAST_STEP = 12;

/** A photo to draw on, as large as fits in `size`. `room` is the number of points still allowed. */
export function PhotoMarker({ source, label, size, marks, room, onChange }) {
  const [frame, setFrame] = useState(null);
  const drawing = marks ?? (frame && { ...frame, strokes: [] });
  const scale = drawing && Math.min(size.width / drawing.width, size.height / drawing.height);
  return (
    // On Android a modal is a window of its own, which needs its own gesture root.
    <GestureRoot style={{ flex: 1, alignItems: "center", justifyContent: "center" }}>
      <MarkedPhoto
        source={source}
        label={label}
        onLoad={(loaded) => setFrame(markFrame(loaded.source))}
      />
      {drawing && (
        <StrokePad
          aria-label="Drawing surface"
          drawing={drawing}
          pens={MARK_PENS}
          scale={scale}
          room={room}
          step={LEAST_STEP}
          style={{ width: drawing.width * scale, height: drawing.height * scale }}
          onStroke={(stroke) => onChange({ ...drawing, strokes: [...drawing.strokes, stroke] })}
        />
      )}
    </GestureRoot>
  );
}
