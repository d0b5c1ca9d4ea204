import { LIMITS } from "@tih/rules";
import sharp from "sharp";
import { errors } from "../errors.js";

const THUMBNAIL_PX = 320;
const START_OF_IMAGE = Buffer.from([0xff, 0xd8, 0xff]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const MARKERS = { scan: 0xda, jfif: 0xe0, colourProfile: 0xe2 };

// Every photo is decoded once, so a cache would only hold memory.
sharp.cache(false);

/** False if there is any place for location data: Exif, XMP, a comment, or bytes after the end. */
function holdsOnlyThePicture(bytes) {
  for (
    let at = 2;
    at + 4 < bytes.length && bytes[at] === 0xff;
    at += 2 + bytes.readUInt16BE(at + 2)
  ) {
    const marker = bytes[at + 1];
    if (marker === MARKERS.scan) return bytes.indexOf(END_OF_IMAGE, at) === bytes.length - 2;
    const isProfile =
      marker === MARKERS.colourProfile &&
      bytes.toString("latin1", at + 4, at + 15) === "ICC_PROFILE";
    if (marker > MARKERS.jfif && !isProfile) return false;
  }
  return false;
}

const refuse = (message) => errors.invalid("photo", message);

/** `{image, thumbnail}` of an upload. The image keeps its bytes unless it carries metadata. */
export async function preparePhoto(bytes) {
  if (!bytes.subarray(0, 3).equals(START_OF_IMAGE)) throw refuse("A photo must be a JPEG.");
  const upright = () => sharp(bytes, { limitInputPixels: LIMITS.photoPixels }).autoOrient();
  const fit = { fit: "inside", withoutEnlargement: true };
  try {
    const [thumbnail, image] = await Promise.all([
      upright().resize(THUMBNAIL_PX, THUMBNAIL_PX, fit).jpeg().toBuffer(),
      holdsOnlyThePicture(bytes)
        ? bytes
        : upright()
            .jpeg({ quality: LIMITS.photoQuality * 100 })
            .toBuffer(),
    ]);
    return { image, thumbnail };
  } catch (error) {
    throw /pixel limit/.test(error.message)
      ? refuse(`A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`)
      : refuse("This JPEG is damaged or cut short.");
  }
}
