import { SIGNATURE_PENS } from "@tih/rules";
import { View } from "react-native";
import { RADIUS, useColors } from "../../styles/theme.js";
import { Strokes } from "./Strokes.js";

export function SignatureImage({ signature, name }) {
  const paper = { height: 130, borderRadius: RADIUS.control, backgroundColor: useColors().paper };
  return (
    <View accessible role="img" aria-label={`Signature of ${name}`} style={paper}>
      <Strokes drawing={signature} pens={SIGNATURE_PENS} />
    </View>
  );
}
