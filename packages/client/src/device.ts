// All that the client is handed from outside. The app implements it with Expo, and tests with plain objects.
import type { Fix } from "@haulpost/core";

/** AsyncStorage's own calls. Any of them may reject, and `getAllKeys` has no order. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Secure storage for one secret value. A rejected read means "try later", never "signed out". */
export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** A shrunk, upright image kept outside the cache. Its file is named after its id. */
export interface LocalPhoto {
  id: string;
  takenAt: string;
  width: number;
  height: number;
}

export interface PhotoFiles {
  /** In bytes, and 0 when the file is gone. */
  sizeOf(id: string): Promise<number>;
  listIds(): Promise<string[]>;
  /** Resolves also when the file is already gone. */
  remove(id: string): Promise<void>;
  /** Adds these bytes as the part `file`, which can be read until `send` settles. */
  withPiece<Result>(
    form: FormData,
    piece: { id: string; start: number; end: number },
    send: () => Promise<Result>,
  ): Promise<Result>;
}

export interface Clock {
  now(): number;
  /** Returns a cancel function. Android pauses timers in the background, so nothing may rely on one alone. */
  after(ms: number, run: () => void): () => void;
}

/** Only `always` lets the dispatcher see the position; `approximate` shares it, but too coarsely for 200 m. */
export type LocationAccess = "unasked" | "denied" | "foreground" | "approximate" | "switched_off" | "always";

export interface Locator {
  access(): Promise<LocationAccess>;
  /** Starts or re-applies the OS's updates, whose fixes the app hands to the tracker. */
  startSharing(): Promise<void>;
  /** Resolves also when nothing is running. During a task, a driver who is not looking is told. */
  stopSharing(isDuringTask?: boolean): Promise<void>;
  /** Fixes for a screen, with foreground permission only. The first may be old. Resolves with the way to stop. */
  watch(onFix: (fix: Fix) => void): Promise<() => void>;
}

/** What a notice is about, and so what a tap on it opens. Null is the driver's account. */
export type NoticeTarget =
  { taskId: string } | { channelId: string } | { topic: "unsent" | "sharing" } | null;

export function noticeKey(target: NoticeTarget): string {
  if (target === null) return "account";
  if ("topic" in target) return target.topic;
  return "taskId" in target ? `task/${target.taskId}` : `channel/${target.channelId}`;
}

export interface Notice {
  title: string;
  body: string;
  target: NoticeTarget;
}

/** The phone's notifications. A target has one at most, so a new one replaces the last. */
export interface Notices {
  show(notice: Notice): void;
  /** The OS shows it after the delay, even if the app is dead by then. Another call moves that moment. */
  showLater(notice: Notice, delayMs: number): void;
  /** Takes it back, whether it is shown or still to come. */
  clear(target: NoticeTarget): void;
  /** Takes back all that are shown. */
  clearAll(): void;
}

export interface Device {
  storage: KeyValueStore;
  tokenVault: TokenVault;
  /** Holds the tokens of sign-outs that the server has not heard of yet. */
  signOutVault: TokenVault;
  photoFiles: PhotoFiles;
  locator: Locator;
  clock: Clock;
  notices: Notices;
  /** A whole number from 0 to 100, or null when the phone does not say. Never rejects. */
  batteryPct(): Promise<number | null>;
  /** One line about a failure that the driver is not shown. It holds no token, text or position. */
  log(line: string): void;
  openSocket(url: string): WebSocket;
  /** A UUID, for records that leave the phone. */
  newId(): string;
}
