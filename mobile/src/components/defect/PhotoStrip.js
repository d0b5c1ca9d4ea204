import { Image } from "expo-image";
import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { usePhoto } from "../../hooks/usePhotos.js";
import { RADIUS, themed } from "../../styles/theme.js";
import { Icon } from "../ui/Icon.js";
import { Row } from "../ui/Row.js";
import { Touch } from "../ui/Touch.js";
import { PhotoViewer } from "./PhotoViewer.js";

function Thumbnail({ defectId, photoId, label, localOnly, onPress }) {
  const styles = useStyles();
  const photo = usePhoto(defectId, photoId, { size: "thumb", localOnly });
  return (
    <Touch aria-label={label} onPress={onPress} style={styles.thumbnail}>
      {photo.data && (
        <Image source={photo.data} accessibilityLabel={label} style={StyleSheet.absoluteFill} />
      )}
      {photo.isPending && <ActivityIndicator aria-label="Loading" />}
      {!photo.isPending && !photo.data && <Icon name="cloud-offline" />}
    </Touch>
  );
}

/** A defect's thumbnails, each opening the viewer. With `onRemove`, the viewer can delete. */
export function PhotoStrip({ defect, localOnly, onRemove }) {
  const [viewing, setViewing] = useState(null);
  const { photoIds } = defect;
  const labelOf = (id) => `Photo ${photoIds.indexOf(id) + 1} of ${photoIds.length}`;
  const photoProps = (id) => ({ defectId: defect.id, photoId: id, label: labelOf(id), localOnly });
  return (
    <Row wrap>
      {photoIds.map((id) => (
        <Thumbnail key={id} {...photoProps(id)} onPress={() => setViewing(id)} />
      ))}
      {photoIds.includes(viewing) && (
        <PhotoViewer
          {...photoProps(viewing)}
          onRemove={onRemove && (() => onRemove(viewing))}
          onClose={() => setViewing(null)}
        />
      )}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  thumbnail: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutral.tint,
  },
}));
