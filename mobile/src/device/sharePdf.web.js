// A phone's browser prints the page, whichever frame asks. So the report is put in the page, where
// it shows only in print and in place of the app. A shadow root keeps the styles of the two apart.
const IN_PLACE_OF_THE_APP = `
  #report-to-print { display: none; }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important; }
    :root { color-scheme: light; }
    body > * { display: none !important; }
    body > #report-to-print { display: block !important; }
  }`;

let putAway = () => {};

/** Opens the print dialog, which saves or shares a PDF. expo-print would print the app itself. */
export async function sharePdf(html, title) {
  putAway();
  const host = Object.assign(document.createElement("div"), { id: "report-to-print" });
  const report = host.attachShadow({ mode: "open" });
  report.append(new DOMParser().parseFromString(html, "text/html").documentElement);
  document.body.append(host);

  // The paper's size and margins count only outside a shadow root.
  const paper = [...report.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSPageRule);
  const style = document.createElement("style");
  style.textContent = [IN_PLACE_OF_THE_APP, ...paper.map((rule) => rule.cssText)].join("\n");
  document.head.append(style);
  await Promise.allSettled([...report.querySelectorAll("img")].map((image) => image.decode()));

  // The dialog offers the title as the file's name.
  const appTitle = document.title;
  document.title = title;

  // A phone says "afterprint" at once, and lays the page out again for each change in its dialog.
  // So the report stays until the user is back in the app.
  const waiting = new AbortController();
  putAway = () => {
    waiting.abort();
    host.remove();
    style.remove();
    document.title = appTitle;
    putAway = () => {};
  };
  for (const event of ["pointerdown", "keydown"]) {
    window.addEventListener(event, putAway, { capture: true, signal: waiting.signal });
  }
  window.print();
}
