// Takes the README's pictures from the real app and server, with sample data: `npm run screenshots`.
import { resolve } from "node:path";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { iso } from "../../apps/server/__tests__/support/samples";
import { bubble, generalOf, openChannel, say, write } from "../chat-support";
import { expect, signIn, test } from "../support/fixtures";
import { addPhoto, fillIn, markOf, openNextStatus, report, send } from "../support/reporting";

const SWARZEDZ = { address: "Rabowicka 13, Swarzędz", lat: 52.4011, lng: 17.1082 };
const KONIN = { address: "Portowa 8, Konin", lat: 52.1964, lng: 18.2291 };
const KUTNO = { address: "Wschodnia 4, Kutno", lat: 52.2231, lng: 19.4102 };

const inMinutes = (minutes: number) => iso(Date.now() + minutes * 60_000);
const drawnCargo = () => sharp(resolve(__dirname, "cargo.svg")).jpeg();

async function save(page: Page, name: string): Promise<void> {
  // Lets pictures fade in and the map lay itself out.
  await page.waitForTimeout(1000);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(resolve(__dirname, `../../docs/images/${name}.png`));
}

test.use({ geolocation: { latitude: SWARZEDZ.lat, longitude: SWARZEDZ.lng, accuracy: 8 } });

test("a task", async ({ page, context, dispatch, network }, testInfo) => {
  const cargo = testInfo.outputPath("cargo.jpg");
  await drawnCargo().toFile(cargo);
  const driver = await dispatch.addDriver();
  const task = await dispatch.assignTask(driver.id, {
    number: "T-1042",
    cargoDescription: "Mineral water",
    windowStart: inMinutes(-150),
    windowEnd: inMinutes(240),
    points: [
      { seq: 1, kind: "load", ...SWARZEDZ, arriveFrom: inMinutes(-60), arriveTo: inMinutes(10) },
      { seq: 2, kind: "unload", ...KONIN, arriveTo: inMinutes(25) },
      { seq: 3, kind: "return", ...KUTNO },
    ],
  });
  await dispatch.assignTask(driver.id, {
    number: "T-1043",
    cargoDescription: "Paper reels",
    plannedMassKg: 12_400,
    windowStart: inMinutes(18 * 60),
    windowEnd: inMinutes(24 * 60),
    points: [
      { seq: 1, kind: "load", ...KUTNO },
      { seq: 2, kind: "unload", ...SWARZEDZ },
    ],
  });
  await driver.reportUntil(task.id, "arrived_at_loading");
  await signIn(page, driver.login);
  await page.getByTestId(`task-card-${task.number}`).click();

  await openNextStatus(page, "Loaded");
  await fillIn(page, { Weight: "19 850", "Waybill number": "AB-12/7" });
  await addPhoto(page, cargo);
  await page.getByRole("heading", { name: "Loaded" }).click();
  await expect(page.getByTestId("position-line")).toContainText("Position found");
  await save(page, "status-confirm");
  await send(page);

  await context.setGeolocation({ latitude: 52.28, longitude: 17.77, accuracy: 8 });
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
  await expect(page.getByTestId("delivery-note").last()).toContainText("Sent");
  await say(jonas, general, "Yes, up to 40 t. Keep left after the barrier.");
  await expect(bubble(page, "Keep left")).toBeVisible();
  await write(page, "Thanks, ten minutes away");
  await save(page, "conversation-dark");
});
