import { ACCESS_LABELS, can, CYCLE_NAMES, LOG_MODE_LABELS } from "@tih/rules";
import { StyleSheet } from "react-native";
import { Card, LabelValue } from "../ui/Card.js";
import { Icon } from "../ui/Icon.js";
import { Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

export const ROLE_LABELS = { driver: "Driver", admin: "Admin" };

const drivingFields = (user) => [
  ["Licence number", user.licenceNumber],
  ["Log mode", LOG_MODE_LABELS[user.logMode]],
  ["Cycle", CYCLE_NAMES[user.cycle]],
  ["Home terminal", user.homeTerminal],
];

/** An avatar over a card of the user's fields. `extraFields` are more `[label, value]` pairs. */
export function Profile({ user, extraFields = [] }) {
  const fields = [
    ["E-mail", user.email],
    ...(can(user, "drive")
      ? drivingFields(user)
      : [["Access", ACCESS_LABELS[user.access ?? "full"]]]),
    ...extraFields,
  ];
  return (
    <>
      <Stack gap={0} style={styles.who}>
        <Icon name="person-circle" size={84} tone="primary" />
        <Text variant="title" style={styles.name}>
          {user.name}
        </Text>
        <Text variant="detail">{ROLE_LABELS[user.role]}</Text>
      </Stack>
      <Card>
        {fields.map(([label, value]) => (
          <LabelValue key={label} label={label} value={value || "Not given"} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  who: { alignItems: "center" },
  name: { textAlign: "center" },
});
