import { MARK_RADIUS, rigDrawing } from "@tih/rules";
import { memo } from "react";
import Svg, { Circle, G, Rect } from "react-native-svg";
import { useColors } from "../../styles/theme.js";

const paintsOf = (colors) => ({
  panel: { fill: colors.card, stroke: colors.outline },
  frame: { fill: colors.border, stroke: colors.outline },
  tank: { fill: colors.neutral.tint, stroke: colors.outline },
  glass: { fill: colors.primary.ink },
  tire: { fill: colors.muted },
});

/**
 * The units from above, nose to the left, as large as the parent's box allows. Each of `defects`
 * that has a position is a mark.
 */
export const VehicleDrawing = memo(function VehicleDrawing({ units, defects, alignLeft }) {
  const colors = useColors();
  const paints = paintsOf(colors);
  const { width, height, shapes, marks } = rigDrawing(units, defects);
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio={alignLeft ? "xMinYMid" : "xMidYMid"}
    >
      {shapes.map(({ paint, ...rectangle }, index) => (
        <Rect key={index} {...rectangle} {...paints[paint]} strokeWidth={1.2} />
      ))}
      {marks.map(({ x, y, severity }, index) => {
        const { fill, ink } = colors[severity === "major" ? "danger" : "caution"];
        return (
          <G key={index} testID={`${severity} mark`}>
            <Circle
              cx={x}
              cy={y}
              r={MARK_RADIUS.ring}
              fill={fill}
              fillOpacity={0.3}
              stroke={ink}
              strokeWidth={1.5}
            />
            <Circle cx={x} cy={y} r={MARK_RADIUS.dot} fill={fill} stroke={colors.card} />
          </G>
        );
      })}
    </Svg>
  );
});
