import { useNavigation } from "@react-navigation/native";
import { countPoints, LIMITS, SIGNATURE_PENS } from "@tih/rules";
import { useEffect, useImperativeHandle, useState } from "react";
import { View } from "react-native";
import { RADIUS, themed } from "../../styles/theme.js";
import { StrokePad } from "./StrokePad.js";

const HEIGHT = 170;
const LEAST_STEP_PX = 2;

/** iOS goes back on a swipe to the right, which since iOS 26 may begin anywhere on the screen. */
function useNoSwipeBack() {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}

/** `ref` has `read()` and `clear()`. `onDrawing` says when a finger is down, for the page to hold still. */
export function SignaturePad({ ref, onDrawing }) {
  const styles = useStyles();
  const [strokes, setStrokes] = useState([]);
  const [width, setWidth] = useState(1);
  const signature = { width, height: HEIGHT, strokes };
  useNoSwipeBack();
  useImperativeHandle(ref, () => ({ read: () => signature, clear: () => setStrokes([]) }));
  return (
    <View style={styles.frame}>
      <StrokePad
        aria-label="Signature pad"
        drawing={signature}
        pens={SIGNATURE_PENS}
        room={LIMITS.signaturePoints - countPoints(strokes)}
        step={LEAST_STEP_PX}
        style={{ height: HEIGHT }}
        onDrawing={onDrawing}
        onStroke={(stroke) => setStrokes((drawn) => [...drawn, stroke])}
        // A screen that is covered measures 0 in a browser.
        onLayout={({ nativeEvent }) =>
          setWidth((last) => Math.round(nativeEvent.layout.width) || last)
        }
      >
        <View style={styles.line} />
      </StrokePad>
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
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
