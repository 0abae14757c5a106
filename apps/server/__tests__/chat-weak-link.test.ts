import {
  type Json,
  TestSocket,
  announce,
  announceMany,
  channelOf,
  range,
  regionalChannel,
  seqsOf,
  succeeded,
} from "./support";
import { serverForSuite } from "./support/suite";

const suite = serverForSuite();

async function channelWith(count: number, text?: string) {
  const { server } = suite;
  const [olga, marek] = [await server.dispatch.addDriver(), await server.dispatch.addDriver()];
  const channelId = await regionalChannel(server, olga, marek);
  await announceMany(server, channelId, count, text);
  const span = async (query: string) => {
    const { after, upTo, messages } = await succeeded(olga.get(`/channels/${channelId}/span?${query}`));
    return [after, seqsOf(messages), upTo];
  };
  return { server, olga, marek, channelId, span };
}

describe("a span", () => {
  test("holds the messages on both sides of a place, and says what it covers", async () => {
    const { span } = await channelWith(30);
    expect(await span("at=10&older=2&newer=3")).toEqual([8, range(9, 13), 13]);
    expect(await span("at=10&newer=50")).toEqual([10, range(11, 30), 30]);
    expect(await span("at=10&older=50")).toEqual([0, range(1, 10), 10]);
    expect(await span("older=2&newer=2")).toEqual([28, [29, 30], 30]);
    expect(await span("at=99&newer=2")).toEqual([30, [], 30]);
  });

  test("is cut to its bytes, nearest first, and still moves on when one message is larger", async () => {
    const { span } = await channelWith(10, "ю".repeat(1000));
    expect(await span("at=5&older=5&newer=5&maxBytes=10000")).toEqual([3, range(4, 7), 7]);
    expect(await span("at=5&newer=5&maxBytes=1")).toEqual([5, [6], 6]);
  });

  test("reaches past a blocked driver's messages, and so does the list", async () => {
    const { olga, marek, channelId, span } = await channelWith(3, "Earlier");
    const mareks = await TestSocket.open(marek);
    for (let count = 0; count < 20; count++) await mareks.say(channelId, "Spam");
    await succeeded(olga.put(`/blocks/${marek.id}`));
    expect(await span("older=2")).toEqual([1, [2, 3], 23]);
    expect(await channelOf(olga, channelId)).toMatchObject({ lastSeq: 23, lastMessage: { seq: 3 } });
  });
});

test("only changed channels travel, in pages, with short previews", async () => {
  const { server, olga, channelId } = await channelWith(1, "x".repeat(4000));
  const digests = new Map<string, string>();
  async function changes(maxBytes?: number) {
    const answer = await succeeded(
      olga.post("/channels/changes", { known: [...digests.values()], maxBytes }),
    );
    for (const { id, digest } of answer.changed) digests.set(id, digest);
    return answer;
  }

  expect(await changes(1)).toMatchObject({ changed: [{ scope: "support" }], outdated: null });
  const { changed } = await changes();
  expect(changed.find(({ id }: Json) => id === channelId).lastMessage.text).toHaveLength(120);
  expect(await changes()).toEqual({ changed: [], outdated: [], blocked: [] });

  const outdated = [digests.get(channelId)];
  await announce(server, channelId, "News");
  expect(await changes()).toMatchObject({ changed: [{ id: channelId, unread: 2 }], outdated });
});
