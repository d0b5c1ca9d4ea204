import { renderSVG } from "uqr";
import { html, trusted } from "./html.js";
import { reportPage } from "./page.js";

const STYLE = trusted(`<style>
  .slip { display: flex; gap: 14pt; align-items: center; padding: 14pt 0; break-inside: avoid;
    border-bottom: 1px dashed #55606b; }
  .slip svg { flex: none; width: 1.5in; height: 1.5in; }
  .slip h2 { margin-top: 0; }
  .slip b { font: bold 12pt Menlo, Consolas, monospace; }
</style>`);

export const SLIPS_TITLE = "Sign-in slips";

/** A page to cut up: a slip for each `{name, email, temporaryPassword}`. */
export function slipsHtml(people, { address, fleetName }) {
  const code = trusted(renderSVG(address, { ecc: "M", border: 4 }));
  const slip = ({ name, email, temporaryPassword }) =>
    html`<div class="slip">
      ${code}
      <div>
        <h2>${name}</h2>
        <p>Your inspections and hours at ${fleetName}. Scan the code, or go to the address.</p>
        <p>Address: <b>${address}</b></p>
        <p>E-mail: <b>${email}</b></p>
        <p>Temporary password: <b>${temporaryPassword}</b></p>
        <p class="muted">You choose your own password when you first sign in.</p>
      </div>
    </div>`;
  return reportPage(SLIPS_TITLE, [STYLE, people.map(slip)]);
}
