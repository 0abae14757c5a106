import { text } from "@haulpost/core";
import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { StackNavigation } from "../navigation/routes";
import { usePhotoSource } from "../platform/remote-photo";
import { corner, themedStyles } from "../theme";
import { Glyph } from "../ui";

interface Props {
  photoId: string;
  /** Its place among the report's photos, from 1. */
  number: number;
  side: number;
}

/** A square thumbnail that opens the photo. The icon under it shows while the picture can't be had. */
export function PhotoTile({ photoId, number, side }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<StackNavigation>();
  const source = usePhotoSource(photoId, "thumb");
  return (
    <Pressable
      role="button"
      aria-label={text.report.photos.open(number)}
      onPress={() => navigation.navigate("PhotoViewer", { photoId })}
      style={({ pressed }) => [styles.tile, { width: side, height: side }, pressed && styles.pressed]}
      testID="photo-tile"
    >
      <Glyph icon={ImageIcon} ink="quiet" />
      <Image source={source} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: corner.panel,
    backgroundColor: palette.soft,
  },
  pressed: { opacity: 0.7 },
}));
