import { PASSWORD } from "../apps/server/__tests__/support/samples";
import { TestDriver } from "../apps/server/__tests__/support/driver";
import { bubble, button, goBack, openChannel, write } from "./chat-support";
import { expect, inspectScreen, signIn, test } from "./support/fixtures";

test("acceptance 1: sign in", async ({ page, dispatch }) => {
  const driver = await dispatch.issueDriver();
  await page.goto("/app/");
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await inspectScreen(page, "sign-in");

  await signIn(page, driver.login);

  await expect(page.getByRole("heading", { name: "Tasks", exact: true })).toBeVisible();
  await expect(page.getByText("No tasks yet")).toBeVisible();
});

test("blank fields, a wrong password and no network each say what is wrong", async ({
  page,
  dispatch,
  network,
}) => {
  const driver = await dispatch.issueDriver();
  await signIn(page, "", "");
  await expect(page.getByRole("alert")).toHaveText(["Enter your login.", "Enter your password."]);

  await signIn(page, driver.login, "wrong-password-1");
  await expect(page.getByRole("alert")).toContainText(/login or password/i);
  await inspectScreen(page, "sign-in-refused");

  await network.goOffline();
  await signIn(page, driver.login);
  await expect(page.getByRole("alert")).toContainText("can’t be reached");

  await network.goOnline();
  await page.getByLabel("Login").fill(`${driver.login.toUpperCase()} `);
  await page.getByLabel("Password", { exact: true }).press("Enter");
  await expect(page.getByText("No tasks yet")).toBeVisible();
});

test("an ended session returns to Sign in and says so", async ({ page, dispatch, driver }) => {
  await openChannel(page, "General");
  await dispatch.resetPassword(driver, `new-${PASSWORD}`);

  await expect(page.getByTestId("session-expired")).toBeVisible();
  await expect(page.getByLabel("Login")).toHaveValue(driver.login);
  await inspectScreen(page, "sign-in-expired");

  await signIn(page, driver.login, `new-${PASSWORD}`);
  await expect(page.getByText("No tasks yet")).toBeVisible();
  // Counted at once, since a notice goes by itself after a while.
  expect(await page.getByTestId("notice").count()).toBe(0);
});

test("a pending driver reaches only the dispatcher thread, and approval opens the rest", async ({
  page,
  server,
  dispatch,
}) => {
  const pending = await TestDriver.register(server.url);
  await signIn(page, pending.login);
  await expect(page.getByText("Awaiting approval")).toBeVisible();

  await page.goto("/app/chat");
  await expect(page.getByRole("tab")).toHaveText(["Tasks", "Chat", "Profile"]);
  await expect(page.getByTestId("channel-general")).toHaveCount(0);
  await expect(page.getByTestId("report-incident")).toHaveCount(0);
  await inspectScreen(page, "chat-pending");
  await openChannel(page, "Dispatcher");
  await write(page, "When can I start?");
  await expect(bubble(page, "When can I start?")).toBeVisible();

  await dispatch.setApproval(pending.id, "approved");
  await expect(page.getByText("No tasks yet")).toBeVisible();
  await expect(button(page, "Report an incident")).toBeVisible();
});

test("the browser's Back and Reload keep to the screens", async ({ page, dispatch }) => {
  await signIn(page, (await dispatch.issueDriver()).login);
  await openChannel(page, "General");
  await page.goBack();
  await expect(page.getByRole("heading", { name: "Chat", exact: true })).toBeVisible();

  await openChannel(page, "General");
  await page.reload();
  await expect(page.getByRole("heading", { name: "General" })).toBeVisible();
  await goBack(page);
  await expect(page.getByRole("heading", { name: "Chat", exact: true })).toBeVisible();

  await page.goto("/app/chat/with/no-such-thread");
  await expect(page.getByText("This conversation is not available")).toBeVisible();
  await page.goto("/app/no-such-page");
  await expect(page.getByText("No tasks yet")).toBeVisible();
});

test("an address that needs a session leads to Sign in", async ({ page }) => {
  await page.goto("/app/chat/new");
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("data stored by a newer version is left alone", async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem("haulpost/format", "999"));
  await page.goto("/app/");
  await expect(page.getByRole("heading", { name: "Update Haulpost" })).toBeVisible();
  await inspectScreen(page, "store-too-new");
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual({ "haulpost/format": "999" });
});
