import { succeeded } from "../apps/server/__tests__/support/caller";
import { bubble, button, generalOf, goBack, openChannel, say, shown, test, write } from "./chat-support";
import { expect, inspectScreen, signIn } from "./support/fixtures";

test("offline, history stays, and a message fails, survives a restart and goes once on retry", async ({
  page,
  dispatch,
  network,
}) => {
  const olga = await dispatch.addDriver({ fullName: "Olga Petrova" });
  const general = await generalOf(olga);
  const stored = async () =>
    (await succeeded(olga.get(`/channels/${general}/messages`))).map(({ text }) => text);
  await say(olga, general, "Weighbridge queue is 40 min");
  await openChannel(page, "General");
  await expect(bubble(page, "Weighbridge")).toBeVisible();

  await network.goOffline();
  await expect(shown(page, "chat-offline")).toContainText("Offline");
  await write(page, "Thanks");
  await expect(page.getByText("Sending…")).toBeVisible();
  await expect(page.getByTestId("retry-message")).toBeVisible({ timeout: 45_000 });
  await inspectScreen(page, "conversation-failed");

  await page.reload();
  await expect(bubble(page, "Weighbridge")).toBeVisible();
  await expect(page.getByTestId("retry-message")).toBeVisible();
  await goBack(page);
  await expect(page.getByTestId("channel-general")).toContainText("Not sent: Thanks");
  await inspectScreen(page, "chat-list-offline");
  await openChannel(page, "General");

  await say(olga, general, "Now 20 min");
  await network.goOnline();
  await expect(bubble(page, "Now 20 min")).toBeVisible();
  await expect(shown(page, "chat-offline")).toHaveCount(0);
  expect(await stored()).not.toContain("Thanks");

  await page.getByTestId("retry-message").click();
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  expect(await stored()).toEqual(["Weighbridge queue is 40 min", "Now 20 min", "Thanks"]);
  await expect(bubble(page, "Thanks")).toHaveCount(1);
});

test("an action that needs the server says so when offline", async ({ page, network }) => {
  await openChannel(page, "General");
  await network.goOffline();
  await button(page, "Mute").click();
  await expect(page.getByRole("alert")).toContainText("can’t be reached");

  await goBack(page);
  await button(page, "Write to a driver").click();
  await page.getByRole("searchbox").fill("olga");
  await expect(page.getByText("The search did not go through")).toBeVisible();
  await inspectScreen(page, "new-thread-offline");
  await network.goOnline();
  await expect(page.getByText("No such driver")).toBeVisible();
});

test("a removed message goes for everyone, also from a phone that was offline", async ({
  page,
  dispatch,
  network,
}) => {
  const olga = await dispatch.addDriver({ fullName: "Olga Petrova" });
  const general = await generalOf(olga);
  const hers = await say(olga, general, "Wrong gate number");
  await openChannel(page, "General");
  await write(page, "Meant for someone else");
  await expect(page.getByText(/· Sent$/)).toBeVisible();

  await bubble(page, "Meant for someone else").click();
  await button(page, "Remove for everyone").click();
  await inspectScreen(page, "remove-question");
  await button(page, "Remove").click();
  await expect(bubble(page, "Meant for someone else")).toHaveCount(0);
  const [, removed] = await succeeded(olga.get(`/channels/${general}/messages`));
  expect(removed).toMatchObject({ removed: true, text: "" });

  await network.goOffline();
  await succeeded(dispatch.delete(`/dispatch/messages/${hers}`));
  await network.goOnline();
  await expect(page.getByTestId("message-list").getByText("Message removed")).toHaveCount(2);
});

test("a sender's name leads to a thread, where they can be blocked and unblocked", async ({
  page,
  dispatch,
}) => {
  const olga = await dispatch.addDriver({ fullName: "Olga Petrova" });
  await say(olga, await generalOf(olga), "Cheap tyres, call me");
  await openChannel(page, "General");
  await button(page, "Olga Petrova").click();
  await button(page, "Write to Olga Petrova").click();
  await expect(page.getByRole("heading", { name: "Olga Petrova" })).toBeVisible();

  await button(page, "Conversation options").click();
  await button(page, "Block Olga Petrova").click();
  await button(page, "Block").click();
  await expect(page.getByTestId("blocked-note")).toContainText("You blocked Olga Petrova");
  await expect(shown(page, "composer-input")).toHaveCount(0);
  await inspectScreen(page, "thread-blocked");
  await goBack(page);
  await expect(page.getByRole("heading", { name: "General" })).toBeVisible();
  await expect(bubble(page, "Cheap tyres")).toHaveCount(0);

  await goBack(page);
  await button(page, "Write to a driver").click();
  await inspectScreen(page, "blocked-drivers");
  await button(page, "Unblock").click();
  await expect(page.getByTestId("blocked-drivers")).toHaveCount(0);
  await goBack(page);
  await openChannel(page, "General");
  await expect(bubble(page, "Cheap tyres")).toBeVisible();
});

test("a phone that has never had the list shows it loading, then offline, then there", async ({
  dispatch,
  newPhone,
}) => {
  const { page, network } = await newPhone();
  await page.context().route("**/channels/changes", () => undefined);
  await signIn(page, (await dispatch.issueDriver()).login);
  await page.getByRole("tab", { name: "Chat" }).click();
  await expect(shown(page, "loading")).toBeVisible();

  await network.goOffline();
  await expect(page.getByRole("heading", { name: "Offline" })).toBeVisible();
  await inspectScreen(page, "chat-never-loaded");

  await page.context().unroute("**/channels/changes");
  await network.goOnline();
  await expect(page.getByTestId("channel-general")).toBeVisible({ timeout: 45_000 });
});
