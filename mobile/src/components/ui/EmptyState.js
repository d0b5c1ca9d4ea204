import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useColors } from "../../styles/theme.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";

export const EmptyState = ({ icon, title, text, children }) => (
  <View style={styles.state}>
    <Icon name={icon} size={56} />
    <Text variant="strong" style={styles.centred}>
      {title}
    </Text>
    {text ? (
      <Text variant="detail" style={styles.centred}>
        {text}
      </Text>
    ) : null}
    {children}
  </View>
);

export const Loading = () => (
  <View style={styles.state}>
    <ActivityIndicator aria-label="Loading" size="large" color={useColors().primary.ink} />
  </View>
);

const styles = StyleSheet.create({
  state: { alignItems: "center", gap: 10, paddingVertical: 40, paddingHorizontal: 16 },
  centred: { textAlign: "center" },
});
