import type { Device } from "./device";

/** `action` says what was being done, such as "save the tasks". */
export interface Log {
  failure(action: string, error: unknown): void;
  /** For work that is repeated or cleaned up later anyway. Resolves with whether it worked. */
  attempt(action: string, work: Promise<unknown>): Promise<boolean>;
  /** Resolves with null when the work fails. */
  orNull<Value>(action: string, work: Promise<Value>): Promise<Value | null>;
}

/** Names and codes only, because a message can quote what a driver typed or where they are. */
function causesOf(error: unknown): string[] {
  if (typeof error !== "object" || error === null) return typeof error === "number" ? [String(error)] : [];
  const { name, code, cause } = error as { name?: string; code?: string; cause?: unknown };
  return [code ?? name ?? "unknown", ...causesOf(cause)];
}

export function createLog(device: Pick<Device, "log">): Log {
  const failure: Log["failure"] = (action, error) =>
    device.log(`Could not ${action}: ${causesOf(error).join(", ")}`);
  const orNull: Log["orNull"] = (action, work) =>
    work.catch((error: unknown) => {
      failure(action, error);
      return null;
    });
  return {
    failure,
    orNull,
    attempt: async (action, work) =>
      (await orNull(
        action,
        work.then(() => true),
      )) ?? false,
  };
}
