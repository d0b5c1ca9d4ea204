import { SIGNATURE_PENS } from "@tih/rules";
import { View } from "react-native";
import { useAfterPaint } from "../../hooks/useAfterPaint.js";
import { RADIUS, useColors } from "../../styles/theme.js";
import { Strokes } from "./Strokes.js";

/** It is at the foot of a report, so its strokes are drawn just after the rest. */
export function SignatureImage({ signature, name }) {
  const paper = { height: 130, borderRadius: RADIUS.control, backgroundColor: useColors().paper };
  return (
    <View accessible role="img" aria-label={`Signature of ${name}`} style={paper}>
      {useAfterPaint() && <Strokes drawing={signature} pens={SIGNATURE_PENS} />}
    </View>
  );
}
