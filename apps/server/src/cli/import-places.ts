import { formatNumber } from "@haulpost/core";
import { openStore } from "../db/open-store";
import { EventBus } from "../events/event-bus";
import { describeImport, readPlacesFile } from "../places/import/read-places";
import { removeOtherPlaces, storePlaces } from "../places/store-places";
import { makeWritableFolder, storeIn } from "./data-folder";
import type { Settings } from "./settings";
import { orFail, print } from "./terminal";

export interface ImportFlags {
  data: string;
  replace?: boolean;
}

/** It takes no folder lock, so it can run beside a server. */
export async function importPlaces(
  path: string,
  { data: dataDir, replace }: ImportFlags,
  settings: Settings,
): Promise<void> {
  const file = await orFail(`Cannot read ${path}`, () => readPlacesFile(path));
  await makeWritableFolder(dataDir);
  const store = await orFail("Cannot open the database", () =>
    openStore(storeIn(dataDir, settings), new EventBus(console.error)),
  );
  // A mistyped row or an empty export must not remove places that are still there.
  const isSound = file.problems.length === 0 && !(replace && file.places.length === 0);
  try {
    await storePlaces(store.db, file.places);
    for (const line of describeImport(file)) print(line);
    if (replace && isSound)
      print(`Removed ${formatNumber(await removeOtherPlaces(store.db, file.places))}: not in the file.`);
    else if (replace) print("Removed nothing: --replace needs a file with places and no mistakes.");
  } finally {
    await store.close();
  }
  if (!isSound) process.exitCode = 1;
}
