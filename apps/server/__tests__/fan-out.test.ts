import { LIMITS } from "@haulpost/core";
import { TestSocket, channelOf, succeeded } from "./support";
import { atOnce, serverForSuite } from "./support/suite";

const suite = serverForSuite();

test("a room too large for one turn gets every message once, in order", async () => {
  const { dispatch } = suite.server;
  const drivers = await atOnce(8, () => dispatch.addDriver());
  const sockets = await atOnce(8 * LIMITS.socketsPerDriver, (index) => TestSocket.open(drivers[index % 8]));
  const { id } = await channelOf(drivers[0], "general");
  await atOnce(12, (index) =>
    succeeded(dispatch.post(`/dispatch/channels/${id}/messages`, { text: `Gate ${index}` })),
  );
  for (const socket of sockets) {
    await socket.next("message.new", { seq: 12 });
    await socket.ping();
    expect(
      socket
        .ofType("message.new")
        .map(({ seq }) => seq)
        .join(),
    ).toBe("1,2,3,4,5,6,7,8,9,10,11,12");
  }
});

test("frames arrive whole on both sides of 126 bytes, and at the longest that a reply can be", async () => {
  const driver = await suite.server.dispatch.addDriver();
  const [socket, general] = [await TestSocket.open(driver), await channelOf(driver, "general")];
  const lengths: number[] = [];
  // An error repeats the id that it was sent.
  for (let id = "x"; id.length <= 100; id += "x")
    lengths.push(JSON.stringify(await socket.say(general.id, "Hello", { id })).length);
  expect(lengths).toEqual(expect.arrayContaining([125, 126, 127]));

  // JSON spells each of these in six bytes.
  const text = `Ж${"\u0001".repeat(LIMITS.messageChars - 1)}`;
  const first = await socket.say(general.id, text);
  const { id } = await socket.say(general.id, text, { replyToId: first.id });
  expect(await socket.next("message.new", { id })).toMatchObject({ text, quote: { id: first.id } });
});
