import type { Page } from "@playwright/test";
import type { TestDispatcher } from "../apps/server/__tests__/support/dispatcher";
import { TestDriver } from "../apps/server/__tests__/support/driver";
import { START_POSITION, expect, inspectScreen, signIn, test } from "./support/fixtures";
import { holdFixes } from "./support/position";
import { addPhoto, openTask } from "./support/reporting";

const COMMENT = "Hit by a van at the lights. Nobody is hurt, but the left mirror is gone.";
const SMALL_PHONE = { width: 320, height: 568 };

async function startWithActiveTask(page: Page, dispatch: TestDispatcher) {
  const { task } = await openTask(page, dispatch, { at: "accepted" });
  await page.getByRole("button", { name: "Back", exact: true }).click();
  return task;
}

const openForm = (page: Page) => page.getByRole("button", { name: "Report an incident" }).click();
const send = (page: Page) => page.getByRole("button", { name: "Send the incident" }).click();
const incidentsInFeed = async (dispatch: TestDispatcher) =>
  (await dispatch.feed("incident.reported")).map(({ data }) => data);

async function describeAccident(page: Page) {
  await openForm(page);
  await page.getByRole("radio", { name: "Accident" }).click();
  await page.getByLabel("Comment").fill(COMMENT);
  await addPhoto(page);
  await expect(page.getByTestId("position-line")).toContainText("Position found");
}

test("acceptance 9: incident report", async ({ page, dispatch }) => {
  const task = await startWithActiveTask(page, dispatch);
  await describeAccident(page);
  await inspectScreen(page, "form");
  await send(page);

  const incident = page.getByTestId("incident");
  await expect(incident.getByTestId("sync-mark")).toHaveText("Sent");
  for (const words of ["Accident", "Task T-1001", "52.04000, 21.02000", COMMENT])
    await expect(incident).toContainText(words);
  await inspectScreen(page, "sent");
  const { latitude: lat, longitude: lng } = START_POSITION;
  expect(await incidentsInFeed(dispatch)).toMatchObject([
    { type: "accident", comment: COMMENT, taskId: task.id, lat, lng, photoIds: [expect.any(String)] },
  ]);

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await openForm(page);
  await expect(page.getByLabel("Comment")).toHaveValue("");
});

test("what is typed and photographed survives leaving the form, and a restart", async ({
  page,
  dispatch,
}) => {
  await startWithActiveTask(page, dispatch);
  await describeAccident(page);
  await page.getByRole("radio", { name: "No task" }).click();
  await page.getByRole("button", { name: "Incident history" }).click();
  await expect(page.getByTestId("no-incidents")).toBeVisible();
  await inspectScreen(page, "empty");

  await page.goto("/app/");
  await openForm(page);
  await expect(page.getByLabel("Comment")).toHaveValue(COMMENT);
  await send(page);
  await expect
    .poll(() => incidentsInFeed(dispatch))
    .toMatchObject([{ type: "accident", taskId: null, photoIds: [expect.any(String)] }]);
});

test("an unsent incident says so, and one whose task was cancelled goes without it", async ({
  page,
  dispatch,
  network,
}) => {
  const task = await startWithActiveTask(page, dispatch);
  await network.goOffline();
  await describeAccident(page);
  await send(page);
  const incident = page.getByTestId("incident");
  await expect(incident).toContainText("The dispatcher does not have this yet.");
  await inspectScreen(page, "unsent");

  await dispatch.cancelTask(task.id);
  await network.goOnline();
  await expect(incident).toContainText("Task changed by dispatcher");
  await inspectScreen(page, "failed");

  await page.getByRole("button", { name: "Send without the task" }).click();
  await expect(incident.getByTestId("sync-mark")).toHaveText("Sent");
  expect(await incidentsInFeed(dispatch)).toMatchObject([
    { taskId: null, comment: COMMENT, photoIds: [expect.any(String)] },
  ]);
});

async function startWithTwoTasks(page: Page, dispatch: TestDispatcher) {
  const driver = await TestDriver.signIn(dispatch.url, (await dispatch.issueDriver()).login);
  const first = await dispatch.assignTask(driver.id);
  const second = await dispatch.assignTask(driver.id, { number: "T-1002" });
  for (const { id } of [first, second]) await driver.reportNext(id);
  await signIn(page, driver.login);
  await expect(page.getByTestId("task-card-T-1002")).toBeVisible();
  await openForm(page);
  await page.getByRole("radio", { name: "Accident" }).click();
  await page.getByRole("radio", { name: "T-1001" }).click();
  return { first, second };
}

test("a draft whose task was reassigned goes with the present task, and can be discarded", async ({
  page,
  dispatch,
}) => {
  const { first, second } = await startWithTwoTasks(page, dispatch);
  await page.getByLabel("Comment").fill(COMMENT);
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await dispatch.put(`/dispatch/tasks/${first.id}`, {
    ...first,
    driverId: (await dispatch.issueDriver()).id,
  });
  await page.getByTestId("dismiss-notice").click();

  await openForm(page);
  await expect(page.getByRole("radio", { name: "T-1002" })).toBeChecked();
  await expect(page.getByText("Task T-1002", { exact: true })).toBeInViewport();
  await page.getByRole("button", { name: "Discard the draft" }).click();
  await page.getByTestId("discard-draft-confirm").click();
  await expect(page.getByLabel("Comment")).toHaveValue("");
  await page.getByRole("radio", { name: "Accident" }).click();
  await send(page);
  await expect.poll(() => incidentsInFeed(dispatch)).toMatchObject([{ taskId: second.id, comment: "" }]);
});

test("when the chosen task is cancelled under the form, the incident goes on no other", async ({
  page,
  dispatch,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  const { first } = await startWithTwoTasks(page, dispatch);
  await page.getByText("What happened?").scrollIntoViewIfNeeded();
  await dispatch.cancelTask(first.id);
  await expect(page.getByRole("radio", { name: "No task" })).toBeChecked();
  await page.getByTestId("dismiss-notice").click();
  await expect(page.getByTestId("task-withdrawn")).toBeInViewport();
  await inspectScreen(page, "withdrawn");
  await send(page);
  await expect.poll(() => incidentsInFeed(dispatch)).toMatchObject([{ taskId: null }]);
});

test("the form says how old its position is until a new fix comes, however late", async ({
  page,
  context,
  dispatch,
  driver,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  const line = page.getByTestId("position-line");
  await openForm(page);
  await expect(line).toContainText("Position found");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(line).toHaveCount(0);
  const releaseFixes = await holdFixes(page);
  const latitude = START_POSITION.latitude + 0.0153;
  await context.setGeolocation({ ...START_POSITION, latitude });

  await openForm(page);
  await page.getByRole("radio", { name: "Delay" }).click();
  await expect(line).toContainText(/Finding your position.* \d+ s ago/);
  await expect(line).toBeInViewport({ ratio: 1 });
  await releaseFixes();
  await expect(line).toContainText("Position found");
  await send(page);
  await expect.poll(() => incidentsInFeed(dispatch)).toMatchObject([{ driverId: driver.id, lat: latitude }]);
});

test.describe("with no location", () => {
  test.use({ permissions: [] });

  test("an incident needs only its type", async ({ page, dispatch, driver }) => {
    await openForm(page);
    await send(page);
    await expect(page.getByTestId("incident-type-error")).toHaveText("Choose what happened.");
    await inspectScreen(page, "type-missing");

    await page.getByRole("radio", { name: "Delay" }).click();
    await send(page);
    await expect(page.getByTestId("incident")).toContainText("No position");
    await expect
      .poll(() => incidentsInFeed(dispatch))
      .toMatchObject([{ driverId: driver.id, type: "delay", lat: null }]);
  });
});

test("a history that did not load is not taken for an empty one", async ({ page, dispatch }) => {
  await signIn(page, (await dispatch.issueDriver()).login);
  await page.route("/incidents*", (route) => route.abort());
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Incident history" }).click();
  await expect(page.getByTestId("history-problem")).toBeVisible();
  await inspectScreen(page, "history-failed");

  await page.unroute("/incidents*");
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("No incidents")).toBeVisible();
});
