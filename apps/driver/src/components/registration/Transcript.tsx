import { REGISTRATION_FIELDS, type RegistrationField, type RegistrationState } from "@haulpost/client";
import { ownershipSchema, text } from "@haulpost/core";
import { type ComponentRef, Fragment, type ReactElement, useRef } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { gap, size } from "../../theme";
import { AppText, Bubble } from "../../ui";
import { useAnnouncement } from "../../ui/use-announcement";

/** An answer as the assistant repeats it. The password's mask does not tell its length. */
export function shownAnswer(field: RegistrationField, answer = ""): string {
  if (field === "password") return text.account.registration.maskedPassword;
  const ownership = field === "ownership" ? ownershipSchema.safeParse(answer).data : undefined;
  return ownership ? text.account.ownerships[ownership] : answer;
}

interface Props extends Pick<RegistrationState, "answers" | "refusedAnswers"> {
  asking: RegistrationField;
  onEdit: (field: RegistrationField) => void;
}

const { greeting, questions, edit } = text.account.registration;

/** The conversation so far: what is settled, then the open question with each refused answer to it. */
export function Transcript({ answers, asking, refusedAnswers, onEdit }: Props): ReactElement {
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const showLatest = (): void => scroll.current?.scrollToEnd({ animated: false });
  const settled = REGISTRATION_FIELDS.filter((field) => field !== asking && answers[field] !== undefined);
  useAnnouncement(`${refusedAnswers.at(-1)?.problem ?? ""} ${questions[asking]}`);

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      contentContainerStyle={styles.page}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={showLatest}
      onLayout={showLatest}
    >
      <View role="log" style={styles.transcript} testID="transcript">
        <Bubble own={false}>{greeting}</Bubble>
        {settled.map((field) => (
          <Fragment key={field}>
            <Bubble own={false}>{questions[field]}</Bubble>
            <Pressable
              role="button"
              onPress={() => onEdit(field)}
              style={({ pressed }) => [styles.answer, pressed && styles.pressed]}
            >
              <AppText variant="label" ink="brandText">
                {edit}
              </AppText>
              <Bubble own>{shownAnswer(field, answers[field])}</Bubble>
            </Pressable>
          </Fragment>
        ))}
        {refusedAnswers.map(({ typed, problem }, index) => (
          <Fragment key={index}>
            <Bubble own={false}>{questions[asking]}</Bubble>
            <Bubble own>{shownAnswer(asking, typed)}</Bubble>
            <Bubble own={false} testID="answer-problem">
              {problem}
            </Bubble>
          </Fragment>
        ))}
        <Bubble own={false} testID="open-question">
          {questions[asking]}
        </Bubble>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "flex-end", padding: gap.gutter },
  transcript: { gap: gap.sm },
  answer: {
    flexDirection: "row",
    justifyContent: "flex-end",
    alignItems: "center",
    gap: gap.md,
    paddingVertical: gap.xs,
    minHeight: size.target,
  },
  pressed: { opacity: 0.7 },
});
