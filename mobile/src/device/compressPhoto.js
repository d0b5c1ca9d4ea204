import { LIMITS } from "@tih/rules";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { onWhite } from "./onWhite.js";
import { keptSize } from "./photoSize.js";

// The picker names its copy for the image's type.
const MAY_BE_TRANSPARENT = /\.(png|webp|gif)$/i;

/**
 * The manipulator turns an image upright as it loads it and writes no EXIF, so no location. The
 * size is therefore read from the loaded image: the picker's may be that of the unturned file.
 */
async function saveAtKeptSize(uri, format) {
  const context = ImageManipulator.manipulate(uri);
  const held = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const sized = await context.resize(keptSize(upright)).renderAsync();
    held.push(sized);
    return (await sized.saveAsync({ format, compress: LIMITS.photoQuality })).uri;
  } finally {
    for (const native of held) native.release();
  }
}

/** The manipulator cannot fill a background, and Android's JPEG turns what is transparent black. */
async function withWhiteBehind(uri) {
  const png = new File(await saveAtKeptSize(uri, SaveFormat.PNG));
  const bmp = new File(`${png.uri}.bmp`);
  bmp.write(onWhite(await png.bytes()));
  return bmp.uri;
}

export const compressPhoto = async (uri) =>
  saveAtKeptSize(MAY_BE_TRANSPARENT.test(uri) ? await withWhiteBehind(uri) : uri, SaveFormat.JPEG);
