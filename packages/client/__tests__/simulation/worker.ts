// Runs the seeds from FIRST to LAST on one server, and stops at the first that fails. Arguments: FIRST LAST
import { runSeed } from "./run-seed";
import { SimulatedServer } from "./server";

async function main(first: number, last: number) {
  const server = await new SimulatedServer().open();
  for (let seed = first; seed <= last; seed++) {
    const result = await runSeed(server, seed);
    if (process.connected) process.send?.({ seed, ...result, log: first === last ? result.log : [] });
    if (result.failure !== null || !process.connected) break;
  }
  await server.close();
  if (process.connected) process.disconnect();
}

void main(Number(process.argv[2]), Number(process.argv[3]));
