import { formatNumber } from "@haulpost/core";
import { describeImport, readPlacesFile } from "../places/import/read-places";
import { removeOtherPlaces, storePlaces } from "../places/store-places";
import { chooseStore, withStore } from "./choose-store";
import { makeWritableFolder } from "./data-folder";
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
  // A mistyped row or an empty export must not remove places that are still there.
  const isSound = file.problems.length === 0 && !(replace && file.places.length === 0);
  await withStore(await chooseStore(dataDir, settings), async ({ db }) => {
    await storePlaces(db, file.places);
    for (const line of describeImport(file)) print(line);
    if (replace && isSound)
      print(`Removed ${formatNumber(await removeOtherPlaces(db, file.places))}: not in the file.`);
    else if (replace) print("Removed nothing: --replace needs a file with places and no mistakes.");
  });
  if (!isSound) process.exitCode = 1;
}
