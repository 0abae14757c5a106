// The socket that chat and push share. It follows the signed-in driver and the app's state.
import type { AppFrame, ServerFrame } from "@haulpost/core";
import mitt, { type Emitter } from "mitt";
import type { ClientContext } from "../context";
import { type LiveSocket, type SocketState, createLiveSocket } from "./live-socket";

export type SocketEvents = {
  state: SocketState;
  frame: ServerFrame;
  /** Frames may have been missed, and from now on none will be: fetch what they would have told. */
  resumed: undefined;
};

export interface Socket extends Pick<LiveSocket, "wake" | "send"> {
  events: Emitter<SocketEvents>;
  state(): SocketState;
}

export function createSocket(context: ClientContext): Socket {
  const { store: connection } = context.connection;
  const events = mitt<SocketEvents>();
  let live: LiveSocket | null = null;
  let state: SocketState = "connecting";

  function onState(next: SocketState): void {
    state = next;
    events.emit("state", next);
    if (next === "online") events.emit("resumed");
  }

  function onFrame(frame: ServerFrame): void {
    if (frame.type === "resync") events.emit("resumed");
    else events.emit("frame", frame);
  }

  /** A run with no screen opens no socket. One that is in use stays for as long as the OS lets it. */
  function wakeIfInUse(): void {
    if (connection.getState().isForeground || state !== "connecting") live?.wake();
  }

  context.onWake(wakeIfInUse);
  context.onSignIn((account) => {
    live = createLiveSocket(context, account, { onState, onFrame });
    wakeIfInUse();
    // A request that starts or stops getting answers says the same of the socket.
    const unsubscribe = connection.subscribe(({ isOnline }, before) => {
      if (isOnline !== before.isOnline && isOnline !== (state === "online")) wakeIfInUse();
    });
    return () => {
      unsubscribe();
      live?.close();
      live = null;
      state = "connecting";
    };
  });

  return {
    events,
    state: () => state,
    wake: () => live?.wake(),
    send: (frame: AppFrame) => live?.send(frame),
  };
}
