import sharp from "sharp";

const TORONTO = {
  GPSLatitudeRef: "N",
  GPSLatitude: "43/1 39/1 0/1",
  GPSLongitudeRef: "W",
  GPSLongitude: "79/1 23/1 0/1",
};

/**
 * A real JPEG. Each `seed` gives other bytes, `grainy` makes it as heavy as a camera's, and
 * `withLocation` adds GPS coordinates in Exif.
 */
export function makeJpeg(options = {}) {
  const { width = 64, height = 48, seed = 0, grainy = false, withLocation, orientation } = options;
  const [r, g, b] = [seed * 37 + 200, (seed >> 3) * 59 + 90, (seed >> 6) * 83 + 40].map(
    (n) => n & 255,
  );
  const fill = grainy
    ? { noise: { type: "gaussian", mean: 128, sigma: 8 } }
    : { background: { r, g, b } };
  let image = sharp({ create: { width, height, channels: 3, ...fill } });
  if (orientation) image = image.withMetadata({ orientation });
  if (withLocation) image = image.withExifMerge({ IFD3: TORONTO });
  return image.jpeg({ quality: 85 }).toBuffer();
}
