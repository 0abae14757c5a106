import { text } from "@haulpost/core";
import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  expectSharing,
  killApp,
  openTaskAt,
  receivedReport,
  seeIn,
  sendNextStatus,
  signIn,
  signOut,
  startHeadless,
  tap,
  world,
} from "./support/world";

const expectShown = (expected) => waitFor(() => expect(world.phone.notifications).toMatchObject(expected));
const expectDue = (minutes, titles) => waitFor(() => expect(world.phone.dueWithin(minutes)).toEqual(titles));

test("a task or a conversation has one notification, until it is opened, removed, or the driver signs out", async () => {
  const { phone, dispatcher, driver } = world;
  const write = (words) => dispatcher.post(`/dispatch/drivers/${driver.id}/messages`, { text: words });
  await signIn();
  await screen.findByText("No tasks yet");
  const task = await dispatcher.assignTask(driver.id);
  await expectShown([{ data: { taskId: task.id } }]);
  const [{ title: assigned }] = phone.notifications;
  await dispatcher.editTask(task.id, { cargoDescription: "Paper reels" });
  await expectShown([{ title: expect.not.stringContaining(assigned) }]);
  await write("Gate 3");
  await expectShown([{}, {}]);
  await write("No, gate 4");
  await expectShown([{}, { body: expect.stringContaining("gate 4") }]);

  await tap(`task-card-${task.number}`);
  await expectShown([{ data: { channelId: expect.any(String) } }]);

  phone.setAppState("background");
  await dispatcher.cancelTask(task.id);
  await phone.runPeriodicTask();
  await expectShown([{}, {}]);
  phone.setAppState("active");
  await expectShown([{}]);

  await tap("go-back");
  await tap("tab-chat");
  await tap("channel-support");
  await expectShown([]);

  await tap("go-back");
  const { body: mistake } = await write("Wrong driver");
  await expectShown([{}]);
  await dispatcher.delete(`/dispatch/messages/${mistake.id}`);
  await expectShown([]);

  await write("Call me");
  await expectShown([{}]);
  await signOut();
  await expectShown([]);
});

describe("after Completed", () => {
  test("the driver is asked to keep the app open while reports go", async () => {
    await openTaskAt("unloaded");
    world.phone.isLinkStalled = true;
    await sendNextStatus();

    await seeIn("queue-banner", text.queue.banner.keepOpen);
    expect(world.phone.isSharingLocation).toBe(false);
  });

  test("leaving with a report unsent raises a notification, which the background run takes back", async () => {
    const { phone } = world;
    const task = await openTaskAt("unloaded");
    phone.setAirplaneMode(true);
    await sendNextStatus();
    await expectDue(Infinity, []);

    phone.setAppState("background");
    await expectDue(1, [text.device.unsent.title(1)]);
    phone.setAppState("active");
    await expectDue(Infinity, []);
    phone.setAppState("background");
    await expectDue(1, [text.device.unsent.title(1)]);

    killApp();
    phone.scheduled.forEach(({ notification }) => phone.showNotification(notification));
    phone.scheduled.clear();
    phone.setAirplaneMode(false);
    startHeadless();
    await phone.runPeriodicTask();
    await receivedReport(task.id, "completed");
    await expectShown([]);
    await expectDue(Infinity, []);
  });
});

describe("the warning that sharing has stopped", () => {
  const warning = [text.device.sharingStopped.title];
  const realNow = Date.now;
  const passMinutes = (minutes) => (Date.now = () => realNow() + minutes * 60_000);
  afterEach(() => (Date.now = realNow));

  test("stays ahead of a running app, and comes due once it is killed", async () => {
    const { phone } = world;
    await openTaskAt("accepted");
    await expectSharing(true);
    phone.setAppState("background");
    await phone.driveNorth(300);
    await expectDue(20, warning);

    passMinutes(15);
    await phone.driveNorth(18_000);
    await expectDue(19, []);

    killApp();
    expect(phone.dueWithin(20)).toEqual(warning);
  });

  test("comes once if the permission is taken away behind the app, and goes when it is opened", async () => {
    const { phone } = world;
    const runHeadless = async () => {
      startHeadless();
      await phone.runPeriodicTask();
    };
    await openTaskAt("accepted");
    await expectSharing(true);

    phone.location = "foreground";
    await runHeadless();
    expect(phone.isSharingLocation).toBe(false);
    expect(phone.notifications).toMatchObject([text.device.sharingStopped]);
    expect(phone.dueWithin(Infinity)).toEqual([]);

    const [first] = phone.notifications;
    await runHeadless();
    expect(phone.notifications[0]).toBe(first);

    world.app.showScreen();
    await expectShown([]);
  });

  test("stays quiet in a parked truck that gets no more fixes, and ends with the task", async () => {
    const { phone } = world;
    await openTaskAt("unloaded");
    await expectSharing(true);
    await phone.driveNorth(300);
    await expectDue(20, warning);

    phone.metresPerSecond = 0;
    await phone.driveNorth(0);
    if (Platform.OS === "ios") {
      passMinutes(15);
      world.app.runIntervals();
    }
    // Android runs no timer in the background, so there the warning must outlast a night of Doze.
    await expectDue(Platform.OS === "ios" ? 19 : 7 * 60, []);
    await expectDue(Infinity, warning);

    await sendNextStatus();
    await expectDue(Infinity, []);
  });
});
