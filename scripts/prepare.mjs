// npm runs this after every install in the checkout, and also when another project installs this one from a
// git URL. Only the second needs the build.
import { realpathSync } from "node:fs";
import { ROOT } from "./tools.mjs";

const installingProject = realpathSync(process.env.npm_config_local_prefix ?? ROOT);
if (installingProject !== ROOT) await import("./build.mjs");
