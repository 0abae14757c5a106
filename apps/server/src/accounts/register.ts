import { randomUUID } from "node:crypto";
import type { Registration } from "@haulpost/core";
import { hash } from "@node-rs/argon2";
import { appendToFeed } from "../feed/entries";
import type { Services } from "../services";
import { registrationLimit, spendAttempt } from "./attempts";
import { readUser, saveUser } from "./users";

export async function register(
  { write, now }: Services,
  answers: Registration,
  address: string,
): Promise<void> {
  const { password, plate, vehicleType, ownership, ...details } = answers;
  // Spent apart from the rest, so that trying logins to learn which are taken counts too.
  await write((tx) => spendAttempt(tx, registrationLimit(address), now()));
  const passwordHash = await hash(password);

  await write(async (tx) => {
    const id = randomUUID();
    // Always a new vehicle: typing a fleet's plate must not open that vehicle's records.
    const vehicleId = randomUUID();
    await tx.db
      .insertInto("vehicles")
      .values({ id: vehicleId, plate, type: vehicleType, ownership })
      .execute();
    await saveUser(tx, {
      ...details,
      id,
      passwordHash,
      origin: "self",
      approval: "pending",
      rejectionReason: null,
      vehicleId,
      createdAt: now(),
    });
    await appendToFeed(tx, "driver.registered", await readUser(tx.db, id), now());
  });
}
