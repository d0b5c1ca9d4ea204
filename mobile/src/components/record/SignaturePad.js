import { countPoints, LIMITS } from "@tih/rules";
import { useImperativeHandle, useMemo, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import { RADIUS, themed } from "../../styles/theme.js";
import { Ink } from "./SignatureImage.js";

const HEIGHT = 170;
const LEAST_STEP_PX = 2;

const within = (value, most) => Math.round(Math.min(most, Math.max(0, value)));

function extend(strokes, point, isNewStroke) {
  if (countPoints(strokes) >= LIMITS.signaturePoints) return strokes;
  const stroke = strokes[strokes.length - 1];
  if (isNewStroke || !stroke) return [...strokes, [point]];
  const [x, y] = stroke[stroke.length - 1];
  if (Math.hypot(point[0] - x, point[1] - y) < LEAST_STEP_PX) return strokes;
  return [...strokes.slice(0, -1), [...stroke, point]];
}

/**
 * The strokes live here, so that drawing redraws nothing else. `ref` has `read()` and `clear()`.
 * `onDrawing` says when a finger is down, for the page to hold still.
 */
export function SignaturePad({ ref, onDrawing }) {
  const styles = useStyles();
  const [strokes, setStrokes] = useState([]);
  const [width, setWidth] = useState(1);

  useImperativeHandle(ref, () => ({
    read: () => ({ width, height: HEIGHT, strokes }),
    clear: () => setStrokes([]),
  }));

  const pan = useMemo(() => {
    const draw = ({ x, y }, isNewStroke) =>
      setStrokes((drawn) => extend(drawn, [within(x, width), within(y, HEIGHT)], isNewStroke));
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin((touch) => {
        onDrawing(true);
        draw(touch, true);
      })
      .onUpdate((touch) => draw(touch, false))
      .onFinalize(() => onDrawing(false));
  }, [width, onDrawing]);

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        style={styles.pad}
        // A screen that is covered measures 0 in a browser.
        onLayout={({ nativeEvent }) =>
          setWidth((last) => Math.round(nativeEvent.layout.width) || last)
        }
      >
        <View style={styles.line} />
        <Svg width="100%" height={HEIGHT} style={{ pointerEvents: "none" }}>
          <Ink strokes={strokes} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = themed((colors) => ({
  pad: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.paper,
  },
  line: {
    position: "absolute",
    left: 16,
    right: 16,
    bottom: 36,
    height: 1,
    backgroundColor: colors.outline,
  },
}));
