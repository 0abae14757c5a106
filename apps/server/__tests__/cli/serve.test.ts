import { once } from "node:events";
import { mkdirSync, readFileSync, readdirSync, statSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { version } from "../../../../package.json";
import { Caller, PASSWORD, TestDispatcher, TestSocket, channelOf, pingBody } from "../support";
import { removeDir, runCli } from "../support/cli";
import { cliForSuite, failureSaying } from "../support/cli-suite";
import { eventually } from "../support/eventually";

const { folder, start } = cliForSuite();
const serve = (flags: string[], env = {}) =>
  runCli(["serve", "--port", "0", "--data", folder(), ...flags], env);

test("--version and --help", async () => {
  expect(await runCli(["--version"])).toEqual({ code: 0, stdout: `${version}\n`, stderr: "" });
  const { code, stdout } = await runCli(["--help"]);
  expect(code).toBe(0);
  for (const word of ["serve", "demo", "places", "backup", "DATABASE_URL"]) expect(stdout).toContain(word);
});

test("by default it listens on loopback, with no account, token or key that could be known", async () => {
  const { url, dispatch } = await start();
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect((await dispatch.get("/dispatch/drivers")).body).toEqual([]);
  await dispatch.issueDriver({ login: "driver1" });
  expect(
    (await new Caller(url).post("/auth/login", { login: "driver1", password: "haulpost1" })).status,
  ).toBe(401);
  expect((await new Caller(url, "demo-token-driver1").get("/me")).status).toBe(401);
});

test("a key is made once for each folder and never printed, and the folder is its owner's alone", async () => {
  const [dataDir, env] = [join(folder(), "new"), { HAULPOST_DISPATCH_KEY: undefined }];
  const keyIn = (dir: string) => readFileSync(join(dir, "dispatch-key"), "utf8").trim();
  const { stdout } = await (await start({ dataDir, env })).stop();
  const key = keyIn(dataDir);
  expect(stdout).not.toContain(key);
  expect(keyIn((await start({ env })).dataDir)).not.toBe(key);

  const { url } = await start({ dataDir, env });
  await (await new TestDispatcher(url, key).addDriver()).uploadPhoto();
  const paths = ["", ...readdirSync(dataDir, { recursive: true, encoding: "utf8" })];
  expect(paths.filter((path) => statSync(join(dataDir, path)).mode & 0o077)).toEqual([]);
});

test.each([
  [["--port", "eighty"], {}, "whole number"],
  [["--port", "65536"], {}, "whole number"],
  [["--host", ""], {}, "must not be empty"],
  [["--data", join(__filename, "data")], {}, "Cannot write to"],
  [[], { DATABASE_URL: "mysql://root:secret@localhost/fleet" }, "DATABASE_URL must look like postgres://"],
  [[], { HAULPOST_DISPATCH_KEY: "two words" }, "HAULPOST_DISPATCH_KEY must"],
  [[], { HAULPOST_TRUST_PROXY: "true" }, "HAULPOST_TRUST_PROXY must"],
  [[], { HAULPOST_LOG_LEVEL: "loud" }, "HAULPOST_LOG_LEVEL must"],
  [[], { HAULPOST_WEB_DIR: __dirname }, "holds no index.html"],
])("%j with %j fails with one line", async (flags, env, words) => {
  expect(await serve(flags, env)).toEqual(failureSaying(words));
});

test("a busy port and a folder in use are refused, and the first server carries on", async () => {
  const { port, dataDir, dispatch } = await start();
  expect(await serve(["--port", String(port)])).toEqual(failureSaying("already in use"));
  expect(await serve(["--data", dataDir])).toEqual(failureSaying("Another server is using"));
  expect(await dispatch.issueDriver()).toMatchObject({ approval: "approved" });
});

test("SIGTERM closes sockets, and finishes a request that is half sent", async () => {
  const { url, dispatch, stop } = await start();
  const driver = await dispatch.addDriver();
  const report = JSON.stringify(await driver.draftNext((await dispatch.assignTask(driver.id)).id));
  const socket = await TestSocket.open(driver);
  const headers = { authorization: `Bearer ${driver.token}`, "content-type": "application/json" };
  const halfSent = request(`${url}/status-events`, {
    method: "POST",
    headers: { ...headers, expect: "100-continue" },
  });
  await once(halfSent, "continue");

  const stopped = stop("SIGTERM");
  expect(await socket.closed).toBe(1001);
  await eventually(() => expect(dispatch.get("/health")).rejects.toThrow());
  const [response] = await once(halfSent.end(report), "response");
  expect(response.resume().statusCode).toBe(200);
  expect(await stopped).toMatchObject({ code: 0, stderr: "" });
});

test("the trusted proxy's forwarded address is the one whose failed sign-ins count", async () => {
  const { url } = await start({ env: { HAULPOST_TRUST_PROXY: "::1, 127.0.0.0/8" } });
  const guessFrom = (address: string) =>
    new Caller(url).send(
      "POST",
      "/auth/login",
      { login: "nobody", password: "x" },
      { "x-forwarded-for": address },
    );
  for (let guess = 0; guess < 10; guess++) await guessFrom("192.0.2.1");
  expect([(await guessFrom("192.0.2.1")).status, (await guessFrom("192.0.2.2")).status]).toEqual([429, 401]);
});

test("the fullest log holds no token, key, password, message or position", async () => {
  const { dispatch, dispatchKey, stop } = await start({ env: { HAULPOST_LOG_LEVEL: "info" } });
  const driver = await dispatch.addDriver();
  const { id: taskId } = await dispatch.assignTask(driver.id);
  const position = { lat: 51.987654, lng: 20.123456 };
  await driver.reportNext(taskId, position);
  await driver.post("/pings", pingBody(taskId, Date.now(), position));
  for (const path of ["/places", "/nowhere", "/ws"])
    await driver.get(`${path}?lat=${position.lat}&lng=${position.lng}&token=${driver.token}`);
  await driver.post("/auth/login", `{"password":"${PASSWORD}"`);
  const socket = await TestSocket.open(driver);
  await socket.say((await channelOf(driver, "general")).id, "private words");
  await socket.ask('{"text":"private words"');
  socket.raw.send("private words".repeat(50_000));
  await socket.closed;

  const { stdout, stderr } = await stop();
  expect(stdout).toContain('"level":30');
  for (const secret of [driver.token, dispatchKey, PASSWORD, "private words", "51.987654", "20.123456"])
    expect(stdout + stderr).not.toContain(secret);
});

test("a log that can no longer be written does not end the server", async () => {
  const { dataDir, dispatch, child } = await start();
  const driver = await dispatch.addDriver();
  child.stdout?.destroy();
  // With a file where its photos go, each upload fails and is logged.
  removeDir(join(dataDir, "photos"));
  writeFileSync(join(dataDir, "photos"), "");
  for (let upload = 0; upload < 3; upload++) await expect(driver.uploadPhoto()).rejects.toThrow("500");
  expect((await driver.get("/health")).status).toBe(200);
});

test("the web build is served at /app/, with headers that also work over plain http", async () => {
  const webDir = folder();
  mkdirSync(join(webDir, "_expo/static"), { recursive: true });
  writeFileSync(join(webDir, "index.html"), "<title>Haulpost</title>");
  writeFileSync(join(webDir, "_expo/static/app-1f3a.js"), "");
  const { url } = await start({ env: { HAULPOST_WEB_DIR: webDir } });

  const page = await fetch(url);
  expect([page.url, await page.text()]).toEqual([`${url}/app/`, "<title>Haulpost</title>"]);
  expect(page.headers.get("cache-control")).toBe("no-cache");
  expect(page.headers.get("content-security-policy")).toMatch(/img-src 'self' blob:.*script-src 'self';/);
  expect(page.headers.get("content-security-policy")).not.toContain("upgrade-insecure-requests");
  const anonymous = new Caller(url);
  expect((await anonymous.get("/app/_expo/static/app-1f3a.js")).headers.get("cache-control")).toContain(
    "immutable",
  );
  const screen = await anonymous.get("/app/tasks/7a1e0c52?step=loaded");
  expect([screen.status, String(screen.body)]).toEqual([200, "<title>Haulpost</title>"]);
  expect(screen.headers.get("content-security-policy")).toBe(page.headers.get("content-security-policy"));
  for (const path of ["/app/_expo/static/old-0000.js", "/app/assets/..%2f..%2fdispatch-key", "/app/%00"])
    expect(String((await anonymous.get(path)).status)).toMatch(/^40[034]$/);
});
