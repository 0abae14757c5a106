// What a phone already has, in about 25 characters.

/** Places in the numbered changes to a driver's tasks. Three lists are read, each at its own pace. */
export interface TaskPlaces {
  /** Tasks that ended since the list began have been sent up to here. */
  endedAfter: number;
  /** Open tasks have been sent up to here. */
  openAfter: number;
  /** Tasks that had ended before are still to be sent from here down. */
  pastUpTo: number;
}

export interface Cursor extends TaskPlaces {
  storeId: string;
  /** A digest of the user's record. */
  userTag: string;
  vehicleSeq: number;
}

const CURSOR = /^([\w-]+)\.([\w-]+)\.(\d{1,9})\.(\d{1,9})\.(\d{1,9})\.(\d{1,9})$/;

export const writeCursor = (cursor: Cursor): string =>
  [
    cursor.storeId,
    cursor.userTag,
    cursor.vehicleSeq,
    cursor.endedAfter,
    cursor.openAfter,
    cursor.pastUpTo,
  ].join(".");

export function readCursor(written = ""): Cursor | null {
  const [, storeId, userTag, ...numbers] = CURSOR.exec(written) ?? [];
  if (storeId === undefined || userTag === undefined) return null;
  const [vehicleSeq = 0, endedAfter = 0, openAfter = 0, pastUpTo = 0] = numbers.map(Number);
  return { storeId, userTag, vehicleSeq, endedAfter, openAfter, pastUpTo };
}
