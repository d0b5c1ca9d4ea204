import { themed } from "../../styles/theme.js";
import { Icon } from "./Icon.js";
import { Fill, Row } from "./Row.js";
import { Text } from "./Text.js";
import { Touch } from "./Touch.js";

/** A bold line, grey detail and badges, that leads somewhere. `icon` null leaves out the arrow. */
export function ListRow({ title, detail, badges, icon = "chevron-forward", style, ...touch }) {
  const styles = useStyles();
  return (
    <Touch style={[styles.row, style]} {...touch}>
      <Fill>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {badges ? (
          <Row wrap style={styles.badges}>
            {badges}
          </Row>
        ) : null}
      </Fill>
      {icon && <Icon name={icon} />}
    </Touch>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 12,
    paddingHorizontal: 16,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  badges: { marginTop: 4 },
}));
