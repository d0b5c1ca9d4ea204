import { useRef } from "react";
import { View } from "react-native";

// Pointer events do all that is needed, and gesture-handler would be a tenth of the bundle.

const NO_SCROLLING = { touchAction: "none", userSelect: "none" };

function spotOf({ currentTarget, clientX, clientY }) {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

export function FingerTrail({ onBegin, onMove, onEnd, style, ...view }) {
  const finger = useRef(null);

  function begin(event) {
    if (finger.current !== null || event.button !== 0) return;
    // Or else a mouse drags the photo that is under it.
    event.preventDefault();
    finger.current = event.pointerId;
    event.currentTarget.setPointerCapture(event.pointerId);
    onBegin(spotOf(event));
  }

  function end({ pointerId }) {
    if (pointerId !== finger.current) return;
    finger.current = null;
    onEnd();
  }

  return (
    <View
      style={[style, NO_SCROLLING]}
      onPointerDown={begin}
      onPointerMove={(event) => event.pointerId === finger.current && onMove(spotOf(event))}
      onPointerUp={end}
      onPointerCancel={end}
      {...view}
    />
  );
}
