// The phone's settings and caches: its zone, its shade, its battery, its pictures and the app's log.
import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  addPhoto,
  expectSharing,
  openApp,
  openLoadedForm,
  openTaskAt,
  seeGone,
  seeIn,
  signIn,
  signOut,
  tap,
  world,
} from "./support/world";

test("times follow the phone into another zone without a restart", async () => {
  const { phone, dispatcher, driver } = world;
  const task = await dispatcher.assignTask(driver.id, { windowEnd: "2099-01-15T12:00:00Z" });
  await signIn();
  await seeIn(`task-card-${task.number}`, "13:00");

  phone.setAppState("background");
  phone.timeZone = "Europe/Vilnius";
  phone.setAppState("active");

  await seeIn(`task-card-${task.number}`, "14:00");

  phone.timeZone = "Europe/Minsk";
  world.app.runIntervals();
  await seeIn(`task-card-${task.number}`, "15:00");
});

test("a screen's position follows the phone again after location was switched off and on", async () => {
  const { phone } = world;
  await signIn();
  await tap("report-incident");
  const { tracker } = world.app.client.session.store.getState().driver;
  const expectFollowed = () =>
    waitFor(() => expect(tracker.store.getState().lastFix).toMatchObject(phone.position));
  await expectFollowed();

  phone.setAppState("background");
  phone.switchLocation(false);
  phone.switchLocation(true);
  phone.setAppState("active");
  await phone.runPeriodicTask();
  await phone.driveNorth(300);

  await expectFollowed();
});

test("signing out empties the picture caches", async () => {
  const { disk, memory } = world.phone.imageCaches;
  await openLoadedForm();
  await addPhoto();
  await waitFor(() => expect(disk.size).toBeGreaterThan(0));
  await tap("go-back");
  await tap("go-back");

  await signOut();

  await waitFor(() => expect([...disk, ...memory]).toEqual([]));
});

test("the dispatcher learns the battery level during a task", async () => {
  await openTaskAt("accepted");

  await waitFor(async () => {
    const { body } = await world.dispatcher.get("/dispatch/phones");
    expect(body.find(({ driverId }) => driverId === world.driver.id)).toMatchObject({ batteryPct: 57 });
  });
});

test("Profile shares the latest of the log, also from before a restart", async () => {
  world.phone.isCameraPromptBroken = true;
  await openLoadedForm();
  for (let line = 0; line < 1000; line++) world.app.device.log(`line ${line} ${"x".repeat(900)}`);
  await tap("add-photo");
  await screen.findByTestId("camera-problem");

  openApp();
  await tap("tab-profile");
  await tap("share-log");

  await waitFor(() => expect(world.phone.shared).toHaveLength(1));
  const [log] = world.phone.shared;
  expect(log).toMatch(/line 999.*Could not get a photo/s);
  expect(log).not.toContain("line 500");
  expect(log).not.toContain([...world.phone.keychain.values()][0]);
  expect(log.length).toBeLessThan(65_000);
});

if (Platform.OS === "android") {
  test("location switched on from the shade starts sharing", async () => {
    const { phone, dispatcher } = world;
    phone.switchLocation(false);
    const task = await openTaskAt("accepted");
    await screen.findByTestId("location-banner");

    phone.switchLocation(true);
    phone.events.emit("focus");

    await expectSharing(true);
    await seeGone("location-banner");
    await phone.driveNorth(300);
    await waitFor(async () =>
      expect((await dispatcher.track(task.id)).at(-1)?.lat).toBeCloseTo(phone.position.lat, 5),
    );
  });

  test.each([
    ["battery-banner-action", ["android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS"]],
    ["battery-banner-dismiss", []],
  ])("battery optimisation is mentioned until %s", async (control, intents) => {
    world.phone.isBatteryOptimised = true;
    const task = await openTaskAt("accepted");

    await tap(control);
    await seeGone("battery-banner");
    expect(world.phone.intents).toEqual(intents);

    openApp();
    await tap(`task-card-${task.number}`);
    await screen.findByTestId("next-status");
    expect(screen.queryByTestId("battery-banner")).toBeNull();
  });
}
