import { View } from "react-native";
import { ClockNotice } from "../sending/ClockNotice.js";
import { Notice } from "../ui/Notice.js";

const LOOKS = {
  over: { tone: "danger", icon: "hand-left", loud: true },
  violation: { tone: "danger", icon: "flag" },
  clock: { tone: "danger", icon: "time" },
  warning: { tone: "caution" },
};

/** They come with no tap, so a screen reader announces the warning as it does a danger. */
export const HoursNotices = ({ notices }) => (
  <>
    {notices.map(({ level, title, detail }) => (
      <View key={level} role={level === "warning" ? "alert" : undefined}>
        <Notice {...LOOKS[level]} title={title} text={detail} />
      </View>
    ))}
    <ClockNotice />
  </>
);
