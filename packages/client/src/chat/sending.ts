// Getting an unsent message to the server: it goes if the socket is there within 15 s, and otherwise fails.
import { type FrameOf, type ServerFrame, text } from "@haulpost/core";
import type { DriverContext } from "../context";
import type { LocalPhoto } from "../device";
import { Unreachable, describeError } from "../errors";
import { uploadPhoto } from "../photos/upload";
import type { Socket } from "../socket/socket";
import type { History } from "./history";
import type { Unsent } from "./unsent";

const SEND_WITHIN_MS = 15_000;

interface Attempt {
  /** Checked as well as the timer, which Android pauses in the background. */
  deadline: number;
  cancelTimer(): void;
  photo: "waiting" | "uploading" | "uploaded";
}

export interface Sending {
  start(id: string): void;
  /** The socket is back: everything that is sending goes again, in order. */
  resume(): void;
  onFrame(frame: ServerFrame): void;
  close(): void;
}

export function createSending(
  context: DriverContext,
  socket: Socket,
  unsent: Unsent,
  history: History,
): Sending {
  const { device } = context;
  let isClosed = false;
  const attempts = new Map<string, Attempt>();

  function end(id: string): void {
    attempts.get(id)?.cancelTimer();
    attempts.delete(id);
  }

  function fail(id: string, problem: string = text.chatDelivery.noConnection): void {
    end(id);
    unsent.update(id, { deliveryState: "failed", uploadProgress: null, problem });
  }

  function begin(id: string, photo: Attempt["photo"]): void {
    end(id);
    if (isClosed) return;
    // An upload under way takes as long as it needs.
    const cancelTimer = device.clock.after(
      SEND_WITHIN_MS,
      () => attempts.get(id)?.photo !== "uploading" && fail(id),
    );
    attempts.set(id, { deadline: device.clock.now() + SEND_WITHIN_MS, cancelTimer, photo });
    unsent.update(id, { deliveryState: "sending", uploadProgress: null, problem: null });
    if (socket.state() === "online") transmit(id);
    else socket.wake();
  }

  async function upload(id: string, photo: LocalPhoto, attempt: Attempt): Promise<void> {
    const showProgress = (uploadProgress: number | null): void => unsent.update(id, { uploadProgress });
    attempt.photo = "uploading";
    showProgress(0);
    try {
      await uploadPhoto(
        context,
        photo,
        "screen",
        (fraction) => attempt.photo === "uploading" && showProgress(fraction),
      );
      attempt.photo = "uploaded";
      begin(id, "uploaded");
    } catch (error) {
      attempt.photo = "waiting";
      if (error instanceof Unreachable && device.clock.now() < attempt.deadline) showProgress(null);
      else fail(id, describeError(error));
    }
  }

  function transmit(id: string): void {
    const attempt = attempts.get(id);
    const message = unsent.find(id);
    if (!attempt || !message || attempt.photo === "uploading") return;
    if (device.clock.now() > attempt.deadline) return fail(id);
    const { channelId, photo } = message;
    if (photo && attempt.photo === "waiting") void upload(id, photo, attempt);
    else socket.send({ type: "message.send", id, channelId, text: message.text, photoId: photo?.id });
  }

  function acknowledge({ id, channelId, seq, sentAt }: FrameOf<"message.ack">): void {
    end(id);
    const message = unsent.find(id);
    if (!message) return;
    history.acknowledge({
      id,
      channelId,
      seq,
      sentAt,
      senderId: context.userId,
      senderName: context.user.getState().fullName,
      text: message.text,
      photoId: message.photo?.id ?? null,
      photoWidth: message.photo?.width ?? null,
      photoHeight: message.photo?.height ?? null,
      removed: false,
    });
  }

  return {
    start: (id) => begin(id, "waiting"),
    resume: () => [...attempts.keys()].forEach(transmit),
    onFrame(frame) {
      if (frame.type === "message.ack") acknowledge(frame);
      if (frame.type === "message.error" && frame.id !== null) fail(frame.id, frame.message);
    },
    close() {
      isClosed = true;
      [...attempts.keys()].forEach(end);
    },
  };
}
