import type { RegistrationField } from "@haulpost/client";
import { ownershipSchema, text } from "@haulpost/core";

/** An answer as the assistant repeats it. The password's mask does not tell its length. */
export function shownAnswer(field: RegistrationField, answer = ""): string {
  if (field === "password") return text.account.registration.maskedPassword;
  const ownership = field === "ownership" ? ownershipSchema.safeParse(answer).data : undefined;
  return ownership ? text.account.ownerships[ownership] : answer;
}
