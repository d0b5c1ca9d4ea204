import { Image } from "expo-image";
import { useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Zoomable } from "../../device/index.js";
import { usePhoto } from "../../hooks/usePhotos.js";
import { themed } from "../../styles/theme.js";
import { Overlay } from "../sheet/Overlay.js";
import { Button, ButtonRow, share } from "../ui/Button.js";
import { EmptyState, Loading } from "../ui/EmptyState.js";
import { Footer } from "../ui/Screen.js";

const BUTTON_ZOOM = 2.5;

/** One photo on the whole screen. It zooms by pinch or, for gloves, a button. */
export function PhotoViewer({ defectId, photoId, label, localOnly, onRemove, onClose }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const photo = usePhoto(defectId, photoId, { localOnly });
  const zoom = useRef(null);
  const [size, setSize] = useState(null);
  return (
    <Overlay animationType="fade" label={label} onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top }]}>
        <View style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
          {photo.isPending && <Loading />}
          {photo.data && size && (
            <Zoomable ref={zoom} size={size}>
              <Image
                source={photo.data}
                accessibilityLabel={label}
                contentFit="contain"
                style={{ flex: 1 }}
              />
            </Zoomable>
          )}
          {!photo.isPending && !photo.data && (
            <EmptyState
              icon="cloud-offline"
              title="This photo is not on this device."
              text={photo.error?.message}
            />
          )}
        </View>
        <Footer>
          <ButtonRow>
            {onRemove && (
              <Button
                label="Delete"
                look="outline"
                tone="danger"
                style={share}
                onPress={onRemove}
              />
            )}
            <Button
              label="Zoom"
              look="outline"
              style={share}
              onPress={() => zoom.current?.toggle(BUTTON_ZOOM)}
            />
            <Button label="Close" style={share} onPress={onClose} />
          </ButtonRow>
        </Footer>
      </View>
    </Overlay>
  );
}

const useStyles = themed((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.bar },
  stage: {
    flex: 1,
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.background,
  },
}));
