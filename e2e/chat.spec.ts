import { randomUUID } from "node:crypto";
import { succeeded } from "../apps/server/__tests__/support/caller";
import {
  bubble,
  button,
  generalOf,
  goBack,
  openChannel,
  say,
  shown,
  threadBetween,
  test,
  write,
} from "./chat-support";
import { expect, inspectScreen, signIn } from "./support/fixtures";

test("acceptance 10: chat", async ({ page, dispatch, newPhone }) => {
  const olga = await newPhone();
  await signIn(olga.page, (await dispatch.issueDriver({ fullName: "Olga Petrova" })).login);
  await openChannel(olga.page, "General");
  await openChannel(page, "General");
  await expect(page.getByText("No messages yet").filter({ visible: true })).toBeVisible();
  await inspectScreen(page, "conversation-empty");

  await write(olga.page, "Weighbridge queue is 40 min");

  await expect(bubble(page, "Weighbridge queue is 40 min")).toBeVisible({ timeout: 3000 });
  await expect(button(page, "Olga Petrova")).toBeVisible();
  await expect(olga.page.getByTestId("delivery-note")).toContainText("Sent");
  await expect(olga.page.getByTestId("composer-input")).toHaveValue("");
});

test("the list counts what is unread, and reading clears it for good", async ({ page, dispatch, driver }) => {
  const olga = await dispatch.addDriver({ fullName: "Olga Petrova" });
  const general = await generalOf(olga);
  await say(olga, general, "A1 is closed at Stuhr");
  await say(olga, general, "Weighbridge queue is 40 min");
  await say(olga, await threadBetween(olga, driver.id), "Thanks, parked there");
  await button(page, "Dismiss").click();

  await expect(page.getByTestId("chat-badge")).toHaveText("3");
  await page.getByRole("tab", { name: "Chat, 3 unread" }).click();
  await expect(page.getByTestId("channel-general")).toContainText("Olga: Weighbridge queue is 40 min");
  await inspectScreen(page, "chat-list");

  await openChannel(page, "General");
  await expect(page.getByTestId("unread-divider")).toHaveText("2 new messages");
  await expect(page.getByTestId("chat-badge")).toHaveText("1");
  await page.reload();
  await goBack(page);
  await expect(page.getByTestId("chat-badge")).toHaveText("1");
});

test("a driver finds, joins, mutes and leaves a regional channel", async ({ page, dispatch }) => {
  const munich = randomUUID();
  await succeeded(dispatch.put(`/dispatch/channels/${munich}`, { title: "München" }));
  await succeeded(dispatch.put(`/dispatch/channels/${randomUUID()}`, { title: "North" }));
  await page.getByRole("tab", { name: "Chat" }).click();
  await expect(page.getByTestId("no-threads")).toBeVisible();
  await inspectScreen(page, "chat-list-new");
  await button(page, "Find a regional channel").click();
  await expect(button(page, /^North/)).toBeVisible();
  await inspectScreen(page, "find-channel");
  await page.getByRole("searchbox").fill("munch");
  await expect(button(page, /^North/)).toHaveCount(0);
  await button(page, /^München/).click();

  await button(page, "Conversation options").click();
  await inspectScreen(page, "channel-options");
  await button(page, /^Mute/).click();
  await expect(page.getByText("1 driver · Muted")).toBeVisible();
  await goBack(page);
  await succeeded(dispatch.post(`/dispatch/channels/${munich}/messages`, { text: "Snow on the A8" }));
  await expect(page.getByTestId("channel-regional").getByTestId("unread-count")).toHaveText("1");
  await expect(page.getByTestId("chat-badge")).toHaveCount(0);

  await openChannel(page, "München");
  await button(page, "Conversation options").click();
  await button(page, "Leave channel").click();
  await expect(page.getByRole("heading", { name: "Chat", exact: true })).toBeVisible();
  await expect(page.getByTestId("channel-regional")).toHaveCount(0);
});

test("a thread starts from a search in any script, and shows when it is read", async ({
  page,
  dispatch,
  newPhone,
}) => {
  const olga = await newPhone();
  await signIn(olga.page, (await dispatch.issueDriver({ fullName: "Ольга Петрова" })).login);
  await page.getByRole("tab", { name: "Chat" }).click();
  await button(page, "Write to a driver").click();
  await page.getByRole("searchbox").fill("nobody");
  await expect(page.getByText("No such driver")).toBeVisible();
  await page.getByRole("searchbox").fill("пЕТ");
  await expect(button(page, "Ольга Петрова")).toBeVisible();
  await inspectScreen(page, "new-thread");
  await button(page, "Ольга Петрова").click();

  await write(page, "Is the left lane open?");
  await expect(page.getByTestId("delivery-note")).toContainText("Sent");
  await openChannel(olga.page, "Marek Nowak");
  await expect(page.getByTestId("delivery-note")).toContainText("Read");
});

test("a notification opens its thread, and none comes for the thread on screen", async ({
  page,
  dispatch,
  driver,
}) => {
  const tell = (text) => succeeded(dispatch.post(`/dispatch/drivers/${driver.id}/messages`, { text }));
  await openChannel(page, "General");
  await tell("Gate 3 is open for you");
  await page.getByTestId("open-notice").filter({ hasText: "Gate 3 is open for you" }).click();

  await expect(page.getByRole("heading", { name: "Dispatcher" })).toBeVisible();
  await tell("Bring the waybill");
  await expect(bubble(page, "Bring the waybill")).toBeVisible();
  expect(await page.getByTestId("notice").count()).toBe(0);

  await write(page, "On my way");
  await expect
    .poll(async () => (await dispatch.feed("message.posted")).map(({ data }) => data.text))
    .toContain("On my way");
});

test("a draft is kept, and prefilled words are added to it once", async ({ page }) => {
  await openChannel(page, "Dispatcher");
  await shown(page, "composer-input").fill("About the odometer");
  await goBack(page);
  await expect(page.getByTestId("channel-support")).toContainText("Draft: About the odometer");

  await page.goto("/app/chat/with/dispatcher?draft=It%20reads%20149%2C000");
  await expect(shown(page, "composer-input")).toHaveValue("About the odometer\nIt reads 149,000");
  await expect(page).not.toHaveURL(/draft/);
});

test("markup stays text, web links open, and text can be copied", async ({
  page,
  context,
  dispatch,
  server,
}) => {
  const olga = await dispatch.addDriver({
    fullName: "Olga Aleksandrovna Petrova-Vodkina von Hohenzollern-Sigmaringen",
  });
  const general = await generalOf(olga);
  const markup = `<img src=x onerror="document.title='hit'"><b>bold</b> javascript:alert(1)`;
  await say(olga, general, markup);
  await say(olga, general, "W".repeat(120));
  await say(olga, general, `Map: ${server.url}/health, then left.`);
  await openChannel(page, "General");

  await expect(bubble(page, "<b>")).toHaveText(markup);
  await expect(page.getByRole("link")).toHaveText([`${server.url}/health`]);
  await inspectScreen(page, "conversation-long");
  const opened = context.waitForEvent("page");
  await page.getByRole("link").click();
  await expect(await opened).toHaveURL(`${server.url}/health`);
  await (await opened).close();

  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await bubble(page, "<b>").click();
  await inspectScreen(page, "message-options");
  await button(page, "Copy text").click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(markup);

  await shown(page, "composer-input").fill("x".repeat(4002));
  await expect(page.getByRole("alert")).toContainText("2 characters too long");
  await expect(button(page, "Send")).toBeDisabled();
  await inspectScreen(page, "composer-too-long");
});
