// Gives each test a new driver with a new phone, and each test file a real server in a child process.
import { configure, screen, userEvent, waitFor } from "@testing-library/react-native";
import { type SpawnedServer, spawnServer } from "../../../server/__tests__/support/cli";
import { TestDispatcher } from "../../../server/__tests__/support/dispatcher";
import type { TestDriver } from "../../../server/__tests__/support/driver";
import { PASSWORD } from "../../../server/__tests__/support/samples";
import { Phone } from "./phone";
import { startProcess } from "./process";

// The server answers when it likes, so updates arrive outside `act`, as they do on a phone.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
// With an empty cache, a first render also compiles much of React Native.
configure({ asyncUtilTimeout: 60_000 });
jest.setTimeout(180_000);

export const world = {} as {
  server: SpawnedServer;
  dispatcher: TestDispatcher;
  /** The same driver's account, for setting a scene through the API before the app starts. */
  driver: TestDriver;
  phone: Phone;
  app: ReturnType<typeof startProcess> | null;
};

let complaints: jest.SpyInstance;

beforeAll(async () => {
  world.server = await spawnServer();
  world.dispatcher = new TestDispatcher(world.server.url, world.server.dispatchKey);
});

afterAll(() => world.server.stop());

beforeEach(async () => {
  complaints = jest.spyOn(console, "error");
  world.phone = new Phone();
  world.driver = await world.dispatcher.addDriver();
});

afterEach(() => {
  killApp();
  world.phone.discard();
  const logged = [...complaints.mock.calls];
  complaints.mockRestore();
  expect(logged).toEqual([]);
  expect([...world.phone.contacted].filter((origin) => origin !== world.server.url)).toEqual([]);
});

export function killApp() {
  world.app?.kill();
  world.app = null;
}

/** Kills the app if it runs, and starts it with no screen. */
export function startHeadless(serverUrl = world.server.url) {
  killApp();
  return (world.app = startProcess(world.phone, serverUrl, () => openApp(serverUrl)));
}

export const openApp = (serverUrl?: string) => startHeadless(serverUrl).showScreen();

export async function tap(testID: string) {
  const control = await screen.findByTestId(testID);
  await waitFor(() => expect(control).toBeEnabled());
  await userEvent.press(control);
}

export const fill = async (testID: string, typed: string) =>
  userEvent.paste(await screen.findByTestId(testID), typed);

export const seeIn = (testID: string, words: string) =>
  waitFor(() => expect(screen.queryByTestId(testID)).toHaveTextContent(words, { exact: false }));

// Counts, because a failed match on the element itself prints its whole tree at every retry.
export const seeGone = (testID: string) =>
  waitFor(() => expect(screen.queryAllByTestId(testID).length).toBe(0));

export async function enterCredentials() {
  await fill("sign-in-login", world.driver.login);
  await fill("sign-in-password", PASSWORD);
  await tap("sign-in");
}

export async function signIn() {
  openApp();
  await enterCredentials();
  await screen.findByTestId("tasks");
}

/** Assigns a task and reports it up to `status` through the API, then signs in and opens it. */
export async function openTaskAt(status) {
  const task = await world.dispatcher.assignTask(world.driver.id);
  if (status !== "assigned") await world.driver.reportUntil(task.id, status);
  await signIn();
  await tap(`task-card-${task.number}`);
  return task;
}

export async function openLoadedForm() {
  const task = await openTaskAt("arrived_at_loading");
  await tap("next-status");
  await fill("field-weightKg", "18500");
  await fill("field-waybillNo", "AB-12/7");
  return task;
}

/** For a step with no fields. */
export async function sendNextStatus() {
  await tap("next-status");
  await tap("send-status");
  await seeGone("status-confirm");
}

export async function addPhoto() {
  await tap("add-photo");
  await screen.findByTestId("remove-photo");
}

/** Waits until the dispatcher has this status as the task's latest, and gives its report. */
export const receivedReport = (taskId: string, status: string) =>
  waitFor(async () => {
    const report = (await world.dispatcher.task(taskId)).events.at(-1);
    expect(report.status).toBe(status);
    return report;
  });

export const expectTrackLength = (taskId: string, length: number) =>
  waitFor(async () => expect(await world.dispatcher.track(taskId)).toHaveLength(length));

export const expectSharing = (isSharing: boolean) =>
  waitFor(() => expect(world.phone.isSharingLocation).toBe(isSharing));

export async function signOut() {
  await tap("tab-profile");
  await tap("sign-out");
  await tap("sign-out-question-confirm");
  await screen.findByTestId("sign-in-screen");
}
