import type { ImageSource } from "expo-image";
import { useEffect, useState } from "react";
import { client } from "../client";
import { localPhotoUri } from "./photo-files";
import { serverUrl } from "./server-url";

export type PhotoSize = "thumb" | "full";

async function findSource(photoId: string, size: PhotoSize): Promise<ImageSource | null> {
  const localUri = await localPhotoUri(photoId).catch(() => null);
  if (localUri) return { uri: localUri };
  const token = await client.session.readToken();
  if (!token) return null;
  return {
    uri: `${serverUrl}/photos/${encodeURIComponent(photoId)}${size === "thumb" ? "?size=thumb" : ""}`,
    headers: { Authorization: `Bearer ${token}` },
  };
}

/** A source for expo-image: the phone's own file while it has one, else the server's copy. Null while looking. */
export function usePhotoSource(photoId: string, size: PhotoSize): ImageSource | null {
  const [found, setFound] = useState<{ photoId: string; source: ImageSource | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void findSource(photoId, size).then((source) => isCurrent && setFound({ photoId, source }));
    return () => {
      isCurrent = false;
    };
  }, [photoId, size]);

  // A recycled list row must not show the photo it held before.
  return found?.photoId === photoId ? found.source : null;
}
