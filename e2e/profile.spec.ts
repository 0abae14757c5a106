import type { Page } from "@playwright/test";
import { expect, inspectScreen, signIn, test } from "./support/fixtures";
import { openTask, report, reportsInFeed } from "./support/reporting";

const openProfile = (page: Page) => page.getByRole("tab", { name: "Profile" }).click();
const leaveTask = (page: Page) => page.getByRole("button", { name: "Back", exact: true }).click();

test("shows the driver and the vehicle, and leads to Incident history", async ({ page, dispatch }) => {
  const type = "Three-axle refrigerated semi-trailer with a tail lift";
  const fullName = "Konstantin Aleksandrovich Rozhdestvensky-Wolfeschlegelstein";
  const vehicleId = await dispatch.addVehicle({ type, capacityKg: 24_000 });
  await signIn(page, (await dispatch.issueDriver({ fullName, vehicleId })).login);
  await openProfile(page);

  for (const words of [fullName, "+48601234567", "PL-448120", "WX 4821K", type, "24,000 kg"])
    await expect(page.getByTestId("driver-account")).toContainText(words);
  await expect(page.getByTestId("sharing-state")).toHaveText("Off");
  await inspectScreen(page, "profile");
  await page.getByTestId("sign-out").scrollIntoViewIfNeeded();
  await inspectScreen(page, "profile-end");

  await page.getByRole("button", { name: "Incident history" }).click();
  await expect(page.getByTestId("no-incidents")).toBeVisible();
});

test("follows the dispatcher's change of name or truck while it is open", async ({
  page,
  dispatch,
  driver,
}) => {
  const profile = page.getByTestId("driver-account");
  await openProfile(page);
  await expect(profile).toContainText(driver.fullName);
  const vehicleId = await dispatch.addVehicle();
  await dispatch.put(`/dispatch/drivers/${driver.id}`, { ...driver, fullName: "Marek Kowal", vehicleId });
  await expect(profile).toContainText(/Marek Kowal.*WX 4821K/);
  await dispatch.put(`/dispatch/vehicles/${vehicleId}`, {
    plate: "WX 9000A",
    type: "Tipper",
    ownership: "own",
  });
  await expect(profile).toContainText("WX 9000A");
});

test("says that the dispatcher sees the position only once the server has taken one", async ({
  page,
  dispatch,
}) => {
  await openTask(page, dispatch);
  const failure = { status: 500, json: { code: "server_error", message: "The server failed." } };
  await page.route(/\/(pings|check-in)$/, (route) => route.fulfill(failure));
  await report(page, { label: "Task accepted" });
  await leaveTask(page);
  await openProfile(page);
  await expect(page.getByTestId("sharing-state")).toHaveText("Waiting");

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByTestId("sharing-state")).toHaveText("On");
});

test("signing out warns of what is unsent, and keeps it for the next sign-in", async ({
  page,
  dispatch,
  network,
}) => {
  const { driver } = await openTask(page, dispatch, { at: "accepted" });
  await leaveTask(page);
  await openProfile(page);
  await expect(page.getByTestId("sharing-state")).toHaveText("On");

  await network.goOffline();
  await expect(page.getByTestId("sharing-state")).toHaveText("Offline");
  await page.getByRole("tab", { name: "Tasks" }).click();
  await page.getByTestId("task-card-T-1001").click();
  await report(page, { label: "En route to loading" });
  await leaveTask(page);
  await openProfile(page);

  await page.getByTestId("sign-out").click();
  await expect(page.getByTestId("sign-out-question")).toContainText(
    "1 report has not reached the dispatcher.",
  );
  await inspectScreen(page, "warning");
  await page.getByRole("button", { name: "Sign out anyway" }).click();
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();

  await network.goOnline();
  await signIn(page, driver.login);
  await expect
    .poll(() => reportsInFeed(dispatch))
    .toMatchObject([{ status: "accepted" }, { status: "en_route_to_loading" }]);
});

test.describe("with location refused", () => {
  test.use({ permissions: [] });

  test("says that sharing is blocked during a task", async ({ page, dispatch }) => {
    await openTask(page, dispatch, { at: "accepted" });
    await leaveTask(page);
    await openProfile(page);
    await expect(page.getByTestId("sharing-state")).toHaveText("Blocked");
    await inspectScreen(page, "blocked");
  });
});
