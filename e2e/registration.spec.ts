import type { Page } from "@playwright/test";
import { TestDriver } from "../apps/server/__tests__/support/driver";
import { expect, inspectScreen, signIn, test } from "./support/fixtures";

const PASSWORD = "night-shift-7";

async function answer(page: Page, label: string, typed: string) {
  await page.getByRole("textbox", { name: label, exact: true }).fill(typed);
  await page.getByTestId("answer-send").click();
}

async function answerUpToOwnership(page: Page) {
  await page.goto("/app/");
  await page.getByRole("button", { name: "Register" }).click();
  await answer(page, "Full name", "Ольга Петрова");
  await answer(page, "Phone", "+48 601 234 567");
  await answer(page, "Licence number", "PL-448120");
  await answer(page, "Licence category", "CE");
  await answer(page, "Vehicle plate", "WX 4821K");
  await answer(page, "Vehicle type", "Curtainsider");
}

async function answerAll(page: Page, login: string) {
  await answerUpToOwnership(page);
  await page.getByRole("button", { name: "Rented" }).click();
  await answer(page, "Login", login);
  await answer(page, "Password", PASSWORD);
}

const submit = (page: Page) => page.getByRole("button", { name: "Submit" }).click();
const waitingScreen = (page: Page) => page.getByTestId("awaiting-approval-screen");

test("acceptance 8: registration validation", async ({ page, dispatch }) => {
  await answerUpToOwnership(page);
  await inspectScreen(page, "choices");
  await page.getByRole("button", { name: "Rented" }).click();
  await answer(page, "Login", "Olga.P");

  await expect(page.getByTestId("answer-input")).toHaveAttribute("type", "password");
  await answer(page, "Password", "abc");
  await expect(page.getByTestId("answer-problem")).toContainText("at least 8 characters");
  await expect(page.getByTestId("open-question")).toContainText("Choose a password");
  await inspectScreen(page, "refused");

  await answer(page, "Password", PASSWORD);
  await expect(page.getByTestId("answer-summary")).toContainText("+48601234567");
  await expect(page.getByTestId("registration-screen")).not.toContainText(new RegExp(`abc|${PASSWORD}`));
  await expect(page.getByRole("button", { name: /Ольга Петрова/ })).toBeInViewport();
  await inspectScreen(page, "summary");
  await submit(page);

  await expect(waitingScreen(page)).toContainText("Awaiting approval");
  await inspectScreen(page, "pending");
  expect(await dispatch.feed("driver.registered")).toMatchObject([
    {
      data: {
        login: "olga.p",
        fullName: "Ольга Петрова",
        approval: "pending",
        vehicle: { ownership: "rented" },
      },
    },
  ]);
});

test("the draft survives a restart without its password, and a taken login is asked alone", async ({
  page,
  dispatch,
}) => {
  await answerAll(page, (await dispatch.issueDriver()).login);
  await page.getByRole("button", { name: /WX 4821K/ }).click();
  await answer(page, "Vehicle plate", "WX 9000A");
  await expect(page.getByTestId("answer-summary")).toContainText("WX 9000A");

  await page.reload();
  await page.getByRole("button", { name: "Continue" }).click();
  await answer(page, "Password", PASSWORD);
  await submit(page);
  await expect(page.getByTestId("answer-problem")).toContainText("That login is taken.");
  await answer(page, "Login", "olga.p");
  await submit(page);

  await expect(waitingScreen(page)).toBeVisible();
  expect(await dispatch.feed("driver.registered")).toMatchObject([
    { data: { vehicle: { plate: "WX 9000A" } } },
  ]);
});

test("any answer can be tapped and changed, and the next person can start over unseen", async ({ page }) => {
  await page.goto("/app/");
  await page.getByRole("button", { name: "Register" }).click();
  await answer(page, "Full name", "Marek Nowk");
  await page.getByTestId("answer-input").fill("+48 601");
  await page.getByRole("button", { name: /Marek Nowk/ }).click();
  await answer(page, "Full name", "Marek Nowak");
  await expect(page.getByTestId("answer-input")).toHaveValue("+48 601");
  await answer(page, "Phone", "+48 601 234 567");
  await page.getByRole("button", { name: /Marek Nowak/ }).click();
  await inspectScreen(page, "editing");
  await page.getByRole("button", { name: "Cancel the edit" }).click();
  await expect(page.getByTestId("open-question")).toContainText("driving licence");

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Register" }).click();
  await expect(page.getByTestId("earlier-draft")).toContainText("Continue or start over?");
  await expect(page.getByText("Marek")).toHaveCount(0);
  await page.getByRole("button", { name: "Start over" }).click();
  await expect(page.getByTestId("open-question")).toContainText("full name");
  await expect(page.getByTestId("answer-input")).toHaveValue("");
});

test("after a lost reply to Submit and a restart, the driver is led to sign in", async ({ page }) => {
  await answerAll(page, "olga.p");
  await page.route("/auth/register", (route) => route.fetch().then(() => route.abort()));
  await submit(page);
  await expect(page.getByTestId("submit-problem")).toBeVisible();

  await page.reload();
  await expect(page.getByTestId("earlier-draft")).toContainText("may have arrived");
  await inspectScreen(page, "may-have-arrived");
  await page.getByRole("button", { name: "Go to Sign in" }).click();
  await signIn(page, "olga.p", PASSWORD);
  await expect(waitingScreen(page)).toBeVisible();
});

test("a submit with no connection keeps the answers", async ({ page, network }) => {
  await answerAll(page, "olga.p");
  await network.goOffline();
  await submit(page);
  await expect(page.getByTestId("submit-problem")).toContainText("can’t be reached");
  await inspectScreen(page, "offline");

  await network.goOnline();
  await submit(page);
  await expect(waitingScreen(page)).toBeVisible();
});

test("approval opens the app without a restart", async ({ page, server, dispatch }) => {
  const applicant = await TestDriver.register(server.url);
  await signIn(page, applicant.login);
  await expect(waitingScreen(page)).toBeVisible();

  await dispatch.setApproval(applicant.id, "approved");
  await expect(page.getByText("No tasks yet")).toBeVisible();
  await expect(waitingScreen(page)).toHaveCount(0);
});

test("Tasks shows the waiting message until the approval comes", async ({ page, server, dispatch }) => {
  const applicant = await TestDriver.register(server.url);
  await signIn(page, applicant.login);
  await page.getByTestId("look-around").click();
  await expect(page.getByTestId("tasks")).toContainText("Awaiting approval");

  await dispatch.setApproval(applicant.id, "approved");
  await expect(page.getByText("No tasks yet")).toBeVisible();
});

test("a rejected driver sees the reason, writes to the dispatcher and can sign out", async ({
  page,
  server,
  dispatch,
}) => {
  const applicant = await TestDriver.register(server.url);
  await signIn(page, applicant.login);
  await expect(waitingScreen(page)).toBeVisible();

  const reason = "Your licence expired in May. Send us a photo of the new one and we will look again.";
  await dispatch.setApproval(applicant.id, "rejected", reason);
  await expect(page.getByTestId("rejection-reason")).toHaveText(reason);
  await page.getByTestId("dismiss-notice").click();
  await inspectScreen(page, "rejected");

  await page.getByRole("button", { name: "Write to the dispatcher" }).click();
  await page.getByRole("textbox", { name: "Message" }).fill("I renewed it last week.");
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await expect
    .poll(() => dispatch.feed("message.posted"))
    .toMatchObject([{ data: { text: "I renewed it last week." } }]);

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await dispatch.post(`/dispatch/drivers/${applicant.id}/messages`, { text: "Thank you, we are checking." });
  await expect(waitingScreen(page)).toContainText("1 new message from the dispatcher.");

  await page.getByTestId("sign-out").click();
  await page.getByTestId("sign-out-question-confirm").click();
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
});
