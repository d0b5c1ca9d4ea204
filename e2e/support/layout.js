import assert from "node:assert/strict";

/** What is too small to tap in gloves, off the side of the screen, or cut off inside its box. */
function findLayoutFaults() {
  const top = [...document.querySelectorAll("[role=dialog]")].pop() ?? document.body;
  const shown = (selector) =>
    [...top.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  const nameOf = (element) => element.ariaLabel ?? element.innerText;
  const isHint = (element) =>
    getComputedStyle(element).textOverflow === "ellipsis" && element.closest("[aria-expanded]");
  const small = shown("button, input, textarea, [role=checkbox], [role=radio]").filter(
    (element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.min(width, height) < 55.5;
    },
  );
  // A text box scrolls what is typed in it, and a hint ends in an ellipsis with the rest a tap away.
  const cut = shown("[dir=auto]:not(input), h1, h2").filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    const control = element
      .closest("button, [role=checkbox], [role=radio]")
      ?.getBoundingClientRect();
    const spills = control && (left < control.left - 1 || right > control.right + 1);
    return (
      left < 0 ||
      right > window.innerWidth + 0.5 ||
      spills ||
      (element.scrollWidth > element.clientWidth + 1 && !isHint(element))
    );
  });
  return [
    ...small.map((element) => `too small: ${nameOf(element)}`),
    ...cut.map((element) => `cut off: ${nameOf(element)}`),
  ];
}

/** `[name, options to open the app with, text size]` */
export const SETTINGS = [
  ["light, 320 px wide", { colorScheme: "light", viewport: { width: 320, height: 568 } }, "100%"],
  ["dark, at 200% text", { colorScheme: "dark", viewport: { width: 360, height: 740 } }, "200%"],
];

/** Waits for `text`, and then fails on any fault of access or layout. */
export async function checkLayout(app, text) {
  await app.see(text);
  await app.assertAccessible();
  assert.deepEqual(await app.page.evaluate(findLayoutFaults), [], String(text));
}
