import UPNG from "upng-js";

const HEADER_BYTES = 54;

/** A 24-bit BMP with room for its pixels: the one format that a phone reads with no compression. */
function blankBmp(width, height, rowBytes) {
  const bytes = new Uint8Array(HEADER_BYTES + rowBytes * height);
  const header = new DataView(bytes.buffer);
  bytes.set([0x42, 0x4d]);
  const words = { 2: bytes.length, 10: HEADER_BYTES, 14: 40, 18: width, 22: height };
  for (const [at, value] of Object.entries(words)) header.setUint32(at, value, true);
  header.setUint16(26, 1, true);
  header.setUint16(28, 24, true);
  return bytes;
}

/** The picture in a PNG, laid on white, as a BMP. */
export function onWhite(png) {
  const image = UPNG.decode(png);
  const { width, height } = image;
  const rgba = new Uint8Array(UPNG.toRGBA8(image)[0]);
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bmp = blankBmp(width, height, rowBytes);
  for (let y = 0, from = 0; y < height; y += 1) {
    // Rows run from the bottom up, and colours from blue to red.
    let to = HEADER_BYTES + (height - 1 - y) * rowBytes;
    for (let x = 0; x < width; x += 1, from += 4, to += 3) {
      const opacity = rgba[from + 3] / 255;
      bmp[to] = 255 - (255 - rgba[from + 2]) * opacity;
      bmp[to + 1] = 255 - (255 - rgba[from + 1]) * opacity;
      bmp[to + 2] = 255 - (255 - rgba[from]) * opacity;
    }
  }
  return bmp;
}
