import { buildApp } from "../app.js";
import { listFleets } from "../data/fleets.js";
import { transact } from "../database/queries.js";
import { prepareSampleFleet } from "../demo/sampleFleet.js";
import { errors, SetupError } from "../errors.js";
import { DEFAULT_WEB_ROOT, isAppBuilt } from "../http/web.js";
import { sweep, SWEEP_INTERVAL_MS } from "../services/retention.js";
import { openFromSettings } from "./database.js";

const SHUTDOWN_GRACE_MS = 25_000;

async function listen(app, { host, port }) {
  try {
    await app.listen({ host, port });
  } catch (error) {
    throw new SetupError(
      error.code === "EADDRINUSE"
        ? `Port ${port} is in use. Stop what is using it, or set PORT.`
        : `Cannot listen on HOST ${host} and PORT ${port} (${error.code}).`,
    );
  }
  return `http://${host.includes(":") ? `[${host}]` : host}:${app.server.address().port}`;
}

/** Sweeps now and daily. Returns a function that stops it, once a sweep under way has ended. */
function startSweeping(context, log) {
  const run = () => sweep(context).catch((err) => log.error({ err }, "the sweep failed"));
  let last = run();
  const timer = setInterval(() => (last = run()), SWEEP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return last;
  };
}

async function greeting(context, { demo, webRoot }) {
  const lines = isAppBuilt(webRoot) ? [] : [errors.appNotBuilt().message];
  if (demo) {
    const signIns = await prepareSampleFleet(context);
    const row = ({ label, email, password }) =>
      `  ${label.padEnd(17)}${email.padEnd(26)}${password}`;
    return [...lines, "Sample fleet, with new passwords at each start:", ...signIns.map(row)];
  }
  const hasFleet = (await listFleets(context.db)).length > 0;
  return hasFleet ? lines : [...lines, "There is no fleet yet: see `tih fleet create --help`."];
}

export async function serve(settings, { demo }) {
  // With its log on a full disk, the server has nowhere to report that, and must still answer.
  process.stderr.on("error", () => {});
  const context = await openFromSettings(settings, { create: true });
  const { trustProxy, webRoot = DEFAULT_WEB_ROOT } = settings;
  const app = buildApp(context, { trustProxy, webRoot, log: process.stderr });

  await Promise.all([app.ready(), context.intake.start?.()]);

  // One transaction, so that a start that finds its port busy leaves the sample passwords alone.
  const { lines, url } = await transact(context.db, async (db) => ({
    lines: await greeting({ ...context, db }, { demo, webRoot }),
    url: await listen(app, settings),
  }));
  const stopSweeping = startSweeping(context, app.log);

  let stopping;
  async function stop() {
    // A connection that was busy at the signal would otherwise stay open for its next request.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    await app.close();
    await stopSweeping();
    await context.close();
  }
  for (const signal of ["SIGTERM", "SIGINT"]) process.on(signal, () => (stopping ??= stop()));

  console.log([`Truck Inspection Hours is at ${url}`, ...lines].join("\n"));
}
