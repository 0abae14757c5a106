import { text } from "@haulpost/core";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import {
  addPhoto,
  fill,
  openApp,
  openLoadedForm,
  openTaskAt,
  receivedReport,
  seeGone,
  seeIn,
  signIn,
  startHeadless,
  tap,
  world,
} from "./support/world";

const { problems } = text.photos;

async function loseActivityBehind(control) {
  world.phone.losesActivityInCamera = true;
  await tap(control);
  await waitFor(() => expect(world.phone.heldShot).not.toBeNull());
}

test.each([
  ["camera_refused", { isCameraAllowed: false }],
  ["storage_refused", { lacksStoragePermission: true }],
])("%s blocks the step, names the permission and links to the settings", async (problem, setting) => {
  Object.assign(world.phone, setting);
  const task = await openLoadedForm();

  await tap("add-photo");
  await tap("camera-refused-action");
  await seeIn("camera-refused", problems[problem].message);
  expect(world.phone.settingsOpened).toBe(1);
  await tap("send-status");

  await seeIn("photos-error", "Add at least one photo");
  expect((await world.dispatcher.task(task.id)).status).toBe("arrived_at_loading");
});

test("a permission prompt that fails leaves the form usable", async () => {
  world.phone.isCameraPromptBroken = true;
  await openLoadedForm();
  await tap("add-photo");
  await seeIn("camera-problem", problems.failed.message);

  world.phone.isCameraPromptBroken = false;
  await addPhoto();
});

test("a form that closed while the app was dead behind the camera is reopened only once", async () => {
  const task = await openLoadedForm();
  await loseActivityBehind("add-photo");
  await world.dispatcher.cancelTask(task.id);
  startHeadless();
  await world.phone.runPeriodicTask();

  openApp();
  await screen.findByTestId("form-closed");

  openApp();
  await tap(`task-card-${task.number}`);
  await screen.findByTestId("photo-tile");
  expect(screen.queryByTestId("form-closed")).toBeNull();
});

test("a shot of a stop that moved while the app was dead behind the camera does not go to the new address", async () => {
  async function arriveAndOpenLoaded() {
    await tap("next-status");
    await fill("field-odometerKm", "150000");
    await fill("field-fuelLevelPct", "60");
    await tap("send-status");
    await seeGone("status-confirm");
    await tap("next-status");
  }
  const task = await openTaskAt("en_route_to_loading");
  const [load, unload] = task.points;
  world.phone.setAirplaneMode(true);
  await arriveAndOpenLoaded();
  await loseActivityBehind("add-photo");
  await world.dispatcher.editTask(task.id, { points: [{ ...load, address: "Dock 9", lat: 54.5 }, unload] });
  startHeadless();
  world.phone.setAirplaneMode(false);
  await world.phone.runPeriodicTask();

  openApp();
  await screen.findByTestId("form-closed");
  await userEvent.press(screen.getByText(text.report.closed.back));
  await arriveAndOpenLoaded();
  await seeIn("form-stop", "Dock 9");
  await seeGone("remove-photo");
  await seeIn("reuse", `${load.address}: 1 photo`);
});

test("when the process dies behind the camera, the form comes back with its shot", async () => {
  const task = await openLoadedForm();
  await loseActivityBehind("add-photo");

  openApp();

  await screen.findByTestId("remove-photo");
  expect(screen.queryByTestId("camera-problem")).toBeNull();
  await tap("send-status");
  expect(await receivedReport(task.id, "loaded")).toMatchObject({
    weightKg: 18_500,
    photoIds: [expect.any(String)],
  });
});

test("when only the activity dies, the form comes back, says the shot was lost, and the camera works", async () => {
  const task = await openLoadedForm();
  await loseActivityBehind("add-photo");

  world.app.showScreen();

  await seeIn("camera-problem", problems.lost.message);
  await addPhoto();
  await seeGone("camera-problem");
  await tap("send-status");
  expect(await receivedReport(task.id, "loaded")).toMatchObject({
    weightKg: 18_500,
    photoIds: [expect.any(String)],
  });
});

test("a recovered chat photo returns to its own conversation", async () => {
  const { dispatcher, driver } = world;
  await signIn();
  await tap("tab-chat");
  await tap("channel-support");
  await tap("add-photo");
  await loseActivityBehind("take-photo");

  openApp();

  await screen.findByTestId("attached-photo");
  await tap("composer-send");
  await seeIn("delivery-note", "Sent");
  const { body } = await dispatcher.get(`/dispatch/drivers/${driver.id}/messages`);
  expect(body).toMatchObject([{ photoId: expect.any(String) }]);
});

test("on a full phone, a sent report's photo makes way for a new one, and an unsent one never does", async () => {
  world.phone.roomForPhotos = 1;
  await openLoadedForm();
  await addPhoto();
  await tap("send-status");
  await seeGone("status-confirm");
  const { driver } = world.app.client.session.store.getState();
  await driver.outbox.sendNow();
  await driver.refresh();
  await tap("go-back");
  await tap("report-incident");

  await addPhoto();
  await tap("add-photo");

  await seeIn("camera-problem", problems.failed.message);
  expect(screen.getAllByTestId("remove-photo")).toHaveLength(1);
  expect(world.phone.filesIn(world.phone.documents)).toHaveLength(1);
});

test("at ten photos the form says why there is no add tile", async () => {
  await signIn();
  await tap("report-incident");
  const { drafts } = world.app.client.session.store.getState().driver;
  const photo = { takenAt: new Date().toISOString(), width: 4, height: 3 };
  for (let count = 0; count < 10; count++)
    await drafts.addPhoto({ kind: "incident" }, { ...photo, id: `p${count}` });

  await seeIn("photos-full", text.photos.full);
  expect(screen.queryAllByTestId("add-photo")).toHaveLength(0);
});
