import { z } from "zod";

/** A reader that asks for more simply gets the most there is. */
export const upTo = (max: number, schema: z.ZodCoercedNumber): z.ZodCoercedNumber =>
  schema.overwrite((value) => Math.min(value, max)).describe(`More than ${max} counts as ${max}.`);

/** A reader's place in a numbered log. A restore takes the numbers past 32 bits. */
export const cursorSchema = z.coerce
  .number()
  .int()
  .min(0)
  .default(0)
  .meta({ format: "int64", description: "The previous page's `next`; 0 is the start." });
