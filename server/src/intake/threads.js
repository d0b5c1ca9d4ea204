import { parentPort, Worker } from "node:worker_threads";
import { ApiError } from "../errors.js";

const revive = ({ statusCode, code, message, details, stack }) =>
  statusCode
    ? new ApiError(statusCode, code, message, details)
    : Object.assign(new Error(message), { code, stack });

/** `{start, call, close}` for a script that uses `answerCalls`. A call starts its thread if need be. */
export function onThread(script, workerData) {
  const pending = new Map();
  let nextTicket = 0;
  let worker;

  const spawn = () =>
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

  const ask = (method) => (argument) =>
    new Promise((resolve, reject) => {
      const ticket = nextTicket++;
      pending.set(ticket, { resolve, reject });
      (worker ??= spawn()).postMessage({ ticket, method, argument });
    });

  return {
    start: ask("start"),
    call: ask("call"),
    close: () =>
      worker && new Promise((resolve) => worker.once("exit", resolve).postMessage("close")),
  };
}

/** The thread's side of `onThread`. */
export function answerCalls({ close, ...methods }) {
  async function answer({ ticket, method, argument }) {
    try {
      parentPort.postMessage({ ticket, result: await methods[method](argument) });
    } catch ({ statusCode, code, message, details, stack }) {
      parentPort.postMessage({ ticket, failure: { statusCode, code, message, details, stack } });
    }
  }
  parentPort.on("message", (message) =>
    message === "close" ? close().then(() => process.exit()) : answer(message),
  );
}
