// Brings a store that an earlier release wrote to the shapes in `stored-*.ts`.
import { packLine } from "@haulpost/core";
import { z } from "zod";
import type { Records } from "./records";

/** A route takes a tenth of the room, so this works on a full phone too. */
async function packRoutes(records: Records): Promise<void> {
  const line = z.array(z.object({ lat: z.number(), lng: z.number() }));
  const taskSchema = z.looseObject({ route: z.union([line, z.string()]).nullable() });
  for (const name of await records.names("user/")) {
    const task = /^user\/[^/]+\/task\//.test(name) ? await records.readCached(name, taskSchema) : null;
    if (Array.isArray(task?.route)) await records.write(name, { ...task, route: packLine(task.route) });
  }
}

/** The first takes format 1 to 2. Each can be killed at any write and run again. */
const MIGRATIONS: readonly ((records: Records) => Promise<void>)[] = [packRoutes];

export const STORE_FORMAT = 1 + MIGRATIONS.length;

/** A store that a newer app wrote is left untouched. Rejects when the storage fails. */
export async function migrateStore(
  records: Records,
  onFirstLaunch: () => Promise<unknown>,
): Promise<"current" | "too_new"> {
  const format = await records.read("format", z.int().min(1));
  if (format === null) {
    await onFirstLaunch();
    await records.write("format", STORE_FORMAT);
    return "current";
  }
  for (const [done, migrate] of MIGRATIONS.slice(format - 1).entries()) {
    await migrate(records);
    await records.write("format", format + done + 1);
  }
  return format > STORE_FORMAT ? "too_new" : "current";
}
