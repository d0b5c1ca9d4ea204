import { Buffer } from "node:buffer";
import { pickRosterFile, shareCsv } from "../../src/device/index.js";
import { phone, readFile } from "./support/phone.js";

test("a roster file is read as its own bytes, and backing out picks nothing", async () => {
  const bytes = Buffer.from("Name\nCôté", "latin1");
  phone.picks.push(bytes);
  const { name, size, base64 } = await pickRosterFile();
  expect([name, size, await base64()]).toEqual([
    "roster.csv",
    bytes.length,
    bytes.toString("base64"),
  ]);
  expect(await pickRosterFile()).toBeNull();
});

test("a table is shared with one byte order mark, also a second time", async () => {
  for (const text of ["A longer first table", "\ufeffCôté"]) await shareCsv(text, "hours");
  const { uri, mimeType } = phone.shared[1];
  expect([uri.split("/").pop(), mimeType]).toEqual(["hours.csv", "text/csv"]);
  expect(readFile(uri)).toEqual(Buffer.from("\ufeffCôté"));
});
