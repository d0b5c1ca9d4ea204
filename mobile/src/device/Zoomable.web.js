import { useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";

// A browser pinches and pans by itself, which spares its bundle the animation library.
export function Zoomable({ ref, size: { width, height }, children }) {
  const [scale, setScale] = useState(1);
  const frame = useRef(null);
  useImperativeHandle(ref, () => ({ toggle: (larger) => setScale(scale > 1 ? 1 : larger) }));
  useLayoutEffect(() => {
    frame.current.scrollTo(((scale - 1) * width) / 2, ((scale - 1) * height) / 2);
  }, [scale, width, height]);
  return (
    <View ref={frame} tabIndex={0} style={{ flex: 1, overflow: "auto" }}>
      <View style={{ width: width * scale, height: height * scale }}>{children}</View>
    </View>
  );
}
