import { workerData as file } from "node:worker_threads";
import { connect } from "../database/open.js";
import { ping } from "../database/queries.js";
import { createReceiver } from "./stages.js";
import { answerCalls, onThread } from "./threads.js";

const db = connect(file);
const writer = onThread(new URL("./writerThread.js", import.meta.url), file);

answerCalls({
  start: async () => void (await Promise.all([ping(db), writer.start()])),
  call: createReceiver(db, writer.call),
  async close() {
    await writer.close();
    await db.destroy();
  },
});
