import { spawn } from "node:child_process";
import { on, once } from "node:events";
import { writeFileSync } from "node:fs";
import { connect } from "node:net";
import { join } from "node:path";
import { freePort, temporaryFolder } from "../../server/test/support/process.js";
import { eventually } from "../support/app.js";
import { findFirefox } from "../support/browser.js";

// Playwright drives only a Firefox and a WebKit of its own making. These are the system's, each
// behind `send(command, parameters)` with WebDriver's commands.

function start(command, args) {
  const child = spawn(command, args, { detached: true, stdio: "ignore" });
  const ended = once(child, "exit");
  return () => process.kill(-child.pid) && ended;
}

/** Marionette's messages are each a length in bytes, a colon and JSON. */
async function* messagesOf(chunks) {
  let unread = "";
  for await (const [chunk] of chunks) {
    unread += chunk.toString("latin1");
    const from = unread.indexOf(":") + 1;
    const to = from + Number.parseInt(unread, 10);
    if (from === 0 || unread.length < to) continue;
    yield JSON.parse(Buffer.from(unread.slice(from, to), "latin1"));
    unread = unread.slice(to);
  }
}

async function firefox(t) {
  const [port, profile] = [await freePort(), temporaryFolder()];
  writeFileSync(join(profile, "user.js"), `user_pref("marionette.port", ${port});`);
  t.after(start(findFirefox(), ["--marionette", "--headless", "--profile", profile]));
  const socket = await eventually(async () => {
    const trying = connect(port, "127.0.0.1");
    await once(trying, "connect");
    return trying;
  });
  t.after(() => socket.destroy());
  const messages = messagesOf(on(socket, "data"));
  // The greeting.
  await messages.next();
  return async function send(command, parameters) {
    const text = JSON.stringify([0, 1, `WebDriver:${command}`, parameters]);
    socket.write(`${Buffer.byteLength(text)}:${text}`);
    const [, , error, result] = (await messages.next()).value;
    if (error) throw new Error(`${command}: ${error.error} ${error.message}`);
    return result?.value;
  };
}

const PATHS = {
  NewSession: "",
  SetWindowRect: "/window/rect",
  Navigate: "/url",
  ExecuteScript: "/execute/sync",
  PerformActions: "/actions",
};

async function webKit(t) {
  const port = await freePort();
  const screen = ["-a", "-s", "-screen 0 1280x1200x24"];
  t.after(start("xvfb-run", [...screen, "WebKitWebDriver", `--port=${port}`]));
  await eventually(() => fetch(`http://127.0.0.1:${port}/status`));
  let session = `http://127.0.0.1:${port}/session`;
  return async function send(command, parameters) {
    const path = PATHS[command] ?? `/element/${parameters.id}/value`;
    const reply = await fetch(session + path, { method: "POST", body: JSON.stringify(parameters) });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${command}: ${value.error} ${value.message}`);
    if (command === "NewSession") session += `/${value.sessionId}`;
    return value;
  };
}

/** `chooserEvent` is what a file input fires in this engine once a tap has opened its chooser. */
export const ENGINES = {
  Firefox: { launch: firefox, chooserEvent: "click" },
  // Under WebDriver, WebKit cancels at once a chooser that it agreed to open.
  WebKit: { launch: webKit, chooserEvent: "cancel" },
};

/** One of ENGINES, for the length of test `t`. A drag of one point is a tap. */
export async function openBrowser(t, { launch, chooserEvent }) {
  const send = await launch(t);
  await send("NewSession", { capabilities: {} });
  await send("SetWindowRect", { width: 500, height: 1000 });
  const run = (fn, argument = null) =>
    send("ExecuteScript", { script: `return (${fn})(arguments[0])`, args: [argument] });
  const act = (type, actions) => send("PerformActions", { actions: [{ id: type, type, actions }] });
  return {
    run,
    goto: (url) => send("Navigate", { url }),
    drag(points) {
      const [first, ...rest] = points.map(([x, y]) => ({ type: "pointerMove", x, y }));
      const [down, up] = ["pointerDown", "pointerUp"].map((type) => ({ type, button: 0 }));
      return act("pointer", [first, down, ...rest, up]);
    },
    type: (text) =>
      act(
        "key",
        [...text].flatMap((value) => ["keyDown", "keyUp"].map((type) => ({ type, value }))),
      ),
    async choose(file, tapIt) {
      await run((name) => {
        const hold = (event) => {
          if (event.target.type !== "file") return;
          event.stopPropagation();
          event.preventDefault();
          event.target.id = "chooser";
        };
        window.addEventListener(name, hold, true);
      }, chooserEvent);
      await tapIt();
      const [id] = await eventually(async () =>
        Object.values(await run(() => document.getElementById("chooser"))),
      );
      await send("ElementSendKeys", { id, text: file });
    },
  };
}
