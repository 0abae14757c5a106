import { type StoreApi, createStore } from "zustand/vanilla";

export interface ConnectionState {
  /** False after the OS reports no network or a request gets no answer; true again once the server answers. */
  isOnline: boolean;
  /** False until the app says otherwise, since Android can run the client with no screen. */
  isForeground: boolean;
  /** Whether the app has been in front since this process started. */
  hasScreen: boolean;
}

export interface Connection {
  store: StoreApi<ConnectionState>;
  /** For whatever hears from the server, or fails to: every request, and the socket. */
  setOnline(isOnline: boolean): void;
}

export function createConnection(): Connection {
  const store = createStore<ConnectionState>(() => ({
    isOnline: true,
    isForeground: false,
    hasScreen: false,
  }));
  return {
    store,
    setOnline(isOnline) {
      if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
    },
  };
}
