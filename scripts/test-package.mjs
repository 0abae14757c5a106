// Installs the package in an empty folder, as a fleet would, and uses it there. Needs sh and curl.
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
import { join } from "node:path";
import { createInterface } from "node:readline";
import { after, before, test } from "node:test";
import { APP, ROOT, runNode } from "./tools.mjs";

const folder = mkdtempSync(join(tmpdir(), "haulpost-package-"));
const bin = join(folder, "node_modules", ".bin", "haulpost");
const manual = readFileSync(join(ROOT, "docs", "dispatch-api.md"), "utf8");

// The checkout's npm settings and the developer's own server settings stay out of the new folder.
const OURS = /^(DATABASE_URL$|HAULPOST_|npm_config_(local_prefix|allow_scripts)$)/;
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OURS.test(name)));
const npm = (args, options) => runNode([process.env.npm_execpath, ...args, "--loglevel=error"], options);

function pack() {
  npm(["pack", "--pack-destination", folder]);
  return join(folder, readdirSync(folder)[0]);
}

/** Starts the installed command for the length of one test, and gives its address. */
async function start(context, command) {
  const server = spawn(bin, [command, "--port", "0"], {
    cwd: folder,
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const ended = once(server, "exit");
  context.after(async () => {
    server.kill();
    assert.deepEqual(await ended, [0, null]);
  });
  for await (const line of createInterface(server.stdout)) {
    const url = /^Listening on (.+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error(`haulpost ${command} ended before it listened.`);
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
  const url = await start(context, "demo");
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
  const url = await start(context, "serve");
  copyFileSync(join(APP, "assets", "icon.png"), join(folder, "waybill.png"));
  const examples = [...manual.matchAll(/^```sh\n(.+?)^```/gms)].map((match) => match[1]).join("");
  execFileSync("sh", ["-euc", examples.replace("http://127.0.0.1:8080", url)], {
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
