// Who sees the photos of a status, and when they may pass to another.
import type { PhotoRow } from "../db/schema/photos";
import type { Db } from "../db/store";

/** A driver who takes a task over sees the photos of its earlier reports. */
export async function isPhotoOfDriversTask(db: Db, photo: PhotoRow, driverId: string): Promise<boolean> {
  if (photo.ownerType !== "status") return false;
  const task = await db
    .selectFrom("statusEvents")
    .innerJoin("tasks", "tasks.id", "taskId")
    .innerJoin("users", "users.id", "tasks.driverId")
    .select("taskId")
    .where("statusEvents.id", "=", photo.ownerId)
    .where("users.id", "=", driverId)
    .where("approval", "=", "approved")
    .executeTakeFirst();
  return task !== undefined;
}

/** Photos of an undone or refused status pass to the one made in its place, and need no second upload. */
export async function inheritPhotos(
  db: Db,
  { id, driverId, photoIds }: { id: string; driverId: string; photoIds: string[] },
): Promise<void> {
  if (photoIds.length === 0) return;
  await db
    .updateTable("photos")
    .set({ ownerId: id })
    .where("id", "in", photoIds)
    .where((is) => is.and({ uploaderId: driverId, ownerType: "status" }))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("statusEvents")
            .select("taskId")
            .whereRef("statusEvents.id", "=", "photos.ownerId")
            .where("undoneAt", "is", null),
        ),
      ),
    )
    .execute();
}
