import { setImmediate } from "node:timers/promises";
import { workerData as file } from "node:worker_threads";
import { connect } from "../database/open.js";
import { ping } from "../database/queries.js";
import { createReceiver } from "./stages.js";
import { answerCalls, onThread } from "./threads.js";

const db = connect(file);
const writer = onThread(new URL("./writerThread.js", import.meta.url), file);

const receive = createReceiver(db, writer.call);
let lastTurn = Promise.resolve();

answerCalls({
  start: async () => void (await Promise.all([ping(db), writer.start()])),
  // Node hands over all the uploads that wait before any of the writer's answers. Taking one in each
  // turn of the loop lets those answers through.
  call: (upload) => (lastTurn = lastTurn.then(setImmediate)).then(() => receive(upload)),
  async close() {
    await writer.close();
    await db.destroy();
  },
});
