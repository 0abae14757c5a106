// npm run test:data -- FOLDER: the tests on real GPS traces, photos and map data, which are not in this repository.
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { resolve } from "node:path";
import { runNode } from "./tools.mjs";

const folder = process.argv[2];
if (folder === undefined || !existsSync(folder)) {
  console.error("Give the folder that holds gps/, photos/ and places/: npm run test:data -- FOLDER");
  process.exit(1);
}

const env = { ...process.env, HAULPOST_TEST_DATA: resolve(folder) };
const { resolve: locate } = createRequire(import.meta.url);
runNode([locate("jest/bin/jest"), "--selectProjects", "data"], { env });
runNode([locate("@playwright/test/cli"), "test", ".data.spec.ts"], { env });
