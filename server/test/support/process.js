import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import net from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

const TIH = [process.execPath, fileURLToPath(new URL("../../src/cli/tih.js", import.meta.url))];

const folders = [];
const children = new Set();
process.on("exit", () => {
  for (const child of children) child.kill("SIGKILL");
  for (const folder of folders) rmSync(folder, { recursive: true, force: true });
});

/** A new folder, which is removed when this process ends. */
export function temporaryFolder() {
  folders.push(mkdtempSync(path.join(tmpdir(), "tih-")));
  return folders.at(-1);
}

export async function freePort() {
  const server = net.createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

function launch(args, settings, { command = TIH, cwd } = {}) {
  // The settings of whoever runs the tests must not point them at a real database.
  const unset = { DATABASE_URL: "", HOST: "", TRUST_PROXY: "", TIH_WEB_ROOT: "", PORT: "0" };
  const env = { ...process.env, ...unset, TIH_DATA: temporaryFolder(), ...settings };
  const child = spawn(command[0], [...command.slice(1), ...args], { env, cwd });
  children.add(child);
  const output = { stdout: "", stderr: "" };
  for (const stream of ["stdout", "stderr"])
    child[stream].on("data", (text) => (output[stream] += text));
  const ended = once(child, "close").then(([code]) => {
    children.delete(child);
    return { code, ...output };
  });
  return { child, output, ended };
}

/** Runs the real `tih` command to its end: `{code, stdout, stderr}`. */
export const runTih = (args, settings, options) => launch(args, settings, options).ended;

/** Starts `tih serve` as its own process: `{url, child, output, ended, stop(signal), peakMemoryMb()}`. */
export async function serveTih(settings, { args = [], ...options } = {}) {
  const { child, output, ended } = launch(["serve", ...args], settings, options);
  const failed = await Promise.race([ended, once(child.stdout, "data").then(() => null)]);
  if (failed) throw new Error(`tih serve ended with ${failed.code}: ${failed.stderr}`);
  function stop(signal = "SIGTERM") {
    child.kill(signal);
    return ended;
  }
  // Node's own maxRSS would not do: on Linux it starts at the size of the parent process.
  const peakMemoryMb = () =>
    /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, "utf8"))[1] / 1000;
  return { url: /http:\S+/.exec(output.stdout)[0], child, output, ended, stop, peakMemoryMb };
}
