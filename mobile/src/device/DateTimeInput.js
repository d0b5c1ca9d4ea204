import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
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
  const [showsWheels, setShowsWheels] = useState(false);
  const { toDate, part, show } = MODES[mode];
  const picker = {
    mode,
    value: toDate(value),
    timeZoneName: "UTC",
    onValueChange: (_event, date) => onChange(date.toISOString().slice(...part)),
  };
  // As a component, Android's dialog would go back to `value` with every redraw of the screen.
  const press = () =>
    Platform.OS === "android"
      ? DateTimePickerAndroid.open({ ...picker, is24Hour: true })
      : setShowsWheels(!showsWheels);
  return (
    <>
      <Pressable role="button" aria-label={`${label}: ${show(value)}`} onPress={press}>
        <Text style={style}>{show(value)}</Text>
      </Pressable>
      {showsWheels && <DateTimePicker {...picker} display="spinner" />}
    </>
  );
}
