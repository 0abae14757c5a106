import { type FormRef, draftOf } from "@haulpost/client";
import { LIMITS, text } from "@haulpost/core";
import Camera from "lucide-react-native/icons/camera";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useEffect, useState } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import { useStore } from "zustand";
import { corner, gap, size, themedStyles, usePalette } from "../theme";
import { AppText, ErrorNote, Glyph, Question, Sheet } from "../ui";
import { useDriver } from "../use-client";
import { CameraProblem } from "./CameraProblem";
import { Photo } from "./Photo";
import { PhotoTile } from "./PhotoTile";
import { useCamera } from "./use-camera";

interface Props {
  /** The photos are read from, and saved to, this form's draft. */
  form: FormRef;
  problem?: string | null;
  /** True until a shot has been shrunk and saved. A report sent meanwhile would go without it. */
  onBusyChange?: (isBusy: boolean) => void;
}

// Three fit across the narrowest phone.
const TILE_SIDE = 90;

const words = text.photos;

/** Removal has its own button under the tile, where a gloved tap on the picture cannot reach, and asks first. */
function RemovableTile(props: { photoId: string; number: number; onRemove: () => void }): ReactElement {
  const { photoId, number, onRemove } = props;
  const styles = useStyles();
  const [isAsking, setAsking] = useState(false);
  const { action, title, message, keep } = words.removal;
  const close = (): void => setAsking(false);
  return (
    <View style={styles.tile}>
      <PhotoTile photoId={photoId} number={number} side={TILE_SIDE} />
      <Pressable
        role="button"
        aria-label={words.remove(number)}
        onPress={() => setAsking(true)}
        style={({ pressed }) => [styles.remove, pressed && styles.pressed]}
        testID="remove-photo"
      >
        <Glyph icon={Trash} ink="quiet" scale="smallIcon" />
        <AppText variant="small" ink="quiet" maxFontSizeMultiplier={1.6}>
          {action}
        </AppText>
      </Pressable>
      <Sheet visible={isAsking} title={title(number)} onClose={close} testID="photo-removal">
        <Photo photoId={photoId} style={styles.preview} />
        <Question
          message={message}
          confirmLabel={action}
          cancelLabel={keep}
          onConfirm={onRemove}
          onCancel={close}
          testID="photo-removal"
        />
      </Sheet>
    </View>
  );
}

/** The photos of a report being written: tiles to open or remove, then a dashed one for the camera. */
export function PhotoField({ form, problem, onBusyChange }: Props): ReactElement {
  const { drafts } = useDriver();
  const styles = useStyles();
  const palette = usePalette();
  const { photos } = useStore(drafts.store, (state) => draftOf(state, form));
  const camera = useCamera(form, (taken) => Promise.all(taken.map((photo) => drafts.addPhoto(form, photo))));
  const isFull = photos.length >= LIMITS.photosPerReport;
  useEffect(() => void onBusyChange?.(camera.isBusy), [onBusyChange, camera.isBusy]);

  return (
    <View style={styles.field}>
      <AppText variant="label">{words.label(photos.length)}</AppText>
      <CameraProblem problem={camera.problem} />
      <View style={styles.tiles}>
        {photos.map(({ id }, index) => (
          <RemovableTile
            key={id}
            photoId={id}
            number={index + 1}
            onRemove={() => void drafts.removePhoto(form, id)}
          />
        ))}
        {!isFull && (
          <Pressable
            role="button"
            disabled={camera.isBusy}
            onPress={camera.take}
            style={({ pressed }) => [styles.add, !!problem && styles.invalid, pressed && styles.pressed]}
            testID="add-photo"
          >
            {camera.isBusy ? (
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
      {isFull && (
        <AppText variant="detail" ink="quiet" testID="photos-full">
          {words.full}
        </AppText>
      )}
      {!!problem && <ErrorNote message={problem} testID="photos-error" />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: gap.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: gap.sm },
  tile: { width: TILE_SIDE },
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
  pressed: { backgroundColor: palette.softPressed },
  remove: {
    minHeight: size.target,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: gap.xs,
    borderRadius: corner.panel,
  },
  preview: { height: 2 * size.ring, borderRadius: corner.panel },
}));
