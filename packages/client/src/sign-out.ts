// Ends on the server the sessions that were signed out of on this phone, however long that takes.
import { z } from "zod";
import type { Phone } from "./driver-session";
import { Refusal } from "./errors";
import { createHttp } from "./link/http";
import { coalesce, createSerial } from "./serial";

/** None of these rejects. */
export interface SignOuts {
  /** Resolves once the token is kept, without waiting for the server. */
  add(token: string): Promise<void>;
  send(): Promise<unknown>;
  sendIfOnline(): void;
}

export function createSignOuts({ device: { signOutVault }, log, server }: Phone): SignOuts {
  const serially = createSerial();
  let tokens: string[] | undefined;

  const readTokens = async (): Promise<string[]> =>
    (tokens ??= (await signOutVault.read())?.split(" ") ?? []);

  const change = (edit: (kept: string[]) => string[]): Promise<void> =>
    serially(async () => {
      tokens = edit(await readTokens());
      await (tokens.length > 0 ? signOutVault.write(tokens.join(" ")) : signOutVault.clear());
    });

  async function sendAll(): Promise<void> {
    for (const token of await serially(readTokens)) {
      const http = createHttp(server, { read: async () => token, reportExpired() {} });
      await http.post("/auth/logout", {}, z.object({})).catch((error: unknown) => {
        const hasEnded = error instanceof Refusal && error.status === 401;
        if (!hasEnded) throw error;
      });
      await change((kept) => kept.filter((other) => other !== token));
    }
  }
  const send = coalesce(() => log.attempt("sign out on the server", sendAll()));
  const sendIfOnline = (): void => void (server.connection.store.getState().isOnline && send());
  server.connection.store.subscribe(sendIfOnline);

  return {
    send,
    sendIfOnline,
    async add(token) {
      await log.attempt(
        "keep the sign-out",
        change((kept) => [...kept, token]),
      );
      void send();
    },
  };
}
