import { iso, pointsOf } from "../apps/server/__tests__/support/samples";
import { TestDriver } from "../apps/server/__tests__/support/driver";
import { expect, inspectScreen, test } from "./support/fixtures";
import { addPhoto, fillIn, markOf, openNextStatus, openTask, report, send } from "./support/reporting";

const LOADED = {
  label: "Loaded",
  typed: { Weight: "20000", "Waybill number": "AB-12/7" },
  photos: [undefined],
};
const ARRIVED = { label: "Arrived at loading", typed: { Odometer: "150040", "Fuel level": "60" } };

test("a change marks the card until it has been on screen, and then the dispatcher knows", async ({
  page,
  dispatch,
}) => {
  const { task } = await openTask(page, dispatch, { at: "accepted" });
  await page.getByTestId("go-back").click();
  const [load, unload] = task.points;
  const { version } = await dispatch.editTask(task.id, {
    vehicleId: await dispatch.addVehicle({ plate: "GD 900" }),
    windowStart: iso(Date.now() - 7_200_000),
    windowEnd: iso(Date.now() - 600_000),
    points: [{ ...load, arriveTo: iso(Date.now() + 1_200_000) }, unload],
    driverNote: "The old truck is due for service",
  });
  const card = page.getByTestId("task-card-T-1001");
  await expect(card).toContainText(/Changed by the dispatcher.*Stop 1: \d+ min left.*Deadline: \d+ min late/);
  await inspectScreen(page, "marked");
  expect((await dispatch.task(task.id)).seenVersion).toBeLessThan(version);

  await card.click();
  await expect(page.getByTestId("new-changes")).toContainText(
    /Truck: GD 900.*Was: WX 4821K.*due for service/,
  );
  await expect.poll(async () => (await dispatch.task(task.id)).seenVersion).toBe(version);
  await inspectScreen(page, "changes");
  await page.getByTestId("go-back").click();
  await expect(card).not.toContainText("Changed");

  await card.click();
  await dispatch.post(`/dispatch/tasks/${task.id}/cancel`, { reason: "Private", driverNote: "Go home" });
  await expect(page.getByTestId("new-changes")).toHaveText(
    /^Changed by the dispatcherTask cancelled.*Go home[^A-Z]*$/,
  );
  await expect(page.getByTestId("earlier-changes")).toContainText("GD 900");
  await inspectScreen(page, "cancelled");
  await page.getByRole("button", { name: "Write to the dispatcher" }).click();
  await expect(page.getByRole("textbox")).toHaveValue(/^Task T-1001:/);
});

test("an unlikely weight asks, and after an undo the form holds the earlier figures, comment and photo", async ({
  page,
  dispatch,
}) => {
  const { task } = await openTask(page, dispatch, { at: "arrived_at_loading" });
  await openNextStatus(page, "Loaded");
  await expect(page.getByTestId("form-stop")).toHaveText(
    /Depot 1, Magazynowa 10You are 4\.\d km from this stop/,
  );
  await fillIn(page, { ...LOADED.typed, Weight: "20,5" });
  await addPhoto(page);
  await page.getByRole("button", { name: "Add a comment" }).click();
  await fillIn(page, { Comment: "One pallet is torn" });
  await page.getByTestId("send-status").click();
  await expect(page.getByTestId("unlikely-weight")).toContainText(/Is 20\.5 kg right\?.*20,000 kg/);
  await page.getByTestId("unlikely-weight-confirm").click();
  await expect(markOf(page, "loaded")).toHaveText("Sent");

  await page
    .getByTestId(/^report-loaded/)
    .getByRole("button", { name: "Ask to correct" })
    .click();
  await expect(page.getByRole("textbox")).toHaveValue(/please correct my “Loaded” report .*20\.5 kg/);
  await page.goBack();
  await inspectScreen(page, "history");

  const first = (await dispatch.task(task.id)).events.at(-1)!;
  await dispatch.correct(task.id, first.id, { undo: true, driverNote: "Check the weight" });
  await expect(page.getByTestId("new-changes")).toBeInViewport();
  await expect(page.getByTestId("task-progress")).toContainText("Undone");
  await inspectScreen(page, "undone");
  await openNextStatus(page, "Loaded");
  await expect(page.getByLabel("Weight")).toHaveValue("20.5");
  await inspectScreen(page, "form");
  await fillIn(page, { Weight: "20500" });
  await send(page);
  await expect(markOf(page, "loaded")).toHaveText("Sent");
  expect((await dispatch.task(task.id)).events.at(-1)).toMatchObject({
    weightKg: 20_500,
    comment: "One pallet is torn",
    photoIds: first.photoIds,
  });
});

test("an open form unblocks when the reading is mended, and closes when its stop is replaced", async ({
  page,
  dispatch,
}) => {
  const { task } = await openTask(page, dispatch, { at: "en_route_to_loading" });
  await openNextStatus(page, ARRIVED.label);
  await expect(page.getByTestId("status-confirm")).toContainText(/Odometer\s*WX 4821K/);
  await fillIn(page, { ...ARRIVED.typed, Odometer: "60" });
  await expect(page.getByTestId("field-odometerKm-error")).toContainText("150,000 km");
  await dispatch.post(`/dispatch/vehicles/${task.vehicleId}/odometer`, {
    odometerKm: 12,
    reason: "Replaced",
  });
  await expect(page.getByTestId("field-odometerKm-hint")).toContainText("48 km since the last reading");
  await inspectScreen(page, "arrival");

  const [load, unload] = pointsOf("load", "unload");
  await dispatch.editTask(task.id, { points: [{ ...load, address: "Dock 9, Gdynia", lat: 54.5 }, unload] });
  await expect(page.getByTestId("form-closed")).toContainText("Task changed by dispatcher");
  await page.getByRole("button", { name: "Back to the task" }).click();
  await openNextStatus(page, ARRIVED.label);
  await inspectScreen(page, "reuse");
  await page.getByTestId("reuse-action").click();
  await send(page);
  await expect(markOf(page, "arrived_at_loading")).toHaveText("Sent");
  expect((await dispatch.task(task.id)).events.at(-1)).toMatchObject({
    odometerKm: 60,
    stop: { address: "Dock 9, Gdynia" },
  });
});

test("a draft keeps the address it was typed at when its stop is moved, until it is discarded", async ({
  page,
  dispatch,
}) => {
  const { task } = await openTask(page, dispatch, { at: "en_route_to_loading" });
  const [load, unload] = task.points;
  await openNextStatus(page, ARRIVED.label);
  await fillIn(page, ARRIVED.typed);
  await page.goBack();
  await dispatch.editTask(task.id, { points: [{ ...load, address: "Dock 9, Gdynia", lat: 54.5 }, unload] });
  await expect(page.getByTestId("unsent-form")).toContainText(/Magazynowa 10\s+Odometer: 150040/);
  await inspectScreen(page, "moved");

  await openNextStatus(page, ARRIVED.label);
  await expect(page.getByLabel("Odometer", { exact: true })).toHaveValue("");
  await page.goBack();
  await page.getByRole("button", { name: "Discard the draft" }).click();
  await page.getByTestId("discard-draft-confirm").click();
  await expect(page.getByTestId("unsent-form")).toHaveCount(0);
});

test("a driver who takes a task over sees whose reports are whose, with their photos", async ({
  page,
  dispatch,
  driver,
}) => {
  const first = await TestDriver.signIn(dispatch.url, (await dispatch.issueDriver()).login);
  const task = await dispatch.assignTask(first.id);
  await first.reportUntil(task.id, "loaded");
  await dispatch.reassignTask(task.id, driver.id);

  await expect(page.getByTestId("task-changed")).toHaveText("Handover");
  const photo = page.waitForResponse(/\/photos\//);
  await page.getByTestId("task-card-T-1001").click();
  await expect(page.getByTestId("new-changes")).toContainText("You take this task over");
  await expect(page.getByTestId(/^report-loaded/)).toContainText("Reported by the previous driver");
  await expect(page.getByTestId("ask-to-correct")).toHaveCount(0);
  expect((await photo).status()).toBe(200);
});

for (const choice of ["send", "remove"])
  test(`a task given back offers to ${choice} its failed reports all at once`, async ({
    page,
    dispatch,
    network,
  }) => {
    const { driver, task } = await openTask(page, dispatch, { at: "accepted" });
    await network.goOffline();
    await report(page, { label: "En route to loading" });
    await report(page, ARRIVED);
    await dispatch.reassignTask(task.id, (await dispatch.issueDriver()).id);
    await network.goOnline();
    await expect(page.getByTestId("failed-banner").last()).toContainText("2 reports failed");
    await dispatch.reassignTask(task.id, driver.id);

    if (choice === "send") {
      await expect(page.getByTestId("refused-reports")).toBeVisible();
      await inspectScreen(page, "given-back");
      await page.getByTestId("send-all-again").click();
    } else {
      await page.getByTestId("remove-all").click();
      await page.getByTestId("dismiss-all-confirm").click();
    }
    await expect(page.getByTestId("task-progress")).toContainText("All sent");
    expect((await dispatch.task(task.id)).status).toBe(choice === "send" ? "arrived_at_loading" : "accepted");
  });

test("a rejected driver still sees the reports and the form that were not sent", async ({
  page,
  dispatch,
  network,
}) => {
  const { driver } = await openTask(page, dispatch, { at: "en_route_to_loading" });
  await network.goOffline();
  await report(page, ARRIVED);
  await openNextStatus(page, "Loaded");
  await fillIn(page, LOADED.typed);
  await addPhoto(page);
  await dispatch.setApproval(driver.id, "rejected", "Licence expired");
  await network.goOnline();

  await expect(page.getByTestId("kept-item")).toContainText(/Arrived at loading.*Pending.*150,040 km/s);
  await page.reload();
  await expect(page.getByTestId("unsent-form")).toContainText("AB-12/7");
  await expect(page.getByRole("button", { name: "Open photo 1" })).toBeVisible();
  await inspectScreen(page, "rejected");
});

test.describe("on a phone in Warsaw", () => {
  test.use({ timezoneId: "Europe/Warsaw" });

  test("a stop shows its notes, contact and own time, and both return points can be driven to", async ({
    page,
    dispatch,
  }) => {
    const [load, unload, first, second] = pointsOf("load", "unload", "return", "return");
    const details = {
      notes: "Ring twice at the gate",
      contactPhone: "+37052123456",
      timeZone: "Europe/Vilnius",
    };
    const points = [
      load,
      unload,
      { ...first, arriveTo: iso(Date.now() - 600_000) },
      { ...second, ...details, arriveTo: "2099-01-06T08:00:00+02:00" },
    ];
    await openTask(page, dispatch, { at: "returning", task: { points } });
    await expect(page.getByTestId("route-card")).not.toContainText("Next stop");
    await expect(page.getByTestId("stop-3")).not.toContainText("late");
    await expect(page.getByTestId("stop-4")).toContainText(/08:00 Vilnius time.*Ring twice/);
    await inspectScreen(page, "returns");

    await page.evaluate(() => (window.open = (url) => ((document.title = String(url)), null)));
    await page.getByRole("button", { name: "Navigate" }).nth(1).click();
    await expect(page).toHaveTitle(/destination=52\.300000%2C21\.300000/);
    await page.getByRole("button", { name: "Call +37052123456" }).scrollIntoViewIfNeeded();
    await inspectScreen(page, "stop");
  });
});
