// Sizes requests to the link, so that each can finish on one bar of signal.
import type { Connection } from "./connection";

export interface LinkMeter {
  /** How many bytes one request should carry, as they travel. */
  pieceBytes(): number;
  noteAnswered(bytes: number, elapsedMs: number): void;
  noteCut(bytes: number, isTimeout: boolean): void;
}

const PIECE_MS = 4000;
/** Android ends a run with no screen after about 3.5 s. */
const HEADLESS_PIECE_MS = 1500;
const BYTES_PER_MS = { unmeasured: 2, least: 0.5, most: 4000 };

export function createLinkMeter(connection: Connection): LinkMeter {
  let bytesPerMs = BYTES_PER_MS.unmeasured;
  const pieceMs = (): number => (connection.store.getState().hasScreen ? PIECE_MS : HEADLESS_PIECE_MS);

  function setRate(rate: number): void {
    bytesPerMs = Math.min(Math.max(rate, BYTES_PER_MS.least), BYTES_PER_MS.most);
  }

  return {
    pieceBytes: () => Math.round(bytesPerMs * pieceMs()),
    noteAnswered(bytes, elapsedMs) {
      const rate = bytes / Math.max(elapsedMs, 1);
      // A quick request is mostly round trip, and shows only what the link can do at least.
      setRate(elapsedMs > pieceMs() ? rate : Math.max(rate, bytesPerMs));
    },
    noteCut(bytes, isTimeout) {
      // A small request that fails says that the link is down, and nothing of its speed.
      if (bytes <= BYTES_PER_MS.least * PIECE_MS) return;
      setRate(Math.min(bytesPerMs, bytes / pieceMs() / 2, isTimeout ? BYTES_PER_MS.unmeasured : Infinity));
    },
  };
}
