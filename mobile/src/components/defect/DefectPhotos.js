import { useDefectPhotos } from "../../hooks/usePhotos.js";
import { PhotoPicker } from "./PhotoPicker.js";

export const DefectPhotos = ({ slot, defect }) => (
  <PhotoPicker defect={defect} photos={useDefectPhotos(slot, defect)} />
);
