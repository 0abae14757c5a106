import { START_POSITION, expect, inspectScreen, test } from "./support/fixtures";
import { markOf, openNextStatus, openTask, report, reportsInFeed, send } from "./support/reporting";

const METRES_PER_DEGREE = 111_195;
const northBy = (metres: number) => ({
  ...START_POSITION,
  latitude: START_POSITION.latitude + metres / METRES_PER_DEGREE,
});

test("acceptance 7: location sharing", async ({ page, context, dispatch }) => {
  const { task } = await openTask(page, dispatch, { at: "unloaded" });
  const lastLatitude = async (taskId: string) => (await dispatch.track(taskId)).at(-1)?.lat;
  await expect.poll(() => lastLatitude(task.id)).toBeCloseTo(START_POSITION.latitude, 5);

  await context.setGeolocation(northBy(300));
  await expect.poll(() => lastLatitude(task.id)).toBeCloseTo(northBy(300).latitude, 5);

  await report(page, { label: "Completed" });
  await expect(markOf(page, "completed")).toHaveText("Sent");
  const pingedTasks: string[] = [];
  page.on("request", (request) => {
    if (request.url().endsWith("/pings")) pingedTasks.push([request.postDataJSON()].flat()[0].taskId);
  });
  await context.setGeolocation(northBy(900));

  // The next task's first ping shows that the phone has had the new position, and sent all it holds.
  const next = await dispatch.assignTask(task.driverId, { number: "T-1002" });
  await page.getByRole("button", { name: "Back to tasks" }).click();
  await page.getByTestId("task-card-T-1002").click();
  await report(page, { label: "Task accepted" });
  await expect.poll(() => lastLatitude(next.id)).toBeCloseTo(northBy(900).latitude, 5);
  expect(pingedTasks).not.toContain(task.id);
  expect(await lastLatitude(task.id)).toBeCloseTo(northBy(300).latitude, 5);
});

test.describe("without location permission", () => {
  test.use({ permissions: [] });

  test("the prompt is explained first, and declining it still sends the status", async ({
    page,
    context,
    dispatch,
  }) => {
    // An empty list denies, and only clearing it leaves the browser unasked.
    await context.clearPermissions();
    const { task } = await openTask(page, dispatch);
    await openNextStatus(page, "Task accepted");
    await expect(page.getByTestId("location-primer")).toContainText("from Task accepted until Completed");
    await inspectScreen(page, "primer");
    await page.getByRole("button", { name: "Not now" }).click();
    await expect(page.getByTestId("position-line")).toContainText("without coordinates");
    await inspectScreen(page, "accept");
    await send(page);

    const banner = page.getByTestId("task-detail").getByTestId("location-banner");
    await expect(banner).toContainText("The dispatcher cannot see your position.");
    await expect(markOf(page, "accepted")).toHaveText("Sent");
    expect(await reportsInFeed(dispatch)).toMatchObject([{ lat: null, lng: null }]);
    expect(await dispatch.track(task.id)).toEqual([]);
    await inspectScreen(page, "banner");

    await banner.getByRole("button").click();
    await context.grantPermissions(["geolocation"]);
    await page.getByTestId("location-primer-confirm").click();
    await expect(banner).toHaveCount(0);
    await expect.poll(() => dispatch.track(task.id)).not.toEqual([]);
  });

  test("once it is denied, the banner says where to allow it", async ({ page, context, dispatch }) => {
    await openTask(page, dispatch, { at: "accepted" });

    const banner = page.getByTestId("task-detail").getByTestId("location-banner");
    await expect(banner).toContainText("browser settings");
    await context.grantPermissions(["geolocation"]);
    await banner.getByRole("button", { name: "Check again" }).click();
    await expect(banner).toHaveCount(0);
  });
});
