import { useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ResumableZoom } from "react-native-zoom-toolkit";

/** Content of a `size` that zooms by pinch or double tap. `ref.toggle(scale)` zooms in or back. */
export function Zoomable({ ref, size, children }) {
  const zoom = useRef(null);
  useImperativeHandle(ref, () => ({
    toggle: (scale) =>
      zoom.current.getState().scale > 1 ? zoom.current.reset() : zoom.current.zoom(scale),
  }));
  return (
    // On Android a modal is a window of its own, which needs its own gesture root.
    <GestureHandlerRootView>
      <ResumableZoom ref={zoom} maxScale={6}>
        <View style={{ width: size.width, height: size.height }}>{children}</View>
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
