import { View } from "react-native";
import { useCore, useLocal } from "../../context/CoreContext.js";
import { STORAGE_FAILED } from "../../storage/localStore.js";
import { Button } from "./Button.js";
import { Notice } from "./Notice.js";

/** Shown wherever the user is for as long as something on screen is not on disk. */
export function SaveFailure() {
  const { store } = useCore();
  const failed = useLocal((state) => Boolean(state.saveError));
  if (!failed) return null;
  return (
    <View style={{ padding: 8 }}>
      <Notice tone="danger" text={`${STORAGE_FAILED} Free some space, and keep the app open.`}>
        <Button label="Try saving again" look="outline" tone="danger" onPress={store.save} />
      </Notice>
    </View>
  );
}
