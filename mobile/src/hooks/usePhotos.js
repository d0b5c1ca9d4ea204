import { useMutation, useQuery } from "@tanstack/react-query";
import { LIMITS, roomForMarks } from "@tih/rules";
import { useEffect } from "react";
import { useCore, useLocal } from "../context/CoreContext.js";
import { blobToDataUri, camera, photoFiles } from "../device/index.js";

/** A photo from the server as a data URI. `size` is "thumb" or absent. */
export const fetchPhoto = async (api, defectId, photoId, size) =>
  blobToDataUri(
    await api.request({
      url: `/defects/${defectId}/photos/${photoId}`,
      params: { size },
      responseType: "blob",
    }),
  );

/** The address to show a photo from: this device's copy, or else the server's. */
export function usePhoto(defectId, photoId, { size, localOnly }) {
  const { account } = useCore();
  return useQuery({
    queryKey: ["photo", photoId, size, localOnly],
    staleTime: Infinity,
    queryFn: async () =>
      (await photoFiles.uri(photoId)) ??
      (localOnly ? null : fetchPhoto(account.api(), defectId, photoId, size)),
  });
}

/** Taking and choosing photos, beside `held` others. `add(pick)` is the core's way to keep them. */
function usePicker(held, add) {
  const room = LIMITS.photosPerDefect - held;
  // Begun in the tap and only followed here: react-query would begin it too late for WebKit.
  const adding = useMutation({ mutationFn: (begun) => begun });
  const settings = useMutation({ mutationFn: camera.openSettings });
  useEffect(() => void camera.prepare(), []);
  const cameraDenied = adding.error?.code === "camera_denied";
  return {
    room,
    cameraDenied,
    busy: adding.isPending,
    error: cameraDenied ? settings.error : adding.error,
    take: () => adding.mutate(add(camera.take)),
    choose: () => adding.mutate(add((saved) => camera.choose(room, saved))),
    openSettings: () => settings.mutate(),
    settingsDirections: settings.data,
  };
}

/** The photos of a defect in a draft. */
export function useDefectPhotos(slot, defect) {
  const { photos, drafts, store } = useCore();
  const recoveryError = useLocal((state) => state.photoError);
  const picker = usePicker(defect.photoIds.length, (pick) => {
    store.setState({ photoError: null });
    return photos.add(slot, defect.id, pick);
  });
  return {
    ...picker,
    error: picker.error ?? recoveryError,
    remove: (photoId) => photos.remove(slot, defect.id, photoId),
    markingOf: (photoId) => ({
      room: roomForMarks(drafts.get(slot)?.defects ?? [], photoId),
      onChange: (marks) => photos.mark(slot, defect.id, photoId, marks),
    }),
  };
}

/** The photos of any other form, which holds their ids. */
export function useFormPhotos(photoIds, onChange) {
  const { photos } = useCore();
  const picker = usePicker(photoIds.length, (pick) => {
    let ids = photoIds;
    return photos.addToForm(ids.length, (id) => onChange((ids = [...ids, id])), pick);
  });
  return { ...picker, remove: (photoId) => onChange(photoIds.filter((id) => id !== photoId)) };
}
