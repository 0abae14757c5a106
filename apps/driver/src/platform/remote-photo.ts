import { Image, type ImageSource } from "expo-image";
import { useEffect, useState } from "react";
import { client } from "../client";
import { log } from "./log";
import { localPhotoUri } from "./photo-files";
import { serverUrl } from "./server-url";

export type PhotoSize = "thumb" | "full";

async function findSource(photoId: string, size: PhotoSize): Promise<ImageSource | null> {
  const localUri = await log.orNull("find a photo", localPhotoUri(photoId));
  if (localUri) return { uri: localUri };
  const token = await client.session.readToken();
  if (!token) return null;
  return {
    uri: `${serverUrl}/photos/${encodeURIComponent(photoId)}${size === "thumb" ? "?size=thumb" : ""}`,
    headers: { Authorization: `Bearer ${token}` },
  };
}

/**
 * A source for expo-image: the phone's own file while it has one, else the server's copy. Null while looking,
 * which it does again for each new `attempt`.
 */
export function usePhotoSource(photoId: string, size: PhotoSize, attempt = 1): ImageSource | null {
  const [found, setFound] = useState<{ key: string; source: ImageSource | null } | null>(null);
  const key = `${photoId} ${attempt}`;

  useEffect(() => {
    let isCurrent = true;
    void findSource(photoId, size).then((source) => isCurrent && setFound({ key, source }));
    return () => {
      isCurrent = false;
    };
  }, [photoId, size, key]);

  return found?.key === key ? found.source : null;
}

/** expo-image keeps a copy of all that it has shown. Android clears them only while a screen is mounted. */
export function forgetShownPhotos(): void {
  void log.attempt(
    "clear the picture caches",
    Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]),
  );
}
