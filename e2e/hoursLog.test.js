import assert from "node:assert/strict";
import { test } from "node:test";
import { at, changeStatus, saveSheet, seeLabel, setUpHours } from "./support/hours.js";

const { stage, begin, openPhone } = setUpHours();

const MONDAY = [
  ["11 06:00", "on_not_driving"],
  ["11 06:30", "driving"],
  ["11 14:30", "off"],
];

const seeGrid = (app, off, sleeper, driving, other) =>
  seeLabel(
    app,
    `Duty status grid: Off-Duty ${off}, Sleeper ${sleeper}, Driving ${driving}, On-Duty Not Driving ${other}`,
  );

test("Check 6: a warning shows at 12 h 30 min of driving, and a flag after 13 h, with no tap", async () => {
  const { app } = await begin("12 17:29", { log: [["12 05:00", "driving"]] });
  await app.tap("Log");
  await seeLabel(app, "Driving left: 31 min");
  assert.equal(await app.count("of driving left"), 0);

  await app.setTime("12 17:30");
  await app.see("30 min of driving left");
  await app.setTime("12 17:35");
  await app.see("25 min of driving left");
  await app.see("First limit: 13 h of driving in a day.");
  await seeGrid(app, "5 h", "0 min", "12 h 35 min", "0 min");

  await app.setTime("12 18:00:59");
  await app.see("No driving time left");
  assert.equal(await app.count(/violation|Over the limit/), 0);
  await app.setTime("12 18:01");
  await app.see("Hours violation today");
  await app.see("Over the limit: do not drive");
  await app.assertAccessible();

  await app.tap("Back");
  await app.see("Hours violation today");
  await seeLabel(app, "Driving left: 0 min");
});

test("a status shows the second it is changed, and its location starts from the last entry", async () => {
  const { app, stored } = await begin("12 06:00:45");
  await app.tap("Log");
  await app.see("not a certified electronic logging device");
  await app.tap("On-Duty Not Driving");
  await app.tap("Later");
  assert.equal(await app.field("Location").inputValue(), "Mississauga yard");
  await app.fill("Location", " ");
  await app.tap("Save");
  await app.see("Enter the town or the highway location.");
  await app.assertAccessible();
  await saveSheet(app, { Location: "Milton" });
  await app.see("06:00 On-Duty Not Driving");

  await app.setTime("12 06:30:10");
  await app.tap("Driving");
  await app.see("Inspection required");
  assert.equal(await app.field("Location").inputValue(), "Milton");
  await app.doubleTap("Save");
  await app.see("Since 06:30");
  await app.setTime("12 08:30");
  await seeLabel(app, "Driving left: 11 h");
  await seeLabel(app, "On duty left: 11 h 30 min");
  await seeLabel(app, "Cycle left: 67 h 30 min");
  assert.deepEqual(
    (await stored("dutyEvents", 2)).map((event) => [event.status, event.at, event.location]),
    [
      ["on_not_driving", at("12 06:00:45"), "Milton"],
      ["driving", at("12 06:30:10"), "Milton"],
    ],
  );
});

test("a correction keeps its original in view, and the corrected day must be certified again", async () => {
  const { app, stored } = await begin("12 09:00", { log: MONDAY });
  await app.tap("Log");
  await app.tap("Certify: Mon, Jan 11, 2027");
  await app.see("I certify that this day's log is true and correct.");
  await app.tap("I certify");
  await app.see(/^Certified$/);

  await app.setTime("12 09:05");
  await app.tap(/^Mon, Jan 11/);
  await app.tap(/^14:30 Off-Duty/);
  await app.tap("Save");
  await app.see("Nothing is changed.");
  await app.assertAccessible();
  await saveSheet(app, { Time: "15:00", Reason: "Forgot at the dock" });
  await app.see("Was: 14:30, Off-Duty, Barrie");
  await app.see("Corrected Jan 12, 2027, 09:05");
  await seeGrid(app, "15 h", "0 min", "8 h 30 min", "30 min");
  await app.see("Changed since certifying: certify again");
  await app.assertAccessible();

  await app.setTime("12 09:06");
  await app.tap("Certify again: Mon, Jan 11, 2027");
  await app.tap("I certify");
  await app.see(/^Certified$/);
  await stored("dayCertifications", 2);
  const [original, correction] = (await stored("dutyEvents", 4)).slice(2);
  assert.deepEqual([correction.editedFrom, correction.at], [original.id, at("11 15:00")]);
});

test("a missed entry is marked as late, takes no future time, and is not dropped unasked", async () => {
  const { app, stored } = await begin("12 12:00", { log: [["12 06:00", "driving"]] });
  await app.tap("Log");
  await app.tap("Add a missed entry");
  await app.fill("Time", "12:01");
  await app.tap("Save");
  await app.see("This time is in the future.");
  await app.see("Choose a duty status.");
  await app.tap("Close");
  await app.tap("Keep editing");
  assert.equal(await app.field("Time").inputValue(), "12:01");
  await app.tap("Sleeper");
  await saveSheet(app, { Time: "10:00" });
  await app.see("Added late Jan 12, 2027, 12:00");
  await seeGrid(app, "6 h", "2 h", "4 h", "0 min");
  const [, late] = await stored("dutyEvents", 2);
  assert.deepEqual([late.late, late.at], [true, at("12 10:00")]);
});

for (const { hours, date, start, end, driving, off } of [
  { hours: 23, date: "2027-03-14", start: "-05:00", end: "-04:00", driving: "4 h", off: "19 h" },
  { hours: 25, date: "2027-11-07", start: "-04:00", end: "-05:00", driving: "6 h", off: "19 h" },
]) {
  test(`the grid of a ${hours}-hour day totals ${hours} hours`, async () => {
    const log = [
      [`${date}T00:00${start}`, "driving"],
      [`${date}T05:00${end}`, "off"],
    ];
    const { app } = await begin(`${date}T23:59${end}`, { log });
    await app.tap("Log");
    await app.setTime(new Date(Date.parse(`${date}T23:59${end}`) + 60_000).toISOString());
    await app.tap(/^Sun, /);
    await app.see(`The clocks changed: this day has ${hours} hours.`);
    await seeGrid(app, off, "0 min", driving, "0 min");
  });
}

test("a new driver's previous 14 days count toward the cycle, and can be changed", async () => {
  const { app, stored } = await begin("12 06:00", { log: MONDAY });
  await app.tap("Log");
  await seeLabel(app, "Cycle left: 61 h 30 min");
  await app.tap("Enter the previous 14 days");
  await app.see("8.5 h recorded");
  await app.fill("Sun, Jan 10, 2027", "12,5");
  await app.fill("Sat, Jan 9, 2027", "25");
  await app.tap("Put 0 in the empty days");
  await app.tap("Save");
  await app.see("Enter at most 24 h for this day.");
  await app.assertAccessible();
  await saveSheet(app, { "Sat, Jan 9, 2027": "9:20" });
  await seeLabel(app, "Cycle left: 39 h 40 min");

  await app.setTime("12 06:01");
  await app.tap("Change the previous 14 days");
  await saveSheet(app, { "Sun, Jan 10, 2027": "10" });
  await seeLabel(app, "Cycle left: 42 h 10 min");
  assert.equal((await stored("priorHours", 2))[1].days.length, 14);
});

test("a log kept offline survives a restart, is stored once, and comes back on a new phone", async () => {
  const { app, fleet, stored } = await begin("12 06:00", { log: MONDAY });
  await app.installed();
  await app.setOffline(true);
  await app.tap("Log");
  await changeStatus(app, "Driving");
  await app.setTime("12 09:00");
  await app.tap(/^06:00 Driving/);
  await saveSheet(app, { Time: "05:30", Reason: "Left earlier" });
  await app.tap("Certify: Mon, Jan 11, 2027");
  await app.tap("I certify");
  await app.see(/^Certified$/);

  await app.restart();
  await app.see("Offline · 3 pending");
  await seeLabel(app, "Driving left: 9 h 30 min");
  const lostReply = stage.server.faults.dropReply({ path: "/duty-events", times: 1 });
  await app.setOffline(false);
  await app.restart();
  await app.see(/^0 pending/);
  assert.equal(lostReply.hits, 1);
  await stored("dutyEvents", 5);
  await stored("dayCertifications", 1);

  const newPhone = await openPhone(fleet.driver, { timezoneId: "America/Vancouver" });
  await newPhone.tap("Log");
  await newPhone.see("Was: 06:00, Driving, Barrie");
  await newPhone.see(/^Certified$/);
  await seeGrid(newPhone, "5 h 30 min", "0 min", "3 h 30 min", "0 min");
});

test("a change that cannot be stored says so, and keeps what was typed", async () => {
  const { app, stored } = await begin("12 06:00");
  await app.tap("Log");
  await app.tap("Driving");
  await app.tap("Later");
  await app.fill("Location", "Milton");
  await app.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await app.tap("Save");
  await app.see("Free some space and try again.");
  await app.page.evaluate(() => window.freeSpace());
  await saveSheet(app);
  assert.equal((await stored("dutyEvents", 1))[0].location, "Milton");
});

test("Start Inspection puts an off-duty driver on duty in one tap, and then asks no more", async () => {
  const { app, stored } = await begin("12 06:00:30", { log: MONDAY });
  await app.tap("Start Inspection");
  await app.see("At Barrie");
  await app.doubleTap("Go on duty");
  await app.gone("Go on duty");
  await app.tap("Back");
  await app.see("On-Duty Not Driving");
  await app.tap("Start Inspection");
  await app.see("Begin walk-around");
  assert.equal(await app.count("Go on duty"), 0);
  const last = (await stored("dutyEvents", 4))[3];
  assert.deepEqual([last.status, last.location], ["on_not_driving", "Barrie"]);
});

test("Start Inspection takes a driver off Driving, and offers that place for the report", async () => {
  const { app, stored } = await begin("12 15:00", { log: [["12 06:00", "driving"]] });
  await app.tap("Start Inspection");
  await app.see("Your log says Driving.");
  await changeStatus(app, "Go on duty", { Location: "Sudbury" });
  await app.fill("Place", "");
  await app.control("Use Sudbury").waitFor();
  const last = (await stored("dutyEvents", 2))[1];
  assert.deepEqual([last.status, last.location], ["on_not_driving", "Sudbury"]);
});

test("Roadside View shows today and the previous 14 days, offline and while the app is blocked", async () => {
  const { app, fleet } = await begin("12 09:00", { log: [...MONDAY, ["12 06:00", "driving"]] });
  await app.installed();
  await fleet.setSubscription("canceled");
  await app.setTime("13 09:00");
  await app.restart();
  await app.see("Fleet subscription inactive");
  await app.setOffline(true);
  await app.restart();
  await app.tap("Roadside View");
  await app.see("Daily log: Wed, Jan 13, 2027");
  await seeGrid(app, "0 min", "0 min", "9 h", "0 min");
  await app.tap("Show the previous 14 days");
  await seeGrid(app, "15 h 30 min", "0 min", "8 h", "30 min");
  await app.see("Wed, Dec 30, 2026");
  assert.equal(await app.count("Dec 29"), 0);
  assert.equal(await app.count(/^(Edit|Certify|Add a missed entry)$/), 0);
  await app.assertAccessible();
});

test("a clock set back behind the log is pointed out until it is right again", async () => {
  const { app } = await begin("11 15:00", { log: MONDAY });
  await seeLabel(app, "Driving left: 5 h");
  await app.setTime("11 10:00");
  await app.see("You have a record at Jan 11, 2027, 14:30");
  await app.setTime("11 15:01");
  await app.gone("Check this device's clock");
});
