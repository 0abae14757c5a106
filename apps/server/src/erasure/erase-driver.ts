// Erases a driver's personal data. Their reports and incidents stay whole, as the record of the freight.
import { text } from "@haulpost/core";
import { hash } from "@node-rs/argon2";
import { clearFailedSignIns } from "../accounts/attempts";
import { lockUser, readUser, saveUser } from "../accounts/users";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { amendFeed, findFeedEntry } from "../feed/entries";
import { refuse } from "../http/refusal";
import { deleteUnusedPhotos } from "../photos/photos";
import { erasePings } from "../pings/erase-pings";
import type { Services } from "../services";
import { newToken } from "../services/sessions";
import { eraseChat } from "./erase-chat";

const erasedDetails = (id: string) => ({
  // Too long for anyone to register, and it frees the driver's own.
  login: `erased-${id}`,
  fullName: text.common.erasedDriver,
  phone: "",
  licenceNo: "",
  licenceCategory: "",
  rejectionReason: null,
});

async function hasOpenTask(db: Db, column: "driverId" | "vehicleId", id: string): Promise<boolean> {
  const open = db.selectFrom("tasks").select("id").where(column, "=", id).where("endedAt", "is", null);
  return (await open.limit(1).executeTakeFirst()) !== undefined;
}

/** A vehicle that the carrier has since given to someone else is the carrier's, and keeps its plate. */
async function erasePlate({ db }: Tx, vehicleId: string): Promise<void> {
  const driver = await db
    .selectFrom("users")
    .select("id")
    .where("vehicleId", "=", vehicleId)
    .executeTakeFirst();
  if (driver || (await hasOpenTask(db, "vehicleId", vehicleId))) return;
  await db.updateTable("vehicles").set({ plate: "" }).where("id", "=", vehicleId).execute();
}

/** The feed's entry is what still knows the vehicle that they registered with. */
async function eraseRegistration(tx: Tx, id: string): Promise<void> {
  const vehicle = (await findFeedEntry(tx.db, "driver.registered", id))?.data.vehicle;
  if (!vehicle) return;
  await erasePlate(tx, vehicle.id);
  await amendFeed(tx, "driver.registered", id, { ...erasedDetails(id), vehicle: { ...vehicle, plate: "" } });
}

async function closeAccount({ db, write, sessions, now }: Services, id: string): Promise<void> {
  const { login } = await readUser(db, id);
  const passwordHash = await hash(newToken());
  await write(async (tx) => {
    await clearFailedSignIns(tx, login);
    const stored = await lockUser(tx, id);
    if (!stored || stored.erasedAt) return;
    if (await hasOpenTask(tx.db, "driverId", id))
      throw refuse.rule("task_open", undefined, "This driver has an open task. Cancel or reassign it first.");
    await saveUser(tx, {
      ...stored,
      ...erasedDetails(id),
      passwordHash,
      approval: "rejected",
      vehicleId: null,
    });
    await tx.db.updateTable("users").set({ erasedAt: now() }).where("id", "=", id).execute();
    await sessions.end(tx, id, null);
  });
}

/** The account closes first, so that nothing new arrives meanwhile. Called again, it finishes what is left. */
export async function eraseDriver(services: Services, id: string): Promise<void> {
  const { write, photoFiles, emptyJournal } = services;
  await closeAccount(services, id);
  await write((tx) => eraseRegistration(tx, id));
  for (const key of await write((tx) => eraseChat(tx, id))) await photoFiles.remove(key);
  for (const key of await write((tx) => deleteUnusedPhotos(tx, "uploaderId", "=", id)))
    await photoFiles.remove(key);
  await erasePings(services, id);
  await write((tx) => tx.db.deleteFrom("phones").where("driverId", "=", id).execute());
  await emptyJournal();
}
