// Push with no vendor: it rides the socket, so it reaches the app only while that runs.
import type { PushGateway, ServerFrame } from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../context";
import type { Records } from "../storage/records";
import type { Socket } from "./socket";

const TOKEN = "push-token";

/** Registers by itself, once a session. The token belongs to the phone, whoever signs in. */
export function createPushGateway(
  { device, http, scheduler, user }: DriverContext,
  phoneRecords: Records,
  socket: Socket,
): PushGateway {
  let isRegistered = false;

  async function register(): Promise<string> {
    const saved = await phoneRecords.readCached(TOKEN, z.string());
    const token = saved ?? device.newId();
    if (saved === null) await phoneRecords.write(TOKEN, token);
    await http.at("catch_up").post("/push/register", { token }, z.object({}));
    isRegistered = true;
    return token;
  }

  const registration = scheduler.addJob({
    action: "register for pushes",
    priority: "catch_up",
    async work() {
      if (!isRegistered && socket.state() === "online" && user.getState().approval === "approved")
        await register();
    },
  });
  socket.events.on("resumed", () => void registration.runIfDue());
  user.subscribe(() => void registration.runIfDue());

  return {
    register,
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
