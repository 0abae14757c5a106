// Exports the Android and iOS bundles as Hermes bytecode, which catches imports that only the web accepts.
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { APP, EXPO_ENV, expoCli, runNode } from "./tools.mjs";

const ANDROID_BUDGET_MB = 5.5;
const OUTPUT = join(APP, "dist", "phones");

// As in Gradle's release build, line numbers go to a source map beside the bytecode instead of into it.
const FLAGS = ["--platform", "android", "--platform", "ios", "--source-maps", "--output-dir", OUTPUT];

runNode([expoCli(), "export", ...FLAGS], {
  cwd: APP,
  stdio: "inherit",
  env: EXPO_ENV,
});

const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT, "metadata.json"), "utf8"));
const megabytes = statSync(join(OUTPUT, fileMetadata.android.bundle)).size / 1e6;
console.log(`The Android bundle is ${megabytes.toFixed(2)} MB, of at most ${ANDROID_BUDGET_MB}.`);
if (megabytes > ANDROID_BUDGET_MB) process.exitCode = 1;
