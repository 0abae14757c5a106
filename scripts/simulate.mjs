// The seeded fault simulation of the real client against the real server.
// Usage: npm run simulate -- [--seeds 200] [--first 1] [--processes N] [--sabotage NAME]
import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { build } from "esbuild";
import { ROOT } from "./tools.mjs";

/** Faults put into the bundled copy of the code, to show that the checks can fail. */
const SABOTAGE = {
  "no-repeat-check": {
    file: "apps/server/src/reports/accept-once.ts",
    find: "await kind.find(",
    put: "void (",
  },
  "delete-before-acknowledgement": {
    file: "packages/client/src/outbox/deliver.ts",
    find: "const heldVersion =",
    put: "if (item.report) await queue.reports.remove(item.report.id); $&",
  },
  "no-photo-upload": {
    file: "packages/client/src/outbox/deliver.ts",
    find: "await uploadPhoto(",
    put: "throw new PhotoLost(); $&",
  },
  "refuse-incidents": {
    file: "apps/server/src/incidents/incidents.ts",
    find: "await requirePhotos(",
    put: 'throw refuse.invalid("type", "Not taken."); $&',
  },
  "drop-refused-reports": {
    file: "apps/server/src/reports/accept-once.ts",
    find: "if (isFirst)",
    put: "if (false)",
  },
};

function stop(message) {
  console.error(message);
  process.exit(2);
}

function readArguments() {
  const text = { type: "string" };
  try {
    return parseArgs({ options: { seeds: text, first: text, processes: text, sabotage: text } }).values;
  } catch (error) {
    stop(error.message);
  }
}

function readOptions() {
  const { sabotage, ...given } = readArguments();
  const counts = { seeds: 200, first: 1, processes: Math.min(4, availableParallelism()) };
  for (const [name, value] of Object.entries(given)) {
    if (!/^[1-9]\d*$/.test(value)) stop(`--${name} takes a whole number from 1 up.`);
    counts[name] = Number(value);
  }
  if (sabotage !== undefined && !Object.hasOwn(SABOTAGE, sabotage))
    stop(`--sabotage takes ${Object.keys(SABOTAGE).join(" or ")}.`);
  return { ...counts, sabotage };
}

function sabotagePlugin({ file, find, put }) {
  const source = readFileSync(join(ROOT, file), "utf8");
  if (!source.includes(find)) stop(`${file} no longer holds “${find}”, so this sabotage needs updating.`);
  const filter = new RegExp(`${file.replaceAll("/", ".")}$`);
  const sabotaged = { contents: source.replaceAll(find, put), loader: "ts" };
  return { name: "sabotage", setup: (bundler) => bundler.onLoad({ filter }, () => sabotaged) };
}

async function bundleWorker(folder, sabotage) {
  const outfile = join(folder, "worker.mjs");
  await build({
    absWorkingDir: ROOT,
    entryPoints: ["packages/client/__tests__/simulation/worker.ts"],
    outfile,
    bundle: true,
    logLevel: "error",
    platform: "node",
    format: "esm",
    external: Object.keys(JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8")).dependencies),
    banner: {
      js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
    },
    plugins: sabotage ? [sabotagePlugin(SABOTAGE[sabotage])] : [],
  });
  return outfile;
}

async function runSeeds(worker, { seeds, first, processes }) {
  const results = [];
  const share = Math.ceil(seeds / processes);
  const children = Array.from({ length: Math.ceil(seeds / share) }, (_, index) =>
    fork(worker, [first + index * share, first + Math.min(seeds, (index + 1) * share) - 1].map(String), {
      execArgv: ["--max-semi-space-size=64"],
    }),
  );
  for (const child of children) {
    child.on("message", (result) => {
      results.push(result);
      if (results.length % 500 === 0) console.log(`${results.length} of ${seeds} seeds run`);
      if (result.failure !== null) for (const other of children) if (other.connected) other.disconnect();
    });
  }
  await Promise.all(children.map((child) => once(child, "exit")));
  return results;
}

const options = readOptions();
// Inside the project, so that the bundle finds the native modules.
const cache = join(ROOT, "node_modules", ".cache");
mkdirSync(cache, { recursive: true });
const folder = mkdtempSync(join(cache, "simulation-"));
const results = await bundleWorker(folder, options.sabotage)
  .then((worker) => runSeeds(worker, options))
  .finally(() => rmSync(folder, { recursive: true }));

const failed = results.find(({ failure }) => failure !== null);
if (options.seeds === 1) console.log(results[0]?.log.join("\n"));
if (failed) {
  const sabotage = options.sabotage ? ` --sabotage ${options.sabotage}` : "";
  console.log(`Seed ${failed.seed} failed: ${failed.failure}`);
  console.log(`Replay it with: npm run simulate -- --first ${failed.seed} --seeds 1${sabotage}`);
  process.exitCode = 1;
} else if (results.length < options.seeds) {
  stop(`A simulation process ended early, after ${results.length} of ${options.seeds} seeds.`);
} else {
  const total = (field) => results.reduce((sum, result) => sum + result.counts[field], 0);
  const share = (100 * total("checkedPings")) / Math.max(1, total("pings"));
  console.log(`${results.length} seeds passed, ${total("restores")} of them with a restore.`);
  console.log(`${total("reports")} reports, ${total("failedReports")} of them failed for an injected cause.`);
  console.log(`${total("photos")} photos compared, and ${total("pushes")} pushes heard on sockets.`);
  console.log(`${share.toFixed(1)}% of ${total("pings")} recorded pings checked.`);
}
