import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHasSidebar } from "../../hooks/useHasSidebar.js";
import { CONTENT_WIDTH, themed } from "../../styles/theme.js";
import { IconButton } from "../ui/Button.js";
import { onceOnly } from "../ui/doubleTap.js";
import { Fill } from "../ui/Row.js";
import { SaveFailure } from "../ui/SaveFailure.js";
import { Footer } from "../ui/Screen.js";
import { Text } from "../ui/Text.js";
import { Overlay } from "./Overlay.js";

/**
 * Slides up when it is rendered, or at a desk shows as a dialog. `flush` leaves out the padding, for
 * rows; `list` fills the height and leaves the scrolling to its child. A new `step` starts at its top.
 */
export function Sheet({ title, detail, onClose, footer, flush, list, step, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const atDesk = useHasSidebar();
  return (
    <Overlay transparent animationType={atDesk ? "fade" : "slide"} label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.overlay, atDesk && styles.centred]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onceOnly(onClose)}
          style={atDesk ? StyleSheet.absoluteFill : [!list && styles.grow, { minHeight: top + 24 }]}
        />
        <View
          style={[
            styles.sheet,
            atDesk && styles.dialog,
            list && styles.list,
            !footer && { paddingBottom: bottom },
          ]}
        >
          <View style={styles.head}>
            <Fill>
              <Text variant="heading">{title}</Text>
              {detail ? <Text variant="detail">{detail}</Text> : null}
            </Fill>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <SaveFailure />
          {list ? (
            children
          ) : (
            <ScrollView
              key={step}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={!flush && styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <Footer>{footer}</Footer> : null}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themed((colors) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  centred: { justifyContent: "center" },
  grow: { flexGrow: 1 },
  list: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    alignSelf: "center",
    overflow: "hidden",
    backgroundColor: colors.card,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  dialog: { maxWidth: 560, maxHeight: "85%", borderRadius: 16 },
  head: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 16,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { padding: 16, gap: 14 },
}));
