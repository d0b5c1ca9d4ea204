import { isSqliteFile } from "../database/location.js";
import { createReceiver, createWriter } from "./stages.js";
import { onThread } from "./threads.js";

/**
 * `receive({kind, caller, json, params, receivedAt})` resolves with the reply once a record is on disk.
 * SQLite blocks its thread while it syncs a file. So one more thread checks the uploads, and
 * goes on checking while a third writes the inspections. `start()` spares the first upload the wait
 * for them.
 */
export function openIntake(db, location) {
  if (!isSqliteFile(location)) return { receive: createReceiver(db, createWriter(db)) };
  const { start, call, close } = onThread(
    new URL("./receiverThread.js", import.meta.url),
    location,
  );
  return { start, receive: call, close };
}
