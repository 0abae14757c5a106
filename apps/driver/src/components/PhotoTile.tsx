import { text } from "@haulpost/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { StackNavigation } from "../navigation/routes";
import { corner } from "../theme";
import { Photo } from "./Photo";

interface Props {
  photoId: string;
  /** Its place among the report's photos, from 1. */
  number: number;
  side: number;
}

/** A square thumbnail that opens the photo. */
export function PhotoTile({ photoId, number, side }: Props): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  return (
    <Pressable
      role="button"
      aria-label={text.photos.open(number)}
      onPress={() => navigation.navigate("PhotoViewer", { photoId })}
      style={({ pressed }) => pressed && styles.pressed}
      testID="photo-tile"
    >
      <Photo photoId={photoId} style={{ width: side, height: side, borderRadius: corner.panel }} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
