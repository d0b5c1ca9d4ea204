// The steps of an inspection, as a driver takes them.

export async function beginWalkAround(app, odometer = "412330") {
  await app.tap("Start Inspection");
  await app.fill("Odometer (km)", odometer);
  await app.tap("Begin walk-around");
  await app.see(/^Stop 1 of/);
}

export const goToStop = (app, section) => app.tap(new RegExp(`^Stop \\d ${section}: `));

/** Taps the section's button until the Sign screen shows. */
export async function finishWalkAround(app) {
  const onward = /^(Mark \d+|Next: )/;
  for (;;) {
    const isLast = /Then review/.test(await app.control(onward).innerText());
    await app.tap(onward);
    if (isLast) return app.see("I inspected each vehicle");
  }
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
export async function addDefect(app, item, description, { unit, note, photo } = {}) {
  await app.tap(`${item}: Defect`);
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
  for (let step = 0.7; step < 26; step += 0.7) await page.mouse.move(...at(step));
  await page.mouse.up();
}

export async function signAndSubmit(app) {
  await drawSignature(app);
  await app.tap("Submit");
  await app.see("Signed and locked");
}

/** From any stop, marks the rest OK and signs. */
export async function signAndGoHome(app) {
  await finishWalkAround(app);
  await signAndSubmit(app);
  await app.tap("Done");
}

/** From Home, through an inspection with no defects, back to Home. */
export async function inspect(app, odometer) {
  await beginWalkAround(app, odometer);
  await signAndGoHome(app);
}
