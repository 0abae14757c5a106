import { REGISTRATION_FIELDS, type RegistrationAnswers, type RegistrationField } from "@haulpost/client";
import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText, ListRow, Panel } from "../../ui";
import { shownAnswer } from "./Transcript";

interface Props {
  answers: RegistrationAnswers;
  onEdit: (field: RegistrationField) => void;
}

export function AnswerSummary({ answers, onEdit }: Props): ReactElement {
  return (
    <Panel style={styles.rows} testID="answer-summary">
      {REGISTRATION_FIELDS.map((field) => (
        <ListRow
          key={field}
          title={shownAnswer(field, answers[field])}
          subtitle={text.account.fields[field]}
          trailing={
            <AppText variant="label" ink="brandText">
              {text.account.registration.edit}
            </AppText>
          }
          last={field === REGISTRATION_FIELDS.at(-1)}
          onPress={() => onEdit(field)}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0, paddingVertical: 0, overflow: "hidden" } });
