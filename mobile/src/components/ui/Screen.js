import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTH, themed } from "../../styles/theme.js";
import { Header } from "./Header.js";
import { SaveFailure } from "./SaveFailure.js";

/**
 * A whole screen: the bar, `pinned` content under it, the scrolling body, and a `footer` in reach
 * of the thumb. With `list`, the body is a list that scrolls by itself.
 */
export function Screen({ pinned, footer, list, scrollRef, scrollEnabled, children, ...header }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...header} />
      <View role="main" style={styles.body}>
        <SaveFailure />
        {pinned}
        {list ? (
          <View style={[styles.body, styles.column, !footer && { paddingBottom: bottom }]}>
            {children}
          </View>
        ) : (
          <ScrollView
            ref={scrollRef}
            scrollEnabled={scrollEnabled}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.column,
              styles.content,
              !footer && { paddingBottom: 12 + bottom },
            ]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

export function Footer({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(10, bottom) }]}>
      <View style={[styles.column, styles.actions]}>{children}</View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  column: { width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" },
  content: { padding: 12, gap: 12 },
  footer: {
    paddingTop: 10,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  actions: { paddingHorizontal: 12, gap: 8 },
}));
