import { useFormPhotos } from "../../hooks/usePhotos.js";
import { PhotoPicker } from "./PhotoPicker.js";

/** Photos in a form that is not a draft. */
export const PhotoField = ({ photoIds, onChange }) => (
  <PhotoPicker defect={{ photoIds }} photos={useFormPhotos(photoIds, onChange)} />
);
