import { useEffect } from "react";
import { View } from "react-native";
import { useDraft, useDraftActions } from "../../hooks/useDraft.js";
import { useNow } from "../../hooks/useNow.js";
import { Notice } from "../ui/Notice.js";

/** Expires the draft's marks as they pass an hour, and says so while any awaits the driver. */
export function StaleNotice({ inset }) {
  const actions = useDraftActions("inspection");
  const now = useNow();
  useEffect(() => void actions.expireMarks(), [actions, now]);
  const hasStale = useDraft("inspection", ({ marks }) =>
    Object.values(marks).some((mark) => mark?.stale),
  );
  if (!hasStale) return null;
  return (
    <View style={inset && { padding: 12 }}>
      <Notice
        tone="caution"
        icon="time"
        title="Some marks are over an hour old"
        text="Check and confirm those items again, and check the odometer before you sign. Your defects and photos are kept."
      />
    </View>
  );
}
