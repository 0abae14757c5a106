// A data folder is either a demo's or a real one, for good: the demo's accounts open to any password.
import { constants, existsSync } from "node:fs";
import { access, mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { SQLITE_FILE } from "../db/sqlite";
import { PHOTO_FOLDER } from "../services/photo-files";
import { DISPATCH_KEY_FILE } from "./dispatch-key";
import { orFail } from "./terminal";

export const DEMO_MARK_FILE = "DEMO.txt";
/** The name of a backup's database until the rest is copied. */
export const UNFINISHED_BACKUP_FILE = `${SQLITE_FILE}.unfinished`;

export const isDemoFolder = (dataDir: string): boolean => existsSync(join(dataDir, DEMO_MARK_FILE));

const holdsData = (dataDir: string): boolean =>
  [SQLITE_FILE, PHOTO_FOLDER, DISPATCH_KEY_FILE].some((name) => existsSync(join(dataDir, name)));

export const makeWritableFolder = (path: string): Promise<void> =>
  orFail(`Cannot write to ${path}`, async () => {
    await mkdir(path, { recursive: true });
    await access(path, constants.W_OK);
  });

export async function prepareRealFolder(dataDir: string): Promise<void> {
  if (isDemoFolder(dataDir))
    throw new Error(`${dataDir} holds a demo's data. Choose another folder with --data.`);
  if (existsSync(join(dataDir, UNFINISHED_BACKUP_FILE)))
    throw new Error(`${dataDir} holds a backup that was cut short. Restore from another.`);
  await makeWritableFolder(dataDir);
}

export async function prepareDemoFolder(dataDir: string): Promise<void> {
  if (holdsData(dataDir) && !isDemoFolder(dataDir))
    throw new Error(`${dataDir} holds a real server's data. Give the demo another folder with --data.`);
  await makeWritableFolder(dataDir);
  await writeFile(
    join(dataDir, DEMO_MARK_FILE),
    "Data of the Haulpost demo. Delete the folder to start afresh.\n",
  );
}
