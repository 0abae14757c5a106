import { describeError } from "@haulpost/client";
import type { DriverName } from "@haulpost/core";
import { useEffect, useState } from "react";
import { useChat, useDriver } from "../../use-client";

type Answer = { drivers: DriverName[] } | { problem: string };

const TYPING_PAUSE_MS = 200;

/** The latest answer stays up while the next one is fetched. Null before the first, and for a blank query. */
export function useDriverSearch(query: string): { answer: Answer | null; retry: () => void } {
  const driver = useDriver();
  const connection = useChat((chat) => chat.connection);
  const [answer, setAnswer] = useState<Answer | null>(null);
  const [retries, setRetries] = useState(0);
  if (query === "" && answer !== null) setAnswer(null);

  useEffect(() => {
    if (query === "") return;
    let isCurrent = true;
    const timer = setTimeout(() => {
      driver.chat.searchDrivers(query).then(
        (drivers) => isCurrent && setAnswer({ drivers }),
        (error: unknown) => isCurrent && setAnswer({ problem: describeError(error) }),
      );
    }, TYPING_PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [driver, query, retries, connection]);

  const retry = (): void => {
    setAnswer(null);
    setRetries(retries + 1);
  };
  return { answer, retry };
}
