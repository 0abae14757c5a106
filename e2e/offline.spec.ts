import { expect, inspectScreen, signIn, test } from "./support/fixtures";
import {
  FIVE_STOPS,
  addPhoto,
  expectWholeTaskInFeed,
  fillIn,
  markOf,
  openTask,
  report,
  reportsInFeed,
  send,
  wholeTask,
} from "./support/reporting";

const EN_ROUTE = { label: "En route to loading" };
const ARRIVED = { label: "Arrived at loading", typed: { Odometer: "150,200", "Fuel level": "60" } };
const LOADED = {
  label: "Loaded",
  typed: { Weight: "20,000", "Waybill number": "AB-12/7" },
  photos: [undefined],
};

test("acceptance 6: offline queue", async ({ page, dispatch, network }) => {
  await openTask(page, dispatch, { at: "accepted" });
  await network.goOffline();
  const before = Date.now();
  await report(page, EN_ROUTE);
  const after = Date.now();

  await expect(markOf(page, "en_route_to_loading")).toHaveText("Pending");
  await expect(page.getByTestId("task-detail").getByTestId("queue-banner")).toContainText(
    "Offline. 1 report is saved",
  );
  await inspectScreen(page, "pending");
  expect(await reportsInFeed(dispatch)).toHaveLength(1);

  await network.goOnline();
  await expect(markOf(page, "en_route_to_loading")).toHaveText("Sent");
  await expect(page.getByTestId("queue-banner")).toHaveCount(0);
  const [, { status, at }] = await reportsInFeed(dispatch);
  expect(status).toBe("en_route_to_loading");
  expect(Date.parse(at)).toBeGreaterThanOrEqual(before);
  expect(Date.parse(at)).toBeLessThanOrEqual(after);
});

test("a whole task worked offline, across restarts, reaches the feed whole", async ({
  page,
  dispatch,
  network,
}) => {
  const startedAt = Date.now();
  await openTask(page, dispatch, { task: FIVE_STOPS });
  await network.goOffline();
  for (const [index, planned] of wholeTask().entries()) {
    await report(page, planned);
    if (index % 4 === 3) await page.reload();
  }
  const finishedAt = Date.now();

  await page.getByRole("button", { name: "13 reports are saved" }).click();
  await expect(page.getByTestId("queued-item")).toHaveCount(13);
  await expect(page.getByTestId("next-retry")).toContainText("Sends when the connection returns");
  await inspectScreen(page, "outbox");
  expect(await dispatch.feed("status.reported")).toEqual([]);

  await network.goOnline();
  await expect(page.getByText("Nothing is waiting")).toBeVisible();
  await expectWholeTaskInFeed(dispatch, startedAt, finishedAt);
});

test("the outbox shows an upload under way, and Send now does not wait for the retry", async ({
  page,
  dispatch,
}) => {
  await page.clock.install();
  await openTask(page, dispatch, { at: "arrived_at_loading" });
  await page.route("**/photos", (route) =>
    route.fulfill({ status: 503, json: { code: "busy", message: "Busy." } }),
  );
  await report(page, LOADED);
  await page.getByRole("button", { name: "See what is waiting" }).click();
  await expect(page.getByTestId("next-retry")).toContainText(/Next try in 0:[12]\d/);
  await page.clock.setFixedTime(Date.now());

  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/photos", (route) => held.then(() => route.continue()));
  await page.getByTestId("send-now").click();
  await expect(page.getByRole("progressbar", { name: "Uploading photo 1 of 1" })).toBeVisible();
  await inspectScreen(page, "uploading");
  release();
  await expect(page.getByText("Nothing is waiting")).toBeVisible();
});

test("reports for a cancelled task fail with their data whole", async ({ page, dispatch, network }) => {
  const { task } = await openTask(page, dispatch, { at: "arrived_at_loading" });
  await network.goOffline();
  await report(page, LOADED);
  await dispatch.cancelTask(task.id);
  await network.goOnline();

  await expect(markOf(page, "loaded")).toHaveText("Failed");
  await expect(page.getByTestId("task-notice")).toContainText("Task changed by dispatcher");
  await page.reload();
  await inspectScreen(page, "cancelled");
  await page.getByRole("button", { name: "1 report failed" }).click();
  const item = page.getByTestId("queued-item");
  await expect(item).toContainText(/20,000 kg · Waybill AB-12\/7.*Task changed by dispatcher/s);
  await expect(item.getByTestId("photo-tile")).toHaveCount(1);
  await inspectScreen(page, "failed");
  expect(await dispatch.feed("report.refused")).toHaveLength(1);

  await item.getByRole("button", { name: "Write to the dispatcher" }).click();
  await expect(page.getByTestId("composer-input")).toHaveValue(/Loaded · T-1001.*20,000 kg/);
  await page.goBack();
  await item.getByRole("button", { name: "Remove from this phone" }).click();
  await page.getByTestId("dismiss-confirm").click();
  await expect(page.getByText("Nothing is waiting")).toBeVisible();
});

test("a refused figure is corrected and keeps its time, and later reports follow", async ({
  page,
  dispatch,
  network,
}) => {
  const { driver } = await openTask(page, dispatch, { at: "en_route_to_loading" });
  await network.goOffline();
  await report(page, ARRIVED);
  const reportedBy = Date.now();
  await report(page, LOADED);
  await dispatch.put(`/dispatch/vehicles/${driver.vehicleId}`, { ...driver.vehicle, odometerKm: 150_500 });
  await network.goOnline();

  await page.getByRole("button", { name: "1 report failed" }).click();
  await expect(page.getByTestId("queued-item")).toHaveText([/150,500 km/, /Waits until you correct/]);
  await inspectScreen(page, "refused");
  await page.getByRole("button", { name: "Correct and resend" }).click();
  await expect(page.getByLabel("Fuel level")).toHaveValue("60");
  await inspectScreen(page, "correcting");
  await fillIn(page, { Odometer: "150,600" });
  await send(page);

  await expect(page.getByText("Nothing is waiting")).toBeVisible();
  const reports = (await reportsInFeed(dispatch)).slice(2);
  expect(reports).toMatchObject([{ odometerKm: 150_600, fuelLevelPct: 60 }, { status: "loaded" }]);
  expect(Date.parse(reports[0].at)).toBeLessThanOrEqual(reportedBy);
});

test("a photo lost from the phone is taken again", async ({ page, dispatch, network }) => {
  await openTask(page, dispatch, { at: "arrived_at_loading" });
  await network.goOffline();
  await report(page, LOADED);
  await page.evaluate(() => void indexedDB.deleteDatabase("haulpost-photos"));
  await page.reload();
  await network.goOnline();

  await page.getByRole("button", { name: "Retake the photo" }).click();
  await addPhoto(page);
  await send(page);
  await expect(markOf(page, "loaded")).toHaveText("Sent");
  expect((await reportsInFeed(dispatch)).at(-1)).toMatchObject({
    weightKg: 20_000,
    photoIds: [expect.any(String)],
  });
});

test("after an undo the missing step is reported, and the waiting report follows", async ({
  page,
  dispatch,
  network,
}) => {
  const { task } = await openTask(page, dispatch, { at: "en_route_to_loading" });
  await network.goOffline();
  await report(page, ARRIVED);
  await dispatch.correct(task.id, (await reportsInFeed(dispatch)).at(-1).id, { undo: true });
  await network.goOnline();

  await expect(page.getByTestId("task-notice")).toContainText("Report “En route to loading”");
  await inspectScreen(page, "undone");
  await report(page, EN_ROUTE);
  await expect(markOf(page, "arrived_at_loading")).toHaveText("Sent");
  await expect(page.getByTestId("next-status")).toHaveText("Loaded");
});

test("the dispatcher's correction shows in the history", async ({ page, dispatch }) => {
  const { task } = await openTask(page, dispatch, { at: "loaded" });
  await dispatch.correct(task.id, (await reportsInFeed(dispatch)).at(-1).id, { weightKg: 19_500 });

  await expect(page.getByTestId(/^report-loaded/)).toContainText(/19,500 kg.*Corrected by the dispatcher/s);
});

test("an ended session returns to Sign in and keeps the queue", async ({ page, dispatch, network }) => {
  const { driver } = await openTask(page, dispatch, { at: "accepted" });
  await network.goOffline();
  await report(page, EN_ROUTE);
  await dispatch.resetPassword(driver, "new-password-7");
  await network.goOnline();

  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  expect(await reportsInFeed(dispatch)).toHaveLength(1);
  await signIn(page, driver.login, "new-password-7");
  await expect(page.getByTestId("task-card-T-1001")).toContainText(/En route to loading.*Sent/);
  expect(await reportsInFeed(dispatch)).toHaveLength(2);
});

test("a damaged record is shown, not taken for an empty queue", async ({ page, dispatch, network }) => {
  await openTask(page, dispatch, { at: "accepted" });
  await network.goOffline();
  await report(page, EN_ROUTE);
  await page.evaluate(() => {
    for (const [key, value] of Object.entries(localStorage))
      if (value.includes('"en_route_to_loading"')) localStorage.setItem(key, value.slice(0, 40));
  });
  await page.reload();

  await page.getByRole("button", { name: "1 report failed" }).click();
  await expect(page.getByTestId("unreadable-item")).toContainText("A report can’t be read");
  await inspectScreen(page, "unreadable");
});
