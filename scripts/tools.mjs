// What the scripts share. They start programs without a shell, so they work the same on Windows.
import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";

export const ROOT = resolve(import.meta.dirname, "..");
export const APP = join(ROOT, "apps", "driver");
export const BUILT_CLI = join(ROOT, "dist", "haulpost.mjs");

/** Runs a program in view of the user, and throws if it fails. */
export function run(program, args, options = {}) {
  const { status, error } = spawnSync(program, args, { cwd: ROOT, stdio: "inherit", ...options });
  if (status !== 0) throw error ?? new Error(`Failed: ${[program, ...args].join(" ")}`);
}

export const runNode = (args, options) => run(process.execPath, args, options);

export const expoCli = () => createRequire(join(APP, "package.json")).resolve("expo/bin/cli");

export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
