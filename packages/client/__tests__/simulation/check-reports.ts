// The promise about reports, checked once the network has healed and the drivers have done what the app asks.
import assert from "node:assert/strict";
import { type Json, succeeded } from "../../../../apps/server/__tests__/support";
import type { OutboxItem } from "../../src";
import { describe, refusalReasons } from "./check-phones";
import { type LedgerReport, holdsOneOf, nameStep } from "./ledger";
import { shows } from "./photos";
import type { FeedEntry } from "./server";
import type { World } from "./world";
import { isWithin } from "./wrong-clock";

/** The failed items that the phones still show once all else is sent, by id. */
export type Leftovers = Map<string, OutboxItem>;

const DOUBTED_MS = 2 * 60_000;

const isReported = ({ type }: FeedEntry) => type === "status.reported" || type === "incident.reported";
const isAboutReport = ({ type }: FeedEntry) => /reported|refused|announced/.test(type);
const isRefused = ({ type }: FeedEntry) => type === "report.refused";

function checkContent(tap: LedgerReport, record: Json, versions: object[]) {
  if (Date.parse(record.at) !== tap.at) assert.fail(`${describe(tap)} lost its original time`);
  if (!tap.appTimes.some((span) => isWithin(tap.at!, span)))
    assert.fail(`${describe(tap)} is dated ${tap.at! - tap.trueAt} ms from its true time`);
  if (!holdsOneOf(record, versions)) assert.fail(`${describe(tap)} became ${JSON.stringify(record)}`);
}

/** After a restore a report goes again as last corrected, and the driver may have to correct it further. */
function versionsOf({ ledger }: World, { versions, replacedVersions, correction }: LedgerReport): Json[] {
  if (ledger.restoredAt === null) return versions;
  return [...versions, ...replacedVersions].flatMap((version) => [version, { ...version, ...correction }]);
}

/** The server keeps the first version that it refused, with those of its photos that arrived. */
function refusedVersions(world: World, tap: LedgerReport, record: Json): object[] {
  const isOwed = (id: string) => record.photoIds.includes(id) || !world.ledger.lostPhotoIds.has(id);
  return [...tap.replacedVersions, ...versionsOf(world, tap)].map((version) => ({
    ...version,
    photoIds: version.photoIds.filter(isOwed),
  }));
}

/** A wrong time is marked whenever the phone or the server could tell, and a right clock is never doubted. */
function checkDoubt(tap: LedgerReport, { data, receivedAt }: FeedEntry) {
  const isWrong = Math.abs(tap.at! - tap.trueAt) > DOUBTED_MS;
  const couldTell = tap.mustBeDoubted || tap.at! > Date.parse(receivedAt) + DOUBTED_MS;
  if (isWrong && couldTell)
    assert.ok(data.timeInDoubt, `${describe(tap)} has a wrong time that is not marked`);
  if (!tap.phone.wrongClock.hasBeenSet)
    assert.ok(!data.timeInDoubt, `${describe(tap)} is doubted for no cause`);
}

/** The point that a report is filed under is still the stop where it was made. */
async function checkFiledStops({ ledger, dispatch }: World) {
  for (const { id } of ledger.tasks) {
    const { events, points } = await dispatch.task(id);
    for (const event of events) {
      const [tap, filedAs] = [ledger.tapOf(event)!, nameStep(event, points)];
      assert.ok(filedAs === tap.step, `${describe(tap)} is filed as ${filedAs}`);
    }
  }
}

/** A phone cannot send again what it has erased, and need not if the dispatcher undid it. */
function mayStayLost({ ledger }: World, tap: LedgerReport): boolean {
  const lost = ledger.lostEntries.find((entry) => isReported(entry) && entry.data.id === tap.id);
  if (!lost) return false;
  const isErased = ledger.keptErasures.some(
    ({ phone, driverId, at }) =>
      phone === tap.phone && driverId === tap.driverId && at >= Date.parse(lost.receivedAt),
  );
  return isErased || ledger.undoneInVersion.has(tap.id!);
}

async function checkEntry(world: World, entry: FeedEntry) {
  const { data } = entry;
  const tap = world.ledger.tapOf(data);
  assert.ok(tap, `The dispatcher got a report that nobody made: ${JSON.stringify(data)}`);
  assert.equal(data.driverId, tap.driverId, `${describe(tap)} went as another driver's`);
  checkContent(tap, data, isRefused(entry) ? refusedVersions(world, tap, data) : versionsOf(world, tap));
  checkDoubt(tap, entry);
  if (isRefused(entry) && !refusalReasons(world.ledger, tap).includes(data.reason))
    assert.fail(`${describe(tap)} was refused as ${data.reason} for no cause`);
  for (const id of world.ledger.lostEntries.includes(entry) ? [] : data.photoIds) {
    const image = await succeeded(world.dispatch.get(`/dispatch/photos/${id}`));
    assert.ok(await shows(image, world.ledger.pictures.get(id)!), `${describe(tap)} came with a wrong photo`);
  }
}

async function checkLeftover(world: World, tap: LedgerReport, item: OutboxItem, feed: FeedEntry[]) {
  const { ledger } = world;
  checkContent(tap, item.report, versionsOf(world, tap));
  for (const { id } of item.photos) {
    const isWhole = tap.phone.photoFiles.files.get(id) === ledger.pictures.get(id)!.jpeg;
    assert.ok(isWhole || ledger.lostPhotoIds.has(id), `${describe(tap)} lost a photo`);
  }
  if (feed.some((entry) => isRefused(entry) && entry.data.id === tap.id)) return;
  // The server takes nothing for a task that, since the restore, this driver has never had.
  if (
    item.failure?.kind === "task_missing" &&
    ledger.task(tap.taskId!).lostDriverIds?.includes(tap.driverId) &&
    (await world.dispatch.task(tap.taskId!)).driverId !== tap.driverId
  )
    return;
  const events = tap.taskId === null ? [] : (await world.dispatch.task(tap.taskId)).events;
  const standingIds = new Set(events.map(({ id }) => id));
  // The server keeps no copy of a step that it already has, also when that is because a restore lost an undo.
  const isExcused = feed.filter(isReported).some((entry) => {
    const other = ledger.tapOf(entry.data)!;
    if (tap.step === null || other.step !== tap.step || other.taskId !== tap.taskId) return false;
    const isUndoLost = other !== tap && ledger.undoneInVersion.has(other.id!) && standingIds.has(other.id!);
    return item.failure?.kind === "refused" || (item.failure?.kind === "change_lost" && isUndoLost);
  });
  assert.ok(isExcused, `${describe(tap)} was refused, and the dispatcher never got it`);
}

/** Gives the number of photos compared. */
export async function checkReports(world: World, feed: FeedEntry[], leftovers: Leftovers): Promise<number> {
  const { ledger } = world;
  const names = feed.filter(isAboutReport).map(({ type, data }) => `${type} ${data.id}`);
  assert.equal(new Set(names).size, names.length, "A report reached the dispatcher twice");
  const entries = [...feed, ...ledger.lostEntries].filter((entry) => isReported(entry) || isRefused(entry));
  for (const entry of entries) await checkEntry(world, entry);
  await checkFiledStops(world);

  for (const tap of ledger.reports) {
    if (tap.id === null) continue;
    const isThisOne = (entry: FeedEntry) => isReported(entry) && entry.data.id === tap.id;
    const [isReceived, failed] = [feed.some(isThisOne), leftovers.get(tap.id)];
    assert.ok(isReceived || failed || mayStayLost(world, tap), `${describe(tap)} is lost`);
    assert.ok(!(isReceived && failed), `${describe(tap)} reached the dispatcher, but shows as failed`);
    if (isReceived && ledger.lostEntries.some(isThisOne))
      assert.ok(
        !ledger.seenUndoneIds.has(tap.id),
        `${describe(tap)} was undone, and came back after the restore`,
      );
    if (failed) await checkLeftover(world, tap, failed, entries);
  }
  return entries.flatMap((entry) => (feed.includes(entry) ? entry.data.photoIds : [])).length;
}
