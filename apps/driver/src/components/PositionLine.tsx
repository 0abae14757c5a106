import { allowsPosition } from "@haulpost/client";
import { formatTime, isFreshFix, text } from "@haulpost/core";
import Locate from "lucide-react-native/icons/locate";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";
import { Banner, useNow } from "../ui";
import { useDriver } from "../use-client";

const { found, searching, missing } = text.report.position;
const { renewing } = text.location;
const TICK_MS = 2000;
const PRESENT_MS = 15_000;

interface Props {
  /** False when this kind of report may not carry a position, whatever the phone knows. */
  isAllowed?: boolean;
}

/** Keeps a fresh position ready while a form is open, so that sending never waits, and says how that stands. */
export function PositionLine({ isAllowed = true }: Props): ReactElement {
  const { tracker } = useDriver();
  const { access, lastFix: fix } = useStore(tracker.store);
  const [fixAtOpening] = useState(fix);
  const now = useNow(TICK_MS);
  useEffect(() => (isAllowed ? tracker.watch() : undefined), [tracker, isAllowed]);

  if (!isAllowed || (access !== null && !allowsPosition(access)))
    return <Banner tone="neutral" icon={LocateOff} message={missing} testID="position-line" />;
  if (!fix || !isFreshFix(fix, now))
    return <Banner tone="neutral" icon={Locate} message={searching} testID="position-line" />;
  if (fix === fixAtOpening || now - fix.at > PRESENT_MS) {
    const seconds = Math.max(1, Math.round((now - fix.at) / 1000));
    return <Banner tone="neutral" icon={Locate} message={renewing(seconds)} testID="position-line" />;
  }
  return (
    <Banner tone="success" icon={LocateFixed} message={found(formatTime(fix.at))} testID="position-line" />
  );
}
