// Sizes requests to the link, so that each can finish on one bar of signal.
import { z } from "zod";
import type { Clock } from "../device";
import type { Log } from "../log";
import type { Records } from "../storage/records";
import type { Connection } from "./connection";

/** Bytes are counted as they travel, headers included. */
export interface LinkMeter {
  /** How many bytes one request should carry. */
  pieceBytes(): number;
  /** From a request's start to its answer. */
  expectedMs(bytes: number): number;
  noteSent(bytes: number): void;
  noteAnswered(bytes: number, elapsedMs: number): void;
  noteCut(bytes: number, elapsedMs: number): void;
}

const PIECE_MS = 4000;
/** Android ends a run with no screen after about 3.5 s. */
const HEADLESS_PIECE_MS = 1500;
export const SLOWEST_BYTES_PER_MS = 0.125;
/** Below `leastSized`, pieces would be little but headers. */
const BYTES_PER_MS = { leastSized: 0.75, unmeasured: 2, outdated: 3, most: 4000 };
/** A truck leaves the depot's Wi-Fi, or a mast's range, with no word from the OS. */
const OUTDATED_AFTER_MS = 20_000;
/** One packet. Its time is mostly round trip, and says little of the link's speed. */
const SMALL_BYTES = 1400;
export const AT_ONCE_MS = 200;

const SAVED_RATE = "link-rate";

/** Each run with no screen is a new process, so those keep the rate in the store. */
export async function openLinkMeter(
  connection: Connection,
  clock: Clock,
  records: Records,
  log: Log,
): Promise<LinkMeter> {
  let saved =
    (await records.readCached(SAVED_RATE, z.number().min(SLOWEST_BYTES_PER_MS))) ?? BYTES_PER_MS.unmeasured;
  let measure = { rate: saved, at: -Infinity, elapsedMs: 0 };
  let bytesAfterCut = Infinity;
  let hasCarriedPiece = false;

  const isHeadless = (): boolean => !connection.store.getState().hasScreen;
  const pieceMs = (): number => (isHeadless() ? HEADLESS_PIECE_MS : PIECE_MS);
  const bounded = (rate: number, most = BYTES_PER_MS.most): number =>
    Math.min(Math.max(rate, SLOWEST_BYTES_PER_MS), most);

  const isOutdated = (): boolean => Math.abs(clock.now() - measure.at) > OUTDATED_AFTER_MS;
  const rate = (): number => (isOutdated() ? bounded(measure.rate, BYTES_PER_MS.outdated) : measure.rate);
  const fullBytes = (): number => Math.max(rate(), BYTES_PER_MS.leastSized) * pieceMs();
  const halved = (bytes: number): number => Math.min(bytes, fullBytes()) / 2;

  function saveForNextRun(nextRate: number): void {
    const value = bounded(nextRate, BYTES_PER_MS.outdated);
    if (!isHeadless() || value === saved) return;
    saved = value;
    void log.attempt("save the link's rate", records.write(SAVED_RATE, value));
  }

  return {
    pieceBytes: () => Math.round(Math.min(fullBytes(), bytesAfterCut)),
    expectedMs: (bytes) => bytes / rate(),

    noteSent(bytes) {
      // A run that is ended cannot note the cut, so its first piece counts as cut until it is answered.
      if (bytes > SMALL_BYTES && !hasCarriedPiece) saveForNextRun(halved(bytes) / pieceMs());
    },

    noteAnswered(bytes, elapsedMs) {
      const found = { rate: bounded(bytes / Math.max(elapsedMs, 1)), at: clock.now(), elapsedMs };
      const isPiece = bytes > SMALL_BYTES;
      const isFullSized = isPiece && (elapsedMs > pieceMs() || bytes > 0.75 * fullBytes());
      if (found.rate >= rate() || (isOutdated() && elapsedMs > PIECE_MS)) measure = found;
      // It may only have shared the link for a moment.
      else if (isFullSized)
        measure = { ...found, rate: Math.min((found.rate + 3 * rate()) / 4, 1.4 * found.rate) };
      // Anything less shows only what the link can do at least, or that it is no longer the one measured.
      else if (elapsedMs > 2 * Math.max(measure.elapsedMs, bytes / rate(), AT_ONCE_MS))
        measure.at = -Infinity;
      if (bytes > bytesAfterCut / 2) bytesAfterCut *= 2;
      hasCarriedPiece ||= isPiece;
      if (isPiece) saveForNextRun(rate());
    },

    noteCut(bytes, elapsedMs) {
      // After a long silence, or with no link at all, the one that comes back may be another.
      if (bytes <= SMALL_BYTES || elapsedMs > 2 * PIECE_MS) measure.at = -Infinity;
      // One that fails at once was never under way.
      if (bytes > SMALL_BYTES && elapsedMs > AT_ONCE_MS) bytesAfterCut = halved(bytes);
      // One that ran out of time may just have been slow, so the next is given longer.
      if (bytes > SMALL_BYTES && elapsedMs > 2 * PIECE_MS)
        measure.rate = bounded(bytes / elapsedMs / 2, rate());
    },
  };
}
