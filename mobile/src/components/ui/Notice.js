import { StyleSheet, View } from "react-native";
import { RADIUS, useColors } from "../../styles/theme.js";
import { Icon } from "./Icon.js";
import { Fill, Row } from "./Row.js";
import { Text } from "./Text.js";

const ICONS = {
  primary: "information-circle",
  good: "checkmark-circle",
  caution: "warning",
  danger: "alert-circle",
  neutral: "information-circle",
};

/** A message in a tone. `loud` fills it with the tone's colour. `children` go below: buttons. */
export function Notice({ tone = "primary", icon, title, text, loud, children }) {
  const { fill, onFill, tint, ink } = useColors()[tone];
  const color = loud ? onFill : ink;
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: loud ? fill : tint }]}
    >
      <Row>
        <Icon name={icon ?? ICONS[tone]} size={loud ? 32 : 24} color={color} />
        <Fill>
          {title ? (
            <Text variant={loud ? "large" : "strong"} style={{ color }}>
              {title}
            </Text>
          ) : null}
          {text ? <Text style={{ color }}>{text}</Text> : null}
        </Fill>
      </Row>
      {children}
    </View>
  );
}

export const ErrorNotice = ({ error, children }) =>
  error ? (
    <Notice tone="danger" text={error.message}>
      {children}
    </Notice>
  ) : null;

const styles = StyleSheet.create({
  notice: { padding: 12, gap: 10, borderRadius: RADIUS.card },
});
