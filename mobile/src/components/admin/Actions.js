import { StyleSheet, View } from "react-native";
import { useHasSidebar } from "../../hooks/useHasSidebar.js";
import { Button, ButtonRow, share } from "../ui/Button.js";

/** A footer's buttons, each given by its props: across a phone, and at the right of a desk. */
export function Actions({ buttons }) {
  const atDesk = useHasSidebar();
  return (
    <View style={atDesk && styles.right}>
      <ButtonRow>
        {buttons.map((button, at) => (
          <Button key={at} style={atDesk ? styles.roomy : share} {...button} />
        ))}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ right: { alignItems: "flex-end" }, roomy: { minWidth: 180 } });
