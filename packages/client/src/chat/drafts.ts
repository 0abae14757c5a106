import { LIMITS } from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../context";
import { coalesce } from "../serial";
import type { ChatStore } from "./model";

const DRAFTS = "chat/drafts";
/** Any message that can be sent fits. A whole document pasted by mistake must not fill the phone's store. */
const SAVED_LENGTH = 2 * LIMITS.messageChars;

export interface ChatDrafts {
  restored: Promise<void>;
  set(channelId: string, text: string): void;
}

export function createChatDrafts(context: DriverContext, model: ChatStore): ChatDrafts {
  const restored = context.records
    .readCached(DRAFTS, z.record(z.string(), z.string()))
    .then((saved) => model.setState(({ drafts }) => ({ drafts: { ...saved, ...drafts } })));

  const save = coalesce(async () => {
    await restored;
    const drafts = Object.entries(model.getState().drafts).map(([id, text]) => [
      id,
      text.slice(0, SAVED_LENGTH),
    ]);
    await context.log.attempt(
      "save the chat drafts",
      context.records.write(DRAFTS, Object.fromEntries(drafts)),
    );
  });

  return {
    restored,
    set(channelId, text) {
      const drafts = { ...model.getState().drafts, [channelId]: text };
      if (text === "") delete drafts[channelId];
      model.setState({ drafts });
      void save();
    },
  };
}
