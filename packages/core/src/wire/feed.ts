// The feed that a dispatch system follows: each type of entry, with the record that it carries.
import { z } from "zod";
import { userSchema } from "./accounts";
import { messageSchema } from "./chat";
import { announcedIncidentSchema } from "./check-in";
import { correctionSchema } from "./dispatch";
import { incidentSchema } from "./incidents";
import { cursorSchema, upTo } from "./paging";
import { statusEventSchema } from "./reports";

const reportedStatusSchema = statusEventSchema.extend({ taskNumber: z.string() });

const reason = z.enum(["cancelled", "reassigned", "rerouted"]);
const refusedReportSchema = z.discriminatedUnion("kind", [
  reportedStatusSchema.extend({ kind: z.literal("status"), reason }),
  incidentSchema.extend({ kind: z.literal("incident"), reason }),
]);

const entry = <Type extends string, Data extends z.ZodType>(type: Type, data: Data) =>
  z.object({ seq: z.int().meta({ format: "int64" }), type: z.literal(type), receivedAt: z.string(), data });

/** Entries are stored as written, so a new required field needs a migration of the old ones. */
export const feedEntrySchema = z.discriminatedUnion("type", [
  entry("status.reported", reportedStatusSchema),
  entry("status.corrected", correctionSchema),
  entry("report.refused", refusedReportSchema),
  entry("incident.announced", announcedIncidentSchema),
  entry("incident.reported", incidentSchema),
  entry(
    "task.seen",
    z.object({ taskId: z.string(), taskNumber: z.string(), driverId: z.string(), version: z.number() }),
  ),
  entry("driver.registered", userSchema),
  entry("message.posted", messageSchema.extend({ driverId: z.string().describe("Whose thread it is.") })),
  entry("message.read", z.object({ driverId: z.string(), seq: z.number() })),
  entry(
    "server.restored",
    z.object({ backupAt: z.string().describe("Repeat your changes since this time.") }),
  ),
]);
export type FeedEntry = z.infer<typeof feedEntrySchema>;
export type FeedType = FeedEntry["type"];
export type FeedData<Type extends FeedType> = Extract<FeedEntry, { type: Type }>["data"];

export const feedQuerySchema = z.object({
  after: cursorSchema,
  limit: upTo(1000, z.coerce.number().int().min(1)).default(100),
  wait: upTo(60, z.coerce.number().min(0)).default(0),
});

export const feedPageSchema = z.object({
  entries: z.array(feedEntrySchema),
  next: z.int().meta({ format: "int64" }),
});
export type FeedPage = z.infer<typeof feedPageSchema>;
