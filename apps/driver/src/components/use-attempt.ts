import { describeError } from "@haulpost/client";
import { useCallback, useState } from "react";

export interface Attempt {
  /** Starts the action. If it rejects, `problem` says why. */
  run(action: () => Promise<unknown>): void;
  busy: boolean;
  problem: string | null;
  dismiss(): void;
}

/** The state of something a driver asked for that takes time and can fail. */
export function useAttempt(): Attempt {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const run = useCallback((action: () => Promise<unknown>) => {
    setBusy(true);
    setProblem(null);
    action()
      .catch((error: unknown) => setProblem(describeError(error)))
      .finally(() => setBusy(false));
  }, []);
  return { run, busy, problem, dismiss: () => setProblem(null) };
}
