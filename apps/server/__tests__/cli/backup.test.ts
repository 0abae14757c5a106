import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { TestDispatcher, succeeded } from "../support";
import { runCli } from "../support/cli";
import { cliForSuite, failureSaying } from "../support/cli-suite";
import { MixedLoad } from "../support/mixed-load";

const { folder, start } = cliForSuite();

test("a backup taken under load opens with the sessions, the reports so far and their photos", async () => {
  const server = await start();
  const driver = await server.dispatch.addDriver();
  const destination = join(folder(), "monday");
  const load = await new MixedLoad(() => server).start();
  let before;
  try {
    await load.progress();
    before = await server.dispatch.feed();
    expect(await runCli(["backup", destination, "--data", server.dataDir])).toMatchObject({
      code: 0,
      stderr: "",
    });
  } finally {
    await load.abandon();
  }

  const restored = await start({ dataDir: destination });
  const feed = await restored.dispatch.feed();
  expect(feed.slice(0, before.length)).toEqual(before);
  expect(feed.at(-1)?.type).toBe("server.restored");
  expect(await server.dispatch.feed("server.restored")).toEqual([]);
  for (const id of feed.flatMap(({ data }) => data.photoIds ?? [])) {
    const photoOn = ({ dispatch }: typeof server) => succeeded(dispatch.get(`/dispatch/photos/${id}`));
    expect(await photoOn(restored)).toEqual(await photoOn(server));
  }
  const { id: taskId } = await restored.dispatch.assignTask(driver.id);
  await driver.on(restored.url).reportUntil(taskId, "loaded");
  expect(await restored.dispatch.task(taskId)).toMatchObject({ status: "loaded" });
});

test("a backup of a stopped demo keeps its key, and is still a demo's folder", async () => {
  const options = { command: ["demo"], env: { HAULPOST_DISPATCH_KEY: undefined } };
  const demo = await start(options);
  const key = /Dispatch key: (\S+)/.exec((await demo.stop()).stdout)?.[1];
  const destination = folder();
  expect(await runCli(["backup", destination, "--data", demo.dataDir])).toMatchObject({ code: 0 });

  expect(await runCli(["serve", "--port", "0", "--data", destination])).toEqual(
    failureSaying("a demo's data"),
  );
  const { url } = await start({ ...options, dataDir: destination });
  expect((await new TestDispatcher(url, key).get("/dispatch/drivers")).body).toHaveLength(2);
});

test("it overwrites nothing, and never passes off an empty or partial store as a backup", async () => {
  const [{ dataDir }, used] = [await start(), folder()];
  writeFileSync(join(used, "notes.txt"), "");
  expect(await runCli(["backup", used, "--data", dataDir])).toEqual(failureSaying("is not empty"));
  expect(readdirSync(used)).toEqual(["notes.txt"]);
  expect(await runCli(["backup", folder(), "--data", folder()])).toEqual(failureSaying("holds no database"));
  const onPostgres = { DATABASE_URL: "postgres://localhost/fleet" };
  expect(await runCli(["backup", folder(), "--data", dataDir], onPostgres)).toEqual(failureSaying("pg_dump"));
});

test("a backup that fails half way cannot be served", async () => {
  const [{ dataDir }, destination] = [await start(), folder()];
  mkdirSync(join(dataDir, "photos", "unreadable.jpg"), { recursive: true });
  expect(await runCli(["backup", destination, "--data", dataDir])).toEqual(failureSaying("EISDIR"));
  expect(await runCli(["serve", "--port", "0", "--data", destination])).toEqual(failureSaying("cut short"));
});
