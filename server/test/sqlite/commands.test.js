import assert from "node:assert/strict";
import { statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";
import { freePort, runTih, temporaryFolder } from "../support/process.js";

const create = (timezone = "America/Toronto", email = "boss@example.com") => [
  ...["fleet", "create", "--name", "Sample Co", "--timezone", timezone],
  ...["--admin-name", "Sample Admin", "--admin-email", email],
];

const TIH_DATA = path.join(temporaryFolder(), "new/data");
await runTih(create(), { TIH_DATA });
const damaged = temporaryFolder();
writeFileSync(path.join(damaged, "tih.sqlite"), "This is not a database, whatever its name says.");
const deadPostgres = `postgres://tih:hunter2@127.0.0.1:${await freePort()}/tih`;

describe("tih", { concurrency: 2 }, () => {
  // prettier-ignore
  for (const command of [
    "", "serve", "fleet", "fleet create", "fleet list", "fleet subscription", "password",
    "password reset", "backup", "restore",
  ]) {
    it(`${command} --help explains the command and the settings`, async () => {
      const { code, stdout } = await runTih([...command.split(" ").filter(Boolean), "--help"]);
      assert.equal(code, 0);
      assert.match(stdout, new RegExp(`^Usage: tih ${command}[^]*DATABASE_URL`));
    });
  }

  for (const [what, args, settings, message] of [
    ["a PORT that is not a number", ["serve"], { PORT: "80a" }, /PORT must be a whole number/],
    ["a PORT out of range", ["serve"], { PORT: "70000" }, /PORT must be a whole number/],
    [
      "a HOST that is not this machine's",
      ["serve"],
      { HOST: "192.0.2.1" },
      /Cannot listen on HOST/,
    ],
    ["a bad TRUST_PROXY", ["serve"], { TRUST_PROXY: "true" }, /TRUST_PROXY must list addresses/],
    [
      "another kind of DATABASE_URL",
      ["serve"],
      { DATABASE_URL: "mysql://a:hunter2@b" },
      /postgres:\/\//,
    ],
    [
      "a PostgreSQL that is down",
      ["serve"],
      { DATABASE_URL: deadPostgres },
      /DATABASE_URL.*ECONNREFUSED/,
    ],
    [
      "a TIH_DATA that is a file",
      ["serve"],
      { TIH_DATA: path.join(damaged, "tih.sqlite") },
      /TIH_DATA/,
    ],
    ["a damaged database", ["serve"], { TIH_DATA: damaged }, /not a database/],
    ["a TIH_DATA with no database", ["fleet", "list"], {}, /no database at/],
    ["an unknown time zone", create("Toronto"), { TIH_DATA }, /--timezone/],
    ["a taken e-mail address", create(), { TIH_DATA }, /already has this e-mail/],
    [
      "an unknown fleet",
      ["fleet", "subscription", "x", "active"],
      { TIH_DATA },
      /No fleet has the id x/,
    ],
    [
      "an unknown status",
      ["fleet", "subscription", "x", "paid"],
      { TIH_DATA },
      /active, past_due, canceled/,
    ],
    ["an unknown user", ["password", "reset", "who@example.com"], { TIH_DATA }, /No user has/],
    ["a backup of PostgreSQL", ["backup", "x"], { DATABASE_URL: deadPostgres }, /pg_dump/],
  ]) {
    it(`answers ${what} with one clear line`, async () => {
      const { code, stderr } = await runTih(args, settings);
      assert.deepEqual([code, stderr.trimEnd().split("\n").length], [1, 1], stderr);
      assert.match(stderr, message);
      assert.doesNotMatch(stderr, /hunter2/);
    });
  }

  it("keeps its data from the machine's other users", () => {
    assert.equal(statSync(path.join(TIH_DATA, "tih.sqlite")).mode & 0o077, 0);
  });
});
