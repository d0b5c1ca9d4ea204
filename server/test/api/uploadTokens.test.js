import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { DAY_MS, HOUR_MS, kindsWith, MINUTE_MS, timelineOf, toIso, toMs } from "@tih/rules";
import { sampleInspection } from "@tih/rules/samples";
import { createClient, makeJpeg } from "../support/index.js";
import { assertReply, inspect, serverWithClock } from "../support/suite.js";

const server = await serverWithClock(Date.now());
const inMs = (ms) => toIso(toMs(server.now()) + ms);

async function withUploader() {
  const fleet = await server.createFleet();
  const { client } = fleet.driver;
  const uploader = createClient(server.url, { accessToken: client.session.uploadToken });
  const log = (at, headers) =>
    uploader.post("/duty-events", { id: randomUUID(), status: "off", at }, headers);
  return { ...fleet, fleet, uploader, log };
}

describe("an upload token", () => {
  it("adds its user's records and photos, and is the same after a refresh", async () => {
    const { driver, truck, uploader } = await withUploader();
    const report = sampleInspection({ vehicleId: truck.id, defects: [{}] });
    assertReply(await uploader.post("/inspections", report), 201);
    assertReply(
      await uploader.uploadPhoto(report.defects[0].id, randomUUID(), await makeJpeg()),
      201,
    );
    assert.equal((await driver.client.read(`/inspections/${report.id}`)).driverId, driver.id);
    await driver.client.refresh();
    assert.equal(driver.client.session.uploadToken, uploader.session.accessToken);
  });

  it("does nothing else, even an admin's", async () => {
    const { admin } = await withUploader();
    const { uploadToken } = admin.client.session;
    const uploader = createClient(server.url, { accessToken: uploadToken });
    const uploads = kindsWith("schema").map(([, { route }]) => route.replace(":id", "{id}"));
    const allowed = [...uploads, "/defects/{id}/photos", "/refusals"];
    const { paths } = await server.anonymous.read("/openapi.json");
    for (const [path, methods] of Object.entries(paths)) {
      for (const [method, { security }] of Object.entries(methods)) {
        if (security.length === 0 || (method === "post" && allowed.includes(path))) continue;
        const { status } = await uploader.request(
          method.toUpperCase(),
          path.replace(/{\w+}/g, admin.id),
        );
        assert.equal(status, 401, `${method} ${path}`);
      }
    }
    assertReply(await server.anonymous.post("/auth/refresh", { refreshToken: uploadToken }), 401);
  });

  const ENDS = {
    "sign-out": ({ driver }) => driver.client.must("POST", "/auth/logout", driver.client.session),
    deactivation: ({ admin, driver }) =>
      admin.client.must("PATCH", `/users/${driver.id}`, { active: false }),
    "a change of password elsewhere": async ({ driver }) => {
      const passwords = { currentPassword: driver.password, newPassword: "another password" };
      await (await server.signIn(driver)).must("POST", "/auth/password", passwords);
    },
  };

  for (const [name, end] of Object.entries(ENDS)) {
    it(`works for 30 days after ${name}, for records dated before it`, async () => {
      const { fleet, log } = await withUploader();
      const [before, after] = [inMs(-MINUTE_MS), inMs(MINUTE_MS)];
      await end(fleet);
      await server.travelTo(inMs(30 * DAY_MS - 1));
      await server.sweep();
      assertReply(await log(before), 201);
      assertReply(await log(after), 403, { code: "forbidden" });
      assertReply(await log(after, { "x-device-time": inMs(HOUR_MS) }), 201);
      await server.travelTo(inMs(1));
      assertReply(await log(before), 401);
    });
  }

  it("of a deactivated admin stores a backdated repair, which clears no flag", async () => {
    const { fleet, admin, truck } = await withUploader();
    const mechanic = await fleet.addDriver({ role: "admin", access: "shop" });
    const [{ id }] = (await inspect(fleet, { signedAt: inMs(-HOUR_MS), defects: [{}] })).defects;
    await ENDS.deactivation({ admin, driver: mechanic });
    const uploader = createClient(server.url, { accessToken: mechanic.client.session.uploadToken });
    const repair = { id: randomUUID(), kind: "repaired", at: inMs(-MINUTE_MS), note: "Done" };
    for (const status of [201, 409]) {
      assertReply(await uploader.post(`/defects/${id}/actions`, repair), status);
    }
    assert.equal((await admin.client.read(`/vehicles/${truck.id}`)).openMajorCount, 1);
    const history = await admin.client.read(`/defects/${id}`);
    assert.equal(history.state, "open");
    assert.match(timelineOf(history, fleet.timezone).at(-1).remark, /closed nothing/);
  });

  it("is ended by a password reset, and not revived by a reactivation", async () => {
    const { fleet, admin, driver, log } = await withUploader();
    await ENDS.deactivation(fleet);
    await admin.client.must("PATCH", `/users/${driver.id}`, { active: true });
    assertReply(await log(inMs(MINUTE_MS)), 403);
    await admin.client.must("POST", `/users/${driver.id}/password-reset`);
    assertReply(await log(inMs(-MINUTE_MS)), 401);
  });
});
