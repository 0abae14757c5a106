import { writeFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { type SpawnedServer, runCli } from "../apps/server/__tests__/support/cli";
import { expect, inspectScreen, signIn, test } from "./support/fixtures";
import { holdFixes } from "./support/position";

const LONG_NAME = "Całodobowy Serwis Samochodów Ciężarowych i Naczep Kowalski i Synowie";
const ELEMENTS = [
  { lat: 52.09, lon: 21.1, tags: { amenity: "fuel", name: "Stacja Wschód" } },
  { lat: 52.044, lon: 21.025, tags: { amenity: "fuel", name: "Stacja Południe", opening_hours: "24/7" } },
  { lat: 52.02, lon: 20.96, tags: { shop: "truck_repair", name: LONG_NAME } },
  { lat: 52.07, lon: 21.0, tags: { highway: "rest_area" } },
].map((element, id) => ({ type: "node", id, ...element }));

async function importPlaces({ dataDir }: SpawnedServer, elements: object[] = ELEMENTS) {
  const file = test.info().outputPath("places.json");
  await writeFile(file, JSON.stringify({ elements }));
  expect(await runCli(["places", "import", file, "--data", dataDir])).toMatchObject({ code: 0 });
}

const openTab = (page: Page) => page.getByRole("tab", { name: "Road services" }).click();

test.beforeEach(async ({ page, server, dispatch }) => {
  await importPlaces(server);
  await signIn(page, (await dispatch.issueDriver()).login);
  await expect(page.getByText("No tasks yet")).toBeVisible();
});

test("acceptance 11: road services", async ({ page }) => {
  await openTab(page);
  await expect(page.getByTestId("place-row")).toHaveCount(4);
  await expect(page.getByText("© OpenStreetMap contributors")).toBeVisible();
  await inspectScreen(page, "all");

  await page.getByRole("radio", { name: "Fuel" }).click();
  await expect(page.getByTestId("place-row")).toHaveText([
    /Stacja Południe.*Open now.*560 m/,
    /Stacja Wschód.*7\.8 km/,
  ]);
  await expect(page.getByTestId("map-pin")).toHaveCount(2);

  await page.getByRole("radio", { name: "Tyres" }).click();
  await expect(page.getByTestId("places-hint")).toContainText("No places listed");
  await inspectScreen(page, "none");
});

test("a pin opens the details, and Navigate hands the place to the map app", async ({ page }) => {
  // The link is recorded and not followed.
  await page.evaluate("window.open = (url) => { window.handedOff = url; }");
  await openTab(page);
  await page.getByRole("button", { name: LONG_NAME, exact: true }).click();
  await expect(page.getByTestId("place-details")).toContainText("Opening hours not known");
  await inspectScreen(page, "details");

  await page.getByRole("button", { name: "Navigate" }).click();
  await expect.poll(() => page.evaluate("window.handedOff")).toContain("destination=52.020000%2C20.960000");
});

test("says Offline, and loads by itself when the connection returns", async ({ page, network }) => {
  await network.goOffline();
  await openTab(page);
  await expect(page.getByTestId("places-hint")).toContainText("Offline");
  await inspectScreen(page, "offline");

  await network.goOnline();
  await expect(page.getByTestId("place-row")).toHaveCount(4);

  await network.goOffline();
  await expect(page.getByTestId("places-offline")).toContainText("Offline");
  await expect(page.getByTestId("place-row")).toHaveCount(4);
  await inspectScreen(page, "offline-with-places");

  await page.getByRole("radio", { name: "Fuel" }).click();
  await expect(page.getByTestId("place-row")).toHaveCount(2);
  await expect(page.getByTestId("places-offline")).toBeVisible();
});

test("a first fix that takes longer than usual is used when it comes", async ({ page }) => {
  await page.clock.install();
  const releaseFixes = await holdFixes(page);
  await openTab(page);
  await expect(page.getByText("Looking around you")).toBeVisible();
  await page.clock.fastForward(11_000);
  await expect(page.getByTestId("places-hint")).toContainText("No position yet");
  await releaseFixes();
  await expect(page.getByTestId("place-row")).toHaveCount(4);
});

test("each pin of a heap opens its own place, and neither the driver's dot nor the button covers anything", async ({
  page,
  server,
}) => {
  const heap = [1, 2, 3, 4, 5, 300].map((n) => ({
    type: "node",
    id: 100 + n,
    lat: 52.053 + n / 1000,
    lon: 21.02,
    tags: { shop: "tyres", name: `Opony ${n}` },
  }));
  await importPlaces(server, heap);
  await openTab(page);
  await expect(page.getByTestId("place-row")).toHaveCount(10);
  await inspectScreen(page, "heap");

  const list = (await page.getByTestId("road-services-screen").boundingBox())!;
  expect((await page.getByTestId("report-incident").boundingBox())!.y).toBeGreaterThan(list.y + list.height);
  const dot = (await page.getByTestId("own-position").locator("circle").last().boundingBox())!;
  const pins = await page.getByTestId("map-pin").all();
  expect(pins.length).toBeGreaterThan(3);
  await expect(pins[0]!).toHaveText("1");
  await expect(page.getByTestId("map-sketch").getByLabel("Opony 300")).toHaveCount(0);
  for (const pin of pins) {
    const { x, y, width, height } = (await pin.boundingBox())!;
    const fromDot = Math.hypot(x + (width - dot.width) / 2 - dot.x, y + (height - dot.height) / 2 - dot.y);
    expect(fromDot).toBeGreaterThan(24);
    await pin.click();
    await expect(page.getByTestId("place-details")).toContainText((await pin.getAttribute("aria-label"))!);
    await page.getByTestId("close-sheet").click();
  }
});

test("a failed search says so and can be tried again", async ({ page }) => {
  const failure = { status: 500, json: { code: "internal", message: "The server failed." } };
  await page.route(
    ({ pathname }) => pathname === "/places",
    (route) => route.fulfill(failure),
    { times: 1 },
  );
  await openTab(page);
  await expect(page.getByTestId("places-hint")).toContainText("Places did not load");

  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByTestId("place-row")).toHaveCount(4);
});

test.describe("with location refused", () => {
  test.use({ permissions: [] });

  test("explains what is needed, and lists places once it is allowed", async ({ page, context }) => {
    await openTab(page);
    await expect(page.getByTestId("places-hint")).toContainText(/allow.* location/i);
    await inspectScreen(page, "no-location");

    await context.grantPermissions(["geolocation"]);
    await page.getByTestId("places-hint-action").click();
    await expect(page.getByTestId("place-row")).toHaveCount(4);
  });
});
