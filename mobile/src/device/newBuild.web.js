import { HOUR_MS } from "@tih/rules";

const USES = ["pointerdown", "click", "keydown"];

// A page is not taken from under a finger that has only paused.
const IDLE_MS = 3000;

const holdsUnsavedWork = () =>
  document.querySelector("[aria-modal=true]") ||
  [...document.querySelectorAll("input, textarea")].some((field) => field.value);

/**
 * Looks for a new build, and loads it when that costs the user nothing: before they have touched
 * the page, or once they leave it idle and `isAtRest()`. `save()` resolves to whether all is on
 * disk. Returns a function that stops it.
 */
export function followNewBuilds({ isAtRest, save }) {
  // With no service worker nothing is cached, and each reload brings the newest build.
  if (!window.isSecureContext) return undefined;
  const workers = navigator.serviceWorker;
  const listening = new AbortController();
  const on = (target, type, listener) =>
    target.addEventListener(type, listener, { capture: true, signal: listening.signal });
  let { controller } = workers;
  let usedAt = null;
  let moving = null;

  const mayMove = () =>
    usedAt === null || (performance.now() - usedAt > IDLE_MS && isAtRest() && !holdsUnsavedWork());

  async function move() {
    // The user may come back while it is saving.
    if (mayMove() && (await save()) && mayMove()) window.location.reload();
    else moving = setTimeout(move, IDLE_MS / 3);
  }

  // The server may be out of reach, and the next look comes by itself.
  const look = () => workers.ready.then((worker) => worker.update()).catch(console.warn);
  const looking = setInterval(look, HOUR_MS);
  on(document, "visibilitychange", () => document.hidden || look());
  for (const type of USES) on(window, type, () => (usedAt = performance.now()));
  on(workers, "controllerchange", () => {
    // The first worker that a page gets holds the build that the page is running.
    if (controller && !moving) move();
    controller = workers.controller;
  });
  return () => {
    listening.abort();
    clearInterval(looking);
    clearTimeout(moving);
  };
}
