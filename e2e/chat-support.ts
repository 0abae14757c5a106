// What the chat's browser tests share: other drivers who write over the socket, and ways to find things.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import type { Locator, Page } from "@playwright/test";
import WebSocket from "ws";
import { succeeded } from "../apps/server/__tests__/support/caller";
import type { TestDispatcher } from "../apps/server/__tests__/support/dispatcher";
import type { TestDriver } from "../apps/server/__tests__/support/driver";
import { expect, test as base } from "./support/fixtures";

/** Each test starts with `driver`, Marek Nowak, signed in on `page`. */
export const test = base.extend<{ signedIn: unknown }>({
  signedIn: [({ driver }, use) => use(driver), { auto: true }],
});

/** Sends one message as the driver, and waits until the server has it. Gives its id. */
export async function say(driver: TestDriver, channelId: string, text: string, photoId?: string) {
  const id = randomUUID();
  const socket = new WebSocket(`${driver.url.replace("http", "ws")}/ws?token=${driver.token}`);
  await once(socket, "open");
  socket.send(JSON.stringify({ type: "message.send", id, channelId, text, photoId }));
  await new Promise((resolve, reject) =>
    socket.on("message", (data) => {
      const frame = JSON.parse(String(data));
      if (frame.type === "message.ack") resolve(frame);
      if (frame.type === "message.error") reject(new Error(frame.message));
    }),
  );
  socket.close();
  return id;
}

export async function generalOf(driver: TestDriver): Promise<string> {
  const channels = await succeeded(driver.get("/channels"));
  return channels.find(({ scope }) => scope === "general").id;
}

export async function threadBetween(driver: TestDriver, userId: string): Promise<string> {
  return (await succeeded(driver.post("/channels/direct", { userId }))).id;
}

/** The dispatcher writes "Notice 1", "Notice 2" and so on, some of them several lines long. */
export async function postNotices(dispatch: TestDispatcher, channelId: string, from: number, to: number) {
  for (let number = from; number <= to; number++) {
    const text = `Notice ${number}.${" The road is clear again.".repeat(number % 4)}`;
    await succeeded(dispatch.post(`/dispatch/channels/${channelId}/messages`, { text }));
  }
}

/** Quicker than `postNotices`, and in no order. */
export async function postMany(dispatch: TestDispatcher, channelId: string, count: number) {
  const post = () =>
    succeeded(dispatch.post(`/dispatch/channels/${channelId}/messages`, { text: "Later news" }));
  for (let left = count; left > 0; left -= 50)
    await Promise.all(Array.from({ length: Math.min(left, 50) }, post));
}

/** Where an element is once it has stayed there for twenty frames. */
export const restingTop = (locator) =>
  locator.evaluate(async (element) => {
    let top = NaN;
    for (let still = 0; still < 20;) {
      await new Promise(requestAnimationFrame);
      const now = Math.round(element.getBoundingClientRect().top);
      still = now === top ? still + 1 : 0;
      top = now;
    }
    return top;
  });

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole("button", { name, exact: true });

export const shown = (page: Page, testId: string): Locator =>
  page.getByTestId(testId).filter({ visible: true });

export const bubble = (page: Page, text: string): Locator =>
  shown(page, "message-bubble").filter({ hasText: text });

export const goBack = (page: Page): Promise<void> => button(page, "Back").click();

export async function openChannel(page: Page, title: string): Promise<void> {
  await page.getByRole("tab", { name: "Chat" }).click();
  await button(page, new RegExp(`^${title}`))
    .and(page.getByTestId(/^channel-/))
    .click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
}

export async function write(page: Page, text: string): Promise<void> {
  await shown(page, "composer-input").fill(text);
  await button(page, "Send").click();
}
