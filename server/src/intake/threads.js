import { parentPort, Worker } from "node:worker_threads";
import { ApiError } from "../errors.js";

const revive = ({ statusCode, code, message, details, stack }) =>
  statusCode
    ? new ApiError(statusCode, code, message, details)
    : Object.assign(new Error(message), { code, stack });

/** `{call, close}` for a script that uses `answerCalls`. Its thread starts at the first call. */
export function onThread(script, workerData) {
  const pending = new Map();
  let nextTicket = 0;
  let worker;

  const start = () =>
    new Worker(script, { workerData, execArgv: [] })
      .on("message", ({ ticket, result, failure }) => {
        const waiting = pending.get(ticket);
        pending.delete(ticket);
        if (failure) waiting?.reject(revive(failure));
        else waiting?.resolve(result);
      })
      .on("error", (error) => {
        worker = undefined;
        for (const { reject } of pending.values()) reject(error);
        pending.clear();
      });

  return {
    call: (argument) =>
      new Promise((resolve, reject) => {
        const ticket = nextTicket++;
        pending.set(ticket, { resolve, reject });
        (worker ??= start()).postMessage({ ticket, argument });
      }),
    close: () =>
      worker && new Promise((resolve) => worker.once("exit", resolve).postMessage("close")),
  };
}

/** The thread's side of `onThread`. */
export function answerCalls({ call, close }) {
  async function answer({ ticket, argument }) {
    try {
      parentPort.postMessage({ ticket, result: await call(argument) });
    } catch ({ statusCode, code, message, details, stack }) {
      parentPort.postMessage({ ticket, failure: { statusCode, code, message, details, stack } });
    }
  }
  parentPort.on("message", (message) =>
    message === "close" ? close().then(() => process.exit()) : answer(message),
  );
}
