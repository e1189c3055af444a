import path from "node:path";
import { fileURLToPath } from "node:url";
import * as z from "zod/mini";
import { DEFAULT_CRASH_ENDPOINT } from "../../common/crashReports.js";
import { StartupError } from "./errors.js";

const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

const optionalText = z.optional(z.string());
const createUrlSchema = (protocol, error) => z.optional(z.url({ protocol, error }));

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string("must be PostgreSQL's address, such as postgres://user@host/everyhand"),
});

const environmentSchema = z.extend(databaseEnvironmentSchema, {
  HOST: z.string("must be the address to listen on, such as 0.0.0.0"),
  PORT: z.coerce
    .number("must be a port number")
    .check(
      z.refine(
        (port) => Number.isInteger(port) && port >= 0 && port <= 65535,
        "must be a port number",
      ),
    ),
  MEDIA_DIR: z.string("must be the directory for uploaded files"),
  TLS_CERT_FILE: optionalText,
  TLS_KEY_FILE: optionalText,
  TRUST_PROXY: optionalText,
  PUBLIC_URL: createUrlSchema(/^https$/, "must be an https:// address"),
  REDIS_URL: createUrlSchema(/^rediss?$/, "must be a redis:// or rediss:// address"),
  SMTP_URL: createUrlSchema(/^smtps?$/, "must be an smtp:// or smtps:// address"),
  MAIL_FROM: z.optional(z.string().check(z.includes("@", "must hold an e-mail address"))),
  BUGSNAG_API_KEY: z.optional(
    z.string().check(z.regex(/^[0-9a-f]{32}$/i, "must be 32 hexadecimal digits")),
  ),
  BUGSNAG_ENDPOINT: createUrlSchema(/^https$/, "must be an https:// address"),
  MODELS_DIR: z._default(z.string(), path.join(ROOT_DIRECTORY, "models")),
  LOG_LEVEL: z._default(
    z.enum(
      ["debug", "info", "warn", "error", "silent"],
      "must be debug, info, warn, error or silent",
    ),
    "info",
  ),
});

function parseEnvironment(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "");
  const result = z.safeParse(schema, Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`).join("\n"),
  );
}

/** Converts TRUST_PROXY to Express's "trust proxy": a hop count or a list of addresses. */
function parseTrustProxy(value) {
  if (value === undefined || value === "false") return false;
  if (value === "true") return 1;
  return /^\d+$/.test(value) ? Number(value) : value;
}

function toMailSettings({ SMTP_URL, MAIL_FROM, PUBLIC_URL }) {
  if (!SMTP_URL) return undefined;
  const defaultFrom = `Everyhand <everyhand@${new URL(PUBLIC_URL ?? SMTP_URL).hostname}>`;
  return { smtpUrl: SMTP_URL, from: MAIL_FROM ?? defaultFrom };
}

function toCrashReportSettings({ BUGSNAG_API_KEY, BUGSNAG_ENDPOINT = DEFAULT_CRASH_ENDPOINT }) {
  return BUGSNAG_API_KEY && { apiKey: BUGSNAG_API_KEY, endpoint: BUGSNAG_ENDPOINT };
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

/** Reads the production settings, or throws a StartupError that names each invalid variable. */
export function readSettings(environment) {
  const values = parseEnvironment(environmentSchema, environment);
  const trustProxy = parseTrustProxy(values.TRUST_PROXY);
  if (Boolean(values.TLS_CERT_FILE) !== Boolean(values.TLS_KEY_FILE)) {
    throw new StartupError("TLS_CERT_FILE and TLS_KEY_FILE must be set together.");
  }
  if (!values.TLS_CERT_FILE && !trustProxy) {
    throw new StartupError(
      "Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy that terminates TLS.",
    );
  }
  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    mediaDirectory: path.resolve(values.MEDIA_DIR),
    modelsDirectory: path.resolve(values.MODELS_DIR),
    webDirectory: path.join(ROOT_DIRECTORY, "dist"),
    tls: values.TLS_CERT_FILE && { certFile: values.TLS_CERT_FILE, keyFile: values.TLS_KEY_FILE },
    trustProxy,
    publicUrl: values.PUBLIC_URL,
    redisUrl: values.REDIS_URL,
    mail: toMailSettings(values),
    crashReports: toCrashReportSettings(values),
    logLevel: values.LOG_LEVEL,
  };
}
