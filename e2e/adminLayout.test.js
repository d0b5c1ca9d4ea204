import { test } from "node:test";
import { DAY_MS } from "@tih/rules";
import { upload } from "../server/test/support/suite.js";
import { AIR_LOSS, fillAll, sendInspection } from "./support/admin.js";
import { checkLayout, SETTINGS } from "./support/layout.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

for (const [setting, options, textSize] of SETTINGS) {
  test(`the admin's screens have large targets, cut nothing off and pass axe: ${setting}`, async () => {
    const { admin, driver, truck } = await stage.createFleet({
      drivers: [{ name: "Sample Driver With-A-Rather-Long-Family-Name" }],
      vehicles: [{ unitNumber: "TRACTOR-5300-0123456" }],
    });
    await sendInspection(driver, truck, { defects: [AIR_LOSS] });
    const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();
    await upload(driver, "/shift-punches", { inAt: daysAgo(5), outAt: daysAgo(4.7) });
    await driver.client.must("POST", "/deletion-requests", {});
    const app = await stage.open(admin, options);
    await app.page.addStyleTag({ content: `html { font-size: ${textSize} }` });

    async function visit(control, text) {
      await app.tap(control);
      await checkLayout(app, text);
    }
    async function enter(entry, text) {
      await app.menu(entry);
      await checkLayout(app, text);
    }
    async function leave(...controls) {
      for (const control of controls) await app.tap(control);
    }

    await checkLayout(app, "Most urgent defects");
    await visit(/No inspection today/, "No driver is without");
    await leave("Back");
    await visit(/^Deletion requests/, "Carry out");
    await visit("Carry out", "This cannot be undone");
    await leave("Cancel", "Close");
    await enter("Defect Alerts", "Air is lost");
    await visit(/^Air is lost/, "Reported by");
    await visit("Mark repaired", "Repair note");
    await leave("Cancel");
    await visit("Open the report", "Signed and locked");
    await leave("Back", "Back");
    await enter("Inspections", "Pre-trip");
    await visit("Dates", "From");
    await enter("Drivers", "Logbook");
    await visit("Add driver", "Log mode");
    await fillAll(app, { Name: "Sample Driver 2", "E-mail": `a.much.longer.${driver.email}` });
    await visit("Save", "Reset password");
    await leave("Back");
    await enter("Vehicles", "Do not operate");
    await visit(/^Truck TRACTOR/, "VIN");
    await visit("Edit", "Plate's province or state");
    await leave("Cancel", "Back");
    await enter("Exceptions", "Worked without");
    await visit(/^Sample Driver With.*Worked without/, "What was done");
    await visit("Record what was done", "It goes in the audit PDF");
    await leave("Cancel", "Back");
    await enter("Reports", "Report on");
    await visit("Drivers", "Choose");
    await visit(/^Drivers:/, "0 chosen");
    await leave("Done");
    await enter("Settings", "Your data");
  });
}
