import { z } from "zod";
import { idSchema } from "./values";

/** The answer of `POST /photos`. */
export const uploadReceiptSchema = z.union([
  z.object({ remoteKey: idSchema.describe("The photo's id, once it is whole.") }),
  z.object({ received: z.int().min(0).describe("The bytes kept so far, and so the next piece's offset.") }),
]);
export type UploadReceipt = z.infer<typeof uploadReceiptSchema>;
