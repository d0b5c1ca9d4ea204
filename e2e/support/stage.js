import assert from "node:assert/strict";
import { after, afterEach, before } from "node:test";
import { startServer } from "../../server/test/support/index.js";
import { openApp } from "./app.js";
import { launchBrowser } from "./browser.js";

/**
 * A real server and Chromium for one test file. Each test makes its own fleet and opens its own
 * apps, and fails if a page threw an error.
 */
export function setUpStage(serverOptions) {
  const apps = [];
  const stage = {
    createFleet: (options) => stage.server.createFleet(options),

    /** Opens the app, and signs in as `person` if one is given. */
    async open(person, options) {
      const app = await openApp(stage.browser, stage.server.url, options);
      apps.push(app);
      if (person) await app.signIn(person);
      return app;
    },

    /** A fleet, one truck by default, and its driver at Home. `stored()` lists the server's inspections. */
    async driverAtHome(options, fleetOptions) {
      const fleet = await stage.createFleet({ vehicles: 1, ...fleetOptions });
      const app = await stage.open(fleet.driver, options);
      await app.see(fleet.truck.plate);
      return { fleet, app, stored: () => fleet.admin.client.readAll("/inspections") };
    },
  };

  before(async () => {
    stage.server = await startServer({ webRoot: process.env.TIH_WEB_ROOT, ...serverOptions });
    stage.browser = await launchBrowser();
  });

  afterEach(async () => {
    stage.server.faults.clear();
    const closing = apps.splice(0);
    await Promise.all(closing.map((app) => app.context.close()));
    assert.deepEqual(
      closing.flatMap((app) => app.errors),
      [],
    );
  });

  after(async () => {
    await stage.browser?.close();
    await stage.server?.close();
  });

  return stage;
}
