// What every part of the client is built from.
import type { Connection } from "./connection";
import type { Device } from "./device";
import type { Http, Pass } from "./http";
import type { UploadPhoto } from "./photos/upload";
import type { Session } from "./session/types";
import type { Records } from "./storage/records";

/**
 * One driver's storage and line to the server. It never acts for anyone else:
 * while its driver is not the one signed in, its calls reject with `SignedOut`.
 */
export interface Account {
  userId: string;
  records: Records;
  http: Http;
  uploadPhoto: UploadPhoto;
  /** The token, for a socket or an image. Rejects with `Unreachable` while the vault cannot be read. */
  getPass(): Promise<Pass>;
}

export interface ClientContext {
  /** Without a trailing slash. */
  serverUrl: string;
  device: Device;
  connection: Connection;
  session: Session;
  /** Sends no token. */
  http: Http;
  /** Belongs to the phone and to no driver. Touch it only once the session's phase is `signed_out` or `signed_in`. */
  records: Records;
  /**
   * `start` runs at each sign-in, and when the app opens signed in, with or without a screen.
   * What it returns runs at sign-out, on expiry, and when the client closes.
   */
  onSignIn(start: (account: Account) => () => void): void;
  /** The app came to the front or the OS found a network: try at once whatever was waiting. */
  onWake(listener: () => void): void;
}
