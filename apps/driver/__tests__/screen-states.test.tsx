// Mounts every screen, laid out, in each state that it can be in. Whatever a native view refuses fails the test.
import { randomUUID } from "node:crypto";
import { readdirSync, writeFileSync } from "node:fs";
import { join, parse } from "node:path";
import { stepKey } from "@haulpost/core";
import { screen, waitFor } from "@testing-library/react-native";
import { runCli } from "../../server/__tests__/support/cli";
import { enterCredentials, fill, openApp, signIn, world } from "./support/world";

const SCREENS = readdirSync(join(__dirname, "../src/screens")).map((file) => parse(file).name);
const TABS = ["Tasks", "Chat", "RoadServices", "Profile"];
const BEFORE_APPROVAL = ["SignIn", "Registration", "AwaitingApproval"];
const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } }, persist() {} };
const OFFLINE = /Offline/;
const SEARCH_FAILED = /did not go through/;
/** What the screens that fetch nothing show on a phone that holds nothing. */
const WITH_NO_DATA = {
  IncidentReport: "send-incident",
  Outbox: /Nothing is waiting/,
  PhotoViewer: "photo-viewer",
  Profile: "share-log",
  StatusConfirm: "form-closed",
  TaskDetail: /no longer on your list/,
};

/** `shows` is a test id, or words. */
async function visit(name: string, params, shows: string | RegExp) {
  const { navigator } = world.app;
  if (TABS.includes(name)) navigator.navigate("Tabs", { screen: name }, { pop: true });
  else navigator.navigate(name, params, { pop: true });
  await waitFor(() => expect(navigator.getCurrentRoute().name).toBe(name));
  if (name === "NewThread") await fill("driver-search", params.search);
  const found = () =>
    typeof shows === "string" ? screen.queryAllByTestId(shows) : screen.queryAllByText(shows);
  await waitFor(() => expect([name, found().length > 0]).toEqual([name, true]));
  for (const view of screen.root.findAll(({ type, props }) => type === "View" && props.onLayout))
    view.props.onLayout(LAYOUT);
  await new Promise((resolve) => setTimeout(resolve, 20));
  expect([name, screen.queryAllByTestId("screen-crashed").length]).toEqual([name, 0]);
  if (!TABS.includes(name) && navigator.canGoBack()) navigator.goBack();
}

async function visitAll(shows: Record<string, string | RegExp>, known = {}) {
  const missing = {
    taskId: randomUUID(),
    stepKey: "accepted",
    channelId: "dispatcher",
    photoId: randomUUID(),
    search: "Nobody",
  };
  for (const name of SCREENS.filter((name) => !BEFORE_APPROVAL.includes(name)))
    await visit(name, { ...missing, ...known }, shows[name] ?? WITH_NO_DATA[name]);
}

async function fillEverything() {
  const { phone, dispatcher, driver, server } = world;
  const places = join(phone.cache, "places.csv");
  writeFileSync(places, "name,category,lat,lng\nNear Fuel,fuel,52.21,21");
  await runCli(["places", "import", places, "--data", server.dataDir]);
  const task = await dispatcher.assignTask(driver.id);
  await driver.reportUntil(task.id, "arrived_at_unloading");
  const photoId = await driver.uploadPhoto();
  const incident = { id: randomUUID(), type: "delay", comment: "Queue", at: new Date().toISOString() };
  await driver.post("/incidents", { ...incident, photoIds: [photoId] });
  await dispatcher.post(`/dispatch/drivers/${driver.id}/messages`, { text: "Gate 3" });
  await dispatcher.put(`/dispatch/channels/${randomUUID()}`, { title: `North ${task.number}` });
  const pointId = task.points.find(({ kind }) => kind === "unload").id;
  await dispatcher.addDriver({ fullName: "Olena Koval" });
  return { taskId: task.id, stepKey: stepKey({ status: "unloaded", pointId }), photoId, search: "Olena" };
}

const withAndWithoutKey = (state: string, run: (map: string) => Promise<void>) =>
  test.each([
    ["with", "google-map"],
    ["without", "map-sketch"],
  ])(`every screen ${state}, %s a map key`, (_key, map) => {
    world.phone.hasMapKey = map === "google-map";
    return run(map);
  });

// First, since road places belong to the whole server.
withAndWithoutKey("empty", async () => {
  await signIn();
  await visitAll({
    Tasks: /No tasks yet/,
    Chat: "no-threads",
    Conversation: /No messages yet/,
    FindChannel: /No regional channels/,
    NewThread: /No such driver/,
    RoadServices: /No places listed/,
    IncidentHistory: "no-incidents",
  });
});

withAndWithoutKey("loading, and then offline with nothing loaded", async () => {
  const { phone } = world;
  const fetching = [
    "Tasks",
    "Chat",
    "Conversation",
    "FindChannel",
    "NewThread",
    "RoadServices",
    "IncidentHistory",
  ];
  const allShow = (shows) => Object.fromEntries(fetching.map((name) => [name, shows]));
  phone.isLinkStalled = true;
  await signIn();
  await visitAll({ ...allShow("loading"), TaskDetail: "loading" });

  phone.isLinkStalled = false;
  phone.setAirplaneMode(true);
  openApp();
  await screen.findByTestId("tasks");
  await visitAll({ ...allShow(OFFLINE), NewThread: SEARCH_FAILED });
});

withAndWithoutKey("full, and then offline with all that", async (map) => {
  const known = await fillEverything();
  const shows = {
    Tasks: /Steel coils/,
    TaskDetail: map,
    StatusConfirm: "field-weightKg",
    Chat: /Gate 3/,
    Conversation: "message-bubble",
    FindChannel: /North/,
    NewThread: "found-driver",
    // A position may be waiting.
    Outbox: "outbox",
    RoadServices: map,
    IncidentHistory: "photo-tile",
  };
  await signIn();
  await visitAll(shows, known);

  world.phone.setAirplaneMode(true);
  const { outbox } = world.app.client.session.store.getState().driver;
  await outbox.reportIncident({ type: "breakdown", comment: "Flat tyre", taskId: null, photos: [] });
  await visitAll({ ...shows, Tasks: OFFLINE, NewThread: SEARCH_FAILED, Outbox: /Flat tyre/ }, known);
});

test("the screens before approval, online and offline", async () => {
  const { phone, dispatcher, driver } = world;
  await dispatcher.post(`/dispatch/drivers/${driver.id}/approval`, {
    approval: "rejected",
    reason: "No licence",
  });
  const inBothStates = async (run) => {
    for (const isOffline of [true, false]) {
      phone.setAirplaneMode(isOffline);
      await run();
    }
  };
  openApp();
  await screen.findByTestId("sign-in-screen");
  await inBothStates(async () => {
    await visit("Registration", undefined, "open-question");
    await visit("SignIn", undefined, "sign-in");
  });
  openApp();
  await enterCredentials();
  await screen.findByTestId("awaiting-approval-screen");
  await inBothStates(() => visit("AwaitingApproval", undefined, /No licence/));
});
