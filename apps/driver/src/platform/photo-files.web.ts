import type { PhotoFiles } from "@haulpost/client";
import { createStore, del, get, keys, set } from "idb-keyval";

const blobs = createStore("haulpost-photos", "photos");
const readBlob = (id: string): Promise<Blob | undefined> => get<Blob>(id, blobs);

// One address per photo, so that showing it again costs no more memory.
const shownUris = new Map<string, string>();

export const photoFiles: PhotoFiles = {
  sizeOf: async (id) => (await readBlob(id))?.size ?? 0,
  listIds: () => keys<string>(blobs),
  async remove(id) {
    await del(id, blobs);
    URL.revokeObjectURL(shownUris.get(id) ?? "");
    shownUris.delete(id);
  },
  async withPiece(form, { id, start, end }, send) {
    const blob = await readBlob(id);
    if (!blob) throw new Error(`Photo ${id} is not stored`);
    form.append("file", blob.slice(start, end), "photo");
    return send();
  },
};

/** A `blob:` address dies on reload, so the bytes go to IndexedDB. */
export async function keepPhoto(id: string, temporaryUri: string): Promise<void> {
  const response = await fetch(temporaryUri);
  await set(id, await response.blob(), blobs);
  discardTemporary(temporaryUri);
}

export function discardTemporary(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function localPhotoUri(id: string): Promise<string | null> {
  const blob = await readBlob(id);
  if (!blob) return null;
  const uri = shownUris.get(id) ?? URL.createObjectURL(blob);
  shownUris.set(id, uri);
  return uri;
}
