import { randomBytes, randomUUID } from "node:crypto";
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { dispatchKeySchema } from "./settings";

export const DISPATCH_KEY_FILE = "dispatch-key";

/** The key kept in the data folder, made at the first start. */
export function storedDispatchKey(dataDir: string): string {
  const file = join(dataDir, DISPATCH_KEY_FILE);
  if (!existsSync(file)) makeKey(file);
  const { data: key } = dispatchKeySchema.safeParse(readFileSync(file, "utf8"));
  if (key === undefined) throw new Error(`${file} holds no usable key. Delete it to have a new one made.`);
  return key;
}

/** A link appears whole and never replaces a file, so nodes that start together end up with one key. */
function makeKey(file: string): void {
  const draft = `${file}.${randomUUID()}`;
  writeFileSync(draft, `${randomBytes(32).toString("base64url")}\n`, { mode: 0o600, flush: true });
  try {
    linkSync(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    rmSync(draft);
  }
}
