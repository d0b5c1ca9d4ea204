import { workerData as file } from "node:worker_threads";
import { connect } from "../database/open.js";
import { ping } from "../database/queries.js";
import { createWriter } from "./stages.js";
import { answerCalls } from "./threads.js";

const db = connect(file);

answerCalls({
  start: async () => void (await ping(db)),
  call: createWriter(db),
  close: () => db.destroy(),
});
