import assert from "node:assert/strict";
import { afterEach, describe, it } from "node:test";
import { setTimeout } from "node:timers/promises";
import { sampleInspection } from "@tih/rules/samples";
import { assertReply, serverForSuite } from "../support/suite.js";

const server = await serverForSuite({ database: ":memory:" });
const { faults } = server;
const { driver, truck } = await server.createFleet();
const send = (record = sampleInspection({ vehicleId: truck.id })) =>
  driver.client.post("/inspections", record);

describe("the stand-in", () => {
  afterEach(faults.clear);

  it("fails only the requests that match, as often as it is told, and stores none of them", async () => {
    const record = sampleInspection({ vehicleId: truck.id });
    faults.fail({ method: "POST", path: /^\/insp/, status: 403, times: 1 });
    faults.fail({ path: "/inspections", status: 429, retryAfter: 7, times: 1 });
    faults.loginPage({ path: "/inspections", times: 1 });
    faults.redirect({ path: "/inspections", times: 1 });
    faults.dropRequest({ path: "/inspections", times: 1 });
    assertReply(await driver.client.get("/fleet"), 200);
    assertReply(await send(record), 403, { code: "deactivated" });
    assert.equal((await send(record)).headers.get("retry-after"), "7");
    assert.match(String((await send(record)).body), /Wi-Fi/);
    assertReply(await send(record), 302);
    await assert.rejects(send(record));
    assertReply(await send(record), 201);
  });

  it("stalls a request until it is released", async () => {
    const stall = faults.stall();
    const reply = send();
    while (stall.hits === 0) await setTimeout(5);
    assert.equal(await Promise.race([reply, setTimeout(50, "waiting")]), "waiting");
    stall.remove();
    assertReply(await reply, 201);
  });
});
