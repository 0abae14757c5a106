import { z } from "zod";
import type { DriverContext } from "../context";
import { UNSENT } from "../storage/records";

const SUSPECTS = "orphan-photos";

/** A file that will not go is left to the sweep. */
export async function removePhotos(
  { device, log }: Pick<DriverContext, "device" | "log">,
  photos: readonly { id: string }[],
): Promise<void> {
  await Promise.all(photos.map(({ id }) => log.attempt("delete a photo", device.photoFiles.remove(id))));
}

/**
 * Deletes the photo files that no record of any driver names. A file goes only when two launches
 * in a row find it unnamed, which spares one taken a moment ago. Takes the phone's own records.
 */
export async function sweepPhotos(phone: Pick<DriverContext, "device" | "log" | "records">): Promise<void> {
  const { storage, photoFiles } = phone.device;
  const ids = await photoFiles.listIds();
  const keys = (await storage.getAllKeys()).filter((key) => key.includes(`/${UNSENT}`));
  // Searched as text, so that a garbled record keeps its photos too.
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  // A record that vanished meanwhile may have handed its photos to a new one.
  if (values.includes(null)) return;
  const unnamed = ids.filter((id) => !values.some((value) => value?.includes(id)));

  const suspects = (await phone.records.readCached(SUSPECTS, z.array(z.string()))) ?? [];
  const orphans = unnamed.filter((id) => suspects.includes(id)).map((id) => ({ id }));
  await removePhotos(phone, orphans);
  const fresh = unnamed.filter((id) => !suspects.includes(id));
  if (fresh.length + suspects.length > 0) await phone.records.write(SUSPECTS, fresh);
}
