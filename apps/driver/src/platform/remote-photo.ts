import type { ImageSource } from "expo-image";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { client } from "../client";
import { localPhotoUri } from "./photo-files";
import { serverUrl } from "./server-url";

export type PhotoSize = "thumb" | "full";

/** A source for expo-image: the phone's own file while it has one, else the server's copy. Null while looking. */
export function usePhotoSource(photoId: string, size: PhotoSize): ImageSource | null {
  const token = useStore(client.session.store, (session) => session.token);
  const [local, setLocal] = useState<{ photoId: string; uri: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void localPhotoUri(photoId)
      .catch(() => null)
      .then((uri) => isCurrent && setLocal({ photoId, uri }));
    return () => {
      isCurrent = false;
    };
  }, [photoId]);

  // In a browser, expo-image fetches again for each new source object.
  return useMemo(() => {
    if (local?.photoId !== photoId) return null;
    if (local.uri) return { uri: local.uri };
    if (!token) return null;
    return {
      uri: `${serverUrl}/photos/${encodeURIComponent(photoId)}${size === "thumb" ? "?size=thumb" : ""}`,
      headers: { Authorization: `Bearer ${token}` },
    };
  }, [local, photoId, size, token]);
}
