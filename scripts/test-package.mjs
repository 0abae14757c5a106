// Installs the package in an empty folder, as a fleet would, and uses it there.
// Needs sh, curl, python3 and PostgreSQL.
// By default it installs the tarball of `npm pack`; `npm run test:package -- GIT_URL` installs from that.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, dirname, join } from "node:path";
import { createInterface } from "node:readline";
import { after, before, test } from "node:test";
import { parseEnv } from "node:util";
import { require as requireTypeScript } from "tsx/cjs/api";
import { APP, ROOT, runNode } from "./tools.mjs";

const { startPostgres } = requireTypeScript("../apps/server/__tests__/support/postgres.ts", import.meta.url);

const folder = mkdtempSync(join(tmpdir(), "haulpost-package-"));
const bin = join(folder, "node_modules", ".bin", "haulpost");
const readPage = (name) => readFileSync(join(ROOT, "docs", name), "utf8");
const manual = readPage("dispatch-api.md");
const commandsIn = (page) => [...page.matchAll(/^```sh\n(.+?)^```/gms)].map((match) => match[1]).join("");

// The checkout's npm settings and the developer's own server settings stay out of the new folder.
const OURS = /^(DATABASE_URL$|HAULPOST_|npm_config_(local_prefix|allow_scripts)$)/;
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OURS.test(name)));
const npm = (args, options) => runNode([process.env.npm_execpath, ...args, "--loglevel=error"], options);

function pack() {
  npm(["pack", "--pack-destination", folder]);
  return join(folder, readdirSync(folder)[0]);
}

/** Starts the installed command for at most the length of one test. */
async function start(context, args, settings = {}) {
  const server = spawn(bin, [...args, "--port", "0"], {
    cwd: folder,
    env: { ...env, ...settings },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const ended = once(server, "exit");
  async function stop() {
    server.kill();
    assert.deepEqual(await ended, [0, null]);
  }
  context.after(stop);
  for await (const line of createInterface(server.stdout)) {
    const url = /^Listening on (.+)/.exec(line)?.[1];
    if (url) return { url, stop };
  }
  throw new Error(`haulpost ${args[0]} ended before it listened.`);
}

async function get(url, token) {
  const response = await fetch(url, { headers: token ? { authorization: `Bearer ${token}` } : {} });
  assert.equal(response.status, 200, url);
  return response;
}

before(() => {
  const source = process.argv[2] ?? pack();
  writeFileSync(join(folder, "package.json"), JSON.stringify({ allowScripts: { "better-sqlite3": true } }));
  npm(["install", source], { cwd: folder, env });
});
after(() => rmSync(folder, { recursive: true, force: true }));

test("the package brings no Expo toolchain", () => {
  const toolchain = readdirSync(join(folder, "node_modules")).filter((name) =>
    /expo|react|metro|babel/.test(name),
  );
  assert.deepEqual(toolchain, []);
  assert.equal(existsSync(join(folder, "node_modules", "haulpost", "apps")), false);
});

test("the demo serves the web app, with its scripts and every asset they name", async (context) => {
  const { url } = await start(context, ["demo"]);
  const pathsIn = async (path, pattern) =>
    [...(await (await get(url + path)).text()).matchAll(pattern)].map((match) => match[1]);
  const scripts = await pathsIn("/", /<script src="(.+?)"/g);
  const assets = (
    await Promise.all(scripts.map((script) => pathsIn(script, /"(\/app\/assets\/.+?)"/g)))
  ).flat();
  assert.ok(assets.some((asset) => asset.endsWith(".ttf")));
  for (const asset of assets) await (await get(url + asset)).arrayBuffer();
});

test("the manual's curl examples run in order, and the statuses they report reach the feed", async (context) => {
  const { url } = await start(context, ["serve"]);
  copyFileSync(join(APP, "assets", "icon.png"), join(folder, "waybill.png"));
  execFileSync("sh", ["-euc", commandsIn(manual).replace("http://127.0.0.1:8080", url)], {
    cwd: folder,
    env: { ...env, no_proxy: "127.0.0.1" },
  });

  const key = readFileSync(join(folder, "haulpost-data", "dispatch-key"), "utf8").trim();
  const { entries } = await (await get(`${url}/dispatch/feed`, key)).json();
  const statuses = entries.filter(({ type }) => type === "status.reported").map(({ data }) => data);
  assert.deepEqual(
    statuses.map(({ status }) => status),
    ["accepted", "en_route_to_loading", "arrived_at_loading", "loaded"],
  );
  const [shown] = JSON.parse(/^```json\n(.+?)^```/ms.exec(manual)[1]).entries;
  assert.deepEqual(statuses.at(-1), shown.data);

  const { paths } = await (await get(`${url}/openapi.json`)).json();
  const dispatchPaths = Object.keys(paths).filter((path) => path.startsWith("/dispatch/"));
  assert.deepEqual(
    dispatchPaths.filter((path) => !manual.includes(`${path.replace("{id}", ":id")}\``)),
    [],
  );
});

/** Follows docs/running.md, with its paths moved into the test's folder and this script in systemd's place. */
async function startOperating(context, databaseUrl) {
  const [dataDir, settingsFile] = [join(folder, "haulpost"), join(folder, "haulpost.env")];
  writeFileSync(settingsFile, "");
  const serve = () =>
    start(context, ["serve", "--data", dataDir], parseEnv(readFileSync(settingsFile, "utf8")));
  const shellEnv = { ...env, PATH: dirname(bin) + delimiter + env.PATH };
  let server = await serve();
  const key = readFileSync(join(dataDir, "dispatch-key"), "utf8").trim();

  async function runLine(line) {
    if (line === "systemctl stop haulpost") await server.stop();
    else if (line === "systemctl start haulpost") server = await serve();
    else if (line.startsWith("export DATABASE_URL=")) shellEnv.DATABASE_URL = databaseUrl;
    else
      execFileSync("sh", ["-euc", line.replace(/\/var\/lib\/|\/etc\/|\/(?=backups)/g, "")], {
        cwd: folder,
        env: shellEnv,
      });
  }

  return {
    async follow(heading, beforeStop = () => {}) {
      const section = readPage("running.md")
        .split("\n## ")
        .find((text) => text.startsWith(`${heading}\n`));
      for (const line of commandsIn(section).trim().split("\n")) {
        if (line.startsWith("systemctl stop")) await beforeStop();
        await runLine(line);
      }
    },
    dispatch: async (path) => (await get(`${server.url}/dispatch${path}`, key)).json(),
    async register(login) {
      const driver = { login, password: "long-haul-42", fullName: "Sample Driver", phone: "+48600000001" };
      const papers = {
        licenceNo: "S-1",
        licenceCategory: "C",
        plate: "PO 1",
        vehicleType: "Van",
        ownership: "own",
      };
      const { status } = await fetch(`${server.url}/auth/register`, {
        method: "POST",
        headers: { "content-type": "application/json", connection: "close" },
        body: JSON.stringify({ ...driver, ...papers }),
      });
      assert.equal(status, 200);
    },
  };
}

test("the steps for a restore and a move run, and a feed reader keeps its place through them", async (context) => {
  const postgres = await startPostgres();
  context.after(postgres.remove);
  const { follow, dispatch, register } = await startOperating(context, postgres.url);
  let place = 0;
  async function registerAndRead(login) {
    await register(login);
    const { entries, next } = await dispatch(`/feed?after=${place}`);
    place = next;
    return entries.map(({ type, data }) => data.login ?? type);
  }

  await registerAndRead("first");
  await follow("Back up");
  await follow("Restore", () => registerAndRead("lost"));
  assert.deepEqual(await registerAndRead("second"), ["server.restored", "second"]);

  await follow("Move to PostgreSQL");
  assert.deepEqual(await registerAndRead("third"), ["third"]);

  await follow("Back up and restore PostgreSQL", () => registerAndRead("lost"));
  assert.deepEqual(await registerAndRead("fourth"), ["server.restored", "fourth"]);
  const logins = (await dispatch("/drivers")).map(({ login }) => login);
  assert.deepEqual(logins, ["first", "second", "third", "fourth"]);
});
