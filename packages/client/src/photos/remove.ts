import { z } from "zod";
import type { DriverContext } from "../context";
import { UNSENT } from "../storage/records";

const SUSPECTS = "orphan-photos";

type Storage = Pick<DriverContext, "device" | "log" | "records">;

/** Those of the photos that no report, draft or message among these records names. */
async function unnamedAmong({ records }: Storage, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const values = await records.readTexts((await records.names("")).filter((name) => name.includes(UNSENT)));
  // A record that vanished meanwhile may have handed its photos to a new one.
  return values.includes(null) ? [] : ids.filter((id) => !values.some((value) => value?.includes(id)));
}

/** Spares a photo that another record has taken over. A file that will not go is left to the sweep. */
export async function removePhotos(storage: Storage, photos: readonly { id: string }[]): Promise<void> {
  const removing = unnamedAmong(
    storage,
    photos.map(({ id }) => id),
  ).then((ids) => Promise.all(ids.map((id) => storage.device.photoFiles.remove(id))));
  await storage.log.attempt("delete a photo", removing);
}

/**
 * Deletes the photo files that no record of any driver names. A file goes only when two launches
 * in a row find it unnamed, which spares one taken a moment ago. Takes the phone's own records.
 */
export async function sweepPhotos(phone: Storage): Promise<void> {
  const unnamed = await unnamedAmong(phone, await phone.device.photoFiles.listIds());
  const suspects = (await phone.records.readCached(SUSPECTS, z.array(z.string()))) ?? [];
  const orphans = unnamed.filter((id) => suspects.includes(id)).map((id) => ({ id }));
  await removePhotos(phone, orphans);
  const fresh = unnamed.filter((id) => !suspects.includes(id));
  if (fresh.length + suspects.length > 0) await phone.records.write(SUSPECTS, fresh);
}
