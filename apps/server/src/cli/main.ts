import { resolve } from "node:path";
import { Command, Option } from "commander";
import { description, version } from "../../../../package.json";
import { backUp, markRestored } from "./backup";
import { type DemoFlags, demo } from "./demo";
import { type ImportFlags, importPlaces } from "./import-places";
import { moveToPostgres } from "./move-to-postgres";
import type { ServerFlags } from "./run-server";
import { serve } from "./serve";
import { type Settings, readFilled, readPort, readSettings } from "./settings";
import { asOneLine, reasonOf } from "./terminal";

const REAL_FOLDER = "haulpost-data";
const DEMO_FOLDER = "haulpost-demo-data";

const SETTINGS_HELP = `
Settings, from the environment:
  HAULPOST_DISPATCH_KEY         the dispatch system's key (default: made and kept in the data folder)
  DATABASE_URL                  a PostgreSQL database to use in place of the embedded one
  HAULPOST_TRUST_PROXY          the proxies whose X-Forwarded-For is believed (default: this computer)
  HAULPOST_KEEP_POSITIONS_DAYS  delete positions older than this (default: keep all)
  HAULPOST_LOG_LEVEL            error, warn (default) or info
  HAULPOST_WEB_DIR              another web build to serve at /app/`;

const program = new Command("haulpost")
  .description(description)
  .version(version)
  .addHelpText("afterAll", SETTINGS_HELP);

const settings = (): Settings => readSettings(process.env);
const readPath = (typed: string): string => resolve(readFilled(typed));

const dataOption = (folder: string): Option =>
  new Option("--data <dir>", "the data folder").default(resolve(folder), folder).argParser(readPath);

const serverCommand = (name: string, folder: string): Command =>
  program
    .command(name)
    .option("--port <port>", "the port to listen on; 0 takes any free one", readPort, 8080)
    .option("--host <address>", "the address to listen on", readFilled, "127.0.0.1")
    .addOption(dataOption(folder));

serverCommand("serve", REAL_FOLDER)
  .description("run the server, with the web app at /app/")
  .action((flags: ServerFlags) => serve(flags, settings()));

serverCommand("demo", DEMO_FOLDER)
  .description("run the server with sample drivers and a scripted dispatcher")
  .option("--no-dispatcher", "leave the dispatching to you")
  .action((flags: DemoFlags) => demo(flags, readSettings({ ...process.env, DATABASE_URL: undefined })));

program
  .command("places")
  .description("manage road services")
  .command("import")
  .description("load places from a file, also while the server runs")
  .argument("<file>", "Overpass JSON, or CSV with name, category, lat and lng", readFilled)
  .addOption(dataOption(REAL_FOLDER))
  .option("--replace", "remove every stored place that the file does not have")
  .action((file: string, flags: ImportFlags) => importPlaces(file, flags, settings()));

program
  .command("backup")
  .description("copy the embedded database and its photos, also while the server runs")
  .argument("<dest>", "a new or empty folder", readPath)
  .addOption(dataOption(REAL_FOLDER))
  .action((destination: string, { data }: { data: string }) => backUp(destination, data, settings()));

program
  .command("mark-restored")
  .description("declare a restore that the server cannot see for itself, such as pg_restore")
  .addOption(dataOption(REAL_FOLDER))
  .action(({ data }: { data: string }) => markRestored(data, settings()));

program
  .command("move-to-postgres")
  .description("move a stopped server's embedded database into the empty one at DATABASE_URL")
  .addOption(dataOption(REAL_FOLDER))
  .action(({ data }: { data: string }) => moveToPostgres(data, settings()));

// Every file and folder this program makes is for its owner's eyes only.
process.umask(0o077);
// A full disk under the log, or a closed pipe, must not end the server.
process.stdout.on("error", () => {});

program.parseAsync().catch((error: unknown) => program.error(asOneLine(`error: ${reasonOf(error)}`)));
