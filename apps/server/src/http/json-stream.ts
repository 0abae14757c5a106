// For an answer that grows with the fleet or a track, and would hold up other requests if made in one go.
import { Readable } from "node:stream";
import type { FastifyReply } from "fastify";
import type { z } from "zod";
import { giveWay } from "../events/give-way";

/** A few milliseconds of work. */
export const ITEMS_PER_PAGE = 200;
/** So that a long answer takes only a small share of a busy server, and all of an idle one. */
const LONGEST_PAUSE_MS = 50;

export function* pagesOf<Item>(items: readonly Item[]): Iterable<Item[]> {
  for (let start = 0; start < items.length; start += ITEMS_PER_PAGE)
    yield items.slice(start, start + ITEMS_PER_PAGE);
}

/** The pieces of one JSON array. */
export async function* jsonList<Item>(
  pages: AsyncIterable<readonly Item[]> | Iterable<readonly Item[]>,
  toWire: (item: Item) => unknown,
): AsyncIterable<string> {
  let opening = "[";
  for await (const page of pages) {
    if (page.length === 0) continue;
    yield opening + JSON.stringify(page.map(toWire)).slice(1, -1);
    opening = ",";
  }
  yield opening === "[" ? "[]" : "]";
}

async function* withPauses(pieces: AsyncIterable<string>): AsyncIterable<string> {
  for await (const piece of pieces) {
    yield piece;
    await giveWay(LONGEST_PAUSE_MS);
  }
}

/** Makes each piece only when the reader has taken the one before. A failure midway cuts the connection. */
export async function sendInPieces(
  reply: FastifyReply,
  pieces: AsyncIterable<string>,
  type = "application/json",
): Promise<void> {
  await reply.type(`${type}; charset=utf-8`).send(Readable.from(withPauses(pieces), { objectMode: false }));
}

/** Like any other answer, each item holds only the fields that its schema names. */
export const sendList = <Item>(
  reply: FastifyReply,
  schema: z.ZodType<Item>,
  pages: AsyncIterable<readonly Item[]>,
): Promise<void> =>
  sendInPieces(
    reply,
    jsonList(pages, (item) => schema.parse(item)),
  );
