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

export type Written = Omit<StoredUnsent, "place">;

export interface Unsent {
  restored: Promise<void>;
  find(id: string): UnsentMessage | undefined;
  /** Rejects, listing nothing, unless the message was saved. */
  add(message: Written): Promise<void>;
  update(id: string, change: Partial<UnsentMessage>): void;
  drop(id: string): void;
}

export function createUnsent(context: DriverContext, model: ChatStore): Unsent {
  const { records, log } = context;
  let lastPlace = 0;

  function list(
    message: Written,
    deliveryState: UnsentMessage["deliveryState"],
    problem: string | null,
  ): void {
    model.setState(({ unsent }) => ({
      unsent: [...unsent, { ...message, deliveryState, problem, uploadProgress: null }],
    }));
  }

  /** What was sending when the app closed has failed: a message is never sent later unasked. */
  async function restore(): Promise<void> {
    const names = (await log.orNull("list the unsent messages", records.names(FOLDER))) ?? [];
    const saved = await Promise.all(names.map((name) => records.readCached(name, storedUnsentSchema)));
    for (const { place, ...message } of saved
      .filter((record) => record !== null)
      .sort((a, b) => a.place - b.place)) {
      lastPlace = place;
      list(message, "failed", text.chatDelivery.interrupted);
    }
  }

  async function erase({ id, photo }: UnsentMessage): Promise<void> {
    if ((await log.attempt("remove a sent message", records.remove(FOLDER + id))) && photo)
      await removePhotos(context, [photo]);
  }

  // A message leaves the list when it is discarded, acknowledged, or found in the channel's history.
  model.subscribe(({ unsent }, before) => {
    if (unsent === before.unsent) return;
    for (const message of before.unsent) if (!unsent.some(({ id }) => id === message.id)) void erase(message);
  });

  const restored = restore();
  return {
    restored,
    find: (id) => model.getState().unsent.find((message) => message.id === id),

    async add(message) {
      await restored;
      if (model.getState().unsent.length >= MOST_UNSENT)
        throw new ClientError(text.chatDelivery.tooManyUnsent);
      await records.write(FOLDER + message.id, { ...message, place: ++lastPlace });
      list(message, "sending", null);
    },

    update: (id, change) =>
      model.setState(({ unsent }) => ({
        unsent: unsent.map((message) => (message.id === id ? { ...message, ...change } : message)),
      })),

    drop: (id) => model.setState(({ unsent }) => ({ unsent: unsent.filter((message) => message.id !== id) })),
  };
}
