import { z } from "zod";
import type { TokenVault } from "../device";
import { succeeds } from "../errors";
import type { Records } from "./records";

const STORE_FORMAT = 1;

/** False for a store that a newer app wrote, which must be left untouched. Rejects when it cannot tell. */
export async function claimStore(records: Records, vault: TokenVault): Promise<boolean> {
  const format = await records.read("format", z.number());
  if (format !== null) return format <= STORE_FORMAT;
  // The format doubles as the install marker: iOS keeps the vault when the app is removed.
  await succeeds(vault.clear());
  await records.write("format", STORE_FORMAT);
  return true;
}
