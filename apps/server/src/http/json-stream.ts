// For an answer that grows with the fleet or a track, and would hold up other requests if made in one go.
import { Readable } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";
import type { FastifyReply } from "fastify";
import type { z } from "zod";

/** A few milliseconds of work. */
export const ITEMS_PER_PAGE = 200;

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

async function* onePerTurn(pieces: AsyncIterable<string>): AsyncIterable<string> {
  for await (const piece of pieces) {
    yield piece;
    await nextTurn();
  }
}

/** Makes each piece only when the reader has taken the one before. A failure midway cuts the connection. */
export async function sendInPieces(
  reply: FastifyReply,
  pieces: AsyncIterable<string>,
  type = "application/json",
): Promise<void> {
  await reply.type(`${type}; charset=utf-8`).send(Readable.from(onePerTurn(pieces), { objectMode: false }));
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
