import assert from "node:assert/strict";
import { test } from "node:test";
import { addDefect, beginWalkAround, drawSignature, finishWalkAround } from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

test("D10: the second of two taps does nothing to what the first brought on screen", async () => {
  const { app } = await stage.driverAtHome();
  await beginWalkAround(app);
  for (const apartMs of [150, 300]) {
    await app.doubleTap("Horn: Defect", apartMs);
    await app.see("What is wrong?");
    await app.doubleTap("Close", apartMs);
    await app.gone("What is wrong?");
    await app.see("0 of 37");
  }
  await addDefect(app, "Horn", "No horn");
  await finishWalkAround(app);
  await drawSignature(app);
  await app.doubleTap("Submit", 300);
  await app.see("Signed and locked");
  await app.control("Done").waitFor();
});

test("D10: a double tap on Drop drops one trailer of two", async () => {
  const vehicles = [{}, { type: "trailer" }, { type: "trailer" }];
  const { app } = await stage.driverAtHome({}, { vehicles });
  for (const trailer of [/^Trailer 102/, /^Trailer 103/]) {
    await app.tap("Hook a trailer");
    await app.tap(trailer);
  }
  await app.doubleTap("Drop Trailer 102");
  await app.control("Drop Trailer 102").waitFor({ state: "hidden" });
  assert.equal(await app.control("Drop Trailer 103").count(), 1);
});

test("taps on neighbouring rows count at once, however close they fall", async () => {
  const { app } = await stage.driverAtHome();
  await beginWalkAround(app);
  await app.control("Seat and seat belt: OK").click({ trial: true });
  const upper = await app.control("Doors: OK").boundingBox();
  const lower = await app.control("Seat and seat belt: OK").boundingBox();
  await app.page.touchscreen.tap(upper.x + 20, upper.y + upper.height - 4);
  await app.page.touchscreen.tap(lower.x + 20, lower.y + 4);
  await app.see("2 of 37");
});
