// One driver's chat, from sign-in to sign-out.
import { type ServerFrame, readWith, sendFrameSchema } from "@haulpost/core";
import { createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import { ClientError } from "../errors";
import type { Socket } from "../socket/socket";
import { createCache } from "./cache";
import { createChatDrafts } from "./drafts";
import { createHistory } from "./history";
import { createChatStore } from "./model";
import { announceMessages } from "./notices";
import { createRequests } from "./requests";
import { createSending } from "./sending";
import { createSync } from "./sync";
import type { Chat } from "./types";
import { createUnsent } from "./unsent";
import { createView } from "./view";
import { createOpening } from "./opened";

export function createChat(context: DriverContext, socket: Socket): Chat {
  const { device, connection } = context;
  const model = createChatStore(context.userId);
  const cache = createCache(context, model);
  const drafts = createChatDrafts(context, model);
  const unsent = createUnsent(context, model);
  const restored = Promise.all([cache.restore(), drafts.restored, unsent.restored]).then(() => {});
  const history = createHistory(context, model);
  const sync = createSync(context, model, { socket, history, restored });
  const sending = createSending(context, socket, unsent, history);
  const view = createView(context, model, socket);
  const store = createStore(view);
  const redraw = (): void => store.setState(view());

  function onFrame(frame: ServerFrame): void {
    sending.onFrame(frame);
    sync.onFrame(frame);
  }

  function onResumed(): void {
    sending.resume();
    void sync.refresh();
  }

  function flush(): void {
    sync.marks.flush();
    cache.flush();
  }

  socket.events.on("frame", onFrame);
  socket.events.on("resumed", onResumed);
  socket.events.on("state", redraw);
  model.subscribe(redraw);
  const subscriptions = [
    announceMessages(context, model),
    connection.store.subscribe(({ isForeground, isOnline }, before) => {
      if (isForeground && !before.isForeground) void sync.refresh();
      if (!isForeground && before.isForeground) flush();
      // One lost request must not leave the chat marked offline while its socket is well.
      if (!isOnline) sync.retryLater();
      redraw();
    }),
    context.user.subscribe((user, before) => void (user.approval !== before.approval && sync.refresh())),
  ];

  return {
    store,
    ...createOpening(context, model, { socket, history, sync, restored }),
    ...createRequests(context, model, sync),
    markRead: sync.marks.mark,
    setDraft: drafts.set,

    refresh() {
      socket.wake();
      return sync.refresh();
    },

    async send(channelId, { text: typed, photo = null }) {
      const id = device.newId();
      const reading = readWith(sendFrameSchema, {
        type: "message.send",
        channelId,
        text: typed,
        photoId: photo?.id,
      });
      if (!reading.ok) throw new ClientError(reading.problem);
      const draft = model.getState().drafts[channelId];
      const writtenAt = new Date(device.clock.now()).toISOString();
      await unsent.add({ id, channelId, text: reading.value.text ?? "", photo, writtenAt });
      // The driver may already be typing the next one.
      if (model.getState().drafts[channelId] === draft) drafts.set(channelId, "");
      sending.start(id);
    },

    retry: (id) => void (unsent.find(id)?.deliveryState === "failed" && sending.start(id)),
    discard: (id) => void (unsent.find(id)?.deliveryState === "failed" && unsent.drop(id)),

    close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      sending.close();
      sync.marks.flush();
      cache.close();
    },

    eraseHistory() {
      model.setState({ channels: null, timelines: {} });
      cache.erase();
    },
  };
}
