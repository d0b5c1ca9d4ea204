import assert from "node:assert/strict";
import { DAY_MS, HOUR_MS } from "@tih/rules";

const REQUESTS = {
  uploads: { method: "POST", path: /^\/(?!auth|sync)/ },
  posts: { method: "POST" },
  all: {},
};

/** The steps that make no record, by name. `time.pass` moves both the server's clock and the phone's. */
export function createSteps({ server, world, phone, time }) {
  let clockErrorMs = 0;
  let wasRestored = false;

  return {
    network: ({ fault, hits, times }) => void server.faults[fault]({ ...REQUESTS[hits], times }),
    networkBack: () => server.faults.clear(),
    killAtWrite: ({ after }) => phone.disk.killAfter(after),
    restart: () => phone.kill(),
    fillStorage: (when) => phone.disk.fill(when),
    expireTokens: () => Promise.all(world.people.map(({ id }) => server.expireAccessTokens(id))),

    async changeUser({ person, signsOut }) {
      const { core } = phone;
      const { email, password } = world.people[person];
      if (phone.isSignedIn()) await core.account[signsOut ? "signOut" : "switchDriver"]();
      await core.signIn({ server: world.address.url, email, password }).catch((error) => {
        // They may be deactivated, or lost in a restore. Offline, a kill can lose their password.
        const mayBeRefused =
          error.code === "deactivated" || error.isSpent || (person === 2 && wasRestored);
        assert.ok(["unreachable", "retry"].includes(error.kind) || mayBeRefused, error);
      });
    },

    sync: () => void phone.core.sync(),
    wait: ({ seconds }) => phone.clock.advance(seconds * 1000),

    deactivate() {
      const { user } = phone.session();
      return user.role === "driver" && world.setActive(user, false);
    },

    backUp: () => world.backUp(),

    async restore({ byHand, addsAgain }) {
      wasRestored = true;
      await phone.settle();
      await world.restore({ byHand });
      if (addsAgain) await world.fillRoster();
    },

    setClock({ hours }) {
      phone.clock.jump(hours * HOUR_MS - clockErrorMs);
      clockErrorMs = hours * HOUR_MS;
    },

    /** The phone may now prune, so older backups are no longer restored. */
    async monthPasses() {
      await phone.settle();
      time.pass(35 * DAY_MS);
      await world.backUp();
    },

    move: () => world.move(),
  };
}
