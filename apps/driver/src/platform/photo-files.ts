import type { PhotoFiles } from "@haulpost/client";
import { Directory, File, Paths } from "expo-file-system";

const EXTENSION = ".jpg";

// The OS may purge the cache, and iOS moves the documents folder on an update, so only ids are stored.
const folder = new Directory(Paths.document, "photos");
const fileOf = (id: string): File => new File(folder, id + EXTENSION);

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const photoFiles: PhotoFiles = {
  exists: async (id) => fileOf(id).exists,
  listIds: async () => (folder.exists ? folder.list().map(({ name }) => name.replace(EXTENSION, "")) : []),
  remove: async (id) => deleteIfPresent(fileOf(id)),
  async appendTo(form, id) {
    const { uri, name } = fileOf(id);
    // React Native streams such a part from disk; the DOM's types know only Blob.
    form.append("file", { uri, name, type: "image/jpeg" } as unknown as Blob);
  },
};

/** Moves a JPEG out of the cache, to stay until its report or message is acknowledged. */
export async function keepPhoto(id: string, temporaryUri: string): Promise<void> {
  folder.create({ idempotent: true });
  await new File(temporaryUri).move(fileOf(id));
}

export function discardTemporary(uri: string): void {
  deleteIfPresent(new File(uri));
}

/** Null when the photo is no longer on the phone. */
export async function localPhotoUri(id: string): Promise<string | null> {
  const file = fileOf(id);
  return file.exists ? file.uri : null;
}
