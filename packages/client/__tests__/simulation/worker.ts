// Runs the seeds from FIRST to LAST on one server, and stops at the first that fails. Arguments: FIRST LAST
import { Depot } from "./depot";
import { runSeed } from "./run-seed";

async function main(first: number, last: number) {
  const depot = await new Depot().open();
  for (let seed = first; seed <= last; seed++) {
    const result = await runSeed(depot, seed);
    if (process.connected) process.send?.({ seed, ...result });
    if (result.failure !== null || !process.connected) break;
  }
  await depot.server.close();
  if (process.connected) process.disconnect();
}

void main(Number(process.argv[2]), Number(process.argv[3]));
