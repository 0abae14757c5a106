import type { RegistrationAnswers, RegistrationField } from "@haulpost/client";
import { ownershipSchema, text } from "@haulpost/core";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useState } from "react";
import { StyleSheet, type TextInputProps, View } from "react-native";
import { gap } from "../../theme";
import { Composer, PillButton, RoundButton } from "../../ui";

interface Props {
  field: RegistrationField;
  /** The answer that is being edited. */
  earlier?: string;
  onAnswer: (typed: string) => void;
  onCancel: () => void;
}

const KEYBOARDS: Record<Exclude<RegistrationField, "ownership">, TextInputProps> = {
  fullName: { autoCapitalize: "words", autoComplete: "name" },
  phone: { inputMode: "tel", autoComplete: "tel" },
  licenceNo: { autoCapitalize: "characters", autoComplete: "off" },
  licenceCategory: { autoCapitalize: "characters", autoComplete: "off" },
  plate: { autoCapitalize: "characters", autoComplete: "off" },
  vehicleType: { autoCapitalize: "sentences", autoComplete: "off" },
  login: { autoCapitalize: "none", autoComplete: "username" },
  password: { autoCapitalize: "none", autoComplete: "new-password" },
};

function OwnershipChoices({ onAnswer }: Pick<Props, "onAnswer">): ReactElement {
  return (
    <View style={styles.choices}>
      {ownershipSchema.options.map((ownership) => (
        <View key={ownership} style={styles.choice}>
          <PillButton
            look="outlined"
            compact
            label={text.account.ownerships[ownership]}
            onPress={() => onAnswer(ownership)}
            testID={`ownership-${ownership}`}
          />
        </View>
      ))}
    </View>
  );
}

/** Buttons for a fixed choice, and otherwise an input with the right keyboard. */
export function AnswerInput({ field, earlier, onAnswer, onCancel }: Props): ReactElement {
  // Kept by question, so that going back to an earlier one loses no half-typed answer.
  const [unsent, setUnsent] = useState<RegistrationAnswers>({});
  const [showsPassword, setShowsPassword] = useState(false);
  const { showPassword, hidePassword } = text.common.signIn;
  const isPassword = field === "password";
  const isMasked = isPassword && !showsPassword;
  const typed = unsent[field] ?? (isPassword ? "" : (earlier ?? ""));
  const setTyped = (value?: string): void => setUnsent((others) => ({ ...others, [field]: value }));

  // A refused answer stays in the input to be corrected, unless it is too well hidden for that.
  function send(): void {
    onAnswer(typed);
    if (isMasked) setTyped();
  }

  function cancel(): void {
    setTyped();
    onCancel();
  }

  return (
    <>
      {earlier !== undefined && (
        <PillButton look="plain" compact label={text.account.registration.cancelEdit} onPress={cancel} />
      )}
      {field === "ownership" ? (
        <OwnershipChoices onAnswer={onAnswer} />
      ) : (
        <Composer
          key={field}
          {...KEYBOARDS[field]}
          autoFocus
          autoCorrect={false}
          secureTextEntry={isMasked}
          label={text.account.fields[field]}
          value={typed}
          onChangeText={setTyped}
          onSend={send}
          testID="answer"
          leading={
            isPassword && (
              <RoundButton
                icon={isMasked ? Eye : EyeOff}
                label={isMasked ? showPassword : hidePassword}
                onPress={() => setShowsPassword(isMasked)}
              />
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", gap: gap.sm },
  choice: { flexGrow: 1 },
});
