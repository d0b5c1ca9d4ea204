import { unstable_createElement as createElement } from "react-native-web";

export const DateTimeInput = ({ mode, value, onChange, label, style }) =>
  createElement("input", {
    type: mode,
    value,
    "aria-label": label,
    onChange: (event) => onChange(event.target.value),
    style: [{ borderStyle: "solid", boxSizing: "border-box", fontFamily: "System" }, style],
  });
