import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { it } from "node:test";
import { toMs } from "@tih/rules";
import { fixtureFile, limitedTo, loadDatabase } from "../support/fixtures.js";
import { createClient, startServer } from "../support/index.js";
import { newDatabase } from "../support/suite.js";

// What the app of 0.1.0, and a program that followed its manual, said to the server of 0.1.0 on
// the database 0.1.0.sqlite, with each reply. Error messages and the checklists are left out.
const RECORDING = readFileSync(fixtureFile("0.1.0-requests.jsonl"), "utf8").trim().split("\n");

// The server makes these up, so later requests and replies must use the ones that it gave this time.
const MADE_UP = ["id", "accessToken", "refreshToken", "temporaryPassword"];

function send(url, { method, path, token, body, photo }) {
  const client = createClient(url, token && { accessToken: token });
  if (!photo) return client.request(method, path, body);
  return client.uploadPhoto(path.split("/")[2], photo.id, Buffer.from(photo.base64, "base64"));
}

it("answers each request of a 0.1.0 client as 0.1.0 did", async (t) => {
  const database = newDatabase();
  await loadDatabase(database, fixtureFile("0.1.0.sqlite"));
  let time = toMs(JSON.parse(RECORDING[0]).at);
  const server = await startServer({ database, clock: () => time });
  t.after(() => server.close());

  const renamed = [];
  const read = (line) => JSON.parse(renamed.reduce((text, pair) => text.replaceAll(...pair), line));
  for (const [index, line] of RECORDING.entries()) {
    const request = read(line);
    time = toMs(request.at);
    const { status, headers, body } = await send(server.url, request);
    const isMaking = /^POST \/(auth\/\w+|vehicles|users.*|deletion-requests)$/.test(
      `${request.method} ${request.path}`,
    );
    for (const field of isMaking ? MADE_UP : []) {
      if (request.reply?.[field]) renamed.push([request.reply[field], body[field]]);
    }
    const { reply, type } = read(line);
    const asked = `line ${index + 1}: ${request.method} ${request.path}`;
    assert.deepEqual(
      { asked, status, reply: reply && limitedTo(reply, body) },
      { asked, status: request.status, reply },
    );
    if (type) assert.ok(headers.get("content-type").startsWith(type), asked);
  }
});
