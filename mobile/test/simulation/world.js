import { randomUUID } from "node:crypto";
import { findUser } from "../../../server/src/data/users.js";
import { findUnit } from "../../../server/src/data/vehicles.js";
import { changeFleet } from "../../../server/src/services/fleets.js";
import { secureRestored } from "../../../server/src/services/restore.js";
import { changeUser } from "../../../server/src/services/users.js";
import { backUp, restore } from "./snapshots.js";

/**
 * One schedule's fleet and what its office does. `people` are two drivers, a new hire and the admin.
 * The hire and the second truck are added after the first backup, and again whenever a restore has
 * lost them. `names` gives a lasting name for each id that a person or a truck has had.
 */
export async function createWorld(server, addresses) {
  const { context, db } = server;
  const fleet = await server.createFleet({ vehicles: 1 });
  await changeFleet(context, fleet.id, { handOver: true });
  const hire = { name: "Sample Hire", email: `${randomUUID()}@example.com` };
  const bought = { unitNumber: "7", plate: "ZZ7", vin: "7".repeat(17) };
  const names = new Map();

  const world = {
    fleet,
    names,
    people: [...fleet.drivers, undefined, fleet.admin],
    trucks: [fleet.truck, undefined],
    address: addresses[0],

    async fillRoster() {
      const [person, truck] = [world.people[2], world.trucks[1]];
      if (!person || !(await findUser(db, fleet.id, person.id))) {
        world.people[2] = await fleet.addDriver(hire);
      }
      if (!truck || !(await findUnit(db, fleet.id, truck.id))) {
        world.trucks[1] = await fleet.addVehicle(bought);
      }
      for (const { id, email, plate } of [...world.people, ...world.trucks]) {
        names.set(id, email ?? plate);
      }
    },

    async setActive({ id }, active) {
      if (await findUser(db, fleet.id, id)) await changeUser(context, fleet.admin, id, { active });
    },

    backUp: () => backUp(db),

    /** `byHand` is a copied file: nothing tells the server, or the phones, that it was restored. */
    async restore({ byHand }) {
      const users = db.selectFrom("users").selectAll().where("fleetId", "=", fleet.id);
      const laterUsers = await users.execute();
      await restore(db);
      if (!byHand) await secureRestored(context, laterUsers);
    },

    moveTo(address) {
      for (const each of addresses) each.isLive = each === address;
      world.address = address;
    },
    move: () => world.moveTo(addresses.find((address) => address !== world.address)),
  };
  world.moveTo(addresses[0]);
  return world;
}
