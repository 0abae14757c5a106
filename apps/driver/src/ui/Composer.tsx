import { text } from "@haulpost/core";
import Send from "lucide-react-native/icons/send";
import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";
import { gap, size, themedStyles } from "../theme";
import { BareInput, type BareInputProps } from "./BareInput";
import { RoundButton } from "./RoundButton";

interface Props extends Omit<BareInputProps, "style"> {
  /** For a screen reader, and the placeholder unless another is given. */
  label: string;
  value: string;
  onSend: () => void;
  /** By default there must be some text. */
  canSend?: boolean;
  /** A round button before the input. */
  leading?: ReactNode;
  /** The parts get `<testID>-input` and `<testID>-send`. */
  testID?: string;
}

const MAX_HEIGHT = 132;
// Between two buttons on a narrow phone, larger text would leave room for less than a word.
const TEXT_GROWTH = 1.4;
// A phone's multiline input grows with its text by itself; a browser's must be told to.
const GROWS = Platform.select<object>({ web: { fieldSizing: "content" } });

/** The pill input and its send button, for a `PageFrame`'s footer. On one line, the return key sends too. */
export function Composer({
  label,
  onSend,
  canSend,
  leading,
  testID = "composer",
  ...input
}: Props): ReactElement {
  const styles = useStyles();
  const ready = canSend ?? input.value.trim() !== "";
  const sendsOnReturn: BareInputProps = {
    returnKeyType: "send",
    submitBehavior: "submit",
    // The browser build knows only this older name.
    blurOnSubmit: false,
    onSubmitEditing: () => ready && onSend(),
  };
  return (
    <View style={styles.composer}>
      {leading}
      <View style={styles.pill}>
        <BareInput
          aria-label={label}
          placeholder={label}
          maxFontSizeMultiplier={TEXT_GROWTH}
          {...(!input.multiline && sendsOnReturn)}
          {...input}
          style={[styles.input, input.multiline && GROWS]}
          testID={`${testID}-input`}
        />
      </View>
      <RoundButton
        look="brand"
        icon={Send}
        label={text.common.send}
        disabled={!ready}
        onPress={onSend}
        testID={`${testID}-send`}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  composer: { flexDirection: "row", alignItems: "flex-end", gap: gap.sm },
  pill: { flex: 1, flexDirection: "row", borderRadius: size.target / 2, backgroundColor: palette.soft },
  input: {
    minHeight: size.target,
    maxHeight: MAX_HEIGHT,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.md,
  },
}));
