let frame;

/** Opens the print dialog, which saves a PDF. expo-print would print the app instead of the HTML. */
export async function sharePdf(html, title) {
  // The last frame stays until now because some browsers return from print() before they are done.
  frame?.remove();
  frame = Object.assign(document.createElement("iframe"), { title, srcdoc: html, tabIndex: -1 });
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.style.cssText = "position:fixed;width:0;height:0;border:0;visibility:hidden";
  const loaded = new Promise((resolve) => frame.addEventListener("load", resolve));
  document.body.append(frame);
  await loaded;
  frame.contentDocument.title = title;
  frame.contentWindow.print();
}
