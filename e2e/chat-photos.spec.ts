import { succeeded } from "../apps/server/__tests__/support/caller";
import { makeJpeg } from "../apps/server/__tests__/support/samples";
import {
  bubble,
  button,
  generalOf,
  openChannel,
  restingTop,
  say,
  shown,
  threadBetween,
  test,
  write,
} from "./chat-support";
import { expect, inspectScreen, signIn } from "./support/fixtures";

async function attach(page, source, ...buffers) {
  await shown(page, "add-photo").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, source).click();
  await (
    await chooser
  ).setFiles(buffers.map((buffer) => ({ name: "gate.jpg", mimeType: "image/jpeg", buffer })));
}

const pixelsOf = (image) =>
  image.evaluate(({ naturalWidth, naturalHeight }) => [naturalWidth, naturalHeight]);

test("a photo crosses in a direct thread, and opens with zoom", async ({
  page,
  dispatch,
  newPhone,
  driver,
}) => {
  const olga = await dispatch.addDriver({ fullName: "Olga Petrova" });
  await say(olga, await threadBetween(olga, driver.id), "Which gate?");
  await page.getByTestId("open-notice").click();
  const hers = await newPhone();
  await signIn(hers.page, olga.login);
  await openChannel(hers.page, "Marek Nowak");

  await attach(page, "Take a photo", await makeJpeg(3200, 2400));
  await expect(page.getByTestId("attached-photo")).toBeVisible();
  await inspectScreen(page, "photo-attached");
  await write(page, "This one");

  const thumbnail = bubble(hers.page, "This one").locator("img");
  await expect.poll(async () => (await pixelsOf(thumbnail))[0]).toBeGreaterThan(0);
  await inspectScreen(hers.page, "photo-received");
  await thumbnail.click();
  const full = hers.page.getByTestId("photo-viewer").locator("img");
  await expect.poll(() => pixelsOf(full)).toEqual([1600, 1200]);
  await inspectScreen(hers.page, "photo-viewer");

  const shownWidth = async () => Math.round((await full.boundingBox()).width);
  await expect.poll(shownWidth).toBe(390);
  await button(hers.page, "Zoom in").click();
  await expect.poll(shownWidth).toBe(780);
  await button(hers.page, "Close").click();
  await expect(thumbnail).toBeVisible();
});

test("a photo whose upload fails is kept, and goes on retry", async ({ page, context, dispatch }) => {
  const olga = await dispatch.addDriver();
  await openChannel(page, "General");
  await attach(page, "Choose from the library", Buffer.from("not a picture"));
  await expect(page.getByRole("alert")).toContainText("could not be added");

  await context.route("**/photos", (route) => route.abort());
  await attach(page, "Choose from the library", await makeJpeg(600, 800));
  await button(page, "Send").click();
  await expect(page.getByTestId("retry-message")).toBeVisible({ timeout: 45_000 });
  await expect.poll(() => pixelsOf(shown(page, "message-photo").locator("img"))).toEqual([600, 800]);
  await inspectScreen(page, "photo-failed");

  await context.unroute("**/photos");
  await page.getByTestId("retry-message").click();
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  const messages = await succeeded(olga.get(`/channels/${await generalOf(olga)}/messages`));
  expect(messages).toMatchObject([{ text: "", photoWidth: 600, photoHeight: 800 }]);
});

test("a thumbnail holds its space, and loads when the connection returns", async ({
  page,
  context,
  dispatch,
  network,
}) => {
  const olga = await dispatch.addDriver();
  await context.route("**/photos/*", (route) => route.abort());
  await say(olga, await generalOf(olga), "", await olga.uploadPhoto(await makeJpeg(900, 600)));
  await openChannel(page, "General");
  const photo = page.getByTestId("message-photo");
  const before = await photo.boundingBox();
  await photo.click();
  await expect(page.getByRole("alert")).toContainText("The photo did not load");
  await inspectScreen(page, "photo-viewer-failed");
  await button(page, "Close").click();

  await network.goOffline();
  await expect(shown(page, "chat-offline")).toBeVisible();
  await context.unroute("**/photos/*");
  await network.goOnline();
  await expect.poll(async () => (await pixelsOf(photo.locator("img")))[0]).toBeGreaterThan(0);
  await expect.poll(() => photo.boundingBox()).toEqual(before);
});

test("several attached photos outlast a notice for another thread, go in order, and one can be cancelled", async ({
  page,
  context,
  dispatch,
  driver,
}) => {
  await openChannel(page, "General");
  await attach(
    page,
    "Choose from the library",
    ...(await Promise.all([900, 600, 300].map((width) => makeJpeg(width, 200)))),
  );
  await expect(shown(page, "attached-photo")).toHaveCount(3);
  await succeeded(dispatch.post(`/dispatch/drivers/${driver.id}/messages`, { text: "Call me" }));
  await page.getByTestId("open-notice").click();
  await expect(bubble(page, "Call me")).toBeVisible();
  await expect(shown(page, "attached-photo")).toHaveCount(0);
  await page.goto("/app/");
  await openChannel(page, "General");
  await expect(shown(page, "attached-photo")).toHaveCount(3);
  await inspectScreen(page, "photos-attached");

  let letThrough;
  const gate = new Promise((resolve) => (letThrough = resolve));
  await context.route("**/photos", (route) => gate.then(() => route.continue()));
  await button(page, "Send").click();
  await expect(page.getByTestId("cancel-upload")).toHaveCount(3);
  await inspectScreen(page, "photos-uploading");
  // The list reuses its rows, so their order on screen is not their order in the page.
  const tops = await page
    .getByTestId("cancel-upload")
    .evaluateAll((all) => all.map((it) => it.getBoundingClientRect().top));
  await page
    .getByTestId("cancel-upload")
    .nth(tops.indexOf(tops.toSorted((a, b) => a - b)[1]))
    .click();
  letThrough();
  const [{ id: general }] = await succeeded(dispatch.get("/dispatch/channels"));
  await expect
    .poll(() => succeeded(dispatch.get(`/dispatch/channels/${general}/messages`)))
    .toMatchObject([{ photoWidth: 900 }, { photoWidth: 300 }]);
});

test("a message that arrives above a screenful of uploading photos stays unread", async ({
  page,
  context,
  dispatch,
  driver,
}) => {
  const post = (text) => succeeded(dispatch.post(`/dispatch/drivers/${driver.id}/messages`, { text }));
  await post("Send me the papers");
  await openChannel(page, "Dispatcher");
  await attach(page, "Choose from the library", ...Array(4).fill(await makeJpeg(300, 400)));
  let letThrough;
  const gate = new Promise((resolve) => (letThrough = resolve));
  await context.route("**/photos", (route) => gate.then(() => route.continue()));
  await button(page, "Send").click();
  await expect(page.getByTestId("attached-photo")).toHaveCount(0);
  await restingTop(page.getByTestId("cancel-upload").last());
  await shown(page, "message-list").evaluate((list) => (list.scrollTop -= 100));
  await expect(page.getByTestId("to-latest")).toBeVisible();

  await post("Do not unload yet");
  await expect(page.getByTestId(/^unread-(above|below)$/)).toBeVisible();
  letThrough();
  await expect(page.getByTestId("cancel-upload")).toHaveCount(0);
  await page.getByTestId("unread-above").click();
  await expect(bubble(page, "Do not unload yet")).toBeInViewport();
});

test("a removed message takes its notice and its open photo with it", async ({ page, dispatch, driver }) => {
  const olga = await dispatch.addDriver({ fullName: "Olga Petrova" });
  const thread = await threadBetween(olga, driver.id);
  const first = await say(olga, thread, "Meant for someone else");
  await expect(page.getByTestId("notice")).toBeVisible();
  await succeeded(olga.delete(`/messages/${first}`));
  await expect(page.getByTestId("notice")).toHaveCount(0, { timeout: 3000 });

  const second = await say(olga, thread, "", await olga.uploadPhoto());
  await page.getByTestId("open-notice").click();
  await page.getByTestId("message-photo").click();
  await expect(page.getByTestId("photo-viewer")).toBeVisible();
  await succeeded(olga.delete(`/messages/${second}`));
  await expect(page.getByTestId("photo-viewer")).toHaveCount(0);
  await expect(page.getByRole("heading", { name: "Olga Petrova" })).toBeVisible();
});
