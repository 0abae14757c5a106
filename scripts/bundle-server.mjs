// Bundles the command line and the server into one file. Usage: node scripts/bundle-server.mjs OUTFILE
import { mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { build } from "esbuild";
import { ROOT } from "./tools.mjs";

const outfile = process.argv[2];
const manifest = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"));

const { outputFiles } = await build({
  absWorkingDir: ROOT,
  entryPoints: ["apps/server/src/cli/main.ts"],
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  // The package depends only on native modules, which cannot be bundled.
  external: Object.keys(manifest.dependencies),
  banner: {
    js: [
      "#!/usr/bin/env node",
      'import { createRequire as createBundleRequire } from "node:module";',
      "const require = createBundleRequire(import.meta.url);",
    ].join("\n"),
  },
  write: false,
});

// Renamed into place, so that a server starting meanwhile never reads half a file.
const draft = `${outfile}.${process.pid}`;
mkdirSync(dirname(outfile), { recursive: true });
writeFileSync(draft, outputFiles[0].contents, { mode: 0o755 });
renameSync(draft, outfile);
