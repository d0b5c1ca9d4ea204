import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** A view that follows one finger. `onBegin` and `onMove` get its `{x, y}` within the view. */
export function FingerTrail({ onBegin, onMove, onEnd, ...view }) {
  const pan = Gesture.Pan().runOnJS(true).minDistance(0);
  pan.onBegin(onBegin).onUpdate(onMove).onFinalize(onEnd);
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
