import { LIMITS } from "@tih/rules";
import { keptSize } from "./photoSize.js";

// The manipulator's browser half resamples in script and freezes the page for seconds on a camera
// photo. The browser's own decoder turns the image upright, and a canvas writes no EXIF.
export async function compressPhoto(uri) {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = keptSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const drawing = canvas.getContext("2d", { alpha: false });
  // A JPEG has no transparency, and a blank canvas is black.
  drawing.fillStyle = "white";
  drawing.fillRect(0, 0, width, height);
  drawing.imageSmoothingQuality = "high";
  drawing.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: LIMITS.photoQuality });
  return URL.createObjectURL(jpeg);
}
