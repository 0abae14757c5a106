import type { PhotoFiles } from "@haulpost/client";
import { Directory, File, Paths } from "expo-file-system";

// Also of a WebP file: whatever reads one goes by its content.
const EXTENSION = ".jpg";

// The OS may purge the cache, and iOS moves the documents folder on an update, so only ids are stored.
const folder = new Directory(Paths.document, "photos");
const fileOf = (id: string): File => new File(folder, id + EXTENSION);
const piecesOf = (id: string): Directory => new Directory(Paths.cache, `pieces-${id}`);

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const photoFiles: PhotoFiles = {
  sizeOf: async (id) => (fileOf(id).exists ? fileOf(id).size : 0),
  listIds: async () => (folder.exists ? folder.list().map(({ name }) => name.replace(EXTENSION, "")) : []),
  async remove(id) {
    deleteIfPresent(fileOf(id));
    // A process that is ended leaves the piece it was sending.
    deleteIfPresent(piecesOf(id));
  },
  // React Native sends a form's file only from disk, and only whole.
  async withPiece(form, { id, start, end }, send) {
    const piece = new File(piecesOf(id), `${start}-${end}`);
    piecesOf(id).create({ idempotent: true });
    try {
      await piece.write((await fileOf(id).bytes()).slice(start, end));
      // The DOM's types know only Blob.
      form.append("file", {
        uri: piece.uri,
        name: "photo",
        type: "application/octet-stream",
      } as unknown as Blob);
      return await send();
    } finally {
      deleteIfPresent(piece);
    }
  },
};

/** Moves a photo out of the cache, to stay until its report or message is acknowledged. */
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
