import type { LocalPhoto, PhotoFiles } from "../device";
import { succeeds } from "../errors";

/** A file that will not go is left to the sweep. */
export async function removePhotos(
  files: PhotoFiles,
  photos: readonly Pick<LocalPhoto, "id">[],
): Promise<void> {
  await Promise.all(photos.map(({ id }) => succeeds(files.remove(id))));
}
