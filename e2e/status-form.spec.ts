import { expect, inspectScreen, test } from "./support/fixtures";
import { addPhoto, fillIn, markOf, openNextStatus, openTask, reportsInFeed, send } from "./support/reporting";

test("acceptance 4: loaded requires data", async ({ page, dispatch }) => {
  await openTask(page, dispatch, { at: "arrived_at_loading" });
  await openNextStatus(page, "Loaded");
  await page.getByTestId("send-status").click();
  await expect(page.getByTestId("field-weightKg-error")).toHaveText("Enter the weight in kilograms.");
  await expect(page.getByLabel("Weight")).toBeFocused();

  await fillIn(page, { Weight: "20,000", "Waybill number": "AB-12/7" });
  await page.getByTestId("send-status").click();
  await expect(page.getByTestId("photos-error")).toContainText("Add at least one photo");
  await expect(page.getByTestId("field-weightKg-hint")).toHaveText("Reads as 20,000 kg · planned 20,000 kg");
  expect(await reportsInFeed(dispatch)).toHaveLength(3);
  await inspectScreen(page, "photo-missing");

  await addPhoto(page);
  await send(page);
  await expect(markOf(page, "loaded")).toHaveText("Sent");
  expect((await reportsInFeed(dispatch)).slice(3)).toMatchObject([
    { status: "loaded", weightKg: 20_000, waybillNo: "AB-12/7", photoIds: [expect.any(String)] },
  ]);
});

test("acceptance 5: odometer check", async ({ page, dispatch }) => {
  await openTask(page, dispatch, { at: "en_route_to_loading" });
  await openNextStatus(page, "Arrived at loading");

  await fillIn(page, { Odometer: "149,000" });
  await expect(page.getByTestId("field-odometerKm-error")).toContainText("last reading, 150,000 km");
  await fillIn(page, { "Fuel level": "60" });
  await page.getByTestId("send-status").click();
  await inspectScreen(page, "odometer-behind");
  expect(await reportsInFeed(dispatch)).toHaveLength(2);

  await page.getByRole("button", { name: "Write to the dispatcher" }).click();
  await expect(page.getByTestId("composer-input")).toHaveValue(/T-1001.*149,000 km.*150,000 km/);
});

test("a reading over 2,000 km ahead is sent only once confirmed", async ({ page, dispatch }) => {
  await openTask(page, dispatch, { at: "en_route_to_loading" });
  await openNextStatus(page, "Arrived at loading");
  await fillIn(page, { Odometer: "152001", "Fuel level": "60" });
  await expect(page.getByTestId("field-odometerKm-hint")).toContainText("2,001 km since the last reading");

  await page.getByTestId("send-status").click();
  await expect(page.getByTestId("long-run")).toContainText("152,001 km");
  await inspectScreen(page, "long-run");
  await page.getByTestId("long-run-cancel").click();
  expect(await reportsInFeed(dispatch)).toHaveLength(2);

  await page.getByTestId("send-status").click();
  await page.getByTestId("long-run-confirm").click();
  await expect(markOf(page, "arrived_at_loading")).toHaveText("Sent");
  expect((await reportsInFeed(dispatch)).at(-1)).toMatchObject({ odometerKm: 152_001 });
});

test("a field is judged when it is left, not halfway through a number", async ({ page, dispatch }) => {
  await openTask(page, dispatch, { at: "arrived_at_loading" });
  await openNextStatus(page, "Loaded");

  await fillIn(page, { Weight: "20,55" });
  await expect(page.getByTestId("field-weightKg-hint")).toHaveText("Planned 20,000 kg");
  await page.getByLabel("Weight").press("Enter");
  await expect(page.getByLabel("Waybill number")).toBeFocused();
  await expect(page.getByTestId("field-weightKg-error")).toContainText(
    "at most one digit after the decimal mark",
  );
});

test("a draft keeps its figures and photos through going back and a restart", async ({ page, dispatch }) => {
  await openTask(page, dispatch, { at: "arrived_at_loading" });
  await openNextStatus(page, "Loaded");
  await fillIn(page, { Weight: "19 850,5", "Waybill number": "AB-12/7" });
  await addPhoto(page);
  await page.getByTestId("status-confirm").getByTestId("go-back").click();
  await page.reload();

  await openNextStatus(page, "Loaded");
  await expect(page.getByLabel("Weight")).toHaveValue("19 850,5");
  await page.getByRole("button", { name: "Open photo 1" }).click();
  await expect(page).toHaveURL(/photos/);
  await page.goBack();
  await send(page);
  await expect(markOf(page, "loaded")).toHaveText("Sent");
  expect((await reportsInFeed(dispatch)).at(-1)).toMatchObject({
    weightKg: 19_850.5,
    photoIds: [expect.any(String)],
  });
});

test("a report takes ten photos at most, and no file that is not a picture", async ({ page, dispatch }) => {
  await openTask(page, dispatch, { at: "arrived_at_loading" });
  await openNextStatus(page, "Loaded");
  const chooser = page.waitForEvent("filechooser");
  await page.getByTestId("add-photo").click();
  await (await chooser).setFiles({ name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("notes") });
  await expect(page.getByTestId("camera-problem")).toContainText("could not be added");

  for (let count = 0; count < 10; count++) await addPhoto(page);
  await expect(page.getByTestId("add-photo")).toHaveCount(0);
  await inspectScreen(page, "ten-photos");

  await page.getByRole("button", { name: "Remove photo 3" }).click();
  await page.getByTestId("photo-removal-confirm").click();
  await expect(page.getByText("Photos · 9 of 10")).toBeVisible();
  await expect(page.getByTestId("add-photo")).toBeVisible();
});

test("a double tap neither sends a status unseen nor sends one twice", async ({ page, dispatch }) => {
  await page.clock.install();
  await openTask(page, dispatch, { at: "accepted" });
  await page.clock.pauseAt(Date.now() + 60_000);
  const button = (await page.getByTestId("next-status").boundingBox())!;
  const tap = () => page.mouse.click(button.x + button.width / 2, button.y + button.height / 2);
  await tap();
  await expect(page.getByTestId("send-status")).toBeVisible();
  await tap();
  await page.clock.resume();
  await inspectScreen(page, "no-fields");

  await page.getByTestId("send-status").evaluate((button: HTMLElement) => (button.click(), button.click()));
  await expect(markOf(page, "en_route_to_loading")).toHaveText("Sent");
  await expect(page.getByTestId("next-status")).toBeVisible();
  expect((await dispatch.feed("status.reported")).map(({ data }) => data.status)).toEqual([
    "accepted",
    "en_route_to_loading",
  ]);
});

test("when storage refuses the write, the form stays open and says so", async ({ page, dispatch }) => {
  await openTask(page, dispatch, { at: "en_route_to_loading" });
  await openNextStatus(page, "Arrived at loading");
  const freeStorage = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
    return () => void (Storage.prototype.setItem = setItem);
  });

  await fillIn(page, { Odometer: "150200", "Fuel level": "60" });
  await page.getByTestId("send-status").click();
  await expect(page.getByTestId("send-error")).toContainText("The phone couldn’t save this.");
  await expect(page.getByLabel("Odometer")).toHaveValue("150200");
  await expect(markOf(page, "arrived_at_loading")).toHaveCount(0);
  await inspectScreen(page, "storage-full");

  await freeStorage.evaluate((free) => free());
  await send(page);
  await expect(markOf(page, "arrived_at_loading")).toHaveText("Sent");
});

test("a form whose task is cancelled meanwhile says so", async ({ page, dispatch }) => {
  const { task } = await openTask(page, dispatch, { at: "accepted" });
  await openNextStatus(page, "En route to loading");
  await dispatch.cancelTask(task.id);

  await expect(page.getByTestId("form-closed")).toContainText("Task changed by dispatcher");
  await page.getByRole("button", { name: "Back to the task" }).click();
  await expect(page.getByTestId("task-notice")).toContainText("cancelled");
  await expect(page.getByTestId("next-status")).toHaveCount(0);
});

test("what was entered for a task that is cancelled meanwhile stays in sight", async ({ page, dispatch }) => {
  const { task } = await openTask(page, dispatch, { at: "arrived_at_loading" });
  await openNextStatus(page, "Loaded");
  await fillIn(page, { Weight: "20 000" });
  await addPhoto(page);
  await dispatch.cancelTask(task.id);

  const unsent = page.getByTestId("unsent-form").filter({ visible: true });
  await expect(unsent).toContainText("Weight: 20 000");
  await page.getByRole("button", { name: "Back to the task" }).click();
  await expect(page.getByTestId("form-closed")).toHaveCount(0);
  await page.reload();
  await expect(unsent.getByRole("button", { name: "Open photo 1" })).toBeVisible();
  await inspectScreen(page, "unsent-form");

  await unsent.getByRole("button", { name: "Write to the dispatcher" }).click();
  await expect(page.getByLabel("Message", { exact: true })).toHaveValue(
    /“Loaded” for task T-1001\.\nDepot 1, Magazynowa 10\nWeight: 20 000/,
  );
});
