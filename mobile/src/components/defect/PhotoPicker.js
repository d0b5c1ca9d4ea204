import { LIMITS } from "@tih/rules";
import { Field } from "../form/Field.js";
import { Button, ButtonRow, share } from "../ui/Button.js";
import { ErrorNotice, Notice } from "../ui/Notice.js";
import { Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { PhotoStrip } from "./PhotoStrip.js";

/** A labelled strip with its camera and library buttons. `photos` is from a hook in usePhotos.js. */
export function PhotoPicker({ defect, photos }) {
  const button = { look: "outline", style: share, held: photos.busy };
  return (
    <Field label={`Photos (${defect.photoIds.length} of ${LIMITS.photosPerDefect})`}>
      <Stack>
        {defect.photoIds.length > 0 && (
          <PhotoStrip
            localOnly
            defect={defect}
            onRemove={photos.remove}
            markingOf={photos.markingOf}
          />
        )}
        {defect.photoIds.length > 0 && photos.markingOf && (
          <Text variant="detail">Tap a photo to mark the fault on it.</Text>
        )}
        {photos.room > 0 && (
          <ButtonRow>
            <Button
              {...button}
              icon="camera"
              label="Take photo"
              busy={photos.busy}
              onPress={photos.take}
            />
            <Button {...button} icon="images" label="Library" onPress={photos.choose} />
          </ButtonRow>
        )}
        {photos.cameraDenied && (
          <Notice
            tone="caution"
            title="Camera access is off"
            text={photos.settingsDirections ?? "You can still save this defect without photos."}
          >
            <Button
              label="Open settings"
              look="outline"
              tone="caution"
              onPress={photos.openSettings}
            />
          </Notice>
        )}
        <ErrorNotice error={photos.error} />
      </Stack>
    </Field>
  );
}
