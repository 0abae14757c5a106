import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, symlinkSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { scripts } from "../../../../package.json";
import { eventually } from "../support";
import { currentBundle } from "../support/cli";
import { cliForSuite } from "../support/cli-suite";

const { folder } = cliForSuite();

test("SIGTERM to `npm start` stops the demo", async () => {
  const cwd = folder();
  writeFileSync(join(cwd, "package.json"), JSON.stringify({ scripts: { start: scripts.start } }));
  symlinkSync(join(__dirname, "../../../../scripts"), join(cwd, "scripts"));
  mkdirSync(join(cwd, "dist"));
  symlinkSync(currentBundle(), join(cwd, "dist/haulpost.mjs"));
  const npm = spawn("npm", ["start", "--", "--port", "0"], { cwd, detached: true });
  let [printed, isOver] = ["", false];
  npm.stdout.on("data", (chunk) => (printed += chunk));
  // The output closes only once the demo, which shares it, has ended too.
  npm.on("close", () => (isOver = true));
  try {
    while (!printed.includes("Ctrl+C")) await once(npm.stdout, "data");
    npm.kill("SIGTERM");
    await eventually(() => expect(isOver).toBe(true));
  } finally {
    if (!isOver) process.kill(-npm.pid!, "SIGKILL");
  }
});
