import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { usePhoto } from "../../hooks/usePhotos.js";
import { RADIUS, themed } from "../../styles/theme.js";
import { Icon } from "../ui/Icon.js";
import { Row } from "../ui/Row.js";
import { Touch } from "../ui/Touch.js";
import { MarkedPhoto } from "./MarkedPhoto.js";
import { PhotoViewer } from "./PhotoViewer.js";

function Thumbnail({ defectId, photoId, label, marks, localOnly, onPress }) {
  const styles = useStyles();
  const photo = usePhoto(defectId, photoId, { size: "thumb", localOnly });
  return (
    <Touch aria-label={label} onPress={onPress} style={styles.thumbnail}>
      {photo.data && <MarkedPhoto small source={photo.data} marks={marks} label={label} />}
      {photo.isPending && <ActivityIndicator aria-label="Loading" />}
      {!photo.isPending && !photo.data && <Icon name="cloud-offline" />}
    </Touch>
  );
}

/**
 * A defect's thumbnails, each opening the viewer. There, `onRemove(photoId)` deletes one, and
 * `markingOf(photoId)` lets it be drawn on.
 */
export function PhotoStrip({ defect, localOnly, onRemove, markingOf }) {
  const [viewing, setViewing] = useState(null);
  const { photoIds } = defect;
  const labelOf = (id) => `Photo ${photoIds.indexOf(id) + 1} of ${photoIds.length}`;
  const photoProps = (id) => ({
    defectId: defect.id,
    photoId: id,
    label: labelOf(id),
    marks: defect.photoMarks?.[id],
    localOnly,
  });
  return (
    <Row wrap>
      {photoIds.map((id) => (
        <Thumbnail key={id} {...photoProps(id)} onPress={() => setViewing(id)} />
      ))}
      {photoIds.includes(viewing) && (
        <PhotoViewer
          {...photoProps(viewing)}
          marking={markingOf?.(viewing)}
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
