import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { assertFields, assertReply, serverForSuite, statusesOf } from "../support/suite.js";

const server = await serverForSuite();

describe("users", () => {
  it("are added with a temporary password that is shown once", async () => {
    const { admin, truck } = await server.createFleet();
    const fields = {
      name: "Sample Hire",
      licenceNumber: "A1",
      logMode: "exempt160",
      cycle: "c2_120_14",
      assignedVehicleId: truck.id,
    };
    const { temporaryPassword, ...user } = await admin.client.must("POST", "/users", {
      ...fields,
      email: " Hire@Example.com",
    });
    assert.match(temporaryPassword, /^\S{14}$/);
    assertFields(user, { ...fields, email: "hire@example.com", role: "driver", active: true });
    assert.deepEqual(await admin.client.read(`/users/${user.id}`), user);
  });

  it("cannot share an e-mail address, in any fleet", async () => {
    const [{ admin, driver }, other] = [await server.createFleet(), await server.createFleet()];
    const { email } = other.driver;
    assertReply(await admin.client.post("/users", { name: "Sample", email }), 422, {
      field: "email",
    });
    assertReply(await admin.client.patch(`/users/${driver.id}`, { email }), 422, {
      field: "email",
    });
  });

  it("change only in the fields that are sent and allowed", async () => {
    const { admin, driver } = await server.createFleet({ drivers: [{ logMode: "exempt160" }] });
    const before = await admin.client.read(`/users/${driver.id}`);
    await admin.client.must("PATCH", `/users/${driver.id}`, {
      name: "Sample Renamed",
      fleetId: "x",
      id: "y",
    });
    assert.deepEqual(await admin.client.read(`/users/${driver.id}`), {
      ...before,
      name: "Sample Renamed",
    });
  });

  it("are assigned only their own fleet's vehicles, until these retire or become trailers", async () => {
    const [{ admin, driver, vehicles }, other] = [
      await server.createFleet(),
      await server.createFleet(),
    ];
    const assign = ({ id }) => admin.client.patch(`/users/${driver.id}`, { assignedVehicleId: id });
    assertReply(await assign(other.truck), 422, { field: "assignedVehicleId" });
    for (const [at, change] of [{ active: false }, { type: "trailer" }].entries()) {
      assertReply(await assign(vehicles[at]), 200);
      await admin.client.must("PATCH", `/vehicles/${vehicles[at].id}`, change);
      assertFields(await admin.client.read(`/users/${driver.id}`), { assignedVehicleId: null });
    }
  });

  it("are listed by name, and found by role, state and words", async () => {
    const drivers = ["Zed Sample", "émile Sample", "Bo Sample"].map((name) => ({ name }));
    const fleet = await server.createFleet({ drivers });
    await fleet.admin.client.must("PATCH", `/users/${fleet.driver.id}`, { active: false });
    const names = async (query) =>
      (await fleet.admin.client.readAll(`/users?limit=2&${query}`)).map((it) => it.name);
    assert.deepEqual(await names("role=driver"), ["Bo Sample", "émile Sample", "Zed Sample"]);
    assert.deepEqual(await names("active=false"), ["Zed Sample"]);
    assert.deepEqual(await names("q=EMILE"), ["émile Sample"]);
  });
});

describe("the last admin", () => {
  it("can be neither deactivated nor demoted", async () => {
    const { admin } = await server.createFleet();
    assertReply(await admin.client.patch(`/users/${admin.id}`, { active: false }), 422, {
      field: "active",
    });
    assertReply(await admin.client.patch(`/users/${admin.id}`, { role: "driver" }), 422, {
      field: "role",
    });
  });

  it("remains when two admins step down at once", async () => {
    const { admin, driver: second } = await server.createFleet({ drivers: [{ role: "admin" }] });
    const replies = [admin, second].map(({ id, client }) =>
      client.patch(`/users/${id}`, { active: false }),
    );
    assert.deepEqual(statusesOf(await Promise.all(replies)), [200, 422]);
  });
});

describe("vehicles", () => {
  const typed = {
    unitNumber: " T7 ",
    plate: "ab 12-345",
    vin: "1fu jgl dr5 cl bp8834",
    type: "truck",
  };
  const different = { unitNumber: "T8", plate: "CD1", vin: "2".repeat(17), type: "truck" };

  it("take plates and VINs as people type them", async () => {
    const { admin } = await server.createFleet();
    const expected = {
      unitNumber: "T7",
      plate: "AB12345",
      vin: "1FUJGLDR5CLBP8834",
      jurisdiction: "ON",
    };
    assertReply(await admin.client.post("/vehicles", typed), 201, {
      ...expected,
      openMajorCount: 0,
    });
    assertReply(await admin.client.post("/vehicles", { ...different, vin: "123" }), 422, {
      field: "vin",
    });
    assert.equal((await admin.client.readAll("/vehicles?q=ab-12345")).length, 1);
  });

  it("name the field that another vehicle has already", async () => {
    const { admin, truck } = await server.createFleet();
    const racing = await Promise.all(
      [typed, typed].map((it) => admin.client.post("/vehicles", it)),
    );
    assert.deepEqual(statusesOf(racing), [201, 422]);
    for (const field of ["unitNumber", "plate", "vin"]) {
      const clash = { [field]: typed[field].toLowerCase() };
      assertReply(await admin.client.post("/vehicles", { ...different, ...clash }), 422, { field });
      assertReply(await admin.client.patch(`/vehicles/${truck.id}`, clash), 422, { field });
    }
    assertReply(
      await admin.client.post("/vehicles", {
        ...different,
        plate: typed.plate,
        jurisdiction: "Québec",
      }),
      201,
    );
  });

  it("pass on their plate and number when they retire, and not their VIN", async () => {
    const { admin, truck } = await server.createFleet();
    await admin.client.must("PATCH", `/vehicles/${truck.id}`, { active: false });
    assertReply(await admin.client.post("/vehicles", truck), 422, { field: "vin" });
    assertReply(await admin.client.post("/vehicles", { ...truck, vin: different.vin }), 201);
    assertReply(await admin.client.patch(`/vehicles/${truck.id}`, { active: true }), 422);
    assert.equal((await admin.client.readAll("/vehicles?active=true")).length, 2);
  });
});

describe("the dispatch number", () => {
  it("is set and cleared by the admin, and read by drivers", async () => {
    const { admin, driver } = await server.createFleet();
    const set = (dispatchPhone) =>
      admin.client.patch("/fleet", { dispatchPhone, subscriptionStatus: "canceled" });
    assertReply(await set("call Bob"), 422, { field: "dispatchPhone" });
    await set("905 555 0100");
    assertReply(await driver.client.get("/fleet"), 200, {
      dispatchPhone: "905 555 0100",
      subscriptionStatus: "active",
    });
    assertReply(await set(""), 200, { dispatchPhone: null });
  });
});
