import { type PlaceCategory, placeCategorySchema, text } from "@haulpost/core";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { gap } from "../../theme";
import { ChoiceChips } from "../../ui";

interface Props {
  /** Null for all. */
  category: PlaceCategory | null;
  onChange: (category: PlaceCategory | null) => void;
}

const CHOICES = (["all", ...placeCategorySchema.options] as const).map((value) => ({
  value,
  label: text.places.filters[value],
}));

/** One row that scrolls sideways, to leave the height to the map and the list. */
export function PlaceFilter({ category, onChange }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChips
        label={text.places.filter}
        choices={CHOICES}
        value={category ?? "all"}
        onChange={(value) => onChange(value === "all" ? null : value)}
        testID="place-filter"
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gap.gutter },
  chips: { paddingHorizontal: gap.gutter },
});
