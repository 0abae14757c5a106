import { useMemo, type ReactElement } from "react";
import { Linking, StyleSheet, Text } from "react-native";
import { useStore } from "zustand";
import { log } from "../../platform/log";
import { useDriver } from "../../use-client";
import { type TextPiece, splitAtLinks } from "./links";

export function openLink(href: string): void {
  // A phone with no browser has nothing to open it with.
  void log.attempt("open a link", Linking.openURL(href));
}

export function useTextPieces(message: string): TextPiece[] {
  const ownPhone = useStore(useDriver().user, ({ phone }) => phone);
  return useMemo(() => splitAtLinks(message, ownPhone), [message, ownPhone]);
}

/** A message's words with its web addresses and phone numbers tappable. It takes its type from the text around it. */
export function LinkedText({ children }: { children: string }): ReactElement {
  const pieces = useTextPieces(children);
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
