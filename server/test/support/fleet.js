import { randomBytes } from "node:crypto";
import { newUserSchema, newVehicleSchema } from "@tih/rules";
import { updateFleet } from "../../src/data/fleets.js";
import { setPassword } from "../../src/data/users.js";
import { signIn } from "../../src/services/auth.js";
import { createFleet } from "../../src/services/fleets.js";
import { addUser } from "../../src/services/users.js";
import { addVehicle } from "../../src/services/vehicles.js";
import { createClient } from "./client.js";

const PASSWORD = "sample-password-1";

const uniqueEmail = (name) => `${name}.${randomBytes(6).toString("hex")}@example.com`;
const listOf = (wanted) => (Array.isArray(wanted) ? wanted : Array(wanted).fill({}));

/**
 * A fleet to test with. `drivers` and `vehicles` are each a count, or a list of the fields to set.
 * Returns the fleet's fields with `admin`, `drivers`, `driver` (the first), `vehicles` and `truck`
 * (the first). Each person is a User with their `password` and a signed-in `client`.
 */
export async function createTestFleet(context, url, options = {}) {
  const {
    name = "Sample Haulage",
    timezone = "America/Toronto",
    drivers = 2,
    vehicles = 2,
  } = options;
  const passwordHash = await context.passwords.hash(PASSWORD);

  async function signedIn({ id, email }) {
    await setPassword(context.db, id, { passwordHash, temporary: false });
    const session = await signIn(context, { email, password: PASSWORD });
    return { ...session.user, password: PASSWORD, client: createClient(url, session) };
  }

  const admin = { name: "Sample Admin", email: uniqueEmail("admin"), ...options.admin };
  const created = await createFleet(context, { name, timezone, admin });
  const { id } = created.fleet;
  const fleet = {
    ...(await updateFleet(context.db, id, { dispatchPhone: options.dispatchPhone ?? null })),
    admin: await signedIn(created.admin),
    drivers: [],
    vehicles: [],

    async addDriver(fields) {
      const number = fleet.drivers.length + 1;
      const user = newUserSchema.parse({
        name: `Sample Driver ${number}`,
        email: uniqueEmail(`driver${number}`),
        homeTerminal: "Mississauga yard",
        ...fields,
      });
      fleet.drivers.push(await signedIn(await addUser(context, id, user)));
      return fleet.drivers.at(-1);
    },

    async addVehicle(fields) {
      const number = 101 + fleet.vehicles.length;
      const vehicle = newVehicleSchema.parse({
        unitNumber: String(number),
        plate: `AB${number}`,
        vin: `SAMPLE${String(number).padStart(11, "0")}`,
        type: "truck",
        ...fields,
      });
      fleet.vehicles.push(await addVehicle(context, id, vehicle));
      return fleet.vehicles.at(-1);
    },

    setSubscription: (subscriptionStatus) => updateFleet(context.db, id, { subscriptionStatus }),
  };
  for (const fields of listOf(vehicles)) await fleet.addVehicle(fields);
  for (const fields of listOf(drivers)) await fleet.addDriver(fields);
  return Object.assign(fleet, { driver: fleet.drivers[0], truck: fleet.vehicles[0] });
}
