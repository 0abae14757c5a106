// Getting unsent messages to the server. One fails after 15 s without a socket or any progress of its photo.
import { type FrameOf, type ServerFrame, text } from "@haulpost/core";
import type { DriverContext } from "../context";
import type { LocalPhoto } from "../device";
import { Unreachable, describeError } from "../errors";
import { uploadPhoto } from "../photos/upload";
import type { Socket } from "../socket/socket";
import type { ChatDrafts } from "./drafts";
import type { History } from "./history";
import type { ChatStore } from "./model";
import { withAcknowledged } from "./timeline";
import type { ChatWriting, UnsentMessage } from "./types";
import { type Unsent, asSending } from "./unsent";

const SEND_WITHIN_MS = 15_000;
const UPLOAD_RETRY_MS = 2000;
/** When the link has just become slower, it takes a cut or two to find a size of piece that passes. */
const FORGIVEN_CUTS = 2;

interface Attempt {
  /** Checked as well as the timer, which Android pauses in the background. */
  deadline: number;
  /** What is under way has no deadline: an upload and a socket each find out for themselves when they are dead. */
  stage: "waiting" | "uploading" | "transmitted";
  cancelTimer(): void;
  upload: AbortController;
  /** Since the upload last made progress. */
  cuts: number;
}

export interface Sending extends Pick<ChatWriting, "retry" | "discard"> {
  /** Takes every message that is sending one step further, where it can. */
  advance(): void;
  onSocketState(): void;
  onFrame(frame: ServerFrame): void;
  close(): void;
}

interface Parts {
  socket: Socket;
  unsent: Unsent;
  history: History;
  drafts: ChatDrafts;
}

export function createSending(
  context: DriverContext,
  model: ChatStore,
  { socket, unsent, history, drafts }: Parts,
): Sending {
  const { clock } = context.device;
  const attempts = new Map<string, Attempt>();
  let isClosed = false;

  const withState = (state: UnsentMessage["deliveryState"]): UnsentMessage[] =>
    model.getState().unsent.filter(({ deliveryState }) => deliveryState === state);
  const find = (id: string): UnsentMessage | undefined =>
    model.getState().unsent.find((message) => message.id === id);

  function end(id: string): void {
    attempts.get(id)?.cancelTimer();
    attempts.get(id)?.upload.abort();
    attempts.delete(id);
  }

  function fail(id: string, problem: string): void {
    end(id);
    unsent.update(id, { deliveryState: "failed", uploadProgress: null, problem });
  }

  function wakeAfter(attempt: Attempt, ms: number): void {
    attempt.cancelTimer();
    attempt.cancelTimer = clock.after(ms, advance);
  }

  async function upload(id: string, photo: LocalPhoto, attempt: Attempt): Promise<void> {
    const { signal } = attempt.upload;
    function noteProgress(uploadProgress: number | null): void {
      if (signal.aborted || uploadProgress === 0 || uploadProgress === find(id)?.uploadProgress) return;
      attempt.deadline = clock.now() + SEND_WITHIN_MS;
      attempt.cuts = 0;
      unsent.update(id, { uploadProgress });
    }
    attempt.stage = "uploading";
    try {
      await uploadPhoto(context, photo, "queue", noteProgress, signal);
      noteProgress(null);
    } catch (error) {
      if (signal.aborted) return;
      if (++attempt.cuts <= FORGIVEN_CUTS) attempt.deadline = clock.now() + SEND_WITHIN_MS;
      if (error instanceof Unreachable) return wakeAfter(attempt, UPLOAD_RETRY_MS);
      fail(id, describeError(error));
    } finally {
      attempt.stage = "waiting";
    }
    advance();
  }

  /** `followers` wait for this message, and fail with it when there is no connection. */
  function step(message: UnsentMessage, followers: readonly UnsentMessage[]): void {
    const { id, channelId, photo, replyTo, location, uploadProgress } = message;
    const attempt: Attempt = attempts.get(id) ?? {
      deadline: clock.now() + SEND_WITHIN_MS,
      stage: "waiting",
      cancelTimer() {},
      upload: new AbortController(),
      cuts: 0,
    };
    attempts.set(id, attempt);
    if (attempt.stage !== "waiting" || channelId === null) return;

    const leftMs = attempt.deadline - clock.now();
    // More time left than was given means that the clock was set back.
    if (leftMs <= 0 || leftMs > SEND_WITHIN_MS) {
      for (const late of [message, ...followers]) fail(late.id, text.chatDelivery.noConnection);
    } else if (socket.state() !== "online") {
      wakeAfter(attempt, leftMs);
    } else if (photo && uploadProgress !== null) {
      void upload(id, photo, attempt);
    } else {
      attempt.stage = "transmitted";
      const content = { text: message.text, photoId: photo?.id, replyToId: replyTo?.id, ...location };
      socket.send({ type: "message.send", id, channelId, ...content });
    }
  }

  /** Photos go one at a time, in the order they were sent. Text does not wait for them. */
  function advance(): void {
    if (isClosed) return;
    const sending = withState("sending");
    const laterPhotos = sending.filter(({ photo }) => photo).slice(1);
    const due = sending.filter((message) => !laterPhotos.includes(message));
    for (const id of attempts.keys()) if (!due.some((message) => message.id === id)) end(id);
    for (const message of due) step(message, message.photo ? laterPhotos : []);
  }

  function acknowledge({ id, channelId, seq, sentAt }: FrameOf<"message.ack">): void {
    const message = find(id);
    if (!message) return;
    const { photo, replyTo, location } = message;
    history.change(channelId, (timeline) =>
      withAcknowledged(timeline, {
        id,
        channelId,
        seq,
        sentAt,
        senderId: context.userId,
        senderName: context.user.getState().fullName,
        text: message.text,
        photoId: photo?.id ?? null,
        photoWidth: photo?.width ?? null,
        photoHeight: photo?.height ?? null,
        replyToId: replyTo?.id,
        quote: replyTo,
        ...location,
        removed: false,
      }),
    );
    // The window may have moved on past it.
    if (find(id)) unsent.drop(id);
  }

  /** One tap cancels, with no question, so what was written with the photo returns to the draft. */
  function cancelPhoto({ id, channelId, text: caption, replyTo }: UnsentMessage): void {
    if (channelId === null) return;
    drafts.setDraft(channelId, [caption, model.getState().drafts[channelId]].filter(Boolean).join("\n"));
    drafts.attach(channelId, (attached) => ({ replyTo: attached.replyTo ?? replyTo }));
    unsent.drop(id);
  }

  // Whatever takes a message off the list lets the next photo go.
  model.subscribe((now, before) => now.unsent.length < before.unsent.length && advance());

  return {
    advance,

    retry(...ids) {
      const failed = withState("failed").filter(
        ({ id, channelId }) => ids.includes(id) && channelId !== null,
      );
      for (const message of failed) unsent.update(message.id, asSending(message));
      socket.wake();
      advance();
    },

    discard(id) {
      const message = find(id);
      if (message?.deliveryState === "failed") unsent.drop(id);
      else if (message?.uploadProgress != null) cancelPhoto(message);
    },

    onSocketState() {
      for (const attempt of attempts.values()) if (attempt.stage === "transmitted") attempt.stage = "waiting";
      advance();
    },

    onFrame(frame) {
      if (frame.type === "message.ack") acknowledge(frame);
      if (frame.type !== "message.error" || frame.id === null) return;
      fail(frame.id, frame.message);
      advance();
    },

    close() {
      isClosed = true;
      [...attempts.keys()].forEach(end);
    },
  };
}
