// The promise about reports, checked once the network has healed and the drivers have done what the app asks.
import assert from "node:assert/strict";
import { type Json, succeeded } from "../../../../apps/server/__tests__/support";
import type { OutboxItem } from "../../src";
import { describe, refusalReasons } from "./check-phones";
import { type LedgerReport, holdsOneOf } from "./ledger";
import { shows } from "./photos";
import type { FeedEntry } from "./server";
import type { World } from "./world";

/** The failed items that the phones still show once all else is sent, by id. */
export type Leftovers = Map<string, OutboxItem>;

const isReported = ({ type }: FeedEntry) => type === "status.reported" || type === "incident.reported";
const isRefused = ({ type }: FeedEntry) => type === "report.refused";

function checkContent(tap: LedgerReport, record: Json, versions: object[]) {
  if (Date.parse(record.at) !== tap.at) assert.fail(`${describe(tap)} lost its original time`);
  if (!holdsOneOf(record, versions)) assert.fail(`${describe(tap)} became ${JSON.stringify(record)}`);
}

/** The server keeps the first version that it refused, with those of its photos that arrived. */
function refusedVersions({ ledger }: World, tap: LedgerReport, record: Json): object[] {
  const isOwed = (id: string) => record.photoIds.includes(id) || !ledger.lostPhotoIds.has(id);
  return [...tap.replacedVersions, ...tap.versions].map((version) => ({
    ...version,
    photoIds: version.photoIds.filter(isOwed),
  }));
}

async function checkEntry(world: World, entry: FeedEntry) {
  const { data } = entry;
  const tap = world.ledger.tapOf(data);
  assert.ok(tap, `The dispatcher got a report that nobody made: ${JSON.stringify(data)}`);
  assert.equal(data.driverId, tap.driverId, `${describe(tap)} went as another driver's`);
  checkContent(tap, data, isRefused(entry) ? refusedVersions(world, tap, data) : tap.versions);
  if (isRefused(entry) && !refusalReasons(world.ledger, tap).includes(data.reason))
    assert.fail(`${describe(tap)} was refused as ${data.reason} for no cause`);
  for (const id of data.photoIds) {
    const image = await succeeded(world.dispatch.get(`/dispatch/photos/${id}`));
    assert.ok(await shows(image, world.ledger.pictures.get(id)!), `${describe(tap)} came with a wrong photo`);
  }
}

function checkLeftover({ ledger }: World, tap: LedgerReport, item: OutboxItem, feed: FeedEntry[]) {
  checkContent(tap, item.report, tap.versions);
  for (const { id } of item.photos) {
    const isWhole = tap.phone.photoFiles.files.get(id) === ledger.pictures.get(id)!.jpeg;
    assert.ok(isWhole || ledger.lostPhotoIds.has(id), `${describe(tap)} lost a photo`);
  }
  const isKept = feed.some((entry) => isRefused(entry) && entry.data.id === tap.id);
  const isDoneByAnother = feed.filter(isReported).some(({ data }) => {
    const other = ledger.tapOf(data)!;
    return tap.step !== null && other.step === tap.step && other.taskId === tap.taskId;
  });
  const isExcused = isDoneByAnother && item.failure?.kind !== "task_changed";
  assert.ok(isKept || isExcused, `${describe(tap)} was refused, and the dispatcher never got it`);
}

/** Gives the number of photos compared. */
export async function checkReports(world: World, feed: FeedEntry[], leftovers: Leftovers): Promise<number> {
  const entries = feed.filter((entry) => isReported(entry) || isRefused(entry));
  const names = entries.map(({ type, data }) => `${type} ${data.id}`);
  assert.equal(new Set(names).size, names.length, "A report reached the dispatcher twice");
  for (const entry of entries) await checkEntry(world, entry);

  for (const tap of world.ledger.reports) {
    if (tap.id === null) continue;
    const isReceived = feed.some((entry) => isReported(entry) && entry.data.id === tap.id);
    const failed = leftovers.get(tap.id);
    assert.ok(isReceived || failed, `${describe(tap)} is lost`);
    assert.ok(!(isReceived && failed), `${describe(tap)} reached the dispatcher, but shows as failed`);
    if (failed) checkLeftover(world, tap, failed, feed);
  }
  return entries.flatMap(({ data }) => data.photoIds).length;
}
