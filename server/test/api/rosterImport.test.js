import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";
import { LIMITS } from "@tih/rules";
import { encode } from "iconv-lite";
import { runTih, temporaryFolder } from "../support/process.js";
import {
  assertFields,
  assertReply,
  newDatabase,
  serverForSuite,
  settingsFor,
} from "../support/suite.js";

const database = await newDatabase();
const server = await serverForSuite({ database });
const emptyFleet = () => server.createFleet({ drivers: 0, vehicles: 0 });

const send = ({ admin }, kind, source, fields) =>
  admin.client.post(`/imports/${kind}`, {
    ...(Buffer.isBuffer(source) ? { file: source.toString("base64") } : { text: source }),
    ...fields,
  });
const imported = async (...call) => (await send(...call)).body;
const preview = (fleet, kind, source, fields) =>
  imported(fleet, kind, source, { ...fields, dryRun: true });
const vehiclesOf = async ({ admin }) =>
  (await admin.client.readAll("/vehicles")).map(
    (it) => `${it.type} ${it.unitNumber} ${it.plate} ${it.jurisdiction} ${it.vin}`,
  );
const fatesOf = ({ rows }) =>
  rows.map(({ line, fate, remarks }) => [line, fate, ...remarks].join(" "));

const HEADINGS = "Unit number,Plate,Jurisdiction,VIN,Type";
const CLEAN = `${HEADINGS}
0072,BK20002,ON,SAMPLE00000000072,truck
T-9,R3003K,QC,48211,trailer
`;
const UNTIDY = `Fleet list, by yard, for "2027";;;;;
;;;;;
Body Type;LICENSE PLATE;Year;Unit #;Serial Number;Prov.
Day cab;bk-20002;2014;="0072";sample OOO00000072;
;;;;;
Reefer; R3003K ;2016;T-9;48211;Québec
`.replaceAll("\n", "\r\n");

describe("an import of vehicles", () => {
  it("reads a spreadsheet's own file as it reads a clean one", async () => {
    for (const source of [
      CLEAN,
      CLEAN.replaceAll(",", "\t"),
      `sep=|\r${CLEAN.replaceAll(",", "|").replaceAll("\n", "\r")}`,
      Buffer.from(`\ufeff${UNTIDY}`),
      encode(UNTIDY, "windows-1252"),
      encode(UNTIDY.replaceAll(";", "\t"), "utf-16"),
    ]) {
      const fleet = await emptyFleet();
      assertFields(await imported(fleet, "vehicles", source), { saved: true });
      assert.deepEqual(await vehiclesOf(fleet), [
        "truck 0072 BK20002 ON SAMPLE00000000072",
        "trailer T-9 R3003K QC 48211",
      ]);
    }
  });

  it("saves nothing in a preview, and nothing the second time", async () => {
    const fleet = await emptyFleet();
    assertFields(await preview(fleet, "vehicles", CLEAN), {
      saved: false,
      counts: { new: 2, existing: 0, refused: 0 },
    });
    assert.deepEqual(await vehiclesOf(fleet), []);
    await Promise.all([CLEAN, UNTIDY].map((source) => imported(fleet, "vehicles", source)));
    const again = await imported(fleet, "vehicles", CLEAN.replace("R3003K", "NEW1"));
    assert.deepEqual(fatesOf(again), [
      "2 existing",
      "3 existing The roster has another plate, which is kept.",
    ]);
    assert.equal((await vehiclesOf(fleet)).length, 2);
  });

  it("saves no row if one is refused, and names each line and cause", async () => {
    const fleet = await server.createFleet({ vehicles: 1 });
    const result = await imported(
      fleet,
      "vehicles",
      `${HEADINGS}
1,"A
1",ON,A1,trailer

101,A2,ON,A2,trailer
3,A1,ON,A3,trailer
4,A4,Atlantis,A4,truck
5,A5,ON,1.23457E+16,trailer
6,A6,ON,A6,Van
7,A7,ON,A7,dry van,trailer
8,A8,ON,A1,trailer
1,A1,ON,A1,trailer`,
    );
    const expected = [
      /^2 new$/,
      /^5 refused Truck 101 already has this unit number/,
      /^6 refused Line 2: Trailer 1 already has this plate/,
      /^7 refused “Atlantis”: Give a province.*A VIN has 17/,
      /^8 refused VIN: The spreadsheet has rounded/,
      /^9 refused Type “Van” is not clear. Write truck, trailer or bus.$/,
      /^10 refused This row has more cells/,
      /^11 refused Line 2: Trailer 1 already has this VIN/,
      /^12 existing This repeats line 2/,
    ];
    assert.equal(result.rows.length, expected.length);
    fatesOf(result).forEach((fate, at) => assert.match(fate, expected[at]));
    assert.equal(result.saved, false);
    assert.equal((await vehiclesOf(fleet)).length, 1);
  });

  it("asks where a heading or a value could mean two things", async () => {
    const fleet = await emptyFleet();
    const text = "Truck number,Trailer number,Plate,Chassis\n1,T1,A1,77";
    const unclear = await imported(fleet, "vehicles", text);
    assert.deepEqual(
      unclear.problems.map(({ field }) => field),
      ["unitNumber", "vin"],
    );
    const columns = { unitNumber: 1, vin: 3 };
    assertFields(await imported(fleet, "vehicles", text, { columns }), {
      saved: false,
      questions: [{ field: "type", typed: "" }],
    });
    await imported(fleet, "vehicles", text, {
      columns,
      answers: [{ field: "type", typed: "", choice: "trailer" }],
    });
    assert.deepEqual(await vehiclesOf(fleet), ["trailer T1 A1 ON 77"]);
  });

  it("refuses a file that it cannot use, with the cause", async () => {
    const fleet = await emptyFleet();
    for (const [source, cause] of [
      [Buffer.alloc(0), /No row of headings/],
      [Buffer.from("PK\x03\x04\0\0\xff\xfe\x80", "latin1"), /Save (a workbook|it) as/],
      ["1,A1,A1,Trailer", /No row of headings/],
      [HEADINGS, /no vehicles under the headings/],
      [`${HEADINGS}\n1,A1,ON,A1,trailer\n"2,A2`, /Line 3 has a quotation mark/],
      [HEADINGS + "\n1".repeat(LIMITS.importRows.vehicles + 1), /at most 10000 vehicles/],
      [Buffer.alloc(LIMITS.importBytes + 1, "a"), /at most 2 MB/],
    ]) {
      const reply = await send(fleet, "vehicles", source);
      assertReply(reply, 422, { field: "file" });
      assert.match(reply.body.message, cause);
    }
  });
});

describe("an import of drivers", () => {
  it("gives each new one a password that signs in, once", async () => {
    const fleet = await emptyFleet();
    const text = `Last Name,First Name,Email Address,License Number,Log mode,Cycle,Terminal
Côté,Sample,cote@example.com,0012,160 km,Canada 14-Day (Cycle 2),"Barrie, north yard"
O’Neil,Sample, ONeil@Example.com ,N/A,,,`;
    const { rows } = await imported(fleet, "drivers", encode(text, "windows-1252"));
    const users = [];
    for (const { fields, temporaryPassword: password } of rows) {
      const { user } = (await server.signIn({ email: fields.email, password })).session;
      users.push([
        user.name,
        user.email,
        user.licenceNumber,
        user.logMode,
        user.cycle,
        user.homeTerminal,
      ]);
    }
    assert.deepEqual(users, [
      ["Sample Côté", "cote@example.com", "0012", "exempt160", "c2_120_14", "Barrie, north yard"],
      ["Sample O’Neil", "oneil@example.com", null, "logbook", "c1_70_7", ""],
    ]);
    for (const row of (await imported(fleet, "drivers", text)).rows) {
      assertFields(row, { fate: "existing", awaitsSignIn: true, temporaryPassword: undefined });
    }
  });

  it("refuses accents in a Mac's or DOS's own encoding, and takes them in UTF-8", async () => {
    const fleet = await emptyFleet();
    const accented = ["René", "Émile", "Noël", "François", "Benoît", "Müller", "Hélène", "Côté"];
    for (const [encoding, names, fate] of [
      ["macroman", [...accented, "Zoë", "O’Brien"], "refused"],
      ["cp850", accented, "refused"],
      ["utf-8", [...accented, "Žižek", "SIMÕES", "O‘Brien", "Cœur"], "new"],
    ]) {
      for (const name of names) {
        const file = encode(`Name,E-mail\r\nSample ${name},a@example.com\r\n`, encoding);
        const [row] = (await preview(fleet, "drivers", file)).rows;
        assert.equal(row.fate, fate, `${name} in ${encoding}`);
        if (fate === "refused") assert.match(row.remarks[0], /CSV UTF-8/);
      }
    }
  });

  it("refuses another fleet's address, a shared one, a foreign cycle and garbled letters", async () => {
    const [fleet, other] = [await emptyFleet(), await server.createFleet()];
    const result = await imported(
      fleet,
      "drivers",
      `Name,E-mail,Cycle
Sample A,${other.driver.email},1
Sample B,b@example.com,70/7
Sample C,b@example.com,2
Sample D,d@example.com,Canada North Cycle 1 (80 hour / 7 day)
Sample CÃ´tÃ©,e@example.com,1`,
    );
    assert.deepEqual(
      result.rows.map(({ fate }) => fate),
      ["refused", "new", "refused", "refused", "refused"],
    );
    assert.doesNotMatch(
      JSON.stringify(result),
      new RegExp(`${other.driver.id}|${other.driver.name}`),
    );
    assert.deepEqual(await fleet.admin.client.readAll("/users?role=driver"), []);
  });
});

it("tih import previews, saves, and exits 1 on a refusal", async () => {
  const fleet = await emptyFleet();
  async function run(text, ...flags) {
    const file = path.join(temporaryFolder(), "roster.csv");
    writeFileSync(file, text);
    return runTih(["import", "vehicles", fleet.id, file, ...flags], settingsFor(database));
  }
  assert.match((await run(UNTIDY, "--dry-run")).stdout, /2 would be added, 0 already there/);
  const refused = await run(`${CLEAN}8,,ON,88,trailer\n9,A9,ON,99,`);
  assert.equal(refused.code, 1);
  assert.match(
    refused.stderr,
    /^Line 4: Enter the plate.*\nLine 5: Type is not given.*\n.*Nothing was saved/,
  );
  assert.deepEqual(await vehiclesOf(fleet), []);
  assert.match((await run(`${CLEAN}9,A9,ON,99,`, "--type", "trailer")).stdout, /3 added/);
  assert.equal((await vehiclesOf(fleet)).length, 3);
});

it("adding a user again after a lost reply gives a password that works, and one user", async () => {
  const { admin } = await emptyFleet();
  const fields = { requestId: randomUUID(), name: "Sample Hire", email: "again@example.com" };
  const lost = await admin.client.must("POST", "/users", fields);
  const again = await admin.client.must("POST", "/users", { ...fields, homeTerminal: "Milton" });
  assertFields(again, { id: lost.id, alreadyAdded: true, homeTerminal: "Milton" });
  const driver = await server.signIn({ email: fields.email, password: again.temporaryPassword });
  await driver.must("POST", "/auth/password", {
    currentPassword: again.temporaryPassword,
    newPassword: "their own password",
  });
  assertReply(await admin.client.post("/users", fields), 422, { field: "email" });
});
