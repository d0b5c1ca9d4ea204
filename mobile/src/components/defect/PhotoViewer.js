import { Image } from "expo-image";
import { useRef, useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ResumableZoom } from "react-native-zoom-toolkit";
import { usePhoto } from "../../hooks/usePhotos.js";
import { themed } from "../../styles/theme.js";
import { Overlay } from "../sheet/Overlay.js";
import { Button, ButtonRow, share } from "../ui/Button.js";
import { EmptyState, Loading } from "../ui/EmptyState.js";
import { Footer } from "../ui/Screen.js";

const BUTTON_ZOOM = 2.5;

/** One photo on the whole screen. It zooms by pinch, double tap or, for gloves, a button. */
export function PhotoViewer({ defectId, photoId, label, localOnly, onRemove, onClose }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const photo = usePhoto(defectId, photoId, { localOnly });
  const zoom = useRef(null);
  const [size, setSize] = useState(null);
  const toggleZoom = () =>
    zoom.current?.getState().scale > 1 ? zoom.current.reset() : zoom.current?.zoom(BUTTON_ZOOM);
  return (
    <Overlay animationType="fade" label={label} onClose={onClose}>
      {/* On Android a modal is a window of its own, which needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top }]}>
        <View style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
          {photo.isPending && <Loading />}
          {photo.data && size && (
            <ResumableZoom ref={zoom} maxScale={6}>
              <Image
                source={photo.data}
                accessibilityLabel={label}
                contentFit="contain"
                style={{ width: size.width, height: size.height }}
              />
            </ResumableZoom>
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
            <Button label="Zoom" look="outline" style={share} onPress={toggleZoom} />
            <Button label="Close" style={share} onPress={onClose} />
          </ButtonRow>
        </Footer>
      </GestureHandlerRootView>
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
