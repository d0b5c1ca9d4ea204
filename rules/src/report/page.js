import { html, trusted } from "./html.js";

const STYLE = `
  @page { size: letter; margin: 0.6in; }
  html { color-scheme: light; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 10pt/1.35 Helvetica, Roboto, Arial, sans-serif; color: #1b1b33; margin: 0;
    overflow-wrap: anywhere; }
  h1 { font-size: 17pt; margin: 0 0 4pt; }
  h2 { font-size: 13pt; margin: 14pt 0 4pt; padding-bottom: 3pt; border-bottom: 2px solid #0062cc; }
  h3 { font-size: 10.5pt; margin: 9pt 0 3pt; }
  h1, h2, h3 { break-after: avoid; }
  p { margin: 3pt 0; }
  table { width: 100%; border-collapse: collapse; }
  th, td { border: 1px solid #bdc3c7; padding: 3pt 5pt; text-align: left; vertical-align: top; }
  th { background: #f4f6f9; }
  h1, h2, h3, tr, .together, .results { break-inside: avoid; }
  .fields th { width: 28%; }
  .fields th, .fields td { padding-block: 1.5pt; }
  .new-page { break-before: page; }
  .muted { color: #55606b; }
  .typed { white-space: pre-wrap; }
  .alarm { color: #b71c1c; font-weight: bold; }
  .notice { border: 2px solid; padding: 5pt 7pt; font-size: 11pt; }
  .photo { max-height: 1.2in; max-width: 1.6in; margin: 3pt 3pt 0 0; }
  .marked { position: relative; display: inline-block; margin: 3pt 3pt 0 0; }
  .marked .photo { display: block; margin: 0; }
  .marked svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  .signature svg { height: 0.7in; border-bottom: 1px solid #1b1b33; }
  .results { columns: 3; font-size: 8.5pt; margin: 0; padding: 0; list-style: none; }
  .results li { break-inside: avoid; }
`;

/** A whole document on Letter paper. */
export const reportPage = (title, body) =>
  String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          ${trusted(`<style>${STYLE}</style>`)}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );

/** `rows` are `[label, value]` pairs. */
export const fieldTable = (rows) =>
  html`<table class="fields">
    ${rows.map(
      ([label, value]) =>
        html`<tr>
          <th>${label}</th>
          <td class="typed">${value}</td>
        </tr>`,
    )}
  </table>`;
