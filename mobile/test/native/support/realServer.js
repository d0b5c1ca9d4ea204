import { fork } from "node:child_process";
import { once } from "node:events";
import { request } from "../../../src/api/request.js";

/** Runs a server for the tests of a file. Returns the way to make a fleet on it. */
export function withRealServer() {
  let child;
  let ended;
  async function nextMessage() {
    const message = await Promise.race([once(child, "message"), ended.then(() => null)]);
    if (!message) throw new Error("The server for the tests has ended.");
    return message[0];
  }

  beforeAll(() => {
    child = fork(require.resolve("./serve.js"), { execArgv: [] });
    ended = once(child, "exit");
    return nextMessage();
  });
  afterAll(() => {
    if (child.connected) child.disconnect();
    return ended;
  });

  return async function newFleet() {
    child.send("fleet");
    const { signIn, adminSignIn, adminToken } = await nextMessage();
    const asAdmin = (call) => request(signIn.server, { ...call, token: adminToken });
    return { signIn, adminSignIn, asAdmin };
  };
}
