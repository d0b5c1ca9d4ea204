import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { scalable } from "../device/index.js";

// A tone has a `fill` with `onFill` text, and a `tint` with `ink` text. Each pair meets WCAG AA.
const light = {
  dark: false,
  background: "#f4f6f9",
  card: "#ffffff",
  text: "#1b1b33",
  heading: "#2c3e50",
  muted: "#55606b",
  border: "#bdc3c7",
  outline: "#76828c",
  bar: "#1b1b33",
  onBar: "#ffffff",
  scrim: "rgba(0,0,0,0.55)",
  paper: "#ffffff",
  primary: { fill: "#0069d9", onFill: "#ffffff", tint: "#e3f0ff", ink: "#0058b8" },
  good: { fill: "#1e7e34", onFill: "#ffffff", tint: "#e4f5e8", ink: "#17672a" },
  caution: { fill: "#FF9800", onFill: "#1b1b33", tint: "#fff1dc", ink: "#7d4400" },
  danger: { fill: "#D32F2F", onFill: "#ffffff", tint: "#fdeaea", ink: "#b71c1c" },
  neutral: { fill: "#55606b", onFill: "#ffffff", tint: "#e6eaee", ink: "#2c3e50" },
};

const dark = {
  ...light,
  dark: true,
  background: "#151718",
  card: "#222629",
  text: "#ECEDEE",
  heading: "#ECEDEE",
  muted: "#aab2b9",
  border: "#3d444a",
  outline: "#838d96",
  scrim: "rgba(0,0,0,0.7)",
  primary: { ...light.primary, tint: "#14304f", ink: "#7db9ff" },
  good: { ...light.good, tint: "#17331f", ink: "#79d68e" },
  caution: { ...light.caution, tint: "#3b2a0e", ink: "#ffc266" },
  danger: { ...light.danger, tint: "#421c1c", ink: "#ff9d97" },
  neutral: { ...light.neutral, tint: "#30363b", ink: "#ECEDEE" },
};

/** The least size of anything that can be tapped: a gloved thumb. */
export const TARGET = 56;
export const RADIUS = { control: 8, card: 10 };
export const CONTENT_WIDTH = 720;
export const SIDEBAR_FROM_WIDTH = 900;

export const font = (size, fontWeight = "400") => ({
  fontSize: scalable(size),
  lineHeight: scalable(Math.round(size * 1.3)),
  fontWeight,
});

const Colors = createContext(light);

/** Follows the system's light or dark setting, once for every component below it. */
export const ThemeProvider = ({ children }) => (
  <Colors value={useColorScheme() === "dark" ? dark : light}>{children}</Colors>
);

export const useColors = () => useContext(Colors);

/** Makes a hook that returns the style sheet for the system's light or dark setting. */
export function themed(makeStyles) {
  const sheets = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(makeStyles(colors)));
    return sheets.get(colors);
  };
}
