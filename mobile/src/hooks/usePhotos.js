import { useMutation, useQuery } from "@tanstack/react-query";
import { LIMITS } from "@tih/rules";
import { useState } from "react";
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

/** Taking, choosing and removing the photos of a defect in a draft. */
export function useDefectPhotos(slot, defect) {
  const { photos, store } = useCore();
  const [cameraDenied, setCameraDenied] = useState(false);
  const recoveryError = useLocal((state) => state.photoError);
  const room = LIMITS.photosPerDefect - defect.photoIds.length;

  const adding = useMutation({
    async mutationFn(source) {
      store.setState({ photoError: null });
      if (source === "library") return photos.add(slot, defect.id, () => camera.choose(room));
      const allowed = await camera.isAllowed();
      setCameraDenied(!allowed);
      if (allowed) await photos.add(slot, defect.id, camera.take);
    },
  });
  const settings = useMutation({ mutationFn: camera.openSettings });

  return {
    room,
    cameraDenied,
    busy: adding.isPending,
    error: adding.error ?? settings.error ?? recoveryError,
    take: () => adding.mutate("camera"),
    choose: () => adding.mutate("library"),
    remove: (photoId) => photos.remove(slot, defect.id, photoId),
    openSettings: () => settings.mutate(),
    settingsDirections: settings.data,
  };
}
