import { TestSocket, channelOf, succeeded, threadBetween } from "../../../apps/server/__tests__/support";
import { serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { ChatPhone } from "./support/chat-phone";

const suite = serverForSuite();

test("another driver's phone drops an erased driver's name and words", async () => {
  const { dispatch } = suite.server;
  const [erased, peer] = [await dispatch.addDriver({ fullName: "Zygfryd Kos" }), await dispatch.addDriver()];
  const [socket, peerSocket] = [await TestSocket.open(erased), await TestSocket.open(peer)];
  for (const channelId of [await threadBetween(erased, peer), (await channelOf(peer, "general")).id]) {
    await succeeded(erased.delete(`/messages/${(await socket.say(channelId, "A mistake")).id}`));
    const { id: replyToId } = await socket.say(channelId, "Private words");
    await peerSocket.say(channelId, "An answer", { replyToId });
    await socket.say(channelId, "Private words");
  }
  const phone = await ChatPhone.of(peer);
  async function stored() {
    await phone.wait(5000);
    return [...phone.storage.values.values()].join();
  }
  expect(await stored()).toMatch(/Zygfryd.*Private words/);

  phone.kill();
  await succeeded(dispatch.post(`/dispatch/drivers/${erased.id}/erase`));
  await phone.launch();
  expect(await stored()).toContain("An answer");
  expect(await stored()).not.toMatch(/Zygfryd|Private words/);
  phone.kill();
});
