import { memo } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { useColors } from "../../styles/theme.js";

// From above, nose to the left, so the vehicle's left side is the lower edge.
// Shapes are [x, y, width, height, corner radius] on a 300 by 128 board.
const VEHICLES = {
  truck: {
    axles: [66, 112, 128, 206, 222],
    body: [
      [56, 51, 26, 26, 8],
      [78, 46, 30, 36, 5],
      [106, 58, 10, 12, 0],
      [114, 46, 130, 36, 3],
    ],
    windshield: "M85 50 Q81 64 85 78",
  },
  trailer: {
    axles: [206, 222],
    body: [
      [58, 60, 16, 8, 4],
      [70, 46, 174, 36, 3],
    ],
  },
  bus: {
    axles: [84, 200, 216],
    body: [
      [56, 46, 188, 36, 9],
      [120, 57, 18, 14, 2],
      [180, 57, 18, 14, 2],
    ],
    windshield: "M66 50 Q61 64 66 78",
  },
};

export const VehicleDrawing = memo(function VehicleDrawing({ type }) {
  const colors = useColors();
  const { axles, body, windshield } = VEHICLES[type];
  const panel = { fill: colors.card, stroke: colors.outline, strokeWidth: 1.5 };
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 300 128" preserveAspectRatio="none">
      {axles.map((x) => (
        <Rect key={x} x={x - 6} y={43} width={13} height={42} rx={2} fill={colors.muted} />
      ))}
      {body.map(([x, y, width, height, rx]) => (
        <Rect key={x} x={x} y={y} width={width} height={height} rx={rx} {...panel} />
      ))}
      {windshield && (
        <Path d={windshield} fill="none" stroke={colors.primary.ink} strokeWidth={3} />
      )}
    </Svg>
  );
});
