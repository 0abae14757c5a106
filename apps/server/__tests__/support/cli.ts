// Runs the real `haulpost` command in a child process, from a bundle of the current source.
// It imports only Node, so Jest, Playwright and the benchmarks can all use it.
import { execFileSync, spawn, type ChildProcess } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const ROOT = resolve(__dirname, "../../../..");
// Under node_modules, so that it finds the native modules.
const BUNDLE = join(ROOT, "node_modules/.cache/haulpost/haulpost.mjs");
const ADDRESS_LINE = /Listening on (http:\/\/\S+)\r?\n/;

type Env = Record<string, string | undefined>;

/** Noted in the environment, so that Jest's workers inherit what its global setup did. */
export function currentBundle(): string {
  if (!process.env.IS_SERVER_BUNDLED)
    execFileSync(process.execPath, [join(ROOT, "scripts/bundle-server.mjs"), BUNDLE]);
  process.env.IS_SERVER_BUNDLED = "1";
  return BUNDLE;
}

export const makeTempDir = (): string => mkdtempSync(join(tmpdir(), "haulpost-"));
export const removeDir = (dir: string): void => rmSync(dir, { recursive: true, force: true });

export interface CliResult {
  code: number | null;
  stdout: string;
  stderr: string;
}

function launch(args: string[], env: Env) {
  // The developer's own settings never reach a test's server.
  const inherited = Object.entries(process.env).filter(([name]) => !/^(DATABASE_URL$|HAULPOST_)/.test(name));
  const child = spawn(process.execPath, [currentBundle(), ...args], {
    env: { ...Object.fromEntries(inherited), ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const printed = { stdout: "", stderr: "" };
  child.stdout.setEncoding("utf8").on("data", (chunk) => (printed.stdout += chunk));
  child.stderr.setEncoding("utf8").on("data", (chunk) => (printed.stderr += chunk));
  const ended = new Promise<CliResult>((done) => child.once("close", (code) => done({ code, ...printed })));
  return { child, printed, ended };
}

/** Runs a command that ends by itself. */
export const runCli = (args: string[], env: Env = {}): Promise<CliResult> => launch(args, env).ended;

export interface SpawnOptions {
  /** Default: `["serve"]`. For the demo: `["demo"]` or `["demo", "--no-dispatcher"]`. */
  command?: string[];
  /** Default: a temporary folder, removed by `stop`. Give one, and the same port, to start again on it. */
  dataDir?: string;
  /** Default: any free port. */
  port?: number;
  /** Such as HAULPOST_WEB_DIR or DATABASE_URL. Neither is inherited. */
  env?: Env;
}

export interface SpawnedServer {
  /** Like `http://127.0.0.1:41234`. */
  url: string;
  port: number;
  dataDir: string;
  dispatchKey: string;
  child: ChildProcess;
  /** All it has printed so far, logs included. */
  output(): string;
  /** Sends the signal, SIGTERM unless told, and waits for the process to end. */
  stop(signal?: NodeJS.Signals): Promise<CliResult>;
}

/** Starts a server on loopback and waits until it listens. */
export async function spawnServer(options: SpawnOptions = {}): Promise<SpawnedServer> {
  const { command = ["serve"], dataDir = makeTempDir(), port = 0 } = options;
  const env = { HAULPOST_DISPATCH_KEY: "dispatch-key-for-tests", ...options.env };
  const { child, printed, ended } = launch([...command, "--port", String(port), "--data", dataDir], env);
  const output = () => printed.stdout + printed.stderr;

  const url = await new Promise<string>((found, failed) => {
    child.stdout.on("data", function lookForAddress() {
      const address = ADDRESS_LINE.exec(printed.stdout)?.[1];
      if (address === undefined) return;
      child.stdout.off("data", lookForAddress);
      found(address);
    });
    void ended.then(() => failed(new Error(`The server ended before it listened:\n${output()}`)));
  });

  return {
    url,
    port: Number(new URL(url).port),
    dataDir,
    dispatchKey: env.HAULPOST_DISPATCH_KEY,
    child,
    output,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const result = await ended;
      if (options.dataDir === undefined) removeDir(dataDir);
      return result;
    },
  };
}
