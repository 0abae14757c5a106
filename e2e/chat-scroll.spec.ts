import { succeeded } from "../apps/server/__tests__/support/caller";
import {
  bubble,
  button,
  generalOf,
  openChannel,
  postNotices,
  restingTop,
  shown,
  write,
} from "./chat-support";
import { expect, inspectScreen, signIn, test as base } from "./support/fixtures";

/** General holds 200 notices, and the driver, who is signed in, has read up to `readUpTo`. */
const test = base.extend<{ readUpTo: number; general: string }>({
  readUpTo: 200,
  general: [
    async ({ page, dispatch, readUpTo }, use) => {
      const driver = await dispatch.addDriver();
      const general = await generalOf(driver);
      await postNotices(dispatch, general, 1, 200);
      await succeeded(driver.post(`/channels/${general}/read`, { seq: readUpTo }));
      await signIn(page, driver.login);
      await use(general);
    },
    { auto: true },
  ],
});

const notice = (page, number) => bubble(page, `Notice ${number}.`);

const scrollUp = (page, pixels) =>
  shown(page, "message-list").evaluate((list, by) => (list.scrollTop -= by), pixels);

test.describe("with unread messages", () => {
  test.use({ readUpTo: 120 });

  test("it opens at the first one, and only what is seen counts as read", async ({ page }) => {
    await openChannel(page, "General");
    await expect(page.getByTestId("unread-divider")).toHaveText("80 new messages");
    await restingTop(notice(page, 121));
    await expect(page.getByTestId("unread-divider")).toBeInViewport();
    await expect(notice(page, 121)).toBeInViewport();
    await expect(page.getByTestId("unread-below")).toHaveText(/^[67]\d$/);
    await inspectScreen(page, "conversation-unread");
    await expect(notice(page, 121), "after changes of width").toBeInViewport();

    await button(page, "Go to the latest message").click();
    await expect(notice(page, 200)).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId("to-latest")).toHaveCount(0);
    await expect(page.getByTestId("chat-badge")).toHaveCount(0);
  });
});

test("it follows new messages at the end, and holds still under a reader", async ({
  page,
  dispatch,
  general,
}) => {
  await openChannel(page, "General");
  await expect(notice(page, 200)).toBeInViewport({ ratio: 1 });
  await postNotices(dispatch, general, 201, 210);
  await expect(notice(page, 210)).toBeInViewport({ ratio: 1 });
  await restingTop(notice(page, 210));

  await scrollUp(page, 600);
  await expect(page.getByTestId("to-latest")).toBeVisible();
  const top = await restingTop(notice(page, 200));
  await postNotices(dispatch, general, 211, 215);
  await expect(page.getByTestId("unread-below")).toHaveText("5");
  expect(await restingTop(notice(page, 200))).toBe(top);

  await write(page, "Understood");
  await expect(bubble(page, "Understood")).toBeInViewport({ ratio: 1 });
});

test("older messages arrive without a jump, back to the first", async ({ page, context }) => {
  let letThrough;
  const gate = new Promise((resolve) => (letThrough = resolve));
  await openChannel(page, "General");
  await restingTop(notice(page, 200));
  await context.route(/\/span/, async (route) => {
    await gate;
    await route.continue();
  });
  await expect.poll(async () => (await scrollUp(page, 100_000)) + 100_000).toBe(0);
  await expect(page.getByRole("progressbar")).toBeVisible();
  const texts = await shown(page, "message-bubble").allTextContents();
  const oldest = Math.min(...texts.map((text) => parseInt(text.slice("Notice ".length))));
  const top = await restingTop(notice(page, oldest));

  letThrough();
  await expect(notice(page, oldest - 1)).toBeVisible();
  expect(Math.abs((await restingTop(notice(page, oldest))) - top)).toBeLessThanOrEqual(2);

  await expect(async () => {
    await scrollUp(page, 2000);
    await expect(notice(page, 1)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  expect(await page.getByTestId("message").count()).toBeLessThan(60);
});

test("a slow scroll leaves the end, and one press returns from far up", async ({ page }) => {
  await openChannel(page, "General");
  const top = await restingTop(notice(page, 200));
  for (let step = 0; step < 30; step++) {
    await scrollUp(page, 8);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  expect((await restingTop(notice(page, 200))) - top).toBeGreaterThan(200);

  await expect(async () => {
    await scrollUp(page, 100_000);
    await expect(notice(page, 1)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await button(page, "Go to the latest message").click();
  await expect(notice(page, 200)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("to-latest")).toHaveCount(0);

  // As when the keyboard opens.
  await page.setViewportSize({ width: 390, height: 500 });
  await expect(notice(page, 200)).toBeInViewport({ ratio: 1 });
});
