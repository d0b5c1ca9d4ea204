import compress from "@fastify/compress";
import { LIMITS, MINUTE_MS } from "@tih/rules";
import Fastify, { LogController } from "fastify";
import { errors } from "./errors.js";
import { guardRoutes } from "./http/access.js";
import { replyWithError } from "./http/errorReplies.js";
import { describeRoutes } from "./http/openapi.js";
import { DEFAULT_SIGN_IN_LIMIT } from "./http/passwordAttempts.js";
import { validate } from "./validation.js";
import { DEFAULT_WEB_ROOT, webApp } from "./http/web.js";
import { routes } from "./routes/index.js";

const API_HEADERS = {
  "cache-control": "no-store",
  "x-content-type-options": "nosniff",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
};

// A database's error also has fields that quote the row, which may hold a password's hash.
const logError = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

async function api(app, options) {
  app.addHook("onRequest", ({ raw: { headers } }, reply, done) => {
    // Clients such as axios name a type for a body that is not there.
    if (headers["content-length"] === "0") delete headers["content-type"];
    reply.headers(API_HEADERS);
    done();
  });
  app.setValidatorCompiler(
    ({ schema }) =>
      (input) =>
        validate(schema, input),
  );
  guardRoutes(app, options.context);
  await describeRoutes(app);
  await app.register(compress, { globalDecompression: false, encodings: ["br", "gzip"] });
  for (const plugin of routes) app.register(plugin, options);
}

/**
 * The API and the browser app, not yet listening. `log` is a stream for JSON lines; `signInLimit`
 * is the number of wrong passwords allowed for one account from one address in 15 minutes.
 */
export function buildApp(context, options = {}) {
  const { webRoot = DEFAULT_WEB_ROOT, signInLimit = DEFAULT_SIGN_IN_LIMIT } = options;
  const app = Fastify({
    logger: Boolean(options.log) && { stream: options.log, serializers: { err: logError } },
    logController: new LogController({ disableRequestLogging: true }),
    // Or else all who come through a proxy on this computer would share its address, and its limits.
    trustProxy: options.trustProxy ?? "loopback",
    bodyLimit: LIMITS.bodyBytes,
    // A report can name a thousand drivers in its query.
    http: { maxHeaderSize: 64 * 1024 },
    requestTimeout: 5 * MINUTE_MS,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(errors.notFound("address")));
  app.register(api, { context, signInLimit });
  app.register(webApp, { root: webRoot });
  return app;
}
