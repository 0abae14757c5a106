// Builds dist/haulpost.mjs and dist/web, each only when its sources have changed.
import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { APP, BUILT_CLI, EXPO_ENV, ROOT, expoCli, runNode } from "./tools.mjs";

const NOT_SOURCE = /^(\..*|node_modules|dist|__tests__|android|ios)$/;
const SHARED_SOURCES = ["package.json", "package-lock.json", "scripts", "packages/core"];
const BUILT_WEB = join(ROOT, "dist", "web");

function filesAt(path) {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesAt(join(path, name)));
}

function fingerprintOf(sources) {
  const hash = createHash("sha256");
  for (const file of sources.flatMap((source) => filesAt(join(ROOT, source))))
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest("hex");
}

function buildIfStale({ title, output, sources, make }) {
  const stamp = `${output}.sha256`;
  const fingerprint = fingerprintOf([...SHARED_SOURCES, ...sources]);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint) return;
  console.error(`Building ${title}…`);
  rmSync(stamp, { force: true });
  make();
  writeFileSync(stamp, fingerprint);
}

// Progress goes to standard error, since `npm pack` prints its result on standard output.
const stdio = ["ignore", process.stderr, process.stderr];

buildIfStale({
  title: "the server",
  output: BUILT_CLI,
  sources: ["apps/server"],
  make: () => runNode(["scripts/bundle-server.mjs", BUILT_CLI], { stdio }),
});

buildIfStale({
  title: "the web app, which takes about a minute",
  output: BUILT_WEB,
  sources: ["apps/driver", "packages/client"],
  make: () =>
    runNode([expoCli(), "export", "--platform", "web", "--output-dir", BUILT_WEB], {
      cwd: APP,
      stdio,
      // A phone's settings stay out of it: the web app talks to the server that serves it.
      env: { ...EXPO_ENV, EXPO_NO_DOTENV: "1", EXPO_PUBLIC_SERVER_URL: undefined },
    }),
});
