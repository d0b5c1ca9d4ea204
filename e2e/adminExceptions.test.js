import { upload } from "../server/test/support/suite.js";
import {
  AIR_LOSS,
  assertIncludes,
  exportPdf,
  seeRows,
  sendInspection,
  testAtBothSizes,
} from "./support/admin.js";
import { at } from "./support/hours.js";
import { setUpStage } from "./support/stage.js";

const time = Date.parse(at("12 21:00"));
const stage = setUpStage({ clock: () => time });

testAtBothSizes(
  "an exception opens its evidence, takes a note for the audit, and clears",
  async (size) => {
    const { admin, drivers, vehicles } = await stage.createFleet({
      drivers: [{}, { logMode: "exempt160" }],
    });
    await sendInspection(drivers[0], vehicles[0], {
      signedAt: at("12 06:00"),
      defects: [AIR_LOSS],
    });
    await upload(drivers[0], "/duty-events", { status: "driving", at: at("12 07:00") });
    await upload(drivers[0], "/duty-events", { status: "off", at: at("12 09:00") });
    await upload(drivers[1], "/shift-punches", { inAt: at("11 06:00"), outAt: at("11 16:00") });

    const app = await stage.open(admin, { ...size, time });
    await app.tap("2 Exceptions with no note");
    await seeRows(app, /^Sample Driver/, [
      /Truck 101[^]*Used with a major/,
      /Driver 2[^]*Worked without/,
    ]);
    await app.tap(/^Sample Driver 1/);
    await app.see("Drove 2 h from 07:00 with this open since Jan 12, 2027, 06:00: Air is lost");
    await app.tap("Open the defect");
    await app.see("Mark repaired");
    await app.tap("Back");
    await app.tap("Open the day");
    await app.see(/07:00/);
    await app.tap("Back");
    await app.page.reload();
    await app.tap("Record what was done");
    await app.fill("Note", "Written warning <b>given</b>");
    await app.tap("Save note");
    await app.see("Sample Admin, Jan 12, 2027, 21:0");
    await app.gone("Waiting to send");
    await app.tap("Back");
    await seeRows(app, /^Sample Driver/, [/Driver 2/]);
    await app.menu("Dashboard");
    await app.control("1 Exceptions with no note").waitFor();

    await sendInspection(drivers[1], vehicles[1], { signedAt: at("11 06:15") });
    await app.menu("Exceptions");
    await app.see("No exception is without a note");
    await app.tap("All");
    await app.fill("From", "0002-01-12");
    await app.see("Using Sun, Jul 12, 2026.");
    await seeRows(app, /^Sample Driver/, [/Noted/]);
    await app.menu("Reports");
    assertIncludes((await exportPdf(app)).text, [
      "Exceptions 1",
      "Used with a major defect",
      "<b>given</b>",
    ]);
  },
);
