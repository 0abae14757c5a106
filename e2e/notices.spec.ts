import { expect, test } from "./support/fixtures";

test("acceptance 2: task arrives on another tab, and its notice opens it", async ({
  page,
  dispatch,
  driver,
}) => {
  await page.getByRole("tab", { name: "Profile" }).click();
  const task = await dispatch.assignTask(driver.id);

  await expect(page.getByTestId("notice")).toContainText("New task T-1001");
  await page.getByTestId("open-notice").click();
  await expect(page.getByTestId("task-detail")).toContainText("Steel coils");
  await expect(page.getByTestId("next-status")).toHaveText("Task accepted");

  await dispatch.editTask(task.id, { cargoDescription: "Paper reels" });
  await expect(page.getByTestId("notice")).toContainText("Task T-1001 changed");
  await expect(page.getByTestId("task-detail")).toContainText("Paper reels");

  await dispatch.cancelTask(task.id);
  await expect(page.getByTestId("notice")).toContainText("Task T-1001 cancelled");
  await expect(page.getByTestId("next-status")).toHaveCount(0);
});
