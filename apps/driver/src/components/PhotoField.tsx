import { type FormRef, draftOf } from "@haulpost/client";
import { LIMITS, text } from "@haulpost/core";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import { useStore } from "zustand";
import { useDriver } from "../use-client";
import { type PhotoOutcome, takePhoto } from "../platform/camera";
import { openSettings } from "../platform/permissions";
import { corner, gap, size, themedStyles, usePalette } from "../theme";
import { AppText, Banner, ErrorNote, Glyph } from "../ui";
import { PhotoTile } from "./PhotoTile";

interface Props {
  /** The photos are read from, and saved to, this form's draft. */
  form: FormRef;
  problem?: string | null;
  /** True until a shot has been shrunk and saved. A report sent meanwhile would go without it. */
  onBusyChange?: (isBusy: boolean) => void;
}

// Three fit across the narrowest phone.
const TILE_SIDE = 90;

/** The photos of a report being written: tiles to preview or remove, then a dashed one for the camera. */
export function PhotoField({ form, problem, onBusyChange }: Props): ReactElement {
  const driver = useDriver();
  const styles = useStyles();
  const palette = usePalette();
  const { photos } = useStore(driver.drafts.store, (state) => draftOf(state, form));
  const [camera, setCamera] = useState<PhotoOutcome["kind"] | "open">("cancelled");
  const words = text.report.photos;
  const error = camera === "failed" ? words.failed : problem;

  async function addPhoto(): Promise<void> {
    setCamera("open");
    onBusyChange?.(true);
    await driver.drafts.cameraOpened(form);
    const outcome = await takePhoto();
    if (outcome.kind === "taken") await driver.drafts.addPhoto(form, outcome.photo);
    setCamera(outcome.kind);
    onBusyChange?.(false);
    await driver.drafts.cameraClosed();
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{words.label(photos.length)}</AppText>
      <View style={styles.tiles}>
        {photos.map(({ id }, index) => (
          <View key={id}>
            <PhotoTile photoId={id} number={index + 1} side={TILE_SIDE} />
            <Pressable
              role="button"
              aria-label={words.remove(index + 1)}
              onPress={() => void driver.drafts.removePhoto(form, id)}
              style={({ pressed }) => [styles.remove, pressed && styles.removePressed]}
              testID="remove-photo"
            >
              <View style={styles.removeDisc}>
                <Glyph icon={X} ink="onBrand" scale="smallIcon" />
              </View>
            </Pressable>
          </View>
        ))}
        {photos.length < LIMITS.photosPerReport && (
          <Pressable
            role="button"
            disabled={camera === "open"}
            onPress={() => void addPhoto()}
            style={({ pressed }) => [styles.add, !!error && styles.invalid, pressed && styles.addPressed]}
            testID="add-photo"
          >
            {camera === "open" ? (
              <ActivityIndicator aria-hidden color={palette.quiet} />
            ) : (
              <Glyph icon={Camera} />
            )}
            <AppText variant="small" centered>
              {words.take}
            </AppText>
          </Pressable>
        )}
      </View>
      {!!error && <ErrorNote message={error} testID="photos-error" />}
      {camera === "refused" && (
        <Banner
          tone="danger"
          icon={CameraOff}
          title={words.refusedTitle}
          message={words.refused}
          action={{ label: text.common.openSettings, onPress: openSettings }}
          testID="camera-refused"
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: gap.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: gap.sm },
  add: {
    minWidth: TILE_SIDE,
    minHeight: TILE_SIDE,
    alignItems: "center",
    justifyContent: "center",
    gap: gap.xs,
    padding: gap.xs,
    borderWidth: size.line,
    borderStyle: "dashed",
    borderColor: palette.quiet,
    borderRadius: corner.panel,
  },
  invalid: { borderColor: palette.brandText },
  addPressed: { backgroundColor: palette.soft },
  remove: {
    position: "absolute",
    top: -gap.xs,
    right: -gap.xs,
    width: size.target,
    height: size.target,
    alignItems: "flex-end",
    padding: gap.sm,
  },
  removePressed: { opacity: 0.6 },
  removeDisc: { padding: gap.xs, borderRadius: corner.pill, backgroundColor: palette.scrim },
}));
