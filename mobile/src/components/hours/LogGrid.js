import { DUTY_STATUS_LABELS, DUTY_STATUSES, formatMinutes, logGrid } from "@tih/rules";
import { Fragment } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import { CONTENT_WIDTH, useColors } from "../../styles/theme.js";

// About what a screen and a card pad. The drawing scales to the room that it really has.
const MARGINS = 52;

const totalsInWords = ({ totals }) =>
  DUTY_STATUSES.map(
    (status) => `${DUTY_STATUS_LABELS[status]} ${formatMinutes(totals[status])}`,
  ).join(", ");

const Label = ({ y, size, ...text }) => (
  <SvgText y={y + size * 0.35} fontSize={size} fontFamily="sans-serif" {...text} />
);

export function LogGrid({ day, large }) {
  const colors = useColors();
  const width = Math.min(useWindowDimensions().width, CONTENT_WIDTH) - MARGINS;
  const grid = logGrid(day, { width, rowHeight: large ? 38 : 30, labelWidth: 34, totalWidth: 46 });
  const rowText = { size: large ? 15 : 14, fontWeight: "600", fill: colors.text };
  return (
    <View
      accessible
      role="img"
      aria-label={`Duty status grid: ${totalsInWords(day)}`}
      style={{ width: "100%", aspectRatio: width / grid.height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${grid.height}`}>
        <Path
          d={grid.gridPath + grid.tickPath}
          fill="none"
          stroke={colors.outline}
          strokeWidth={0.6}
        />
        <Path d={grid.linePath} fill="none" stroke={colors.primary.ink} strokeWidth={3} />
        {grid.hourLabels.map(({ x, y, text }) => (
          <Label key={x} x={x} y={y} size={11} fill={colors.muted} textAnchor="middle">
            {text}
          </Label>
        ))}
        {grid.rows.map(({ status, label, total, y }) => (
          <Fragment key={status}>
            <Label x={0} y={y} {...rowText}>
              {label}
            </Label>
            <Label x={width} y={y} textAnchor="end" {...rowText}>
              {total}
            </Label>
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}
