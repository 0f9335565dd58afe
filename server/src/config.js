import { resolve } from "node:path";
import * as z from "zod";

const url = z.url({ protocol: /^https?$/, error: "must be an http or https address" });
const origin = url.transform((value) => value.replace(/\/+$/, ""));

const jsonObject = z.string().transform((value, { issues }) => {
  try {
    return z.record(z.string(), z.string()).parse(JSON.parse(value));
  } catch {
    issues.push({ code: "custom", input: value, message: "must be a JSON object of text values" });
  }
});

const common = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be a number").int().min(0).max(65535).default(3000),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z.string().optional(),
  PUBLIC_URL: origin.optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("warn"),
});

const live = common.extend({
  DATABASE_URL: z.string("is required"),
  PUBLIC_URL: origin,
  SECRET: z.string("is required").min(32, "must have at least 32 characters"),
  SMS_URL: z.string().optional(),
  SMS_HEADERS: jsonObject.default({ "content-type": "application/json" }),
  SMS_BODY: z.string().default('{"to":"{{phone}}","text":"{{message}}"}'),
  GATEWAY_URL: origin.optional(),
  GATEWAY_SECRET: z.string().optional(),
  PUSH_RELAY_URL: url.optional(),
  PUSH_RELAY_SECRET: z.string().optional(),
});

/** Settings for `mode`, "demo" or "live". Throws a message that names each bad setting. */
export function readConfig(mode, environment = process.env) {
  const isDemo = mode === "demo";
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = (isDemo ? common : live).safeParse(given);
  if (error) throw new Error(error.issues.map((it) => `${it.path[0]} ${it.message}`).join("\n"));
  return {
    mode,
    isDemo,
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    logLevel: env.LOG_LEVEL,
    secret: env.SECRET,
    sms: env.SMS_URL && { url: env.SMS_URL, headers: env.SMS_HEADERS, body: env.SMS_BODY },
    gateway: env.GATEWAY_URL && { url: env.GATEWAY_URL, secret: env.GATEWAY_SECRET },
    pushRelay: env.PUSH_RELAY_URL && { url: env.PUSH_RELAY_URL, secret: env.PUSH_RELAY_SECRET },
  };
}
