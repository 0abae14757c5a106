import { z } from "zod";
import type { ClientContext } from "../context";
import type { Device } from "../device";
import { succeeds } from "../errors";
import { isStoreOpen } from "../session/phase";
import { type Records, UNSENT } from "../storage/records";
import { removePhotos } from "./remove";

const SUSPECTS = "orphan-photos";

/**
 * Deletes the photo files that no unsent record of any driver names. A file goes only when
 * two launches in a row find it unnamed, which spares one taken a moment ago.
 */
async function sweepPhotos({ storage, photoFiles }: Device, records: Records): Promise<void> {
  const ids = await photoFiles.listIds();
  const keys = (await storage.getAllKeys()).filter((key) => key.includes(`/${UNSENT}`));
  // Searched as text, so that a garbled record keeps its photos too.
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  // A record that vanished meanwhile may have handed its photos to a new one.
  if (values.includes(null)) return;
  const unnamed = ids.filter((id) => !values.some((value) => value?.includes(id)));

  const suspects = (await records.readCached(SUSPECTS, z.array(z.string()))) ?? [];
  const orphans = unnamed.filter((id) => suspects.includes(id)).map((id) => ({ id }));
  await removePhotos(photoFiles, orphans);
  const fresh = unnamed.filter((id) => !suspects.includes(id));
  if (fresh.length + suspects.length > 0) await records.write(SUSPECTS, fresh);
}

export function sweepOncePerLaunch({ device, records, session }: ClientContext): void {
  const unsubscribe = session.store.subscribe((state) => {
    if (!isStoreOpen(state)) return;
    unsubscribe();
    void succeeds(sweepPhotos(device, records));
  });
}
