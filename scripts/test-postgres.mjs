// Runs the server's tests, and those that need several nodes, on a temporary PostgreSQL. Flags go to Jest.
import { createRequire } from "node:module";
import { require as requireTypeScript } from "tsx/cjs/api";
import { runNode } from "./tools.mjs";

const { startPostgres } = requireTypeScript("../apps/server/__tests__/support/postgres.ts", import.meta.url);
const jest = createRequire(import.meta.url).resolve("jest/bin/jest");

// Ctrl+C reaches Jest too. Outliving it lets the cluster be stopped and removed.
process.on("SIGINT", () => {});

const postgres = await startPostgres();
try {
  runNode([jest, ...process.argv.slice(2), "--selectProjects", "server", "postgres"], {
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  });
} catch {
  process.exitCode = 1;
} finally {
  await postgres.remove();
}
