import { signaturePath } from "@tih/rules";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

/** A signature or a photo's marks, fitted over its parent and drawn with each pen in turn. */
export function Strokes({ drawing: { width, height, strokes }, pens }) {
  const path = signaturePath(strokes);
  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {pens.map((pen) => (
          <Path
            key={pen.colour}
            d={path}
            fill="none"
            stroke={pen.colour}
            strokeWidth={pen.width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
