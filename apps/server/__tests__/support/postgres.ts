// A PostgreSQL cluster of the tests' own, on loopback, which they may stop and start.
import { execFile, execFileSync } from "node:child_process";
import { once } from "node:events";
import { appendFileSync, chownSync, existsSync, readdirSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import { makeTempDir, removeDir } from "./cli";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

function findBinaries(): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const folder = [
    ...(process.env.PATH ?? "").split(delimiter),
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, "bin")),
  ].find((candidate) => existsSync(join(candidate, "initdb")));
  if (folder === undefined) throw new Error("PostgreSQL was not found. Install it, or put initdb on PATH.");
  return folder;
}

/** PostgreSQL refuses to run as root. */
function findOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync("id", [flag, "postgres"], { encoding: "utf8" }));
  return { uid: idOf("-u"), gid: idOf("-g") };
}

export async function findFreePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

export async function startPostgres() {
  const [binaries, owner, port, dir] = [findBinaries(), findOwner(), await findFreePort(), makeTempDir()];
  if (owner) chownSync(dir, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(binaries, program), ["--pgdata", dir, ...args], { cwd: dir, ...owner });

  await run("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync");
  appendFileSync(
    join(dir, "postgresql.conf"),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\nmax_connections = 300\n`,
  );

  const start = () => run("pg_ctl", "--wait", "--log", join(dir, "log"), "start");
  /** As a power cut would: no checkpoint, and no goodbye to clients. */
  const crash = () => run("pg_ctl", "--wait", "--mode=immediate", "stop");
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      if (existsSync(join(dir, "postmaster.pid"))) await crash();
      removeDir(dir);
    },
  };
}
