import { openStore } from "../db/open-store";
import { EventBus } from "../events/event-bus";
import { describeImport, readPlacesFile } from "../places/import/read-places";
import { storePlaces } from "../places/store-places";
import { makeWritableFolder, storeIn } from "./data-folder";
import type { Settings } from "./settings";
import { orFail, print } from "./terminal";

/** It takes no folder lock, so it can run beside a server. */
export async function importPlaces(path: string, dataDir: string, settings: Settings): Promise<void> {
  const file = await orFail(`Cannot read ${path}`, () => readPlacesFile(path));
  await makeWritableFolder(dataDir);
  const store = await orFail("Cannot open the database", () =>
    openStore(storeIn(dataDir, settings), new EventBus(console.error)),
  );
  await storePlaces(store.db, file.places).finally(() => store.close());

  for (const line of describeImport(file)) print(line);
  if (file.problems.length > 0) process.exitCode = 1;
}
