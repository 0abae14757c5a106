import { type Fix, formatTime, text } from "@haulpost/core";
import Locate from "lucide-react-native/icons/locate";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactElement } from "react";
import { Banner } from "../ui";

interface Props {
  /** The fix that the report would carry if sent now. */
  fix: Fix | null;
  isSearching?: boolean;
}

/** Tells the driver whether a report will carry a position. It never holds the report back. */
export function PositionLine({ fix, isSearching }: Props): ReactElement {
  const { found, searching, missing } = text.report.position;
  if (fix)
    return (
      <Banner tone="success" icon={LocateFixed} message={found(formatTime(fix.at))} testID="position-line" />
    );
  return (
    <Banner
      tone="neutral"
      icon={isSearching ? Locate : LocateOff}
      message={isSearching ? searching : missing}
      testID="position-line"
    />
  );
}
