import { setTimeout as sleep } from "node:timers/promises";
import { createDatabase } from "../support";
import { makeTempDir, removeDir, spawnServer } from "../support/cli";
import { MixedLoad } from "../support/mixed-load";

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 3);

test(
  `${ROUNDS} rounds of kill -9 under load lose nothing acknowledged, and double nothing`,
  async () => {
    const [dataDir, database] = [makeTempDir(), await createDatabase()];
    const start = () => spawnServer({ dataDir, env: { DATABASE_URL: database.url } });
    let server = await start();
    const load = new MixedLoad(() => server);
    try {
      await load.start();
      for (let round = 0; round < ROUNDS; round++) {
        await load.progress();
        await sleep((round * 37) % 200);
        await server.stop("SIGKILL");
        server = await start();
      }
      const { stored, acknowledged } = await load.finish();
      expect(stored).toEqual(acknowledged);
    } finally {
      await server.stop();
      await load.abandon();
      await database.drop();
      removeDir(dataDir);
    }
  },
  60_000 + ROUNDS * 20_000,
);
