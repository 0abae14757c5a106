import type { Locator } from "@playwright/test";
import { expect, inspectScreen, test } from "./support/fixtures";
import { addPhoto, openNextStatus, openTask } from "./support/reporting";

/** The second tap falls where the first did, on whatever is there by then. */
async function tapTwice(control: Locator, apartMs: number) {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  for (const pauseMs of [apartMs, 0]) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.clock.runFor(pauseMs);
  }
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test("a second tap does not act on the screen that the first one opened", async ({ page, dispatch }) => {
  const { task } = await openTask(page, dispatch, { at: "accepted" });

  await tapTwice(page.getByTestId("next-status"), 600);
  await expect(page.getByTestId("tap-cover")).toHaveCount(0);
  await expect(page.getByTestId("send-status")).toBeEnabled();
  expect((await dispatch.task(task.id)).status).toBe("accepted");

  await tapTwice(page.getByTestId("send-status"), 300);
  await expect(page.getByTestId("next-status")).toHaveText("Arrived at loading");
  await expect(page.getByTestId("tap-cover")).toHaveCount(0);
  await expect(page.getByTestId("status-confirm")).toHaveCount(0);
});

test("any tap on a photo opens it, and removing one takes an answer", async ({ page, dispatch }) => {
  await openTask(page, dispatch, { at: "arrived_at_loading" });
  await openNextStatus(page, "Loaded");
  await addPhoto(page);
  await addPhoto(page);
  const tiles = page.getByTestId("status-confirm").getByTestId("photo-tile");
  await inspectScreen(page, "photos");

  await tiles.first().tap({ position: { x: 80, y: 10 } });
  await page.getByTestId("close-photo").tap();
  await tapTwice(page.getByRole("button", { name: "Remove photo 1" }), 200);
  await expect(page.getByTestId("photo-removal")).toContainText("Remove photo 1?");
  await expect(tiles).toHaveCount(2);
  await inspectScreen(page, "removal");

  // Send lies under this button.
  await tapTwice(page.getByTestId("photo-removal-cancel"), 200);
  await page.getByRole("button", { name: "Remove photo 1" }).tap();
  await expect(page.getByTestId("field-weightKg-error")).toHaveCount(0);
  await tapTwice(page.getByTestId("photo-removal-confirm"), 200);
  await expect(tiles).toHaveCount(1);
});

test("a second tap on a banner does not act on what takes its place", async ({ page, dispatch }) => {
  const { task } = await openTask(page, dispatch, { at: "en_route_to_loading" });
  await openNextStatus(page, "Arrived at loading");
  await page.getByTestId("field-odometerKm").fill("150040");
  await dispatch.editTask(task.id, { vehicleId: await dispatch.addVehicle() });
  await page.getByRole("button", { name: "Back to the task" }).tap();
  await openNextStatus(page, "Arrived at loading");

  await tapTwice(page.getByTestId("reuse-action"), 300);
  await expect(page.getByTestId("field-odometerKm")).toHaveValue("150040");
  await expect(page.getByTestId("field-odometerKm")).not.toBeFocused();
});
