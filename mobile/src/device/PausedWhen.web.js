import { Activity } from "react";

/**
 * In a browser a `covered` screen has no size. A list there would find that all its rows fit, draw
 * every one and lose its place, so it must not measure until it is on show again.
 */
export const PausedWhen = ({ covered, children }) => (
  <Activity mode={covered ? "hidden" : "visible"}>{children}</Activity>
);
