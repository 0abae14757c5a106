// What check-ins bring up. However many arrive together, their pings and states take one commit.
import { type PingOutcome, pingOutcomeSchema } from "@haulpost/core";
import type { Tx } from "../db/write";
import { Refusal } from "../http/refusal";
import { type PingDelivery, storePings } from "../pings/store-pings";
import type { PingLog } from "../services/ping-log";
import { type Session, erasedAmong } from "../services/sessions";
import { savePhones, toPhoneRow } from "./phones";
import type { ReadCheckIn } from "./read-check-in";

export interface Arrival {
  session: Session;
  checkIn: ReadCheckIn;
  arrivedAt: number;
}

/** Each batch as a delivery, unless its outcome is already plain. */
const deliveriesOf = ({ session, checkIn, arrivedAt }: Arrival): (PingDelivery | PingOutcome)[] =>
  checkIn.batches.map((batch) => {
    if (session.approval !== "approved") return "not_approved";
    if (typeof batch === "string") return batch;
    return {
      taskId: batch.taskId,
      driverId: session.userId,
      pings: batch.pings,
      arrivedAt,
      clock: checkIn.clock,
    };
  });

/** Gives, for each check-in, what became of each of its batches of pings. */
export async function storeCheckIns(tx: Tx, pingLog: PingLog, arrivals: Arrival[]): Promise<PingOutcome[][]> {
  const offered = arrivals.map(deliveriesOf);
  const deliveries = offered.flat().filter((batch) => typeof batch !== "string");
  const receipts = await storePings(tx, pingLog, deliveries);
  const phones = arrivals.map(({ session, checkIn, arrivedAt }) => toPhoneRow(session, checkIn, arrivedAt));
  const erased = await erasedAmong(
    tx.db,
    phones.map(({ driverId }) => driverId),
  );
  const kept = phones.filter(({ driverId }) => !erased.includes(driverId));
  if (kept.length > 0) await savePhones(tx, kept);

  const receiptOf = new Map(deliveries.map((delivery, index) => [delivery, receipts[index]]));
  return offered.map((batches) =>
    batches.map((batch) => {
      if (typeof batch === "string") return batch;
      const receipt = receiptOf.get(batch);
      return receipt instanceof Refusal ? pingOutcomeSchema.parse(receipt.body.code) : "stored";
    }),
  );
}
