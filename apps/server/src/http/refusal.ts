import { type RefusalBody, text } from "@haulpost/core";
import type { z } from "zod";

/** A request the server understood and declines. Thrown anywhere, it becomes the answer. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
    readonly retryAfterMs?: number,
  ) {
    super(body.message);
  }
}

export const refuse = {
  noSession: (message: string = text.refusals.noSession): Refusal =>
    new Refusal(401, { code: "unauthorized", message }),

  forbidden: (code: string, message: string): Refusal => new Refusal(403, { code, message }),

  notApproved: (): Refusal => refuse.forbidden("not_approved", text.refusals.notApproved),

  /** Also for what is someone else's, so that an id cannot be probed. */
  notFound: (message: string = text.refusals.notFound): Refusal =>
    new Refusal(404, { code: "not_found", message }),

  taskChanged: (): Refusal => new Refusal(409, { code: "task_changed", message: text.refusals.taskChanged }),

  tooLarge: (message: string = text.refusals.tooLarge): Refusal =>
    new Refusal(413, { code: "too_large", message }),

  /** A broken rule that has a code of its own. */
  rule: (code: string, field: string | undefined, message: string): Refusal =>
    new Refusal(422, { code, message, field }),

  invalid: (field: string | undefined, message: string): Refusal => refuse.rule("invalid", field, message),

  /** Names the first field that failed, as `points.2.lat`. An item of a plain list is named by its list. */
  failedSchema: ({ issues: [first] }: z.ZodError): Refusal => {
    // Of a union's branches, the one that got as far as a field is the one that was meant.
    const inBranch =
      first?.code === "invalid_union" && first.errors.flat().find(({ path }) => path.length > 0);
    const issue = inBranch || first;
    return refuse.invalid(issue?.path.join(".").replace(/(^|\.)\d+$/, "") || undefined, issue?.message ?? "");
  },

  cursorAhead: (): Refusal =>
    refuse.rule(
      "cursor_ahead",
      "after",
      "This server never gave out that number. If it was restored from a backup, run haulpost mark-restored.",
    ),

  tooOften: (retryAfterMs: number, message: string): Refusal =>
    new Refusal(429, { code: "rate_limited", message }, retryAfterMs),
};
