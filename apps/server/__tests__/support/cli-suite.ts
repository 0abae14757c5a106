import { type SpawnOptions, type SpawnedServer, makeTempDir, removeDir, spawnServer } from "./cli";
import { TestDispatcher } from "./dispatcher";

export type CliServer = SpawnedServer & { dispatch: TestDispatcher };

/** Starts servers and makes folders for the tests of a file, and clears them away after each test. */
export function cliForSuite() {
  const servers: SpawnedServer[] = [];
  const folders: string[] = [];

  afterEach(async () => {
    await Promise.all(servers.splice(0).map((server) => server.stop("SIGKILL")));
    folders.splice(0).forEach(removeDir);
  });

  function folder(): string {
    const made = makeTempDir();
    folders.push(made);
    return made;
  }

  async function start(options: SpawnOptions = {}): Promise<CliServer> {
    const server = await spawnServer({ dataDir: folder(), ...options });
    servers.push(server);
    return { ...server, dispatch: new TestDispatcher(server.url, server.dispatchKey) };
  }

  return { folder, start };
}

/** What a command that cannot do its job leaves: one line, and a failing exit code. */
export const failureSaying = (words: string) => ({
  code: 1,
  stdout: "",
  stderr: expect.stringMatching(new RegExp(`^error: .*${words}.*\n$`)),
});
