// What a driver does on a phone, in a few words.
import { type Figures, type ReportStatus, fieldsFor } from "@haulpost/core";
import type { TestServer } from "../../../../apps/server/__tests__/support";
import type { StatusInput } from "../../src";
import { ManualClock } from "./clock";
import { Phone, type PhoneOptions } from "./phone";

const FIGURES: Figures = { odometerKm: 150_000, fuelLevelPct: 60, weightKg: 20_000, waybillNo: "AB-12/7" };

/** A filled-in form for the task's next step, with a photo where it needs one. */
export async function nextStatusInput(
  phone: Phone,
  taskId: string,
  changes: Figures = {},
): Promise<StatusInput> {
  const step = phone.task(taskId).nextStep;
  if (!step) throw new Error("The task has no next step.");
  const fields: readonly string[] = fieldsFor(step.status);
  const figures = Object.fromEntries(
    Object.entries({ ...FIGURES, ...changes }).filter(([field]) => fields.includes(field)),
  );
  return { taskId, step, figures, photos: fields.includes("photoIds") ? [await phone.takePhoto()] : [] };
}

/** Reports the next step, waits until the phone is quiet, and gives the report's id. */
export async function reportNext(phone: Phone, taskId: string, changes: Figures = {}): Promise<string> {
  const id = await phone.client.outbox.reportStatus(await nextStatusInput(phone, taskId, changes));
  await phone.settle();
  return id;
}

/** Reports step after step, up to and including this status. Gives that last report's id. */
export async function reportUntil(
  phone: Phone,
  taskId: string,
  status: ReportStatus,
  changes: Figures = {},
): Promise<string> {
  const isLast = phone.task(taskId).nextStep?.status === status;
  const id = await reportNext(phone, taskId, changes);
  return isLast ? id : reportUntil(phone, taskId, status, changes);
}

/** Hands over `count` fixes a minute apart, each due as a ping, in one delivery at the end of that time. */
export async function driveFor(phone: Phone, count: number) {
  const fixes = Array.from({ length: count }, (_, index) => {
    phone.clock.sleep(60_000);
    return phone.fix({
      lat: 52.123_456 + (index % 16) / 1013,
      lng: 21.654_321,
      accuracyM: 12.5,
      speedKmh: 78.4,
    });
  });
  await phone.client.handleFixes(fixes);
  await phone.settle();
}

/** A new driver, signed in on a new phone. Time that passes on it passes on the server too. */
export async function signedInPhone({ url, dispatch, clock }: TestServer, options?: PhoneOptions) {
  const user = await dispatch.issueDriver();
  const phone = await new Phone(url, {
    clock: new ManualClock(clock?.now(), clock?.advance),
    ...options,
  }).launch();
  await phone.signIn(user.login);
  return { phone, user, dispatch };
}

/** The same, with a task that the phone has fetched. */
export async function phoneOnTask(server: TestServer, taskChanges: object = {}, options?: PhoneOptions) {
  const { phone, user, dispatch } = await signedInPhone(server, options);
  const { id: taskId } = await dispatch.assignTask(user.id, taskChanges);
  await phone.client.refresh();
  await phone.settle();
  return { phone, user, dispatch, taskId };
}
