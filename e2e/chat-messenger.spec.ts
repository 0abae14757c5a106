import { randomUUID } from "node:crypto";
import { driverNumber } from "@haulpost/core";
import { succeeded } from "../apps/server/__tests__/support/caller";
import {
  bubble,
  button,
  generalOf,
  goBack,
  openChannel,
  postMany,
  say,
  shown,
  test,
  write,
} from "./chat-support";
import { expect, inspectScreen } from "./support/fixtures";

test("a reply's quote leads to its message however far back, and goes with it", async ({
  page,
  dispatch,
}) => {
  const olga = await dispatch.addDriver({ fullName: "Olga Petrova" });
  const general = await generalOf(olga);
  const asked = await say(olga, general, "Is the gate open? Call +48 602 345 678");
  await openChannel(page, "General");
  await expect(page.getByRole("link")).toHaveText("+48 602 345 678");
  await button(page, "Olga Petrova").click();
  await expect(button(page, /^Call/)).toBeVisible();
  await button(page, "Reply").click();
  await expect(page.getByTestId("replying-to")).toContainText("Is the gate open?");
  await inspectScreen(page, "replying");

  await postMany(dispatch, general, 350);
  await write(page, "It is now");
  await expect(page.getByText(/· Sent$/)).toBeInViewport();
  await expect(bubble(page, "It is now")).toContainText("Is the gate open?");
  await inspectScreen(page, "reply-sent");
  await shown(page, "quote").click();
  await expect(page.getByRole("link")).toBeInViewport();

  await succeeded(olga.delete(`/messages/${asked}`));
  await button(page, "Go to the latest message").click();
  await expect(bubble(page, "It is now")).toHaveText("It is now");
});

test("a location goes, and opens in the map app", async ({ page, context, dispatch, driver }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 52.2297, longitude: 21.0122 });
  await openChannel(page, "Dispatcher");
  await page.getByTestId("add-photo").click();
  await inspectScreen(page, "attach-choices");
  await button(page, "Send my location").click();
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  const messages = await succeeded(dispatch.get(`/dispatch/drivers/${driver.id}/messages`));
  expect(messages).toMatchObject([{ lat: 52.2297, lng: 21.0122 }]);
  const answer = { text: "Stay there, the tow truck is coming", replyToId: messages[0].id };
  await succeeded(dispatch.post(`/dispatch/drivers/${driver.id}/messages`, answer));
  await expect(shown(page, "quote")).toHaveText("YouLocation");
  await inspectScreen(page, "location-sent");

  await page.evaluate(() => (window.open = (address) => void (document.title = String(address)) ?? null));
  await page.getByTestId("message-location").click();
  await expect(page).toHaveTitle(/maps.*52\.229700%2C21\.012200/);
});

test("the dispatcher has a mark of its own, and namesakes have their numbers", async ({ page, dispatch }) => {
  const jans = [
    await dispatch.addDriver({ fullName: "Jan Kowalski" }),
    await dispatch.addDriver({ fullName: "Jan Kowalski" }),
  ];
  const names = jans.map(({ id }) => `Jan Kowalski ${driverNumber(id)}`);
  const general = await generalOf(jans[0]);
  for (const jan of jans) await say(jan, general, "Dispatcher: go to gate 9");
  await succeeded(dispatch.post(`/dispatch/channels/${general}/messages`, { text: "Gate 3 for everyone" }));
  await page.getByTestId("open-notice").filter({ hasText: "Dispatcher in General" }).click();
  await expect(page.getByTestId("dispatcher-mark")).toHaveCount(1);
  for (const name of names) await expect(button(page, name)).toBeVisible();
  await inspectScreen(page, "namesakes");

  await goBack(page);
  await page.getByRole("tab", { name: "Chat" }).click();
  await expect(page.getByTestId("channel-general").locator(".lucide-headset").first()).toBeVisible();
  await button(page, "Write to a driver").click();
  await page.getByRole("searchbox").fill("kowal");
  for (const name of names) await expect(button(page, name)).toBeVisible();
  await inspectScreen(page, "namesakes-found");
});

test("a failed message shows on the tab, and is not stranded by leaving its channel", async ({
  page,
  dispatch,
  network,
}) => {
  const lodz = randomUUID();
  await succeeded(dispatch.put(`/dispatch/channels/${lodz}`, { title: "Łódź region" }));
  await page.getByRole("tab", { name: "Chat" }).click();
  await button(page, "Find a regional channel").click();
  await page.getByRole("searchbox").fill("region lodz");
  await button(page, /^Łódź/).click();
  await expect(shown(page, "composer-input")).toBeVisible();
  await network.goOffline();
  await write(page, "Queue at the depot");
  await expect(page.getByText("Sending…")).toBeVisible();
  await page.reload();
  await goBack(page);
  await expect(page.getByRole("tab", { name: "Chat, 1 message not sent" })).toBeVisible();
  await expect(page.getByTestId("failed-messages")).toBeVisible();
  await network.goOnline();
  await page.getByTestId("open-notice").filter({ hasText: "1 message not sent" }).click();

  await button(page, "Conversation options").click();
  await button(page, "Leave channel").click();
  await expect(page.getByTestId("stranded-message")).toContainText("Queue at the depot");
  await inspectScreen(page, "chat-list-stranded");
  await page.getByTestId("stranded-message").click();
  await button(page, "Join the channel and send").click();
  await expect(page.getByTestId("channel-regional")).toContainText("You: Queue at the depot");
  await expect.poll(() => succeeded(dispatch.get(`/dispatch/channels/${lodz}/messages`))).toHaveLength(1);
});
