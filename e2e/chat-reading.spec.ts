// Read means seen. Timing decides these, so they run with answers that come at once and with slow ones.
import { succeeded } from "../apps/server/__tests__/support/caller";
import {
  bubble,
  button,
  generalOf,
  openChannel,
  postMany,
  postNotices,
  restingTop,
  say,
  shown,
  write,
} from "./chat-support";
import { expect, inspectScreen, signIn, test } from "./support/fixtures";

const notice = (page, number) => bubble(page, `Notice ${number}.`);

/** A driver who has read General's first 60 notices, and has yet to sign in. */
async function reader(dispatch) {
  const driver = await dispatch.addDriver();
  const general = await generalOf(driver);
  await postNotices(dispatch, general, 1, 60);
  await succeeded(driver.post(`/channels/${general}/read`, { seq: 60 }));
  const mark = async () =>
    (await succeeded(driver.get("/channels"))).find(({ id }) => id === general).readSeq;
  return { driver, general, mark };
}

async function readerAtTheEnd(page, dispatch) {
  const parts = await reader(dispatch);
  await signIn(page, parts.driver.login);
  await openChannel(page, "General");
  await restingTop(notice(page, 60));
  return parts;
}

const delayAnswers = (context, ms) =>
  ms > 0 &&
  context.route(/\/channels\//, async (route) => {
    await new Promise((resolve) => setTimeout(resolve, ms));
    await route.continue();
  });

/** The list rests with the line above notice 61 in view, and the mark has moved over what is in view and no further. */
async function expectAtTheLine(page, count, mark) {
  await expect(page.getByTestId("unread-divider")).toHaveText(`${count} new messages`);
  await expect.poll(mark).toBeGreaterThan(60);
  await restingTop(notice(page, 61));
  await expect(page.getByTestId("unread-divider")).toBeInViewport();
  await expect(notice(page, await mark())).toBeInViewport();
  await expect(page.getByTestId("unread-below")).toBeVisible();
}

for (const [unread, delay] of [
  [45, 0],
  [50, 0],
  [200, 0],
  [50, 100],
  [200, 600],
] as const) {
  test(`a fresh phone with ${unread} unread opens at the line, with answers ${delay} ms late`, async ({
    page,
    context,
    dispatch,
  }) => {
    const { driver, general, mark } = await reader(dispatch);
    await postNotices(dispatch, general, 61, 80);
    await postMany(dispatch, general, unread - 20);
    await delayAnswers(context, delay);
    await signIn(page, driver.login);
    await openChannel(page, "General");
    await expectAtTheLine(page, unread, mark);
  });
}

for (const link of [0, 600, "offline"] as const) {
  test(`40 arrive while the app is closed, and it starts in the channel with delay ${link}`, async ({
    page,
    context,
    dispatch,
    network,
  }) => {
    const { general, mark } = await readerAtTheEnd(page, dispatch);
    const address = page.url();
    await button(page, "Back").click();
    await (link === "offline" ? network.goOffline() : delayAnswers(context, link));
    await page.goto("about:blank");
    await postNotices(dispatch, general, 61, 100);
    await page.goto(address);
    if (link === "offline") {
      await expect(notice(page, 60)).toBeInViewport();
      await network.goOnline();
    }
    await expectAtTheLine(page, 40, mark);
  });
}

const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, value);

for (const how of ["offline", "in the background"]) {
  test(`25 arrive while the conversation is ${how}`, async ({ page, dispatch, network }) => {
    const { general, mark } = await readerAtTheEnd(page, dispatch);
    await (how === "offline" ? network.goOffline() : setVisibility(page, "hidden"));
    await postNotices(dispatch, general, 61, 85);
    if (how !== "offline") await restingTop(notice(page, 61));
    expect(await mark()).toBe(60);
    await (how === "offline" ? network.goOnline() : setVisibility(page, "visible"));
    await expectAtTheLine(page, 25, mark);
  });
}

test("1,080 arrive during an outage under a reader, who then writes without reading them", async ({
  page,
  dispatch,
  network,
}) => {
  const { general, mark } = await readerAtTheEnd(page, dispatch);
  await shown(page, "message-list").evaluate((list) => (list.scrollTop -= 600));
  await expect(page.getByTestId("to-latest")).toBeVisible();
  const top = await restingTop(notice(page, 48));
  await network.goOffline();
  await postNotices(dispatch, general, 61, 80);
  await postMany(dispatch, general, 1060);
  await network.goOnline();
  await expect(page.getByTestId("unread-below")).toHaveAccessibleName("1,080 unread");
  expect(await restingTop(notice(page, 48))).toBe(top);

  await write(page, "I will read these later");
  await expect(bubble(page, "I will read these later")).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("unread-above")).toHaveText("1,080 unread");
  await inspectScreen(page, "conversation-unread-above");
  expect(await mark()).toBe(60);
  await page.getByTestId("unread-above").click();
  await expectAtTheLine(page, "1,080", mark);
});

test("a reader keeps their place under another screen, and scrolls through more than the window holds without a jump", async ({
  page,
  dispatch,
}) => {
  const { driver, general, mark } = await reader(dispatch);
  const olga = await dispatch.addDriver();
  await say(olga, general, "Notice 61.", await olga.uploadPhoto());
  await postNotices(dispatch, general, 62, 400);
  await signIn(page, driver.login);
  await openChannel(page, "General");
  await expectAtTheLine(page, 340, mark);
  const top = await restingTop(notice(page, 61));
  await page.getByTestId("message-photo").click();
  await button(page, "Close").click();
  await expectAtTheLine(page, 340, mark);
  expect(await restingTop(notice(page, 61))).toBe(top);

  const firstInView = await shown(page, "message-list").evaluate(async (list) => {
    const isInView = (row) => row.getBoundingClientRect().bottom > list.getBoundingClientRect().top;
    const numbers: number[] = [];
    while (numbers.length < 300 && !list.textContent?.includes("Notice 400.")) {
      list.scrollTop += 400;
      await new Promise((resolve) => setTimeout(resolve, 150));
      const bubbles = [...list.querySelectorAll("[data-testid=message-bubble]")].filter(isInView);
      numbers.push(
        Math.min(...bubbles.map((it) => parseInt(String(it.textContent).slice("Notice ".length)))),
      );
    }
    return numbers;
  });
  const steps = firstInView.slice(1).map((number, index) => number - firstInView[index]);
  expect(firstInView.at(-1)).toBeGreaterThan(360);
  expect(steps.filter((step) => !(step >= 0 && step <= 8))).toEqual([]);
});
