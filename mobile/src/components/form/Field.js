import { font, RADIUS, TARGET, themed } from "../../styles/theme.js";
import { Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

/** A label above, and a hint or the error below. */
export const Field = ({ label, hint, error, children }) => (
  <Stack gap={4}>
    <Text variant="label">{label}</Text>
    {children}
    {error ? (
      <Text role="alert" variant="label" tone="danger">
        {error}
      </Text>
    ) : null}
    {hint ? <Text variant="detail">{hint}</Text> : null}
  </Stack>
);

export const useInputStyles = themed((colors) => ({
  box: {
    minHeight: TARGET,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  text: { ...font(18), color: colors.text },
  tall: { minHeight: 84, textAlignVertical: "top" },
  wrong: { borderColor: colors.danger.ink, borderWidth: 2 },
}));
