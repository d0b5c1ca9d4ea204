import { parentPort, workerData } from "node:worker_threads";
import { connect } from "../database/open.js";
import { intakeOnThisThread } from "./intake.js";

const db = connect(workerData);
const { store } = intakeOnThisThread(db);

async function answer({ ticket, rows }) {
  try {
    parentPort.postMessage({ ticket, wasFree: await store(rows) });
  } catch ({ code, message, stack }) {
    parentPort.postMessage({ ticket, failure: { code, message, stack } });
  }
}

async function close() {
  await db.destroy();
  process.exit();
}

parentPort.on("message", (message) => (message === "close" ? close() : answer(message)));
