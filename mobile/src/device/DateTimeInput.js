import DateTimePicker from "@react-native-community/datetimepicker";
import { formatDate } from "@tih/rules";
import { useState } from "react";
import { Platform, Pressable, Text } from "react-native";

// The picker runs in UTC so that it only carries wall-clock text: the fleet's zone is applied later.
const MODES = {
  date: { toDate: (value) => new Date(`${value}T12:00Z`), part: [0, 10], show: formatDate },
  time: { toDate: (value) => new Date(`2000-01-01T${value}Z`), part: [11, 16], show: String },
};

/** `value` is "YYYY-MM-DD" in mode "date" and "HH:mm" in mode "time". */
export function DateTimeInput({ mode, value, onChange, label, style }) {
  const [open, setOpen] = useState(false);
  const { toDate, part, show } = MODES[mode];
  // Android shows a dialog that closes with the choice; iOS shows wheels until they are put away.
  const isDialog = Platform.OS === "android";
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${show(value)}`}
        onPress={() => setOpen(!open)}
      >
        <Text style={style}>{show(value)}</Text>
      </Pressable>
      {open && (
        <DateTimePicker
          mode={mode}
          value={toDate(value)}
          timeZoneName="UTC"
          is24Hour
          display={isDialog ? "default" : "spinner"}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(!isDialog);
            onChange(date.toISOString().slice(...part));
          }}
        />
      )}
    </>
  );
}
