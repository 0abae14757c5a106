import { formatTime, isFreshFix, text } from "@haulpost/core";
import Locate from "lucide-react-native/icons/locate";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";
import { useDriver } from "../use-client";
import { Banner, useNow } from "../ui";

// Well inside the two minutes for which a fix counts as fresh.
const RENEW_MS = 30_000;

interface Props {
  /** False when this kind of report may not carry a position, whatever the phone knows. */
  isAllowed?: boolean;
}

/** Keeps a fresh position ready while a form is open, so that sending never waits, and says how that stands. */
export function PositionLine({ isAllowed = true }: Props): ReactElement {
  const driver = useDriver();
  const fix = useStore(driver.tracker.store, (state) => state.lastFix);
  const [hasAnswered, setHasAnswered] = useState(false);
  const now = useNow(RENEW_MS);
  const { found, searching, missing } = text.report.position;

  useEffect(() => {
    if (isAllowed) void driver.tracker.locate().then(() => setHasAnswered(true));
  }, [driver, isAllowed, now]);

  if (isAllowed && fix && isFreshFix(fix, now))
    return (
      <Banner tone="success" icon={LocateFixed} message={found(formatTime(fix.at))} testID="position-line" />
    );
  if (isAllowed && !hasAnswered)
    return <Banner tone="neutral" icon={Locate} message={searching} testID="position-line" />;
  return <Banner tone="neutral" icon={LocateOff} message={missing} testID="position-line" />;
}
