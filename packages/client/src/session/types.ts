import type { Credentials, User } from "@haulpost/core";
import type { StoreApi } from "zustand/vanilla";

/**
 * `store_too_new`: a newer app wrote the phone's store, and nothing is read or changed.
 * `store_unreadable`: the storage failed while opening; `session.open()` tries again.
 */
export type SessionPhase = "opening" | "store_too_new" | "store_unreadable" | "signed_out" | "signed_in";

export interface SessionState {
  phase: SessionPhase;
  /** Set exactly while signed in, and then the driver's tasks, queue and drafts are already loaded. */
  user: User | null;
  /** Whose session the server ended, and when. Their queue is kept, and Sign in can say so. */
  expired: { user: User; at: number } | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Reads the phone's store, unless that is done. Needs no network, and never rejects. */
  open(): Promise<void>;
  /** Rejects with a `Refusal` (401 for wrong credentials, 429 for too many tries), `Unreachable` or `NotSaved`. */
  signIn(credentials: Credentials): Promise<void>;
  /** Works offline, and keeps unsent items for this driver's next sign-in. Rejects with `NotSaved`. */
  signOut(): Promise<void>;
  /** Fetches the driver's record, approval included. Resolves with whether that worked. */
  refreshUser(): Promise<boolean>;
  /** The `Authorization` header's token, for showing a photo. Null when there is none to be had. */
  readToken(): Promise<string | null>;
}
