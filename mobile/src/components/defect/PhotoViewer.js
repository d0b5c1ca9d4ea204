import { useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Zoomable } from "../../device/index.js";
import { usePhoto } from "../../hooks/usePhotos.js";
import { themed } from "../../styles/theme.js";
import { Overlay } from "../sheet/Overlay.js";
import { Button, ButtonRow, share } from "../ui/Button.js";
import { EmptyState, Loading } from "../ui/EmptyState.js";
import { SaveFailure } from "../ui/SaveFailure.js";
import { Footer } from "../ui/Screen.js";
import { Text } from "../ui/Text.js";
import { MarkedPhoto } from "./MarkedPhoto.js";
import { PhotoMarker } from "./PhotoMarker.js";

const BUTTON_ZOOM = 2.5;

const Action = (props) => <Button look="outline" style={share} {...props} />;

// Keep is where Delete was, so a tap too many deletes nothing.
const DeleteQuestion = ({ onKeep, onDelete }) => (
  <>
    <Text role="alert" variant="strong">
      Delete this photo?
    </Text>
    <ButtonRow>
      <Action label="Keep" onPress={onKeep} />
      <Action label="Delete photo" look="filled" tone="danger" onPress={onDelete} />
    </ButtonRow>
  </>
);

function MarkingActions({ marks, room, onChange, onDone }) {
  const undo = () => onChange({ ...marks, strokes: marks.strokes.slice(0, -1) });
  return (
    <>
      <Text aria-live="polite">
        {room > 0 ? "Circle or point at the fault." : "There is no room for more marks."}
      </Text>
      <ButtonRow>
        <Action inPlace label="Undo" icon="arrow-undo" disabled={!marks} onPress={undo} />
        <Action label="Done" look="filled" onPress={onDone} />
      </ButtonRow>
    </>
  );
}

/**
 * One photo on the whole screen. It zooms by pinch or, for gloves, a button. With `onRemove` it can
 * be deleted, and with `marking` (`{room, onChange}`) drawn on.
 */
export function PhotoViewer(props) {
  const { defectId, photoId, label, localOnly, marks, marking, onRemove, onClose } = props;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const photo = usePhoto(defectId, photoId, { localOnly });
  const zoom = useRef(null);
  const [size, setSize] = useState(null);
  const [mode, setMode] = useState("view");
  const view = () => setMode("view");
  const shown = photo.data && size && { source: photo.data, label, marks };
  return (
    <Overlay animationType="fade" label={label} onClose={mode === "view" ? onClose : view}>
      <View style={[styles.viewer, { paddingTop: top }]}>
        {marking && <SaveFailure />}
        <View style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
          {photo.isPending && <Loading />}
          {shown && mode === "mark" && <PhotoMarker {...shown} {...marking} size={size} />}
          {shown && mode !== "mark" && (
            <Zoomable ref={zoom} size={size}>
              <MarkedPhoto {...shown} />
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
          {mode === "delete" && <DeleteQuestion onKeep={view} onDelete={onRemove} />}
          {mode === "mark" && <MarkingActions {...marking} marks={marks} onDone={view} />}
          {mode === "view" && marking && photo.data && (
            <Button label="Mark up" icon="pencil" look="outline" onPress={() => setMode("mark")} />
          )}
          {mode === "view" && (
            <ButtonRow>
              {onRemove && (
                <Action label="Delete" tone="danger" onPress={() => setMode("delete")} />
              )}
              <Action label="Zoom" onPress={() => zoom.current?.toggle(BUTTON_ZOOM)} />
              <Action label="Close" look="filled" onPress={onClose} />
            </ButtonRow>
          )}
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
