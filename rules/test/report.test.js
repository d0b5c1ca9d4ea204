import assert from "node:assert/strict";
import { test } from "node:test";
import { LATEST_EDITION, reportModel, sharedHtml, signatureSvg } from "../src/index.js";
import { sampleInspection } from "../src/samples.js";
import { receive } from "./support/units.js";

const htmlOf = (fields) => {
  const inspection = receive(
    sampleInspection({ vehicleId: "truck", signedAt: "2027-01-11T10:12:00Z", ...fields }),
  );
  const model = reportModel({
    inspections: [inspection],
    timezone: "America/Toronto",
    editionOf: () => LATEST_EDITION,
  });
  return sharedHtml(model, {});
};

test("a report shows every field that the Regulation asks for", () => {
  const html = htmlOf({ trailerIds: ["customer:QC:RZ9"] });
  const fields = [
    "AB101 (Ontario)",
    "RZ9 (Quebec)",
    "Sample Haulage",
    "Jan 11, 2027, 05:12 EST",
    "Mississauga yard",
    "Sample Driver",
    "412,330 km",
    "No defects found",
    "in accordance with Ontario Regulation 199/07",
    "Schedule 1",
    "<path d=",
  ];
  for (const text of fields) assert.ok(html.includes(text), text);
});

test("a bus's report names Schedule 2", () => {
  assert.match(htmlOf({ vehicleId: "bus" }), /Schedule 2 \(buses\)/);
});

test("what users typed stays text", () => {
  const typed = `<b>&"Nguyễn"</b>`;
  const html = htmlOf({
    location: typed,
    remarks: typed,
    driverName: typed,
    defects: [{ note: typed }],
  });
  assert.ok(!html.includes(typed));
  assert.equal(html.split("&lt;b&gt;&amp;&quot;Nguyễn&quot;&lt;/b&gt;").length - 1, 5);
  assert.doesNotMatch(
    signatureSvg({ width: '"><script>', height: 1, strokes: [[['"/><script>', 2]]] }),
    /script/,
  );
});
