import { idSchema } from "@haulpost/core";
import { z } from "zod";

export const idParamsSchema = z.object({ id: idSchema });

/** The answer of a route that has nothing to say but "done". */
export const doneSchema = z.object({});
