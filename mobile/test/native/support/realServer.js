import { fork } from "node:child_process";
import { once } from "node:events";
import { request } from "../../../src/api/request.js";

/** Runs a server for the tests of a file. Returns the way to make a fleet on it. */
export function withRealServer() {
  let child;
  beforeAll(() => {
    child = fork(require.resolve("./serve.js"), { execArgv: [] });
    return once(child, "message");
  });
  afterAll(() => {
    child.disconnect();
    return once(child, "exit");
  });

  return async function newFleet() {
    child.send("fleet");
    const [{ signIn, adminSignIn, adminToken }] = await once(child, "message");
    const asAdmin = (call) => request(signIn.server, { ...call, token: adminToken });
    return { signIn, adminSignIn, asAdmin };
  };
}
