// A page shares its position only while it is on screen.
import type { Fix } from "@haulpost/core";
import { watchFixes } from "./receiver";

let handleFixes: ((fixes: Fix[]) => Promise<void>) | null = null;
let stopWatching: (() => void) | null = null;

export function onSharedFixes(handle: (fixes: Fix[]) => Promise<void>): void {
  handleFixes = handle;
}

export async function startSharing(): Promise<void> {
  stopWatching ??= await watchFixes((fix) => void handleFixes?.([fix]));
}

export async function stopSharing(): Promise<void> {
  stopWatching?.();
  stopWatching = null;
}
