import { customerIdOf, dateOf, LIMITS } from "@tih/rules";
import { listRigs } from "../data/reports.js";
import { auditedDrivers, chosenVehicles, daysIn, divided } from "./auditSubjects.js";
import { listAuditExceptions } from "./exceptions.js";
import { driversOf, filterOf, limitPassed, sizeOf } from "./reports.js";

// A part's ids must fit in an address, also behind a proxy.
const IDS_PER_PART = 150;

const sumOf = (a, b) =>
  Object.fromEntries(Object.keys(a).map((measure) => [measure, a[measure] + b[measure]]));

/** Units that share a report stay in one part, so that the report is in one part only. */
async function unitGroups({ db }, caller, query) {
  const vehicles = await chosenVehicles(db, caller.fleetId, query.vehicleIds);
  const inOrder = new Set([...vehicles.map(({ id }) => id), ...query.vehicleIds]);
  const groupOf = new Map([...inOrder].map((id) => [id, [id]]));
  const adopters = new Map(vehicles.map((vehicle) => [customerIdOf(vehicle), vehicle.id]));
  for (const rig of await listRigs(db, filterOf(caller, query))) {
    const groups = rig.flatMap((id) => [groupOf.get(id), groupOf.get(adopters.get(id))]);
    const merged = [...new Set(groups.filter(Boolean))].flat();
    for (const id of merged) groupOf.set(id, merged);
  }
  return [...new Set(groupOf.values())];
}

function splitter(context, caller) {
  const measure = async (query) =>
    sizeOf(context, caller, query, await driversOf(context, caller, query));

  async function byDates(query) {
    if (daysIn(query) === 1 || !limitPassed(await measure(query))) return [query];
    const [first, second] = divided(query, 2).map((range) => ({ ...query, ...range }));
    return [...(await byDates(first)), ...(await byDates(second))];
  }

  /** Fills each part with as many of the `subjects`, `{ids, size}`, as fit, in their order. */
  async function bySubjects(query, field, subjects) {
    const packs = [];
    for (const { ids, size } of subjects) {
      const last = packs.at(-1);
      const together = last && { ids: [...last.ids, ...ids], size: sumOf(last.size, size) };
      const fits = together && together.ids.length <= IDS_PER_PART && !limitPassed(together.size);
      if (fits) Object.assign(last, together);
      else packs.push({ ids, size });
    }
    const parts = [];
    for (const { ids, size } of packs) {
      const part = { ...query, [field]: ids };
      parts.push(...(limitPassed(size) ? await byDates(part) : [part]));
    }
    return parts;
  }

  async function byUnits(query) {
    const subjects = [];
    for (const ids of await unitGroups(context, caller, query)) {
      subjects.push({ ids, size: await measure({ ...query, vehicleIds: ids }) });
    }
    return bySubjects(query, "vehicleIds", subjects);
  }

  async function byDrivers(query) {
    const [own, rest] = ["own", "rest"].map((part) => ({ ...query, part }));
    const subjects = [];
    for (const driver of await auditedDrivers(context, caller, query)) {
      const ids = [driver.user.id];
      subjects.push({
        ids,
        size: await sizeOf(context, caller, { ...own, driverIds: ids }, [driver]),
      });
    }
    const { inspections, alerts } = await measure(rest);
    const hasRest =
      inspections + alerts > 0 || (await listAuditExceptions(context, caller, rest)).length > 0;
    return [
      ...(await bySubjects(own, "driverIds", subjects)),
      ...(hasRest ? await byDates(rest) : []),
    ];
  }

  return async (query) => {
    if (!limitPassed(await measure(query))) return [query];
    return query.vehicleIds ? byUnits(query) : byDrivers(query);
  };
}

/** A range that is too long for one report, less the days on which the fleet can have no records. */
async function trimmed(context, caller, { from, to }) {
  if (daysIn({ from, to }) <= LIMITS.reportDays) return { from, to };
  const last = [from, to, dateOf(context.now(), caller.timezone)].sort()[1];
  const drivers = await auditedDrivers(context, caller, { from: "1970-01-01", to: last });
  const earliest = [last, ...drivers.map((driver) => driver.from)].sort()[0];
  return { from: [from, earliest].sort()[1], to: last };
}

const asStrings = (query) =>
  Object.fromEntries(
    Object.entries(query).flatMap(([name, value]) => (value ? [[name, String(value)]] : [])),
  );

/** The queries of the reports that together hold each record of `query` once. */
export async function splitReport(context, caller, query) {
  if (query.vehicleIds) await chosenVehicles(context.db, caller.fleetId, query.vehicleIds);
  const range = await trimmed(context, caller, query);
  const split = splitter(context, caller);
  const parts = [];
  for (const days of divided(range)) {
    parts.push(...(await split({ ...query, ...days })));
  }
  return parts.map(asStrings);
}
