import type { Vehicle, VehicleInput } from "@haulpost/core";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { refuse } from "../http/refusal";

/** An optional figure that is left out keeps its stored value; null clears it. */
export function saveVehicle({ db }: Tx, id: string, input: VehicleInput): Promise<Vehicle> {
  return db
    .insertInto("vehicles")
    .values({ ...input, id })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(input))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function requireVehicle(db: Db, id: string): Promise<void> {
  const vehicle = await db.selectFrom("vehicles").select("id").where("id", "=", id).executeTakeFirst();
  if (!vehicle) throw refuse.invalid("vehicleId", "No vehicle has this id.");
}
