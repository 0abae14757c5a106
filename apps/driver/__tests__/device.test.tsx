// What a phone does to an app: runs it with no screen, kills it, purges its cache and refuses it things.
import { text } from "@haulpost/core";
import { screen, userEvent, waitFor, within } from "@testing-library/react-native";
import {
  addPhoto,
  expectSharing,
  expectTrackLength,
  killApp,
  openApp,
  openLoadedForm,
  openTaskAt,
  receivedReport,
  seeGone,
  seeIn,
  sendNextStatus,
  signIn,
  startHeadless,
  tap,
  world,
} from "./support/world";

async function followLinkToSettings(bannerId) {
  const banner = within(await screen.findByTestId(bannerId));
  await userEvent.press(banner.getByRole("button", { name: "Open settings" }));
  expect(world.phone.settingsOpened).toBe(1);
}

describe("in the background", () => {
  test("the location handler records and sends pings with no screen mounted", async () => {
    const task = await openTaskAt("accepted");
    await expectSharing(true);

    startHeadless();
    for (const metres of [0, 150, 150]) await world.phone.driveNorth(metres);

    await expectTrackLength(task.id, 2);
    expect(world.phone.isSharingLocation).toBe(true);
  });

  test("after Completed and a restart, a fix makes no ping and stops the OS task", async () => {
    const { phone } = world;
    const task = await openTaskAt("unloaded");
    await expectSharing(true);
    await expectTrackLength(task.id, 1);
    const whileSharing = [...phone.osTasks];
    phone.setAirplaneMode(true);
    await sendNextStatus();
    killApp();
    // As if the process had died before the OS heard that sharing was over.
    whileSharing.forEach(([name, osTask]) => phone.osTasks.set(name, osTask));
    phone.setAirplaneMode(false);

    startHeadless();
    await phone.driveNorth(300);

    await expectSharing(false);
    await phone.runPeriodicTask();
    await receivedReport(task.id, "completed");
    await expectTrackLength(task.id, 1);
  });

  test("a signal that only grows stronger or weaker is no regained connection", async () => {
    const { phone } = world;
    const { client } = startHeadless();
    const setConnected = jest.spyOn(client, "setConnected");
    const cellular = { type: "CELLULAR", isConnected: true, isInternetReachable: true };

    for (let event = 0; event < 5; event++) phone.events.emit("network", { ...cellular });
    expect(setConnected).toHaveBeenCalledTimes(1);

    phone.events.emit("network", { ...cellular, type: "WIFI", isInternetReachable: false });
    phone.events.emit("network", { ...cellular, type: "WIFI" });
    expect(setConnected.mock.calls).toEqual([[true], [true], [true]]);
  });

  test("sharing never starts behind a paused activity, and starts again on each return", async () => {
    const { phone } = world;
    await openTaskAt("accepted");
    await expectSharing(true);
    killApp();
    phone.osTasks.clear();

    const app = startHeadless();
    await waitFor(() => expect(phone.osTasks.size).toBe(1));
    await phone.runPeriodicTask();
    expect(phone.isSharingLocation).toBe(false);

    app.showScreen();
    await expectSharing(true);
    phone.setAppState("background");
    phone.osTasks.clear();
    phone.setAppState("active");
    await expectSharing(true);
  });

  test("the periodic run sends what is left, though the cache was purged", async () => {
    const { phone, dispatcher } = world;
    const task = await openLoadedForm();
    phone.setAirplaneMode(true);
    await addPhoto();
    expect(phone.filesIn(phone.cache)).toEqual([]);
    await tap("send-status");
    await seeIn("task-detail", "Pending");
    killApp();
    phone.purgeCache();
    phone.setAirplaneMode(false);

    startHeadless();
    await phone.runPeriodicTask();

    const report = (await dispatcher.task(task.id)).events.at(-1);
    expect(report).toMatchObject({ status: "loaded", weightKg: 18_500 });
    expect(await dispatcher.get(`/dispatch/photos/${report.photoIds[0]}`)).toMatchObject({ status: 200 });
  });

  test("the periodic run announces a new task, and its notification opens it from a closed app", async () => {
    const { phone, dispatcher, driver } = world;
    await signIn();
    await screen.findByText("No tasks yet");
    killApp();
    const task = await dispatcher.assignTask(driver.id);

    startHeadless();
    await phone.runPeriodicTask();
    await waitFor(() => expect(phone.notifications).toHaveLength(1));
    killApp();
    phone.tapNotification(phone.notifications[0]);
    openApp();

    await seeIn("task-detail", task.number);
  });
});

describe("location access", () => {
  test.each(["denied", "foreground"])(
    "%s: a banner explains, and statuses carry no coordinates",
    async (grant) => {
      const { phone } = world;
      phone.location = grant;
      const task = await openTaskAt("accepted");

      await seeIn("location-banner", "The dispatcher cannot see your position.");
      await sendNextStatus();
      expect((await receivedReport(task.id, "en_route_to_loading")).lat ?? null).toBeNull();
      expect(phone.isSharingLocation).toBe(false);

      await followLinkToSettings("location-banner");
      phone.setAppState("background");
      phone.location = "always";
      phone.setAppState("active");
      await expectSharing(true);
      await seeGone("location-banner");
    },
  );

  test.each([
    ["approximate", { isLocationPrecise: false }],
    ["switched_off", { isLocationOn: false }],
  ])("%s: the banner names the cause", async (cause, setting) => {
    Object.assign(world.phone, setting);
    await openTaskAt("accepted");

    await seeIn("location-banner", text.location.reasons[cause]);
  });

  test("accepting a first task explains each prompt before it, then shares", async () => {
    const { foreground, background } = text.location.explanations;
    world.phone.location = "unasked";
    await openTaskAt("assigned");
    await tap("next-status");

    await seeIn("location-primer", foreground.title);
    expect(world.phone.location).toBe("unasked");
    await tap("location-primer-confirm");
    await seeIn("location-primer", background.title);
    await tap("location-primer-confirm");
    await tap("send-status");

    await expectSharing(true);
  });
});

describe("the build", () => {
  test("with a Google key the map's pins carry the stops' numbers", async () => {
    await openTaskAt("accepted");

    const pins = await screen.findAllByTestId("google-marker");
    const marks = pins.map(
      (pin) => within(pin).getByText(/./, { includeHiddenElements: true }).props.children,
    );
    expect(marks.sort()).toEqual(["1", "2"]);
  });

  test("with no Google key it draws the sketch, and mounts no map", async () => {
    world.phone.hasMapKey = false;
    await openTaskAt("accepted");

    expect(await screen.findByTestId("map-sketch")).toBeOnTheScreen();
    expect(screen.queryByTestId("google-map")).toBeNull();
  });

  test("with no server address it says so, and contacts nobody", async () => {
    openApp("");

    await seeIn("start-obstacle", "EXPO_PUBLIC_SERVER_URL");
    expect(world.phone.contacted.size).toBe(0);
  });

  test("ids are made with no global crypto", async () => {
    const task = await openTaskAt("accepted");
    await sendNextStatus();

    expect(globalThis.crypto).toBeUndefined();
    expect((await receivedReport(task.id, "en_route_to_loading")).id).toMatch(/^[0-9a-f-]{36}$/);
  });

  test("a reinstall does not inherit the session that iOS keeps in its keychain", async () => {
    await signIn();
    killApp();
    world.phone.storage.clear();

    openApp();

    await screen.findByTestId("sign-in-screen");
    expect(world.phone.keychain.size).toBe(0);
  });
});
