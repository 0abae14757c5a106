import { pingReceiptSchema } from "@haulpost/core";
import type { Http } from "../http";
import { isFinalRefusal } from "./deliver-report";
import { unpack } from "./packed-ping";
import type { PingBatch, PingQueue } from "./ping-queue";

/** Rejects when the batch should be tried again later. */
export async function deliverPings(
  http: Http,
  queue: PingQueue,
  batch: PingBatch,
): Promise<"taken" | "refused"> {
  const pings = batch.chunks
    .slice(0, 1)
    .flatMap(({ taskId }) => batch.pings.map((ping) => unpack(taskId, ping)));
  try {
    if (pings.length > 0) await http.post("/pings", pings, pingReceiptSchema);
    await queue.remove(batch);
    return "taken";
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    // With a 409 the server has kept the pings from before the change, and the rest are none of its business.
    if (error.status === 409) await queue.remove(batch);
    else queue.setAside(batch.chunks, error.message);
    return "refused";
  }
}
