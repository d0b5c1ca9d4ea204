import { LIMITS } from "@tih/rules";
import sharp from "sharp";
import { errors } from "../errors.js";

const THUMBNAIL_PX = 320;
// Turning a photo upright holds all its pixels in memory. This leaves 12 megapixels as they are.
const ENCODED_AGAIN_PX = 4096;
const START_OF_IMAGE = Buffer.from([0xff, 0xd8, 0xff]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const MARKERS = { scan: 0xda, jfif: 0xe0, colourProfile: 0xe2, sequential: [0xc0, 0xc1] };
// The last bytes of a sequential scan's header: coefficients 0 to 63, at full precision.
const WHOLE_SPECTRUM = Buffer.from([0, 63, 0]);

// Every photo is decoded once, so a cache would only hold memory.
sharp.cache(false);

/** Each segment as `{marker, at, end}`, up to the header of the first scan. */
function segmentsOf(bytes) {
  const segments = [];
  for (let at = 2; at + 4 < bytes.length && bytes[at] === 0xff;) {
    const segment = { marker: bytes[at + 1], at, end: at + 2 + bytes.readUInt16BE(at + 2) };
    if (segment.end > bytes.length) break;
    segments.push(segment);
    if (segment.marker === MARKERS.scan) break;
    at = segment.end;
  }
  return segments;
}

const scanOf = (segments) => segments.find(({ marker }) => marker === MARKERS.scan);

/** False if there is any place for location data: Exif, XMP, a comment, or bytes after the end. */
function holdsOnlyThePicture(bytes, segments) {
  const isProfile = ({ marker, at }) =>
    marker === MARKERS.colourProfile && bytes.toString("latin1", at + 4, at + 15) === "ICC_PROFILE";
  const scan = scanOf(segments);
  return (
    Boolean(scan) &&
    bytes.indexOf(END_OF_IMAGE, scan.at) === bytes.length - 2 &&
    segments.every((segment) => segment.marker <= MARKERS.jfif || isProfile(segment))
  );
}

/**
 * Some Samsung phones write a wrong spectral range, in a field that a sequential JPEG does not use.
 * Mending it lets the decoder stay strict about real damage.
 */
function withWholeSpectrum(bytes, segments) {
  const scan = scanOf(segments);
  if (!scan || !segments.some(({ marker }) => MARKERS.sequential.includes(marker))) return bytes;
  const at = scan.end - WHOLE_SPECTRUM.length;
  if (WHOLE_SPECTRUM.equals(bytes.subarray(at, scan.end))) return bytes;
  return Buffer.concat([bytes.subarray(0, at), WHOLE_SPECTRUM, bytes.subarray(scan.end)]);
}

const refuse = (message) => errors.invalid("photo", message);

const upright = (bytes, longSide) =>
  sharp(bytes, { limitInputPixels: LIMITS.photoPixels })
    .autoOrient()
    .resize(longSide, longSide, { fit: "inside", withoutEnlargement: true });

// Optimised coding would hold the whole picture in memory a second time.
const AS_IT_STREAMS = { quality: LIMITS.photoQuality * 100, optimiseCoding: false };

/** `{image, thumbnail}` of an upload. The image keeps its bytes unless it carries metadata. */
export async function preparePhoto(upload) {
  if (!upload.subarray(0, 3).equals(START_OF_IMAGE)) throw refuse("A photo must be a JPEG.");
  const segments = segmentsOf(upload);
  const bytes = withWholeSpectrum(upload, segments);
  try {
    const image = holdsOnlyThePicture(bytes, segments)
      ? bytes
      : await upright(bytes, ENCODED_AGAIN_PX).jpeg(AS_IT_STREAMS).toBuffer();
    const thumbnail = await upright(image, THUMBNAIL_PX).jpeg().toBuffer();
    return { image, thumbnail };
  } catch (error) {
    throw /pixel limit/.test(error.message)
      ? refuse(`A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`)
      : refuse("This JPEG is damaged or cut short.");
  }
}

// Three inches wide on paper, this is as sharp as a printer can show.
const PRINT_PX = 800;

export const printSized = (image) => upright(image, PRINT_PX).jpeg({ quality: 70 }).toBuffer();
