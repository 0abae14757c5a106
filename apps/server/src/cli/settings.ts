// The settings that come from the environment, and the readers of flag values.
import { resolve } from "node:path";
import { InvalidArgumentError } from "commander";
import { z } from "zod";

export const dispatchKeySchema = z
  .string()
  .trim()
  .regex(/^[!-~]+$/, "must be ASCII letters, digits or signs, with no spaces");

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must list the proxies' addresses, like 127.0.0.1,10.0.0.0/8",
});

const LOG_LEVELS = ["info", "warn", "error"] as const;

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .trim()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host:5432/database")
    .optional(),
  HAULPOST_DISPATCH_KEY: dispatchKeySchema.optional(),
  HAULPOST_TRUST_PROXY: z
    .string()
    .transform((list) => list.trim().split(/[\s,]+/))
    .pipe(z.array(proxySchema))
    .transform((proxies) => proxies.join(","))
    .optional(),
  HAULPOST_KEEP_POSITIONS_DAYS: z
    .string()
    .trim()
    .regex(/^[1-9]\d{0,4}$/, "must be a whole number of days, from 1 to 99999")
    .transform(Number)
    .optional(),
  HAULPOST_LOG_LEVEL: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`))
    .default("warn"),
  HAULPOST_WEB_DIR: z
    .string()
    .transform((path) => resolve(path))
    .optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** A blank variable counts as unset. The error never repeats the value, which may be a secret. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const filled = Object.entries(env).filter(([, value]) => value?.trim());
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(filled));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`)[0]);
}

export function readPort(typed: string): number {
  if (/^\d+$/.test(typed) && Number(typed) <= 65_535) return Number(typed);
  throw new InvalidArgumentError("A port is a whole number from 0 to 65535.");
}

/** An unset shell variable must not quietly mean "every interface" or "the current folder". */
export function readFilled(typed: string): string {
  if (typed.trim() !== "") return typed;
  throw new InvalidArgumentError("It must not be empty.");
}
