// Push with no vendor: it rides the socket, so it reaches the app only while that runs.
import type { PushGateway, ServerFrame } from "@haulpost/core";
import { z } from "zod";
import type { Account, ClientContext } from "../context";
import { SignedOut, succeeds } from "../errors";
import type { Socket } from "../socket/socket";
import type { Tasks } from "../tasks/types";

const TOKEN = "push-token";

export function createPushGateway(context: ClientContext, socket: Socket): PushGateway {
  const { device, records } = context;
  let account: Account | null = null;
  context.onSignIn((signedIn) => {
    account = signedIn;
    return () => (account = null);
  });

  return {
    async register() {
      const http = account?.http;
      if (!http) throw new SignedOut();
      const saved = await records.readCached(TOKEN, z.string());
      const token = saved ?? device.newId();
      if (saved === null) await records.write(TOKEN, token);
      await http.post("/push/register", { token }, z.object({}));
      return token;
    },

    onMessage(listener) {
      function onFrame(frame: ServerFrame): void {
        if (frame.type !== "push") return;
        const { kind, title, body, taskId } = frame;
        listener({ kind, title, body, taskId });
      }
      socket.events.on("frame", onFrame);
      return () => socket.events.off("frame", onFrame);
    },
  };
}

/**
 * A push only says what to fetch. Tasks and the session raise the notification when they see the change,
 * so it is raised once, whether a push, a reconnect or a background run finds it first.
 */
export function followPushes(context: ClientContext, socket: Socket, push: PushGateway, tasks: Tasks): void {
  const { session } = context;
  let isRegistered = false;
  context.onSignIn(() => () => (isRegistered = false));

  async function refreshUser(): Promise<void> {
    await session.refreshUser();
    if (!isRegistered && session.store.getState().user?.approval === "approved")
      isRegistered = await succeeds(push.register());
  }

  push.onMessage(({ taskId }) => void (taskId === undefined ? refreshUser() : tasks.handlePush(taskId)));
  socket.events.on("resumed", () => void Promise.all([tasks.refresh(), refreshUser()]));
}
