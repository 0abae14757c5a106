import { useMemo, type ReactElement } from "react";
import { Linking, StyleSheet, Text } from "react-native";
import { splitAtLinks } from "./links";

export function openLink(href: string): void {
  // A phone with no browser has nothing to open it with.
  Linking.openURL(href).catch(() => undefined);
}

/** A message's words with its web addresses tappable. It takes its type from the text around it. */
export function LinkedText({ children }: { children: string }): ReactElement {
  const pieces = useMemo(() => splitAtLinks(children), [children]);
  return (
    <>
      {pieces.map(({ words, href }, index) =>
        href === null ? (
          words
        ) : (
          <Text key={index} role="link" onPress={() => openLink(href)} style={styles.link}>
            {words}
          </Text>
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
