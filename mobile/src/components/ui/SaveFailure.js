import { View } from "react-native";
import { useSaveFailure } from "../../hooks/useSaveFailure.js";
import { Button } from "./Button.js";
import { Notice } from "./Notice.js";

/** Shown wherever the user is for as long as something on screen is not on disk. */
export function SaveFailure() {
  const { message, retry } = useSaveFailure();
  if (!message) return null;
  return (
    <View style={{ padding: 8 }}>
      <Notice tone="danger" text={`${message} Free some space, and keep the app open.`}>
        <Button label="Try saving again" look="outline" tone="danger" onPress={retry} />
      </Notice>
    </View>
  );
}
