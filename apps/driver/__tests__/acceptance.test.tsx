// The product's acceptance checks: the real app and client against the real server, with only the phone faked.
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { text } from "@haulpost/core";
import { screen, waitFor } from "@testing-library/react-native";
import sharp from "sharp";
import { WebSocket } from "ws";
import { runCli } from "../../server/__tests__/support/cli";
import {
  addPhoto,
  expectSharing,
  expectTrackLength,
  fill,
  openApp,
  openTaskAt,
  receivedReport,
  seeIn,
  sendNextStatus,
  signIn,
  tap,
  world,
} from "./support/world";

test("acceptance 1: Sign in", async () => {
  await signIn();

  expect(await screen.findByText("No tasks yet")).toBeOnTheScreen();
  expect(world.phone.keychain.size).toBe(1);
});

test("acceptance 2: Task arrives", async () => {
  const { phone, dispatcher, driver } = world;
  await signIn();
  await screen.findByText("No tasks yet");

  const task = await dispatcher.assignTask(driver.id);

  await seeIn(`task-card-${task.number}`, "Assigned");
  await waitFor(() => expect(phone.notifications).toMatchObject([{ data: { taskId: task.id } }]));
  phone.tapNotification(phone.notifications[0]);
  await seeIn("task-detail", task.number);
});

test("acceptance 3: Status order", async () => {
  await openTaskAt("accepted");

  await seeIn("next-status", "En route to loading");
  const offered = Object.values(text.statuses).filter((name) =>
    screen.queryByRole("button", { name: new RegExp(name) }),
  );
  expect(offered).toEqual(["En route to loading"]);
});

test("acceptance 4: Loaded requires data", async () => {
  const { dispatcher } = world;
  const task = await openTaskAt("arrived_at_loading");
  await tap("next-status");

  await tap("send-status");
  await seeIn("photos-error", "Add at least one photo");
  expect((await dispatcher.task(task.id)).status).toBe("arrived_at_loading");

  await addPhoto();
  await fill("field-weightKg", "20,000");
  await fill("field-waybillNo", "AB-12/7");
  await tap("send-status");

  const report = await receivedReport(task.id, "loaded");
  expect(report).toMatchObject({ weightKg: 20_000, waybillNo: "AB-12/7", ...world.phone.position });
  const { body: photo } = await dispatcher.get(`/dispatch/photos/${report.photoIds[0]}`);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 1200, height: 1600 });
});

test("acceptance 5: Odometer check", async () => {
  const { dispatcher } = world;
  world.driver = await dispatcher.addDriver({
    vehicleId: await dispatcher.addVehicle({ odometerKm: 150_000 }),
  });
  const task = await openTaskAt("en_route_to_loading");
  await tap("next-status");

  await fill("field-odometerKm", "149,000");
  await fill("field-fuelLevelPct", "60");
  await tap("send-status");

  await seeIn("status-confirm", text.rules.odometer.belowLast(150_000));
  expect((await dispatcher.task(task.id)).status).toBe("en_route_to_loading");
});

test("acceptance 6: Offline queue", async () => {
  const { phone, dispatcher } = world;
  const task = await openTaskAt("accepted");
  phone.setAirplaneMode(true);

  const beforeSending = Date.now();
  await sendNextStatus();
  const afterSending = Date.now();
  await seeIn("report-en_route_to_loading", "Pending");
  expect((await dispatcher.task(task.id)).status).toBe("accepted");

  phone.setAirplaneMode(false);
  await seeIn("report-en_route_to_loading", "Sent");
  const reportedAt = Date.parse((await receivedReport(task.id, "en_route_to_loading")).at);
  expect(reportedAt).toBeGreaterThanOrEqual(beforeSending);
  expect(reportedAt).toBeLessThanOrEqual(afterSending);
});

test("acceptance 7: Location sharing", async () => {
  const { phone, dispatcher } = world;
  const task = await openTaskAt("unloaded");
  await expectSharing(true);
  await phone.driveNorth(0);
  await expectTrackLength(task.id, 1);

  await phone.driveNorth(300);
  await expectTrackLength(task.id, 2);
  expect((await dispatcher.track(task.id))[1]).toMatchObject({
    lat: expect.closeTo(phone.position.lat, 4),
    speedKmh: 72,
  });

  await sendNextStatus();
  await receivedReport(task.id, "completed");
  await expectSharing(false);
  await phone.driveNorth(300);
  await phone.runPeriodicTask();
  await expectTrackLength(task.id, 2);
});

test("acceptance 8: Registration validation", async () => {
  const { questions } = text.account.registration;
  async function answer(field, typed) {
    await seeIn("open-question", questions[field]);
    await fill("answer-input", typed);
    await tap("answer-send");
  }
  openApp();
  await tap("register");
  await answer("fullName", "Olga Petrova");
  await answer("phone", "+48 601 234 567");
  await answer("licenceNo", "PL-90210");
  await answer("licenceCategory", "CE");
  await answer("plate", "WX 1234A");
  await answer("vehicleType", "Reefer");
  await tap("ownership-rented");
  await answer("login", "olga");

  await answer("password", "abc");
  await seeIn("answer-problem", text.rules.password);
  await answer("password", "long-road-7");
  await tap("submit-registration");

  await seeIn("awaiting-approval-screen", "Awaiting approval");
  const { body: pending } = await world.dispatcher.get("/dispatch/drivers?approval=pending");
  expect(pending).toMatchObject([{ login: "olga", phone: "+48601234567" }]);
});

test("acceptance 9: Incident report", async () => {
  const { phone, dispatcher, driver } = world;
  const task = await dispatcher.assignTask(driver.id);
  await driver.reportUntil(task.id, "accepted");
  await signIn();
  await screen.findByTestId(`task-card-${task.number}`);

  await tap("report-incident");
  await tap("incident-type-accident");
  await addPhoto();
  await tap("send-incident");

  for (const shown of ["Accident", "Sent", task.number, text.queue.madeAt(phone.position)])
    await seeIn("incident", shown);
  expect(await dispatcher.feed("incident.reported")).toMatchObject([
    { data: { type: "accident", taskId: task.id, photoIds: [expect.any(String)], ...phone.position } },
  ]);
});

test("acceptance 10: Chat", async () => {
  const other = await world.dispatcher.addDriver({ fullName: "Ines Duarte" });
  const general = (await other.get("/channels")).body.find(({ scope }) => scope === "general");
  const socket = new WebSocket(`${world.server.url.replace("http", "ws")}/ws?token=${other.token}`);
  const heard = [];
  socket.on("message", (frame) => heard.push(JSON.parse(String(frame)).text));
  await once(socket, "open");
  await signIn();
  await tap("tab-chat");
  await tap("channel-general");

  await fill("composer-input", "Is the A2 clear?");
  await tap("composer-send");
  await waitFor(() => expect(heard).toContain("Is the A2 clear?"), { timeout: 3000 });

  socket.send(JSON.stringify({ type: "message.send", channelId: general.id, text: "Clear to Poznań" }));
  expect(await screen.findByText("Clear to Poznań", {}, { timeout: 3000 })).toBeOnTheScreen();
  socket.close();
});

test("acceptance 11: Road services", async () => {
  const file = join(world.phone.cache, "places.csv");
  const rows = ["Far Fuel,fuel,52.3,21", "Near Fuel,fuel,52.21,21", "Tyre Stop,tyres,52.205,21"];
  writeFileSync(file, ["name,category,lat,lng", ...rows].join("\n"));
  expect(await runCli(["places", "import", file, "--data", world.server.dataDir])).toMatchObject({ code: 0 });
  await signIn();

  await tap("tab-road-services");
  await screen.findByText("Tyre Stop");
  await tap("place-filter-fuel");

  await waitFor(() => expect(screen.queryAllByTestId("place-row").length).toBe(2));
  const [nearest, next] = screen.getAllByTestId("place-row");
  expect(nearest).toHaveTextContent(/Near Fuel/);
  expect(next).toHaveTextContent(/Far Fuel/);
  expect(screen.getAllByTestId("google-marker").map(({ props }) => props.title)).toEqual([
    "Near Fuel",
    "Far Fuel",
  ]);
});
