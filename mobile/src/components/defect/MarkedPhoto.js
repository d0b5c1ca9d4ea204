import { MARK_PENS } from "@tih/rules";
import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { Strokes } from "../record/Strokes.js";

const BOLD_PENS = MARK_PENS.map((pen) => ({ ...pen, width: pen.width * 2.5 }));

/** Fills its parent. A `small` one is cropped to fit, unless that could cut off a mark. */
export function MarkedPhoto({ source, marks, label, small, onLoad }) {
  const isMarked = marks?.strokes.length > 0;
  return (
    <>
      <Image
        source={source}
        accessibilityLabel={isMarked ? `${label}, marked up` : label}
        contentFit={small && !isMarked ? "cover" : "contain"}
        style={StyleSheet.absoluteFill}
        onLoad={onLoad}
      />
      {isMarked && <Strokes drawing={marks} pens={small ? BOLD_PENS : MARK_PENS} />}
    </>
  );
}
