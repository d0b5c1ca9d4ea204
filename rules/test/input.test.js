import assert from "node:assert/strict";
import { test } from "node:test";
import {
  DAY_MS,
  fleetChangeSchema,
  inspectionSchema,
  looksSigned,
  newVehicleSchema,
  odometerDoubt,
  parseOdometer,
  signInFormSchema,
  toIso,
  unitName,
} from "../src/index.js";
import { sampleInspection, sampleSignature } from "../src/samples.js";

test("D8: an odometer is read as people type it", () => {
  for (const typed of [
    "412330",
    "412,330",
    "412 330",
    "412\u202f330",
    "412330 km",
    " 412,330KM ",
    "0412330",
  ]) {
    assert.deepEqual(parseOdometer(typed), { km: 412330 }, typed);
  }
  for (const typed of ["412330.5", "412,330.5 km", "412330,5", "412.330"]) {
    assert.match(parseOdometer(typed).problem, /whole km/, typed);
  }
  for (const typed of ["", "km", "-5", "4e5", "412330 mi", "41,2330", "41233000"]) {
    assert.match(parseOdometer(typed).problem, /odometer/, typed);
  }
});

test("D9: a reading that is too low or has a digit too many is doubted, and the next right one is not", () => {
  const now = Date.parse("2027-01-11T10:00:00Z");
  const reading = (km, daysAgo) => ({ km, at: toIso(now - daysAgo * DAY_MS) });
  assert.equal(odometerDoubt(413_100, [reading(412_330, 1)], now), null);
  assert.equal(odometerDoubt(412_330, [reading(412_330, 0)], now), null);
  assert.equal(odometerDoubt(412_330, [], now), null);
  assert.match(
    odometerDoubt(412_329, [reading(412_330, 1)], now),
    /below the last reading, 412,330 km/,
  );
  assert.match(odometerDoubt(4_123_300, [reading(412_330, 1)], now), /more than the last reading/);
  assert.match(odometerDoubt(52_000, [reading(5_100, 25)], now), /more than the last reading/);
  assert.match(odometerDoubt(4_123_300, [], now), /digit too many/);
  assert.equal(odometerDoubt(413_100, [reading(4_123_300, 1), reading(412_000, 2)], now), null);
  assert.match(odometerDoubt(412_100, [reading(412_330, 1), reading(412_000, 2)], now), /below/);
});

test("D6: dots and smudges are not a signature", () => {
  assert.equal(looksSigned([]), false);
  assert.equal(
    looksSigned([
      [[10, 10]],
      [
        [200, 90],
        [203, 94],
      ],
    ]),
    false,
  );
  assert.equal(looksSigned(sampleSignature.strokes), true);
});

test("plates, VINs and jurisdictions are read in any case and spacing", () => {
  const typed = {
    unitNumber: " 12 ",
    plate: "ab 12-345",
    vin: " 1fu jgldr 5clbp8834",
    type: "truck",
  };
  assert.deepEqual(newVehicleSchema.parse(typed), {
    unitNumber: "12",
    plate: "AB12345",
    vin: "1FUJGLDR5CLBP8834",
    type: "truck",
    jurisdiction: "ON",
  });
  assert.equal(newVehicleSchema.parse({ ...typed, jurisdiction: "québec" }).jurisdiction, "QC");
  const [issue] = newVehicleSchema.safeParse({ ...typed, vin: "1FU" }).error.issues;
  assert.deepEqual([issue.path, issue.message], [["vin"], "A VIN has 17 characters; this has 3."]);
});

test("O and I in a full VIN are digits, and only a trailer has a short serial", () => {
  const read = (type, vin) =>
    newVehicleSchema.safeParse({ unitNumber: "1", plate: "A1", type, vin }).data?.vin;
  assert.equal(read("truck", "IXKAD49XOEJ4ooo02"), "1XKAD49X0EJ400002");
  assert.equal(read("trailer", "oi-48211"), "OI48211");
  assert.equal(read("truck", "48211"), undefined);
  assert.equal(read("trailer", ""), undefined);
  assert.equal(read("trailer", "1".repeat(18)), undefined);
});

test("a unit's kind is printed once", () => {
  const names = ["21", "Truck 21", "truck21", "Unit 21", "Dump truck 4", "Busy 1"].map(
    (unitNumber) => unitName({ type: "truck", unitNumber }),
  );
  assert.deepEqual(names, [
    "Truck 21",
    "Truck 21",
    "Truck21",
    "Truck 21",
    "Dump truck 4",
    "Truck Busy 1",
  ]);
});

test("a server's address is read with or without its scheme", () => {
  const read = (server) =>
    signInFormSchema.safeParse({ email: "a@b", password: "x", server }).data?.server;
  assert.equal(read(" Fleet.Example.com/ "), "https://fleet.example.com");
  assert.equal(read("http://127.0.0.1:8080"), "http://127.0.0.1:8080");
  assert.equal(read(""), undefined);
  assert.equal(read("ftp://fleet.example.com"), undefined);
});

test("a dispatch number is read as people write it", () => {
  const accepts = (dispatchPhone) => fleetChangeSchema.safeParse({ dispatchPhone }).success;
  assert.deepEqual(["(905) 555-0100", "+1 905.555.0100 ext. 2", "", "call Sam"].map(accepts), [
    true,
    true,
    true,
    false,
  ]);
});

test("times come in with any offset and go on in UTC", () => {
  const parse = (signedAt) =>
    inspectionSchema.safeParse({ ...sampleInspection({ vehicleId: "v" }), signedAt });
  assert.equal(parse("2027-01-11T06:00:00-05:00").data.signedAt, "2027-01-11T11:00:00.000Z");
  assert.match(parse("2027-01-11 06:00").error.issues[0].message, /ISO 8601 with an offset/);
});
