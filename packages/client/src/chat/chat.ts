// One driver's chat, from sign-in to sign-out.
import { readWith, sendFrameSchema } from "@haulpost/core";
import { createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import { ClientError } from "../errors";
import type { Socket } from "../socket/socket";
import { openCache } from "./cache";
import { LIST_PRIORITY } from "./channel-list";
import { NO_ATTACHMENTS, openChatDrafts } from "./drafts";
import { createHistory } from "./history";
import { NO_HISTORY, createChatStore } from "./model";
import { announceMessages, createReminder } from "./notices";
import { createReading } from "./reading";
import { createRequests } from "./requests";
import { createSending } from "./sending";
import { createSync } from "./sync";
import type { Chat, ChatState, UnsentMessage } from "./types";
import { openUnsent } from "./unsent";
import { viewOf } from "./view";

/** Rejects when the storage fails. */
export async function openChat(context: DriverContext, socket: Socket): Promise<Chat> {
  const { device, connection } = context;
  const model = createChatStore(context);
  const [cache, drafts, unsent] = await Promise.all([
    openCache(context, model),
    openChatDrafts(context, model),
    openUnsent(context, model),
  ]);
  const history = createHistory(context, model, dropQuotesOf);
  const sync = createSync(context, model, history, socket);
  const { sendMarks, ...reading } = createReading(context, model, history, sync);
  const sending = createSending(context, model, { socket, unsent, history, drafts });
  const remindOfFailures = createReminder(context, model);

  const view = (before?: ChatState): ChatState =>
    viewOf(model, sync.isOffline() ? "offline" : socket.state(), before);
  const store = createStore(() => view());
  const redraw = (): void => store.setState(view);

  /** The quote of a reply that has yet to be sent goes with its message too. */
  function dropQuotesOf(removedIds: ReadonlySet<string>): void {
    for (const [channelId, { replyTo }] of Object.entries(model.getState().attachments))
      if (replyTo && removedIds.has(replyTo.id)) drafts.attach(channelId, () => ({ replyTo: null }));
    for (const message of model.getState().unsent)
      if (message.replyTo && removedIds.has(message.replyTo.id)) unsent.dropQuote(message);
  }

  let notedMark = 0;
  const markJob = context.scheduler.addJob({
    action: "look for new messages",
    priority: LIST_PRIORITY,
    async work() {
      const chatMark = notedMark;
      await sync.fetchList();
      model.setState({ chatMark });
      // A background run may be killed at any moment, and the next must not announce the same again.
      await cache.flush();
    },
  });

  function catchUp(): void {
    sendMarks();
    void sync.refresh();
  }

  socket.events.on("frame", (frame) => {
    sending.onFrame(frame);
    sync.onFrame(frame);
  });
  socket.events.on("resumed", catchUp);
  socket.events.on("state", (state) => {
    sending.onSocketState();
    if (state === "online") remindOfFailures();
    redraw();
  });
  model.subscribe(redraw);
  const subscriptions = [
    announceMessages(context, model),
    connection.store.subscribe(({ isForeground, isOnline }, before) => {
      // On a slow link, waiting for the socket would cost three more round trips.
      if (isForeground && isOnline && !(before.isForeground && before.isOnline)) catchUp();
      if (!isForeground && before.isForeground) {
        sendMarks();
        void cache.flush();
      }
      redraw();
    }),
    context.user.subscribe((user, before) => void (user.approval !== before.approval && sync.refresh())),
  ];

  /** Saves one message, as the reply that is being written if there is one. */
  async function write(
    channelId: string,
    content: Pick<UnsentMessage, "text" | "photo" | "location">,
  ): Promise<void> {
    const { text, photo, location } = content;
    const parsed = readWith(sendFrameSchema, {
      type: "message.send",
      channelId,
      text,
      photoId: photo?.id,
      ...location,
    });
    if (!parsed.ok) throw new ClientError(parsed.problem);
    const { replyTo } = model.getState().attachments[channelId] ?? NO_ATTACHMENTS;
    const writtenAt = new Date(context.time.now()).toISOString();
    await unsent.add({
      ...content,
      id: device.newId(),
      channelId,
      text: parsed.value.text ?? "",
      replyTo,
      writtenAt,
    });
    drafts.attach(channelId, ({ photos }) => ({
      replyTo: null,
      photos: photos.filter((other) => other !== photo),
    }));
    // The driver may already be typing the next one.
    if (model.getState().drafts[channelId] === text) drafts.setDraft(channelId, "");
    if (socket.state() !== "online") socket.wake();
    sending.advance();
  }

  return {
    store,
    ...reading,
    ...drafts,
    ...createRequests(context, model, sync),
    retry: sending.retry,
    discard: sending.discard,

    async send(channelId) {
      const { drafts: texts, attachments } = model.getState();
      const [first = null, ...others] = attachments[channelId]?.photos ?? [];
      await write(channelId, { text: texts[channelId] ?? "", photo: first, location: null });
      for (const photo of others) await write(channelId, { text: "", photo, location: null });
    },

    sendLocation: (channelId, { lat, lng }) =>
      write(channelId, { text: "", photo: null, location: { lat, lng } }),

    refresh() {
      socket.wake();
      return sync.refresh();
    },

    noteMark(chatMark) {
      notedMark = chatMark;
      if (chatMark !== model.getState().chatMark) void markJob.runNow();
    },

    eraseHistory() {
      model.setState(({ erasures }) => ({ ...NO_HISTORY, erasures: erasures + 1 }));
      cache.erase();
    },

    close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      sending.close();
      sendMarks();
      cache.close();
    },
  };
}
