import { REGISTRATION_FIELDS, type RegistrationField, type RegistrationState } from "@haulpost/client";
import { ownershipSchema, text } from "@haulpost/core";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { gap } from "../../theme";
import { Bubble } from "../../ui";
import { useAnnouncement } from "../../ui/use-announcement";

/** An answer as the assistant repeats it. The password's mask does not tell its length. */
export function shownAnswer(field: RegistrationField, answer = ""): string {
  if (field === "password") return text.account.registration.maskedPassword;
  const ownership = field === "ownership" ? ownershipSchema.safeParse(answer).data : undefined;
  return ownership ? text.account.ownerships[ownership] : answer;
}

const { greeting, questions, summary } = text.account.registration;

/** The conversation so far: what is settled, then the open question with each refused answer to it. */
export function Transcript(
  props: Pick<RegistrationState, "answers" | "asking" | "refusedAnswers">,
): ReactElement {
  const { answers, asking, refusedAnswers } = props;
  const settled = REGISTRATION_FIELDS.filter((field) => field !== asking && answers[field] !== undefined);
  const prompt = asking ? questions[asking] : summary;
  useAnnouncement(`${refusedAnswers.at(-1)?.problem ?? ""} ${prompt}`);

  return (
    <View role="log" style={styles.transcript} testID="transcript">
      <Bubble own={false}>{greeting}</Bubble>
      {settled.map((field) => (
        <Fragment key={field}>
          <Bubble own={false}>{questions[field]}</Bubble>
          <Bubble own>{shownAnswer(field, answers[field])}</Bubble>
        </Fragment>
      ))}
      {asking &&
        refusedAnswers.map(({ typed, problem }, index) => (
          <Fragment key={index}>
            <Bubble own={false}>{prompt}</Bubble>
            <Bubble own>{shownAnswer(asking, typed)}</Bubble>
            <Bubble own={false} testID="answer-problem">
              {problem}
            </Bubble>
          </Fragment>
        ))}
      <Bubble own={false} testID="open-question">
        {prompt}
      </Bubble>
    </View>
  );
}

const styles = StyleSheet.create({ transcript: { gap: gap.sm } });
