import sharp from "sharp";
import { noisyImage } from "../apps/server/__tests__/support/photo-folder";
import { expect, inspectScreen, test } from "./support/fixtures";
import { addPhoto, openTask } from "./support/reporting";

const TOLD = "The dispatcher has been told. Photos are on their way.";

test("an accident is announced ahead of its photo, which goes on after a reload from where it stopped", async ({
  page,
  dispatch,
}, testInfo) => {
  const file = testInfo.outputPath("wreck.jpg");
  await noisyImage(800, 600).toFile(file);
  // Slow answers keep the app from taking the link for a fast one.
  const browser = await page.context().newCDPSession(page);
  await openTask(page, dispatch, { at: "accepted" });
  await browser.send("Network.enable");
  await browser.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 600,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });

  const received: number[] = [];
  page.on("response", async (answer) => {
    if (answer.url().endsWith("/photos")) received.push((await answer.json()).received ?? Infinity);
  });
  let piecesLeft = 2;
  await page.route("**/photos", (route) => (piecesLeft-- > 0 ? route.continue() : route.abort()));

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Report an incident" }).click();
  await page.getByRole("radio", { name: "Accident" }).click();
  await addPhoto(page, file);
  const typeOfShown = (image: HTMLImageElement) =>
    fetch(image.src).then(({ headers }) => headers.get("content-type"));
  expect(await page.locator("img[src^='blob:']").first().evaluate(typeOfShown)).toBe("image/webp");
  await page.getByRole("button", { name: "Send the incident" }).click();

  await expect(page.getByTestId("incident")).toContainText(TOLD);
  await expect(page.getByTestId("incident-unsent")).toBeHidden();
  await expect.poll(() => piecesLeft).toBeLessThan(0);
  await inspectScreen(page, "announced");
  expect(
    (await dispatch.feed()).map(({ type }) => type).filter((type) => type.startsWith("incident")),
  ).toEqual(["incident.announced"]);

  await browser.detach();
  let release = () => {};
  let held: Promise<unknown> = new Promise<void>((resolve) => (release = resolve));
  await page.goto("about:blank");
  // Two pieces may be held by then, and the second must not overtake the first.
  await page.route("**/photos", (route) => {
    held = held.then(() => route.continue()).then(() => route.request().response());
  });
  await page.goto("/app/waiting-to-send");
  await expect(page.getByRole("progressbar")).toContainText(/Uploading photo 1 of 1 · [1-9]\d?%/);
  await expect(page.getByTestId("queued-item")).toContainText(TOLD);
  await inspectScreen(page, "resuming");
  release();
  await expect(page.getByText("Nothing is waiting")).toBeVisible();

  expect(received).toEqual([...new Set(received)].sort((a, b) => a - b));
  const [{ data }] = await dispatch.feed("incident.reported");
  const { body } = await dispatch.get(`/dispatch/photos/${data.photoIds[0]}`);
  expect(await sharp(body).metadata()).toMatchObject({ format: "jpeg", width: 800, height: 600 });
});
