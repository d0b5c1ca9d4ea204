import { sampleEquipment } from "@tih/rules/samples";

/** Says what each of the fleet's units is fitted with, so that no walk-around asks. */
export async function equipFleet({ admin, vehicles }) {
  for (const vehicle of vehicles) {
    await admin.client.must("POST", "/unit-equipment", sampleEquipment(vehicle));
  }
}

export async function hook(app, name) {
  await app.tap("Hook a trailer");
  await app.tap(new RegExp(`^${name}`));
  await app.control(`Drop ${name}`).waitFor();
}

/** From Home, to the signed report that the defect went under. */
export async function reportOnRoad(app, { unit, item, description }) {
  await app.tap("Report a defect");
  if (unit) await app.tap(new RegExp(`^${unit}`));
  await app.tap(new RegExp(`^${item}`));
  await app.tap(new RegExp(`^${description}`));
  await app.tap("Record defect");
  await app.see("Defect recorded");
}

const oneLine = (text) => text.replace(/\s+/g, " ");

/** The words of the screen on top. */
export const screenText = async ({ page }) =>
  oneLine(await page.getByRole("main").filter({ visible: true }).last().innerText());

/** The words of the PDF that the screen on top shares. */
export async function sharedText(app) {
  const html = await app.printed(() => app.tap("Share as PDF"));
  const text = oneLine(html.replace(/<style>[^]*?<\/style>|<[^>]+>/g, " "));
  return { html, text };
}

/** Whether some text is on screen, above the footer, without scrolling. */
export async function isInView({ page }, text) {
  const found = page.getByText(text).filter({ visible: true }).first();
  await found.waitFor();
  return found.evaluate((element) => {
    const { left, top, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(left + 2, top + height - 2));
  });
}
