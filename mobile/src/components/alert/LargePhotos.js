import { formatDateTime, timelineOf } from "@tih/rules";
import { useState } from "react";
import { usePhoto } from "../../hooks/usePhotos.js";
import { useTimezone } from "../../hooks/useSession.js";
import { RADIUS, themed } from "../../styles/theme.js";
import { MarkedPhoto } from "../defect/MarkedPhoto.js";
import { PhotoViewer } from "../defect/PhotoViewer.js";
import { Card } from "../ui/Card.js";
import { Loading } from "../ui/EmptyState.js";
import { Icon } from "../ui/Icon.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";
import { withPhotosAtHand } from "./Timeline.js";

// The others are a click away, on the timeline.
const MOST_SHOWN = 5;

/** The latest photos of a history, oldest first, each as `{defectId, photoId, marks, label}`. */
export function usePhotosOf(history) {
  const timezone = useTimezone();
  return timelineOf(history, timezone)
    .map(withPhotosAtHand)
    .flatMap(({ defectId, photoIds, photoMarks, title, at }) =>
      photoIds.map((photoId) => ({
        defectId,
        photoId,
        marks: photoMarks?.[photoId],
        label: `${title}, ${formatDateTime(at, timezone)}`,
      })),
    )
    .slice(-MOST_SHOWN);
}

export function LargePhoto({ photo }) {
  const styles = useStyles();
  const { data, isPending } = usePhoto(photo.defectId, photo.photoId, {});
  const [viewing, setViewing] = useState(false);
  const label = `Large photo: ${photo.label}`;
  return (
    <Card>
      <Touch aria-label={label} style={styles.frame} onPress={() => setViewing(true)}>
        {data && <MarkedPhoto source={data} marks={photo.marks} label={label} />}
        {isPending && <Loading />}
        {!isPending && !data && <Icon name="cloud-offline" size={48} />}
      </Touch>
      <Text variant="detail">{photo.label}</Text>
      {viewing && <PhotoViewer {...photo} onClose={() => setViewing(false)} />}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutral.tint,
  },
}));
