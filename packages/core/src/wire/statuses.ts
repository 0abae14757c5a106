import { z } from "zod";

export const reportStatusSchema = z.enum([
  "accepted",
  "en_route_to_loading",
  "arrived_at_loading",
  "loaded",
  "en_route_to_unloading",
  "arrived_at_unloading",
  "unloaded",
  "returning",
  "completed",
]);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

export const taskStatusSchema = z.enum(["assigned", ...reportStatusSchema.options]);
export type TaskStatus = z.infer<typeof taskStatusSchema>;
