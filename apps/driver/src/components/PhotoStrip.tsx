import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { gap, size } from "../theme";
import { PhotoTile } from "./PhotoTile";

/** The photos of a report that has been made. */
export function PhotoStrip({ photoIds }: { photoIds: readonly string[] }): ReactElement | null {
  if (photoIds.length === 0) return null;
  return (
    <View style={styles.strip}>
      {photoIds.map((photoId, index) => (
        <PhotoTile key={photoId} photoId={photoId} number={index + 1} side={size.field} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: "row", flexWrap: "wrap", gap: gap.sm } });
