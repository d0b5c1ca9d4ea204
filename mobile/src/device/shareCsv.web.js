import { withByteOrderMark } from "./byteOrderMark.js";

let address;

/** Downloads the file. */
export async function shareCsv(text, name) {
  // The last address stays until now because a browser reads it after click() has returned.
  if (address) URL.revokeObjectURL(address);
  address = URL.createObjectURL(new Blob([withByteOrderMark(text)], { type: "text/csv" }));
  Object.assign(document.createElement("a"), { href: address, download: `${name}.csv` }).click();
}
