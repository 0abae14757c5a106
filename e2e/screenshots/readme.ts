// Takes the README's pictures from the real app and server, with sample data: `npm run screenshots`.
import { resolve } from "node:path";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { sampleTask } from "../../apps/server/src/demo/sample-task";
import { bubble, generalOf, openChannel, say, write } from "../chat-support";
import { expect, signIn, test } from "../support/fixtures";
import { addPhoto, fillIn, markOf, openNextStatus, report, send } from "../support/reporting";

const drawnCargo = () => sharp(resolve(__dirname, "cargo.svg")).jpeg();

async function save(page: Page, name: string): Promise<void> {
  // Lets pictures fade in and the map lay itself out.
  await page.waitForTimeout(1000);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(resolve(__dirname, `../../docs/images/${name}.png`));
}

test.use({ geolocation: { latitude: 52.4011, longitude: 17.1082, accuracy: 8 } });

test("a task", async ({ page, context, dispatch, network }, testInfo) => {
  const cargo = testInfo.outputPath("cargo.jpg");
  await drawnCargo().toFile(cargo);
  const driver = await dispatch.addDriver();
  const sample = sampleTask(0, driver.id);
  const [firstLoad, , firstUnload, lastUnload] = sample.points;
  const points = [firstLoad, { ...firstUnload, arriveFrom: null, arriveTo: firstLoad?.arriveTo }, lastUnload];
  const task = await dispatch.assignTask(driver.id, { ...sample, points });
  const next = sampleTask(1, driver.id);
  const tomorrow = (at: string) => new Date(Date.parse(at) + 24 * 3_600_000).toISOString();
  await dispatch.assignTask(driver.id, {
    ...next,
    windowStart: tomorrow(next.windowStart),
    windowEnd: tomorrow(next.windowEnd),
    points: next.points.slice(1).map((point) => ({ ...point, arriveFrom: null, arriveTo: null })),
  });
  await driver.reportUntil(task.id, "arrived_at_loading");
  await signIn(page, driver.login);
  await page.getByTestId(`task-card-${task.number}`).click();

  await openNextStatus(page, "Loaded");
  await fillIn(page, { Weight: "19 850", "Waybill number": "AB-12/7" });
  await addPhoto(page, cargo);
  await page.getByRole("heading", { name: "Loaded" }).click();
  await save(page, "status-confirm");
  await send(page);

  await context.setGeolocation({ latitude: 52.26, longitude: 17.88, accuracy: 8 });
  await report(page, { label: "En route to unloading" });
  await expect(markOf(page, "en_route_to_unloading")).toHaveText("Sent");
  await save(page, "task-detail");

  await network.goOffline();
  await report(page, { label: "Arrived at unloading", typed: { Odometer: "150 092", "Fuel level": "55" } });
  await page.getByTestId("go-back").click();
  await save(page, "tasks");
});

test("a conversation at night", async ({ page, dispatch }) => {
  const olga = await dispatch.addDriver({ fullName: "Olga Petrova" });
  const jonas = await dispatch.addDriver({ fullName: "Jonas Berg" });
  const general = await generalOf(olga);
  await page.emulateMedia({ colorScheme: "dark" });
  await signIn(page, (await dispatch.issueDriver()).login);
  await openChannel(page, "General");

  await say(
    olga,
    general,
    "Loaded at Swarzędz. The weighbridge queue is 40 min.",
    await olga.uploadPhoto(await drawnCargo().toBuffer()),
  );
  await expect(bubble(page, "weighbridge")).toBeVisible();
  await write(page, "Is Gate 2 open?");
  await expect(page.getByTestId("delivery-note")).toContainText("Sent");
  await say(jonas, general, "Yes, up to 40 t. Keep left after the barrier.");
  await expect(bubble(page, "Keep left")).toBeVisible();
  await write(page, "Thanks, ten minutes away");
  await save(page, "conversation-dark");
});
