import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { gap } from "../theme";
import { AppText } from "./AppText";
import { Glyph } from "./Glyph";
import { useAnnouncement } from "./use-announcement";

interface Props {
  message: string;
  testID?: string;
}

/** What is wrong with the field above it. It is announced when it appears. */
export function ErrorNote({ message, testID }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.note} testID={testID}>
      <View style={styles.icon}>
        <Glyph icon={CircleAlert} ink="brandText" scale="smallIcon" />
      </View>
      <AppText variant="detail" ink="brandText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: gap.sm },
  icon: { paddingTop: gap.hair },
  message: { flex: 1 },
});
