import { text } from "@haulpost/core";
import CameraOff from "lucide-react-native/icons/camera-off";
import type { ReactElement } from "react";
import type { PhotoOutcome } from "../platform/camera";
import { canOpenSettings, openSettings } from "../platform/permissions";
import { Banner } from "../ui";

const TO_SETTINGS = { label: text.common.openSettings, onPress: openSettings };

export function CameraProblem({ problem }: Pick<PhotoOutcome, "problem">): ReactElement | null {
  if (problem === null) return null;
  const isRefusal = problem === "camera_refused" || problem === "storage_refused";
  return (
    <Banner
      tone="danger"
      icon={CameraOff}
      {...text.photos.problems[problem]}
      action={isRefusal && canOpenSettings ? TO_SETTINGS : undefined}
      testID={isRefusal ? "camera-refused" : "camera-problem"}
    />
  );
}
