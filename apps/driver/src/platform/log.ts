// The latest failures, kept across restarts so that a driver can hand them to support.
import { coalesce, createLog } from "@haulpost/client";
import { newLocalId } from "./local-id";
import { storage } from "./storage";

const KEY = "haulpost.log";
const MOST_LINES = 300;
const LONGEST_LINE = 200;

// Tells one run's lines from the next one's, which shows where the OS ended the app.
const run = newLocalId(4);
let unsaved: string[] = [];

const withSaved = async (lines: string[]): Promise<string> =>
  [...((await storage.getItem(KEY))?.split("\n") ?? []), ...lines].slice(-MOST_LINES).join("\n");

function remember(line: string): void {
  const entry = `${new Date().toISOString()} ${run} ${line.replace(/\s+/g, " ")}`.slice(0, LONGEST_LINE);
  unsaved = [...unsaved, entry].slice(-MOST_LINES);
}

/** What a failing store does not take stays in memory, for the next try. */
const save = coalesce(async () => {
  const lines = unsaved.splice(0);
  try {
    if (lines.length > 0) await storage.setItem(KEY, await withSaved(lines));
  } catch {
    unsaved = [...lines, ...unsaved].slice(-MOST_LINES);
  }
});

export function appendToLog(line: string): void {
  remember(line);
  void save();
}

/** Oldest first. */
export async function readLog(): Promise<string> {
  await save();
  return withSaved(unsaved);
}

export const log = createLog({ log: appendToLog });
