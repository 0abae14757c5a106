import { text } from "@haulpost/core";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { gap, size } from "../theme";
import { AppText } from "./AppText";
import { RoundButton } from "./RoundButton";

export interface TitleBarProps {
  title?: string;
  subtitle?: string;
  /** Adds the back button and makes the title smaller, as on every screen that slides in. */
  onBack?: () => void;
  /** Round buttons on the right. */
  actions?: ReactNode;
}

// The bar never scrolls away, so with large text it must leave room for the page.
const TITLE_GROWTH = 1.3;

export function TitleBar({ title, subtitle, onBack, actions }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {onBack && (
        <RoundButton icon={ChevronLeft} label={text.common.back} onPress={onBack} testID="go-back" />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={onBack ? "title" : "pageTitle"}
          numberOfLines={2}
          maxFontSizeMultiplier={TITLE_GROWTH}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="detail" ink="quiet" numberOfLines={1} maxFontSizeMultiplier={TITLE_GROWTH}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.target + 2 * gap.md,
    flexDirection: "row",
    alignItems: "center",
    gap: gap.md,
    paddingHorizontal: gap.gutter,
    paddingVertical: gap.md,
  },
  titles: { flex: 1 },
});
