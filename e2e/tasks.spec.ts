import { TestDriver } from "../apps/server/__tests__/support/driver";
import { iso, pointsOf } from "../apps/server/__tests__/support/samples";
import { expect, inspectScreen, signIn, test } from "./support/fixtures";
import { FIVE_STOPS, expectWholeTaskInFeed, openTask, report, wholeTask } from "./support/reporting";

const inMinutes = (minutes: number) => iso(Date.now() + minutes * 60_000);
const isTaskList = (url: URL) => url.pathname === "/check-in";

test("acceptance 2: task arrives", async ({ page, dispatch, driver }) => {
  await inspectScreen(page, "empty");
  await dispatch.assignTask(driver.id);

  await expect(page.getByTestId("notice")).toContainText("New task T-1001");
  const card = page.getByTestId("task-card-T-1001");
  for (const words of ["Assigned", "Depot 1, Magazynowa 10", "Deadline"])
    await expect(card).toContainText(words);
});

test("acceptance 3: status order", async ({ page, dispatch }) => {
  await openTask(page, dispatch, { at: "accepted" });

  const statusButtons = page.getByRole("button", {
    name: /accepted|en route|arrived|loaded|returning|completed/i,
  });
  await expect(statusButtons).toHaveText(["En route to loading"]);
  await expect(page.getByText("Step 2 of 8")).toBeVisible();
});

test("a task with two loads, two unloads and a return reaches the feed whole", async ({ page, dispatch }) => {
  const startedAt = Date.now();
  await openTask(page, dispatch, { task: FIVE_STOPS });
  for (const planned of wholeTask()) await report(page, planned);

  await expectWholeTaskInFeed(dispatch, startedAt, Date.now());
  await expect(page.getByTestId("task-notice")).toContainText("The dispatcher has every report.");
  await expect(page.getByTestId("next-status")).toHaveCount(0);
  await inspectScreen(page, "completed");

  await page.getByRole("button", { name: "Back to tasks" }).click();
  await expect(page.getByRole("heading", { name: "Recently ended" })).toBeVisible();
});

test("the list groups tasks, and a task shows its windows, route and figures", async ({ page, dispatch }) => {
  const windows = [inMinutes(-90), inMinutes(-20), inMinutes(25), inMinutes(300)];
  const points = pointsOf("load", "unload", "unload", "return").map((point, index) => ({
    ...point,
    arriveTo: windows[index],
  }));
  const { driver } = await openTask(page, dispatch, { at: "en_route_to_unloading", task: { points } });

  await expect(page.getByTestId("stop-1")).toContainText("Done");
  await expect(page.getByTestId("stop-2")).toContainText(/\d+ min late/);
  await expect(page.getByTestId("stop-3")).toContainText(/\d+ min left/);
  await expect(page.getByTestId("stop-4")).not.toContainText(/left|late/);
  await expect(page.getByTestId("route-card")).toContainText(/km in straight lines.*Next stop.*Depot 2/);
  await expect(page.getByTestId("own-position")).toBeVisible();
  await expect(page.getByTestId(/^report-loaded/)).toContainText("20,000 kg · Waybill AB-12/7");
  await inspectScreen(page, "detail");

  await page.getByRole("button", { name: /^Stop 4/ }).click();
  await page.evaluate(() => (window.open = (url) => ((document.title = String(url)), null)));
  await page.getByRole("button", { name: "Navigate" }).click();
  await expect(page).toHaveTitle(/destination=52\.300000%2C21\.300000/);
  await report(page, { label: "Arrived at unloading", typed: { Odometer: "150100", "Fuel level": "50" } });
  await expect(page.getByTestId("route-card")).toContainText(/You are at.*Depot 2/);

  await page.getByTestId("go-back").click();
  await dispatch.cancelTask((await dispatch.assignTask(driver.id, { number: "T-0999" })).id);
  await dispatch.assignTask(driver.id, { number: "T-1002" });
  await expect(page.getByTestId(/^task-card/)).toHaveText([
    /T-1001/,
    /T-1002.*Assigned/,
    /T-0999.*Cancelled/,
  ]);
  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Active", "Upcoming", "Recently ended"]);
  await inspectScreen(page, "list");
});

test("a list that is loading, has failed or is offline does not look empty", async ({
  page,
  dispatch,
  network,
}) => {
  const driver = await dispatch.issueDriver();
  await dispatch.assignTask(driver.id);
  let answer = () => {};
  const held = new Promise<void>((resolve) => (answer = resolve));
  await page.route(isTaskList, async (route) => {
    await held;
    await route.fulfill({ status: 500, json: { code: "internal", message: "The server had a problem." } });
  });

  await signIn(page, driver.login);
  await expect(page.getByText("Loading your tasks…")).toBeVisible();
  answer();
  await expect(page.getByText("Your tasks did not load")).toBeVisible();
  await inspectScreen(page, "failed");

  await network.goOffline();
  await page.unroute(isTaskList);
  await expect(page.getByText("They load when the connection returns.")).toBeVisible();
  await inspectScreen(page, "offline");

  await network.goOnline();
  await expect(page.getByTestId("task-card-T-1001")).toBeVisible();
});

test("the refresh button fetches a change that no push announced", async ({ page, dispatch }) => {
  await page.routeWebSocket(/\/ws\b/, () => {});
  const { driver } = await openTask(page, dispatch);
  await page.getByTestId("go-back").click();
  await dispatch.assignTask(driver.id, { number: "T-1002" });

  await page.getByRole("button", { name: "Refresh the tasks" }).click();
  await expect(page.getByTestId("task-card-T-1002")).toBeVisible();
});

test("a driver who is not approved sees the waiting message on Tasks", async ({ page, server }) => {
  await signIn(page, (await TestDriver.register(server.url)).login);
  await expect(page.getByTestId("approval-pending")).toBeVisible();
  await page.goto("/app/tasks");

  await expect(page.getByTestId("tasks")).toContainText("Awaiting approval");
  await inspectScreen(page, "waiting");
});

test("very long text stays inside a small phone", async ({ page, dispatch }) => {
  const address =
    "Großmarkthalle Süd, Tor 14, Rampe 3b, Donaudampfschifffahrtsgesellschaftsstraße 112, 93055 Regensburg";
  const task = {
    number: "TRANSPORT-2027-000104277-HAMBURG-NORD",
    cargoDescription: "Hot-rolled steel coils, oiled, eye to side, on wooden cradles. ".repeat(4),
    points: pointsOf("load", "unload").map((point) => ({
      ...point,
      address,
      arriveFrom: inMinutes(-4000),
      arriveTo: inMinutes(-2000),
    })),
  };
  const overflowing = () =>
    page
      .locator("[dir=auto]")
      .evaluateAll((texts) =>
        texts
          .filter((node) => node.getBoundingClientRect().right > innerWidth)
          .map((node) => node.textContent),
      );

  await openTask(page, dispatch, { at: "en_route_to_loading", task });
  await inspectScreen(page, "long-detail");
  await page.getByTestId("next-status").click();
  await inspectScreen(page, "long-form");
  // The list and the task are still laid out under the form.
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(overflowing).toEqual([]);
});

test("a window is late by the true time, also on a phone whose clock is an hour slow", async ({
  page,
  dispatch,
}) => {
  await page.clock.install({ time: Date.now() - 3_600_000 });
  const points = pointsOf("load", "unload").map((point) => ({ ...point, arriveTo: inMinutes(-10) }));
  await openTask(page, dispatch, { task: { points } });
  await expect(page.getByTestId("stop-1")).toContainText(/1\d min late/);
});
