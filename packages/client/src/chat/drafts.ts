// What a driver has typed or attached in each channel and not yet sent.
import { LIMITS } from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../context";
import { coalesce } from "../serial";
import { UNSENT } from "../storage/records";
import { storedAttachmentsSchema } from "../storage/stored-chat";
import { type ChatStore, without } from "./model";
import type { Attachments, ChatWriting } from "./types";

const DRAFTS = "chat/drafts";
const ATTACHMENTS = `${UNSENT}chat-attachments`;
/** Any message that can be sent fits. A whole document pasted by mistake must not fill the phone's store. */
const SAVED_LENGTH = 2 * LIMITS.messageChars;

export const NO_ATTACHMENTS: Attachments = { photos: [], replyTo: null };

export type ChatDrafts = Pick<ChatWriting, "setDraft" | "attach">;

export async function openChatDrafts({ records, log }: DriverContext, model: ChatStore): Promise<ChatDrafts> {
  model.setState({
    drafts: (await records.readCached(DRAFTS, z.record(z.string(), z.string()))) ?? {},
    attachments: (await records.readCached(ATTACHMENTS, storedAttachmentsSchema)) ?? {},
  });

  const save = (name: string, values: object): Promise<boolean> =>
    log.attempt(
      "save a chat draft",
      Object.keys(values).length > 0 ? records.write(name, values) : records.remove(name),
    );
  const saveAttachments = coalesce(() => save(ATTACHMENTS, model.getState().attachments));
  const saveTexts = coalesce(() => {
    const texts = Object.entries(model.getState().drafts).map(([id, text]) => [
      id,
      text.slice(0, SAVED_LENGTH),
    ]);
    return save(DRAFTS, Object.fromEntries(texts));
  });

  return {
    setDraft(channelId, text) {
      const { drafts } = model.getState();
      model.setState({ drafts: text === "" ? without(drafts, channelId) : { ...drafts, [channelId]: text } });
      void saveTexts();
    },

    // The file of a photo that is taken off again is left to the sweep.
    attach(channelId, change) {
      const { attachments } = model.getState();
      const before = attachments[channelId] ?? NO_ATTACHMENTS;
      const attached = { ...before, ...change(before) };
      const isEmpty = attached.photos.length === 0 && attached.replyTo === null;
      if (isEmpty && before === NO_ATTACHMENTS) return;
      model.setState({
        attachments: isEmpty ? without(attachments, channelId) : { ...attachments, [channelId]: attached },
      });
      void saveAttachments();
    },
  };
}
