import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTH, themed } from "../../styles/theme.js";
import { Header } from "./Header.js";
import { SaveFailure } from "./SaveFailure.js";

/**
 * A whole screen: the bar, `pinned` content under it, the scrolling body, and a `footer` in reach
 * of the thumb. With `list`, the body is a list that scrolls by itself. `wide` makes room for a
 * table, and `flush` leaves out the padding, for rows. `scrollProps` go to the scrolling body.
 */
export function Screen(props) {
  const { pinned, footer, list, wide, flush, scrollRef, scrollProps, children, ...header } = props;
  const styles = useStyles();
  const column = [styles.column, wide && styles.wide];
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...header} />
      <View role="main" style={styles.body}>
        <SaveFailure />
        {pinned}
        {list ? (
          <View style={[styles.body, column, !footer && { paddingBottom: bottom }]}>
            {children}
          </View>
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              column,
              !flush && styles.content,
              !footer && { paddingBottom: 12 + bottom },
            ]}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <Footer wide={wide}>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

export function Footer({ wide, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(10, bottom) }]}>
      <View style={[styles.column, wide && styles.wide, styles.actions]}>{children}</View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  column: { width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" },
  wide: { maxWidth: 1200 },
  content: { padding: 12, gap: 12 },
  footer: {
    paddingTop: 10,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  actions: { paddingHorizontal: 12, gap: 8 },
}));
