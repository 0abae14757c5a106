import { stepKey } from "@haulpost/core";
import { serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { type FormRef, draftOf } from "../src";
import { type Phone, nextStatusInput, phoneOnTask, reportUntil } from "./support";

const suite = serverForSuite();
const INCIDENT: FormRef = { kind: "incident" };
const draftsOf = (phone: Phone) => phone.client.drafts.store.getState();

async function onLoadedForm() {
  const { phone, taskId } = await phoneOnTask(suite.server);
  await reportUntil(phone, taskId, "arrived_at_loading");
  const input = await nextStatusInput(phone, taskId);
  const form: FormRef = { kind: "status", taskId, stepKey: stepKey(input.step) };
  await phone.client.drafts.addPhoto(form, input.photos![0]!);
  return { phone, form, input };
}

test("a form killed behind the camera comes back with its text and photos", async () => {
  const { phone, form, input } = await onLoadedForm();
  void phone.client.drafts.edit(form, { typed: { weightKg: "20,0" } });
  void phone.client.drafts.edit(form, { typed: { waybillNo: "AB" } });
  await phone.client.drafts.cameraOpened(form);
  expect(draftsOf(phone).interrupted).toEqual(form);

  await phone.launch();
  expect(draftsOf(phone).interrupted).toEqual(form);
  expect(draftOf(draftsOf(phone), form)).toMatchObject({
    typed: { weightKg: "20,0", waybillNo: "AB" },
    photos: input.photos,
  });
  await phone.client.drafts.cameraClosed();
  expect(draftsOf(await phone.launch()).interrupted).toBeNull();
});

test.each([
  ["sending clears the draft", Infinity],
  ["so does the next launch, when a kill came in between", 1],
])("%s, and the photo stays with the report", async (_, writesUntilKill) => {
  const { phone, input } = await onLoadedForm();
  phone.goOffline();
  phone.writesUntilKill = writesUntilKill;
  void phone.client.outbox.reportStatus(input);
  await phone.settle();
  if (!phone.isRunning) await phone.launch();
  expect(draftsOf(phone).drafts).toEqual({});
  expect(await phone.photoFiles.listIds()).toEqual(phone.outbox.items[0]?.report.photoIds);
});

test("removing a photo or discarding the draft deletes the files", async () => {
  const { phone } = await phoneOnTask(suite.server);
  const [first, second] = [await phone.takePhoto(), await phone.takePhoto()];
  await phone.client.drafts.addPhoto(INCIDENT, first);
  await phone.client.drafts.addPhoto(INCIDENT, second);
  await phone.client.drafts.removePhoto(INCIDENT, first.id);
  expect(await phone.photoFiles.listIds()).toEqual([second.id]);
  await phone.client.drafts.discard(INCIDENT);
  expect(await phone.photoFiles.listIds()).toEqual([]);
});

test("a change that the storage refuses stays on screen and is marked unsaved", async () => {
  const { phone } = await phoneOnTask(suite.server);
  phone.storage.isFull = true;
  await phone.client.drafts.edit(INCIDENT, { comment: "Ice" });
  expect(draftsOf(phone)).toMatchObject({ isUnsaved: true, drafts: { incident: { comment: "Ice" } } });
  phone.storage.isFull = false;
  await phone.client.drafts.edit(INCIDENT, { incidentType: "road_hazard" });
  expect(draftsOf(phone).isUnsaved).toBe(false);
  expect(draftOf(draftsOf(await phone.launch()), INCIDENT).comment).toBe("Ice");
});
