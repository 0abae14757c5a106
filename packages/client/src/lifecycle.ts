// Tells the client's parts when a driver signs in or out, and when the app wakes.
import type { Connection } from "./connection";
import type { Account, ClientContext } from "./context";
import type { Session } from "./session/types";

export interface Lifecycle extends Pick<ClientContext, "onSignIn" | "onWake"> {
  setForeground(isForeground: boolean): void;
  setConnected(isConnected: boolean): void;
  close(): void;
}

export function createLifecycle(
  session: Session,
  connection: Connection,
  accountOf: (userId: string) => Account,
): Lifecycle {
  const starts: ((account: Account) => () => void)[] = [];
  const wakeListeners: (() => void)[] = [];
  let stops: (() => void)[] = [];
  let signedInId: string | null = null;

  function follow(userId: string | null): void {
    if (userId === signedInId) return;
    signedInId = userId;
    for (const stop of stops) stop();
    stops = userId === null ? [] : starts.map((start) => start(accountOf(userId)));
  }
  const unsubscribe = session.store.subscribe(({ user }) => follow(user?.id ?? null));

  function wake(): void {
    for (const listener of wakeListeners) listener();
  }

  return {
    onSignIn: (start) => starts.push(start),
    onWake: (listener) => wakeListeners.push(listener),

    setForeground(isForeground) {
      if (isForeground === connection.store.getState().isForeground) return;
      connection.store.setState({ isForeground });
      if (isForeground) wake();
    },

    setConnected(isConnected) {
      connection.setOnline(isConnected);
      if (isConnected) wake();
    },

    close() {
      unsubscribe();
      wakeListeners.length = 0;
      follow(null);
    },
  };
}
