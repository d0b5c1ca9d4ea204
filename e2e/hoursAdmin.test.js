import { upload } from "../server/test/support/suite.js";
import { testAtBothSizes } from "./support/admin.js";
import { at, saveSheet, seeLabel, setUpHours } from "./support/hours.js";

const { stage, begin } = setUpHours();

// 10.5 h of driving on January 5 to 12, which passes cycle 1 on the last two.
const EIGHT_DAYS = ["05", "06", "07", "08", "09", "10", "11", "12"].flatMap((day) => [
  [`${day} 05:30`, "driving"],
  [`${day} 16:00`, "off"],
]);

testAtBothSizes("an admin sees a driver's days, which only a backdating changes", async (size) => {
  const { app: phone, fleet, stored } = await begin("12 17:00", { log: EIGHT_DAYS });
  const last = (await stored("dutyEvents", 16)).at(-1);
  const correction = {
    status: "off",
    at: at("12 16:15"),
    editedFrom: last.id,
    note: "At the dock",
  };
  await upload(fleet.driver, "/duty-events", correction);
  const app = await stage.open(fleet.admin, { ...size, time: Date.parse(at("12 17:00")) });
  await app.tap("1 Over their hours");
  await app.tap(/^Sample Driver 1/);
  await seeLabel(app, /^Duty status grid: .*Driving 10 h 45 min/);
  await app.see("Was: 16:00, Off-Duty, Barrie");
  await app.see("Drove past the cycle's on-duty hours (3 h 45 min, from 12:30)");
  await app.assertAccessible();

  await app.tap("Back");
  await app.tap("Back");
  await app.menu("Drivers");
  await app.tap(/^Sample Driver 1/);
  await app.tap("Edit");
  await app.tap("Cycle 2 (120 h in 14 days)");
  await app.see("counts after 36 h of rest in a row. It counts at once if");
  await saveSheet(app);
  await app.see("The change to Cycle 2 (120 h in 14 days) counts after 36 h of rest in a row.");
  await phone.restart();
  await phone.tap("Log");
  await phone.see("The change to Cycle 2");
  await seeLabel(phone, "Cycle left: 0 min");

  await app.tap("Backdate a setting");
  await app.fill("Right since", "2027-01-05");
  await app.tap("Save");
  await app.see("The reason is required.");
  await app.assertAccessible();
  await saveSheet(app, { Reason: "Hired on cycle 2" });
  await app.tap("See hours");
  await app.see(/Cycle backdated to Cycle 2 .* by Sample Admin .* Reason: Hired on cycle 2/);
  await app.gone("Drove past the cycle's on-duty hours");
  await phone.restart();
  await seeLabel(phone, "Cycle left: 35 h 45 min");
});
