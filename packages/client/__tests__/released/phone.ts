// A phone that version 0.1 of the app has used, with every kind of key. The files under 0.1/ never change.
// Marek is signed in, and Olga's queue waits for her. Each task's number says what became of it.
import { SAVED_AT } from "../../../../apps/server/__tests__/released/server";
import type { Json } from "../../../../apps/server/__tests__/support";
import { ManualClock, type Phone } from "../support";

/** What that version showed when it opened this store offline. */
export const SHOWN: Json = require("./0.1/shown.json");
export const STORED: Record<string, Json> = require("./0.1/storage.json");
export const PHOTOS = new Map(
  Object.entries<string>(require("./0.1/photos.json")).map(([id, text]) => [id, Buffer.from(text, "base64")]),
);

export const releasedClock = () => new ManualClock(SAVED_AT);

/** Puts that store on a phone that has not been launched. */
export function withReleasedStore<AnyPhone extends Phone>(phone: AnyPhone): AnyPhone {
  for (const [key, value] of Object.entries(STORED)) void phone.storage.setItem(key, JSON.stringify(value));
  for (const [id, bytes] of PHOTOS) phone.photoFiles.files.set(id, bytes);
  phone.vault.token = SHOWN.token;
  return phone;
}
