// One driver's chat, from sign-in to sign-out.
import { type ServerFrame, readWith, sendFrameSchema } from "@haulpost/core";
import type { Account, ClientContext } from "../context";
import { ClientError } from "../errors";
import type { Socket } from "../socket/socket";
import { createCache } from "./cache";
import { createChatDrafts } from "./drafts";
import { createHistory } from "./history";
import { createScope } from "./model";
import { announceMessages } from "./notices";
import { createRequests } from "./requests";
import { createSending } from "./sending";
import { createSync } from "./sync";
import type { Chat, ChatState } from "./types";
import { createUnsent } from "./unsent";
import { createView } from "./view";
import { createVisits } from "./visits";

export type ChatActions = Omit<Chat, "store">;

export function openDriverChat(
  context: ClientContext,
  account: Account,
  socket: Socket,
  show: (state: ChatState) => void,
): { actions: ChatActions; close(): void } {
  const { device, session, connection } = context;
  let isActive = true;
  const scope = createScope(context, account, socket, () => isActive);
  const cache = createCache(scope);
  const drafts = createChatDrafts(scope);
  const unsent = createUnsent(scope);
  const restored = Promise.all([cache.restore(), drafts.restored, unsent.restored]).then(() => {});
  const history = createHistory(scope);
  const sync = createSync(scope, history, restored);
  const sending = createSending(scope, unsent, history);
  const view = createView(scope);
  const redraw = (): void => show(view());
  announceMessages(scope);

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
  const subscriptions = [
    scope.model.subscribe(redraw),
    connection.store.subscribe(({ isForeground, isOnline }, before) => {
      if (isForeground && !before.isForeground) void sync.refresh();
      if (!isForeground && before.isForeground) flush();
      // One lost request must not leave the chat marked offline while its socket is well.
      if (!isOnline) sync.retryLater();
      redraw();
    }),
    session.store.subscribe(({ user }, before) => {
      if (user && before.user && user.approval !== before.user.approval) void sync.refresh();
    }),
  ];
  redraw();

  const actions: ChatActions = {
    ...createVisits(scope, history, sync, restored),
    ...createRequests(scope, sync),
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
      const draft = scope.model.getState().drafts[channelId];
      const writtenAt = new Date(device.clock.now()).toISOString();
      await unsent.add({ id, channelId, text: reading.value.text ?? "", photo, writtenAt });
      // The driver may already be typing the next one.
      if (scope.model.getState().drafts[channelId] === draft) drafts.set(channelId, "");
      sending.start(id);
    },

    retry: (id) => void (unsent.find(id)?.deliveryState === "failed" && sending.start(id)),
    discard: (id) => void (unsent.find(id)?.deliveryState === "failed" && unsent.drop(id)),
  };

  function close(): void {
    isActive = false;
    socket.events.off("frame", onFrame);
    socket.events.off("resumed", onResumed);
    socket.events.off("state", redraw);
    for (const unsubscribe of subscriptions) unsubscribe();
    sending.close();
    sync.close();
    cache.flush();
    // A phone that drivers share keeps only the history of whoever is signed in.
    if (session.store.getState().user?.id !== account.userId) cache.erase();
  }

  return { actions, close };
}
