import { cpSync, mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { TestDispatcher, eventually, succeeded } from "../support";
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

test("with photos lost, `serve` says so, and `backup` copies the rest, names them and fails", async () => {
  const [server, destination] = [await start(), folder()];
  const { dataDir } = server;
  const driver = await server.dispatch.addDriver();
  const lost = [await driver.uploadPhoto(), await driver.uploadPhoto()];
  rmSync(join(dataDir, "photos"), { recursive: true });
  const kept = await driver.uploadPhoto();

  const { code, stdout, stderr } = await runCli(["backup", destination, "--data", dataDir]);
  expect([code, stderr]).toEqual([1, expect.stringContaining("is missing 2 photos")]);
  expect(stdout.match(/(?<=Missing photo: ).+/g)?.sort()).toEqual(lost.sort());
  const restored = await start({ dataDir: destination });
  expect((await restored.dispatch.get(`/dispatch/photos/${kept}`)).status).toBe(200);

  await server.stop();
  const { output } = await start({ dataDir });
  await eventually(() => expect(output()).toMatch(/warning: .*photos is missing 2 photos/));
});

test("a plain copy of the folder refuses a reader who is ahead, until it is marked as restored", async () => {
  const [first, copy] = [await start(), folder()];
  const driver = await first.dispatch.addDriver();
  const task = await first.dispatch.assignTask(driver.id);
  await first.stop();
  cpSync(first.dataDir, copy, { recursive: true });
  const { url } = await start({ dataDir: first.dataDir });
  await driver.on(url).reportNext(task.id);

  const { dispatch } = await start({ dataDir: copy });
  expect((await dispatch.get("/dispatch/feed?after=1")).body.code).toBe("cursor_ahead");
  expect(await runCli(["mark-restored", "--data", copy])).toMatchObject({ code: 0, stderr: "" });
  expect((await dispatch.get("/dispatch/feed?after=1")).body.entries).toMatchObject([
    { type: "server.restored", data: { backupAt: task.updatedAt } },
  ]);
  expect(await runCli(["mark-restored", "--data", folder()])).toEqual(failureSaying("holds no database"));
});
