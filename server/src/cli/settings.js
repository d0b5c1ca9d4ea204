import path from "node:path";
import * as z from "zod";
import { isPostgresUrl } from "../database/location.js";
import { SetupError } from "../errors.js";

export const SETTINGS_HELP = `
Settings, from the environment:
  PORT          the port to listen on (8080)
  HOST          the address to listen on (127.0.0.1)
  TIH_DATA      the folder of the SQLite database (./data)
  DATABASE_URL  a postgres:// URL, to use PostgreSQL instead
  TRUST_PROXY   the addresses or ranges of your reverse proxies, with commas (loopback)
  TIH_WEB_ROOT  the folder of the built browser app (the one that came with tih)`;

const PORT_RULE = "must be a whole number from 0 to 65535";

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")],
  "must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
);

const settings = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .pipe(z.number().max(65535, PORT_RULE))
    .default(8080),
  HOST: z.string().default("127.0.0.1"),
  TIH_DATA: z.string().default("data"),
  TIH_WEB_ROOT: z.string().optional(),
  DATABASE_URL: z.string().refine(isPostgresUrl, "must start with postgres://").optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxy))
    .optional(),
});

/** A setting that is blank counts as unset. No message repeats a value: one may hold a password. */
export function readSettings(environment) {
  const given = Object.keys(settings.shape).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  return {
    port: data.PORT,
    host: data.HOST,
    trustProxy: data.TRUST_PROXY,
    webRoot: data.TIH_WEB_ROOT && path.resolve(data.TIH_WEB_ROOT),
    database: data.DATABASE_URL ?? path.resolve(data.TIH_DATA, "tih.sqlite"),
  };
}
