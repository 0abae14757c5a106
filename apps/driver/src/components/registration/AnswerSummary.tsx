import { REGISTRATION_FIELDS, type RegistrationAnswers, type RegistrationField } from "@haulpost/client";
import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText, Bubble, ListRow, Panel } from "../../ui";
import { useAnnouncement } from "../../ui/use-announcement";
import { shownAnswer } from "./Transcript";

interface Props {
  answers: RegistrationAnswers;
  onEdit: (field: RegistrationField) => void;
}

const { summary, edit } = text.account.registration;

export function AnswerSummary({ answers, onEdit }: Props): ReactElement {
  useAnnouncement(summary);
  return (
    <>
      <Bubble own={false}>{summary}</Bubble>
      <Panel style={styles.rows} testID="answer-summary">
        {REGISTRATION_FIELDS.map((field) => (
          <ListRow
            key={field}
            title={shownAnswer(field, answers[field])}
            subtitle={text.account.fields[field]}
            trailing={
              <AppText variant="label" ink="brandText">
                {edit}
              </AppText>
            }
            last={field === REGISTRATION_FIELDS.at(-1)}
            onPress={() => onEdit(field)}
          />
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0, paddingVertical: 0, overflow: "hidden" } });
