import { signaturePath } from "@tih/rules";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { RADIUS, useColors } from "../../styles/theme.js";

export function Ink({ strokes }) {
  return (
    <Path
      d={signaturePath(strokes)}
      fill="none"
      stroke={useColors().onPaper}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function SignatureImage({ signature: { width, height, strokes }, name }) {
  const paper = { height: 130, borderRadius: RADIUS.control, backgroundColor: useColors().paper };
  return (
    <View accessible role="img" aria-label={`Signature of ${name}`} style={paper}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Ink strokes={strokes} />
      </Svg>
    </View>
  );
}
