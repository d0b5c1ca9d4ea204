import { View } from "react-native";
import { font, RADIUS, themed } from "../../styles/theme.js";
import { Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";

// A list as it is shown at a desk. A column is `{title, share, cell}`: `share` is its part of the
// width, and `cell(item)` gives text or elements. The first column's text names the row.

export const CellText = ({ children }) => <Text style={useStyles().text}>{children}</Text>;

export function TableFrame({ label, columns, fill, children }) {
  const styles = useStyles();
  return (
    <View role="table" aria-label={label} style={[styles.table, fill && styles.fill]}>
      <View role="row" style={[styles.row, styles.head]}>
        {columns.map(({ title, share = 1 }) => (
          <View key={title} role="columnheader" style={[styles.cell, { flex: share }]}>
            <Text variant="label">{title}</Text>
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}

/** With `onOpen`, a click anywhere opens the item, and the first cell is a button that does too. */
export function TableRow({ columns, item, onOpen }) {
  const styles = useStyles();
  const open = () => onOpen(item);

  function contentOf(cell, isFirst) {
    const content = cell(item);
    if (isFirst && onOpen) {
      return (
        <Touch onPress={open} style={styles.opener}>
          <Text variant="label" tone="primary">
            {content}
          </Text>
        </Touch>
      );
    }
    return (
      <Row wrap style={styles.content}>
        {typeof content === "string" ? <CellText>{content}</CellText> : content}
      </Row>
    );
  }

  const Frame = onOpen ? Touch : View;
  return (
    <Frame role="row" style={styles.row} {...(onOpen && { tabIndex: -1, onPress: open })}>
      {columns.map(({ title, share = 1, cell }, at) => (
        <View key={title} role="cell" style={[styles.cell, { flex: share }]}>
          {contentOf(cell, at === 0)}
        </View>
      ))}
    </Frame>
  );
}

/** A table short enough to draw whole. PagedList draws a long one. */
export const Table = ({ label, columns, items, keyOf = (item) => item.id, onOpen }) => (
  <TableFrame label={label} columns={columns}>
    {items.map((item) => (
      <TableRow key={keyOf(item)} columns={columns} item={item} onOpen={onOpen} />
    ))}
  </TableFrame>
);

const useStyles = themed((colors) => ({
  table: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  fill: { flex: 1, marginHorizontal: 12, marginBottom: 12 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  head: { paddingVertical: 10, backgroundColor: colors.neutral.tint },
  cell: { minWidth: 0, paddingHorizontal: 8 },
  opener: { justifyContent: "center", paddingVertical: 8 },
  content: { paddingVertical: 8 },
  text: font(15),
}));
