import { LIMITS } from "@tih/rules";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { keptSize } from "./photoSize.js";

/**
 * The manipulator turns an image upright as it loads it and writes no EXIF, so no location. The
 * size is therefore read from the loaded image: the picker's may be that of the unturned file.
 */
export async function compressPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const sized = await context.resize(keptSize(upright)).renderAsync();
  const saved = await sized.saveAsync({ format: SaveFormat.JPEG, compress: LIMITS.photoQuality });
  for (const held of [context, upright, sized]) held.release();
  return saved.uri;
}
