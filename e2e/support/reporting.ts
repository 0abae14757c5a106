// What a driver does on the task screens, and what the dispatcher should then hold.
import type { DispatchTask, ReportStatus, User } from "@haulpost/core";
import { type Page, expect } from "@playwright/test";
import type { TestDispatcher } from "../../apps/server/__tests__/support/dispatcher";
import { TestDriver } from "../../apps/server/__tests__/support/driver";
import { makeJpeg, pointsOf } from "../../apps/server/__tests__/support/samples";
import { START_POSITION, signIn } from "./fixtures";

export const LAST_ODOMETER_KM = 150_000;

interface Start {
  /** The task has been reported up to this status. */
  at?: ReportStatus;
  task?: object;
}

/** Signs in a driver who has one task, and opens it. */
export async function openTask(
  page: Page,
  dispatch: TestDispatcher,
  start: Start = {},
): Promise<{ driver: User; task: DispatchTask }> {
  const vehicleId = await dispatch.addVehicle({ odometerKm: LAST_ODOMETER_KM });
  const driver = await dispatch.issueDriver({ vehicleId });
  const task = await dispatch.assignTask(driver.id, start.task);
  if (start.at) await (await TestDriver.signIn(dispatch.url, driver.login)).reportUntil(task.id, start.at);
  await signIn(page, driver.login);
  await page.getByTestId(`task-card-${task.number}`).click();
  await expect(page.getByTestId("task-detail")).toBeVisible();
  return { driver, task };
}

/** Adds a file, or else a plain picture, through the chooser that stands for the camera in a browser. */
export async function addPhoto(page: Page, file?: string): Promise<void> {
  const before = await page.getByTestId("remove-photo").count();
  const chooser = page.waitForEvent("filechooser");
  await page.getByTestId("add-photo").click();
  await (
    await chooser
  ).setFiles(file ?? { name: "cargo.jpg", mimeType: "image/jpeg", buffer: await makeJpeg(400, 300) });
  await expect(page.getByTestId("remove-photo")).toHaveCount(before + 1);
}

export async function openNextStatus(page: Page, label: string): Promise<void> {
  await expect(page.getByTestId("next-status")).toHaveText(label);
  await page.getByTestId("next-status").click();
  await expect(page.getByTestId("status-confirm")).toBeVisible();
}

/** Types each value into the field of that label. */
export async function fillIn(page: Page, typed: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(typed))
    await page.getByLabel(label, { exact: true }).fill(value);
}

export async function send(page: Page): Promise<void> {
  await page.getByTestId("send-status").click();
  await expect(page.getByTestId("status-confirm")).toHaveCount(0);
}

export interface PlannedReport {
  label: string;
  typed?: Record<string, string>;
  /** Files, or `undefined` for a plain picture. */
  photos?: (string | undefined)[];
}

export async function report(page: Page, { label, typed = {}, photos = [] }: PlannedReport): Promise<void> {
  await openNextStatus(page, label);
  await fillIn(page, typed);
  for (const file of photos) await addPhoto(page, file);
  await expect(page.getByTestId("position-line")).not.toContainText("Finding");
  await send(page);
}

/** The mark on the latest report of this status in the open task's history. */
export const markOf = (page: Page, status: ReportStatus) =>
  page
    .getByTestId(new RegExp(`^report-${status}(@|$)`))
    .first()
    .getByTestId("sync-mark");

export const reportsInFeed = async (dispatch: TestDispatcher) =>
  (await dispatch.feed("status.reported")).map(({ data }) => data);

export const FIVE_STOPS = { points: pointsOf("load", "load", "unload", "unload", "return") };

const plain = (label: string, status: ReportStatus) => ({ label, received: { status, photoIds: [] } });

const arrival = (
  label: string,
  status: ReportStatus,
  typedKm: string,
  odometerKm: number,
  fuelLevelPct: number,
) => ({
  label,
  typed: { Odometer: typedKm, "Fuel level": `${fuelLevelPct}%` },
  received: { status, odometerKm, fuelLevelPct, photoIds: [] },
});

/** Every report of a task with `FIVE_STOPS`, typed as people type, with what the dispatcher receives for it. */
export function wholeTask(files: string[] = []): (PlannedReport & { received: object })[] {
  const unused = [...files];
  const handover = (label: string, typedKg: string, weightKg: number, waybillNo: string, photoCount = 1) => ({
    label,
    typed: { Weight: typedKg, "Waybill number": waybillNo },
    photos: Array.from({ length: photoCount }, () => unused.shift()),
    received: {
      status: label.toLowerCase(),
      weightKg,
      waybillNo,
      photoIds: Array.from({ length: photoCount }, () => expect.any(String)),
    },
  });
  return [
    plain("Task accepted", "accepted"),
    plain("En route to loading", "en_route_to_loading"),
    arrival("Arrived at loading", "arrived_at_loading", "150 040", 150_040, 90),
    handover("Loaded", "12,000", 12_000, "AB-12/7", 2),
    arrival("Arrived at loading", "arrived_at_loading", "150,075", 150_075, 85),
    handover("Loaded", "8 000,5", 8000.5, "ТТН-0042/7"),
    plain("En route to unloading", "en_route_to_unloading"),
    arrival("Arrived at unloading", "arrived_at_unloading", "150.310", 150_310, 55),
    handover("Unloaded", "12000 kg", 12_000, "AB-12/7"),
    arrival("Arrived at unloading", "arrived_at_unloading", "150310", 150_310, 0),
    handover("Unloaded", "8000.5", 8000.5, "ТТН-0042/7"),
    plain("Returning", "returning"),
    plain("Completed", "completed"),
  ];
}

/** Checks that the feed holds the whole task once, in order, placed, and dated between the two times. */
export async function expectWholeTaskInFeed(
  dispatch: TestDispatcher,
  from: number,
  to: number,
): Promise<void> {
  const planned = wholeTask();
  await expect.poll(async () => (await reportsInFeed(dispatch)).length).toBe(planned.length);
  const reports = await reportsInFeed(dispatch);
  const position = { lat: START_POSITION.latitude, lng: START_POSITION.longitude };
  expect(reports).toMatchObject(planned.map(({ received }) => ({ ...received, ...position })));
  const times = [from, ...reports.map(({ at }) => Date.parse(at)), to];
  expect(times).toEqual([...times].sort((a, b) => a - b));
  for (const photoId of reports.flatMap(({ photoIds }) => photoIds))
    expect((await dispatch.get(`/dispatch/photos/${photoId}`)).status).toBe(200);
}
