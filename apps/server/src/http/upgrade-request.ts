import { IncomingMessage } from "node:http";

export const SOCKET_PATH = "/ws";

/**
 * Once anything listens for upgrades, Node hands it every request with an Upgrade header and parses no body.
 * Java's HTTP client offers HTTP/2 that way on ordinary calls, so only the socket's own path may upgrade.
 */
export class SocketAwareRequest extends IncomingMessage {
  declare private offersUpgrade: boolean | null;

  get upgrade(): boolean {
    return this.offersUpgrade === true && this.url?.split("?")[0] === SOCKET_PATH;
  }

  set upgrade(isOffered: boolean | null) {
    this.offersUpgrade = isOffered;
  }
}
