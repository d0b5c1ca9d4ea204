import { existsSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import { errors } from "../errors.js";

export const DEFAULT_WEB_ROOT = fileURLToPath(new URL("../../../mobile/dist", import.meta.url));

export const isAppBuilt = (root) => existsSync(path.join(root, "index.html"));

// react-native-web writes inline styles. Photos and signatures are data: and blob: addresses.
const POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:", "blob:"],
  fontSrc: ["'self'", "data:"],
  connectSrc: ["'self'", "data:", "blob:"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const HASHED_NAME = /^\/(_expo|assets)\//;

/** Serves the browser build of the app. */
export async function webApp(app, { root }) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    xFrameOptions: { action: "deny" },
    // TLS ends at the reverse proxy, whose owner decides this for the domain.
    strictTransportSecurity: false,
  });
  app.addHook("onSend", async (request, reply) => {
    const immutable = reply.statusCode < 400 && HASHED_NAME.test(request.url);
    reply.header("cache-control", immutable ? "public, max-age=31536000, immutable" : "no-cache");
  });
  if (isAppBuilt(root)) {
    await app.register(staticFiles, { root, preCompressed: true, cacheControl: false });
  } else {
    app.get("/", () => Promise.reject(errors.appNotBuilt()));
  }
}
