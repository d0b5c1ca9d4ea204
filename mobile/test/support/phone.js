import { setImmediate } from "node:timers/promises";
import { createCore } from "../../src/core.js";
import { blockOf } from "../../src/storage/access.js";
import { rowsOf } from "../../src/storage/records.js";
import { currentSession } from "../../src/storage/tables.js";
import { ownHours } from "../../src/storage/hoursRecords.js";
import { openDefects } from "../../src/storage/openDefects.js";
import { ownInspections } from "../../src/storage/views.js";
import { isSignedIn } from "../../src/sync/account.js";
import { countPending, queueItems } from "../../src/sync/queueItems.js";
import { createClock } from "./clock.js";
import { fakeDevice } from "./device.js";
import { createDisk } from "./disk.js";

const unchanged = (it) => it;

/**
 * The app's real core on a phone that can be killed and started again. `alterDevice` and
 * `alterCore` replace parts of each run's device and core.
 */
export function createPhone(server, options = {}) {
  const { platform = "android", startsAt, makeGate } = options;
  const { alterDevice = unchanged, alterCore = unchanged } = options;
  const disk = options.disk ?? createDisk();
  const clock = createClock(startsAt);
  const state = () => phone.core.store.getState();
  const session = () => currentSession(state());

  const phone = {
    disk,
    clock,
    state,
    session,

    /** Kills the app if it runs, and opens it without starting its background work. */
    async open() {
      await phone.kill();
      const app = disk.launch();
      const device = alterDevice({ ...fakeDevice(platform, disk, app), passwordCost: 16 });
      const ownClock = {
        ...clock,
        setTimeout: (...timer) => app.isDead || clock.setTimeout(...timer),
      };
      const core = alterCore(createCore(device, { clock: ownClock, makeGate }));
      // A request under way may still reach the server, but a dead app starts no other.
      app.died.then(() => core.store.setState({ tokensUnreadable: new Error("Killed") }));
      Object.assign(phone, { app, device, core });
      await phone.whileAlive(core.open());
    },

    async restart() {
      await phone.open();
      if (!phone.app.isDead) await phone.whileAlive(phone.core.start());
      await phone.settle();
    },

    async kill() {
      phone.app?.kill();
      await phone.app?.died;
      clock.clearAll();
    },

    /** The promise's outcome, or undefined if the app dies first. */
    whileAlive: (promise) => Promise.race([promise, phone.app.died]),

    /** Waits until nothing is being sent, downloaded or written. */
    async settle() {
      const { store } = phone.core;
      const isBusy = () => store.getState().sending || store.getState().refreshing;
      do {
        while (isBusy() && !phone.app.isDead) {
          let stop;
          await phone.whileAlive(new Promise((resolve) => (stop = store.subscribe(resolve))));
          stop();
        }
        await setImmediate();
      } while (isBusy() && !phone.app.isDead);
    },

    wait: (ms) => clock.advance(ms, phone.settle),

    async signIn({ email, password }, { url } = server) {
      const { synced } = await phone.core.signIn({ server: url, email, password });
      await synced;
      await phone.settle();
    },

    async sendNow() {
      await phone.core.sync({ evenIfAskedToWait: true });
      await phone.settle();
    },

    isSignedIn: () => isSignedIn(state()),
    block: () => blockOf(session().access),
    queue: () => queueItems(state().records, session()),
    pending: () => countPending(rowsOf(state().records, session())),
    pendingOnDevice: () => countPending(Object.values(state().records)),
    inspections: () => ownInspections(state().records, session()),
    hours: () => ownHours(state().records, session()),
    openDefects: () => openDefects(state().records, state().fleets, session()),
  };
  return phone;
}
