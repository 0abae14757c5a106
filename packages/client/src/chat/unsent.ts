// Own messages from the moment they are written until the server has them: one record each on the phone.
import { text } from "@haulpost/core";
import type { DriverContext } from "../context";
import { ClientError } from "../errors";
import { removePhotos } from "../photos/remove";
import { UNSENT } from "../storage/records";
import { type StoredUnsent, storedUnsentSchema } from "../storage/stored-chat";
import type { ChatStore } from "./model";
import type { UnsentMessage } from "./types";

const FOLDER = `${UNSENT}chat/`;
const MOST_UNSENT = 50;
const UNREADABLE = {
  channelId: null,
  text: "",
  photo: null,
  replyTo: null,
  location: null,
  writtenAt: "",
  place: 0,
};

export interface Unsent {
  /** Rejects, listing nothing, unless the message was saved. */
  add(message: Omit<StoredUnsent, "place">): Promise<void>;
  /** Saves nothing. */
  update(id: string, change: Partial<UnsentMessage>): void;
  dropQuote(message: UnsentMessage): void;
  drop(id: string): void;
}

export const asSending = ({
  photo,
}: Pick<UnsentMessage, "photo">): Pick<UnsentMessage, "deliveryState" | "uploadProgress" | "problem"> => ({
  deliveryState: "sending",
  uploadProgress: photo && 0,
  problem: null,
});

export async function openUnsent(context: DriverContext, model: ChatStore): Promise<Unsent> {
  const { records, log } = context;

  /** What was sending when the app closed has failed: a message is never sent later unasked. */
  async function read(name: string): Promise<UnsentMessage> {
    const record = await records.readCached(name, storedUnsentSchema);
    const problem = record ? text.chatDelivery.interrupted : text.chatDelivery.unreadable;
    const message = record ?? { ...UNREADABLE, id: name.slice(FOLDER.length) };
    return { ...message, deliveryState: "failed", uploadProgress: null, problem };
  }

  const saved = (await Promise.all((await records.names(FOLDER)).map(read))).sort(
    (a, b) => a.place - b.place,
  );
  let lastPlace = saved.at(-1)?.place ?? 0;
  model.setState({ unsent: saved });

  async function erase({ id, photo }: UnsentMessage): Promise<void> {
    if ((await log.attempt("remove a sent message", records.remove(FOLDER + id))) && photo)
      await removePhotos(context, [photo]);
  }

  // A message leaves the list when it is discarded, acknowledged, or found in the channel's history.
  model.subscribe(({ unsent }, before) => {
    if (unsent === before.unsent) return;
    for (const message of before.unsent) if (!unsent.some(({ id }) => id === message.id)) void erase(message);
  });

  const update: Unsent["update"] = (id, change) =>
    model.setState(({ unsent }) => ({
      unsent: unsent.map((message) => (message.id === id ? { ...message, ...change } : message)),
    }));

  return {
    async add(message) {
      if (model.getState().unsent.length >= MOST_UNSENT)
        throw new ClientError(text.chatDelivery.tooManyUnsent);
      const stored = { ...message, place: ++lastPlace };
      await records.write(FOLDER + message.id, stored);
      model.setState(({ unsent }) => ({ unsent: [...unsent, { ...stored, ...asSending(message) }] }));
    },

    update,

    dropQuote(message) {
      const stored = storedUnsentSchema.parse({ ...message, replyTo: null });
      void log.attempt("save an unsent message", records.write(FOLDER + message.id, stored));
      update(message.id, { replyTo: null });
    },

    drop: (id) => model.setState(({ unsent }) => ({ unsent: unsent.filter((message) => message.id !== id) })),
  };
}
