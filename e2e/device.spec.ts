import { readFile } from "node:fs/promises";
import { expect, inspectScreen, test } from "./support/fixtures";
import { openTask } from "./support/reporting";

test("a thumbnail that got a 503 loads by itself", async ({ page, dispatch }) => {
  let refusals = 0;
  await page.route(/size=thumb/, (route) => (refusals++, route.fulfill({ status: 503 })), { times: 1 });

  await openTask(page, dispatch, { at: "loaded" });

  const picture = page.getByTestId("photo-tile").locator("img");
  await page.getByTestId("photo-tile").scrollIntoViewIfNeeded();
  await expect
    .poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
  expect(refusals).toBe(1);
});

test("a notice stays clear of the notch", async ({ page, context, dispatch, driver }) => {
  const browser = await context.newCDPSession(page);
  await browser.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47 } });
  await page.reload();
  await expect(page.getByText("No tasks yet")).toBeVisible();

  await dispatch.assignTask(driver.id);

  expect((await page.getByTestId("notice").boundingBox())!.y).toBeGreaterThanOrEqual(47);
});

test("Profile saves the log as a file", async ({ page, driver }) => {
  await page.route("**/check-in", (route) => route.fulfill({ status: 500 }));
  await Promise.all([page.waitForResponse("**/check-in"), page.reload()]);
  await page.getByRole("tab", { name: "Profile" }).click();

  const download = page.waitForEvent("download");
  await page.getByTestId("share-log").click();

  const log = await readFile(await (await download).path(), "utf8");
  expect(log).toMatch(/^Haulpost .*Could not/s);
  expect(log).not.toContain(driver.login);
  await inspectScreen(page, "log");
});
