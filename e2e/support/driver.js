// The steps of an inspection, as a driver takes them.

const WHICH_PICTURE = "Which is it most like?";
const STATEMENT = "I inspected each vehicle";
export const STOP_BUTTON = /^(Mark \d|Next: |Scroll to |Answer |Say what is fitted)/;

/** Waits for the checklist, and says of each unit that it asks about that it is the usual kind. */
export async function describeUnits(app, picture = /^(Tractor|Coach|Tandem trailer)/) {
  await app.see(/^Stop \d of/);
  while (await app.count(WHICH_PICTURE)) {
    await app.tap(picture);
    await app.tap("Save equipment");
    await app.gone("Save equipment");
  }
}

/** From Home to the moment that the checklist opens. */
export async function startInspection(app, odometer = "412330") {
  await app.tap("Start Inspection");
  await app.fill("Odometer (km)", odometer);
  if ((await app.field("Place").inputValue()) === "") await app.fill("Place", "Mississauga yard");
  await app.tap("Begin walk-around");
}

export async function beginWalkAround(app, odometer) {
  await startInspection(app, odometer);
  await describeUnits(app);
}

export async function goToStop(app, section) {
  await describeUnits(app);
  await app.tap(new RegExp(`^Stop \\d ${section}: `));
}

/** Waits until the page has been laid out and has stopped scrolling, as an eye would. */
export const holdStill = ({ page }) =>
  page.evaluate(async () => {
    const scrolled = () =>
      [...document.querySelectorAll("[role=main] > *")].map((it) => it.scrollTop).join();
    for (let still = 0, last; still < 4; last = scrolled()) {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      still = last === scrolled() ? still + 1 : 0;
    }
  });

/**
 * One tap toward the end of the stop: its button, or the answer that the button asks for. Gives the
 * button's words, or nothing if there is no button.
 */
export async function tapOnward(app, { openDefects = "Not there now" } = {}) {
  await holdStill(app);
  const [words] = await app.control(STOP_BUTTON).allInnerTexts();
  if (!words) return undefined;
  if (words.startsWith("Answer the open defect")) {
    await app.tap(new RegExp(`^${openDefects}: `));
  } else if (words.startsWith("Answer if carried")) {
    await app.tap("Dangerous goods: Not carried");
  } else {
    await app.tap(STOP_BUTTON);
  }
  return words;
}

/**
 * Goes on until the Sign screen shows. `openDefects` is the answer to each defect from an earlier
 * report: "Not there now", or "Still there".
 */
export async function finishWalkAround(app, options) {
  await describeUnits(app);
  for (let words; (words = await tapOnward(app, options));) {
    if (/Then review/.test(words)) return app.see(STATEMENT);
  }
  await app.tap("Sign");
  await app.see(STATEMENT);
}

export async function addPhoto(app, buffer, button = "Take photo") {
  const choosing = app.page.waitForEvent("filechooser");
  await app.tap(button);
  const files = [buffer]
    .flat()
    .map((bytes) => ({ name: "photo.jpg", mimeType: "image/jpeg", buffer: bytes }));
  await (await choosing).setFiles(files);
}

/** Records a defect on an item of the section on screen. */
export async function addDefect(app, item, description, { lamp, unit, note, photo } = {}) {
  await describeUnits(app);
  await app.tap(`${item}: Defect`);
  if (lamp) await app.tap(lamp);
  await app.tap(new RegExp(`^${description}`));
  if (unit) await app.tap(unit);
  if (note) await app.fill(/^Note/, note);
  if (photo) {
    await addPhoto(app, photo);
    await app.see("Photos (1 of 5)");
  }
  await app.tap("Save defect");
  await app.gone("Save defect");
}

export async function drawSignature({ page }) {
  const pad = page.getByRole("img", { name: "Signature pad" });
  await pad.scrollIntoViewIfNeeded();
  const { x, y } = await pad.boundingBox();
  const at = (step) => [
    x + 40 + step * 7 + 16 * Math.cos(step),
    y + 90 - (40 - step) * Math.sin(step),
  ];
  await page.mouse.move(...at(0));
  await page.mouse.down();
  for (let step = 1; step < 26; step += 3.3) await page.mouse.move(...at(step));
  await page.mouse.up();
}

export async function signAndSubmit(app) {
  await drawSignature(app);
  await app.tap("Submit");
  await app.see("Signed and locked");
}

/** From any stop, marks the rest OK and signs. */
export async function signAndGoHome(app, options) {
  await finishWalkAround(app, options);
  await signAndSubmit(app);
  await app.tap("Done");
}

/** From Home, through an inspection with no defects, back to Home. */
export async function inspect(app, odometer) {
  await beginWalkAround(app, odometer);
  await signAndGoHome(app);
}
