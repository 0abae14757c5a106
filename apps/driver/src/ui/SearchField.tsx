import { text } from "@haulpost/core";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { corner, gap, size, themedStyles } from "../theme";
import { BareInput, type BareInputProps } from "./BareInput";
import { Glyph } from "./Glyph";
import { RoundButton } from "./RoundButton";

interface Props extends Omit<BareInputProps, "style"> {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, ...input }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Glyph icon={Search} ink="quiet" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...input}
      />
      {input.value !== "" && (
        <RoundButton icon={X} label={text.common.clearSearch} onPress={() => input.onChangeText("")} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.sm,
    paddingLeft: gap.lg,
    borderRadius: corner.pill,
    backgroundColor: palette.soft,
  },
  input: { minHeight: size.target },
}));
