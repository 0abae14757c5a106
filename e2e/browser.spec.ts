// What the web build does in place of a phone: it guards the queue from other tabs, and opens with no network.
import { expect, inspectScreen, test } from "./support/fixtures";
import { markOf, openTask, report } from "./support/reporting";

test("a second tab leaves the queue alone until the first closes", async ({ page, context, dispatch }) => {
  const { task } = await openTask(page, dispatch, { at: "accepted" });
  await page.route("**/status-events", (route) => route.abort());
  await report(page, { label: "En route to loading" });
  await expect(markOf(page, "en_route_to_loading")).toHaveText("Pending");

  const second = await context.newPage();
  const calls: string[] = [];
  second.on("request", (request) => request.resourceType() === "xhr" && calls.push(request.url()));
  await second.goto("/app/");
  await expect(second.getByText("Haulpost is open in another tab")).toBeVisible();
  await inspectScreen(second, "other-tab");
  expect(calls).toEqual([]);

  await page.close();
  await expect(second.getByTestId(`task-card-${task.number}`)).toBeVisible();
  await expect.poll(async () => (await dispatch.task(task.id)).status).toBe("en_route_to_loading");
});

test("after one visit the page opens with the server gone", async ({ page, server, dispatch }) => {
  await openTask(page, dispatch, { at: "accepted" });
  const keptFonts = async (): Promise<number> => {
    const [name = ""] = await caches.keys();
    return (await (await caches.open(name)).keys()).filter(({ url }) => url.endsWith(".ttf")).length;
  };
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => page.evaluate(keptFonts)).toBe(3);

  await server.stop();
  await page.reload();

  await report(page, { label: "En route to loading" });
  await expect(markOf(page, "en_route_to_loading")).toHaveText("Pending");
});

test("a browser that stands still pings again a minute later", async ({ page, dispatch }) => {
  await page.clock.install();
  const { task } = await openTask(page, dispatch, { at: "accepted" });
  await expect.poll(() => dispatch.track(task.id)).toHaveLength(1);

  await page.clock.fastForward(65_000);

  await expect.poll(() => dispatch.track(task.id)).toHaveLength(2);
});
