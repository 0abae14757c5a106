// One photo on black, from a message, a report or an incident. Pinch, double-tap or the button zooms it.
import type { ChatState } from "@haulpost/client";
import { type Message, text } from "@haulpost/core";
import { Image, type ImageLoadEventData } from "expo-image";
import { StatusBar } from "expo-status-bar";
import ImageOff from "lucide-react-native/icons/image-off";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useCallback, useEffect, useRef, useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View, type LayoutRectangle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit";
import type { StackProps } from "../navigation/routes";
import { usePhotoSource } from "../platform/remote-photo";
import { gap, themedStyles, usePalette } from "../theme";
import { Banner, RoundButton } from "../ui";
import { useChat } from "../use-client";

const words = text.chat.photo;
const ZOOM = { step: 2, most: 4 };

const messagesOf = ({ conversations }: ChatState): Message[] =>
  Object.values(conversations).flatMap(({ messages }) => messages);

/** Whether the photo was opened from a message that has been removed since. */
function useIsRemoved(photoId: string): boolean {
  const [messageId] = useState(
    useChat((chat) => messagesOf(chat).find((message) => message.photoId === photoId)?.id),
  );
  return useChat((chat) => messagesOf(chat).some(({ id, removed }) => id === messageId && removed));
}

export function PhotoViewer({ navigation, route }: StackProps<"PhotoViewer">): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const source = usePhotoSource(route.params.photoId, "full");
  const zoom = useRef<ResumableZoomRefType>(null);
  const [stage, setStage] = useState<LayoutRectangle | null>(null);
  const [shape, setShape] = useState<number | null>(null);
  const [hasFailed, setFailed] = useState(false);

  const isRemoved = useIsRemoved(route.params.photoId);
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  const onLoad = useCallback(({ source }: ImageLoadEventData) => setShape(source.width / source.height), []);
  const onError = useCallback(() => setFailed(true), []);
  const zoomBy = (factor: number): void => zoom.current?.zoom(zoom.current.getState().scale * factor);

  return (
    <View
      style={styles.page}
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      testID="photo-viewer"
    >
      <StatusBar style="light" />
      {stage && !hasFailed && (
        <ResumableZoom ref={zoom} maxScale={ZOOM.most} extendGestures>
          <Image
            source={source}
            contentFit="contain"
            // A phone would otherwise decode only as many pixels as fit the screen unzoomed.
            allowDownscaling={false}
            accessibilityLabel={words.label}
            onLoad={onLoad}
            onError={onError}
            style={fitContainer(shape ?? 1, stage)}
          />
        </ResumableZoom>
      )}
      <View style={styles.middle}>
        {hasFailed && (
          <Banner
            tone="danger"
            icon={ImageOff}
            message={words.failed}
            action={{ label: text.common.retry, onPress: () => setFailed(false) }}
          />
        )}
        {!hasFailed && shape === null && (
          <ActivityIndicator aria-label={text.common.loading} size="large" color={palette.onBrand} />
        )}
      </View>
      <View style={[styles.controls, { top: insets.top + gap.md }]}>
        <RoundButton icon={X} label={text.common.close} onPress={navigation.goBack} testID="close-photo" />
        {shape !== null && (
          <View style={styles.zoomButtons}>
            <RoundButton icon={ZoomOut} label={words.zoomOut} onPress={() => zoomBy(1 / ZOOM.step)} />
            <RoundButton icon={ZoomIn} label={words.zoomIn} onPress={() => zoomBy(ZOOM.step)} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, overflow: "hidden", backgroundColor: palette.photoBackdrop },
  middle: {
    ...StyleSheet.absoluteFill,
    justifyContent: "center",
    padding: gap.gutter,
    pointerEvents: "box-none",
  },
  controls: {
    position: "absolute",
    left: gap.gutter,
    right: gap.gutter,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  zoomButtons: { flexDirection: "row", gap: gap.sm },
}));
