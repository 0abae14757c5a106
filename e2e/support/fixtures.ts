// Each test gets the real server with the web build, a dispatch system, and a phone to drive.
import { resolve } from "node:path";
import type { User } from "@haulpost/core";
import { type BrowserContext, type Page, test as base, expect } from "@playwright/test";
import { type SpawnedServer, spawnServer } from "../../apps/server/__tests__/support/cli";
import { TestDispatcher } from "../../apps/server/__tests__/support/dispatcher";
import { PASSWORD } from "../../apps/server/__tests__/support/samples";
import { type Network, controlNetwork } from "./network";

export { expect };
export { inspectScreen } from "./inspect";

/** Where the phone is, until a test calls `context.setGeolocation`. */
export const START_POSITION = { latitude: 52.04, longitude: 21.02, accuracy: 8 };

// The browser itself logs each request that is refused or lost, which tests bring about on purpose.
const FAILED_REQUEST = /^(Failed to load resource|WebSocket connection to .* failed)/;
// The network switch relays frames a moment late, by when the server may have closed the socket behind it.
const LATE_RELAY = "WebSocket is already in CLOSING or CLOSED state.";

export interface Phone {
  page: Page;
  network: Network;
}

interface Fixtures {
  server: SpawnedServer;
  dispatch: TestDispatcher;
  /** The switch for the test's own `page`. */
  network: Network;
  /** An issued driver, signed in on `page`, which shows Tasks. */
  driver: User;
  /** Opens another phone, with storage of its own. */
  newPhone: () => Promise<Phone>;
  /** Every test ends by checking that this is empty. */
  consoleFaults: string[];
}

function watchConsole(context: BrowserContext, faults: string[]): void {
  context.on("weberror", (fault) => faults.push(String(fault.error())));
  context.on("console", (message) => {
    const isFault = message.type() === "error" || message.type() === "warning";
    if (isFault && !FAILED_REQUEST.test(message.text()) && message.text() !== LATE_RELAY)
      faults.push(message.text());
  });
}

/** Fills in Sign in, after opening the app if the page is still blank. */
export async function signIn(page: Page, login: string, password = PASSWORD): Promise<void> {
  if (page.url() === "about:blank") await page.goto("/app/");
  await page.getByLabel("Login", { exact: true }).fill(login);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

/** Location is granted. For a phone without it: `test.use({ permissions: [] })`. */
export const test = base.extend<Fixtures>({
  permissions: ["geolocation"],
  geolocation: START_POSITION,

  server: async ({}, use) => {
    const webDir = process.env.HAULPOST_WEB_DIR ?? resolve(__dirname, "../../dist/web");
    const server = await spawnServer({ env: { HAULPOST_WEB_DIR: webDir } });
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
  dispatch: ({ server }, use) => use(new TestDispatcher(server.url, server.dispatchKey)),

  // Set up before the app loads, or its socket would bypass the switch.
  network: [async ({ context }, use) => use(await controlNetwork(context)), { auto: true }],

  consoleFaults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      watchConsole(context, faults);
      await use(faults);
      expect(faults, "the browser's console").toEqual([]);
    },
    { auto: true },
  ],

  driver: async ({ page, dispatch }, use) => {
    const driver = await dispatch.issueDriver();
    await signIn(page, driver.login);
    await expect(page.getByText("No tasks yet")).toBeVisible();
    await use(driver);
  },

  newPhone: async ({ browser, consoleFaults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watchConsole(context, consoleFaults);
      const network = await controlNetwork(context);
      return { page: await context.newPage(), network };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
