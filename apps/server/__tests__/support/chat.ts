import { randomUUID } from "node:crypto";
import type { Message } from "@haulpost/core";
import { type Caller, succeeded } from "./caller";
import type { TestDriver } from "./driver";
import type { TestServer } from "./server";

/** A new regional channel that these drivers have joined. Gives its id. */
export async function regionalChannel({ dispatch }: TestServer, ...members: TestDriver[]): Promise<string> {
  const { id } = await succeeded(dispatch.put(`/dispatch/channels/${randomUUID()}`, { title: "North" }));
  for (const member of members) await succeeded(member.put(`/channels/${id}/membership`, { joined: true }));
  return id;
}

export const announce = ({ dispatch }: TestServer, channelId: string, text: string): Promise<Message> =>
  succeeded(dispatch.post(`/dispatch/channels/${channelId}/messages`, { text }));

/** The dispatcher has no flood limit, so it fills channels. */
export async function announceMany(server: TestServer, channelId: string, count: number, text = "Notice") {
  for (let done = 0; done < count; done += 50) {
    const batch = Array.from({ length: Math.min(50, count - done) }, () => announce(server, channelId, text));
    await Promise.all(batch);
  }
}

export const pageOf = (reader: Caller, channelId: string, query = ""): Promise<Message[]> =>
  succeeded(reader.get(`/channels/${channelId}/messages?${query}`));

export const seqsOf = (messages: readonly { seq: number }[]) => messages.map(({ seq }) => seq);

export const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
