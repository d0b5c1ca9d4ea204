import path from "node:path";

export const fixtureFile = (name) => path.join(import.meta.dirname, "../fixtures", name);

const mapValues = (entries, change) => [...entries].map(([key, value]) => [key, change(value)]);

/** An Android phone's disk as JSON. */
export const describeDisk = ({ tokens, secrets, rows, spares, photos }) => ({
  tokens,
  secrets: Object.fromEntries(secrets),
  rows: Object.fromEntries(rows),
  spares: Object.fromEntries(spares),
  photos: Object.fromEntries(mapValues(photos, (bytes) => bytes.toString("base64"))),
});

export const fillDisk = (disk, { tokens, secrets = {}, rows, spares = {}, photos }) =>
  Object.assign(disk, {
    tokens,
    secrets: new Map(Object.entries(secrets)),
    rows: new Map(Object.entries(rows)),
    spares: new Map(Object.entries(spares)),
    photos: new Map(mapValues(Object.entries(photos), (text) => Buffer.from(text, "base64"))),
  });
