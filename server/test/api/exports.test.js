import assert from "node:assert/strict";
import { it } from "node:test";
import { parse } from "csv-parse/sync";
import { assertFields, inspect, serverWithClock, upload } from "../support/suite.js";

const server = await serverWithClock("2020-03-31T17:00:00Z");
const TYPED = '=HYPERLINK("x"),\n"é"';

async function tableOf({ admin }, name, query = "from=1970-01-01&to=2030-01-01") {
  const { body, headers } = await admin.client.get(`/exports/${name}.csv?${query}`);
  assert.match(headers.get("content-type"), /^text\/csv/);
  assert.equal(body.toString()[0], "\ufeff");
  return parse(body, { bom: true, columns: true });
}

it("exports each table in the fleet's time, with users' text never read as a formula", async () => {
  const fleet = await server.createFleet({ drivers: [{ name: "+Sample Côté" }, {}] });
  const { admin, driver } = fleet;
  const { id, defects } = await inspect(fleet, {
    signedAt: "2020-03-02T04:30:00Z",
    remarks: TYPED,
    defects: [{ note: "@here" }],
  });
  await upload(admin, `/defects/${defects[0].id}/actions`, {
    kind: "repaired",
    at: "2020-03-10T16:00:00Z",
    note: "-seal",
    parts: "Hose",
    odometerKm: 412_330,
  });
  await upload(driver, "/duty-events", { status: "driving", at: "2020-03-30T10:00:00Z" });
  await upload(driver, "/duty-events", { status: "off", at: "2020-03-30T23:30:00Z" });

  const [inspection] = await tableOf(fleet, "inspections");
  assertFields(inspection, {
    Signed: "2020-03-01 23:30",
    Driver: "'+Sample Côté",
    Units: "Truck 101",
    "Major defects": "1",
    Remarks: `'${TYPED}`,
    "Report id": id,
  });
  const [defect] = await tableOf(fleet, "defects", "from=2020-03-10&to=2020-03-10");
  assertFields(defect, {
    Note: "'@here",
    State: "Repaired",
    Closed: "2020-03-10 12:00",
    Work: "'-seal",
    Parts: "Hose",
    "Odometer at repair (km)": "412330",
  });
  assert.deepEqual(await tableOf(fleet, "defects", "from=2020-03-11&to=2020-03-31"), []);
  const days = await tableOf(
    fleet,
    "hours",
    `from=1970-01-01&to=2030-01-01&driverIds=${driver.id}`,
  );
  assert.equal(days.length, 31);
  assertFields(days[29], {
    Date: "2020-03-30",
    "Driving (h)": "13.5",
    Certification: "Not certified",
  });
  assert.match(days[29].Violations, /13 h of driving/);
  assert.deepEqual(
    (await tableOf(fleet, "exceptions")).map((row) => row.Exception),
    ["Worked without an inspection", "Hours violation", "Log not certified"],
  );
});

it("exports every row of a table that takes several batches", async () => {
  const fleet = await server.createFleet();
  const signed = await Promise.all(
    Array.from({ length: 210 }, () =>
      inspect(fleet, { signedAt: "2020-03-02T12:00:00Z", defects: [{}] }),
    ),
  );
  for (const name of ["inspections", "defects"]) {
    const ids = (await tableOf(fleet, name)).map((row) => row["Report id"]);
    assert.deepEqual(ids.sort(), signed.map(({ id }) => id).sort());
  }
});
