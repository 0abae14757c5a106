import { text } from "@haulpost/core";
import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import { type ReactElement, useState } from "react";
import { PillButton, TextField } from "../../ui";
import { useDriver } from "../../use-client";
import type { ReportForm } from "./use-report-form";

const words = text.report.comment;

/** Most reports need no comment, so it is one quiet button until the driver asks for it. */
export function CommentField({ form }: { form: ReportForm }): ReactElement {
  const { drafts } = useDriver();
  const [wasOpened, setOpened] = useState(false);
  if (!wasOpened && form.draft.comment === "")
    return (
      <PillButton
        look="plain"
        compact
        icon={MessageSquarePlus}
        label={words.add}
        onPress={() => setOpened(true)}
        testID="add-comment"
      />
    );
  return (
    <TextField
      multiline
      autoFocus={wasOpened}
      label={words.label}
      hint={words.hint}
      error={form.commentProblem}
      value={form.draft.comment}
      onFocus={() => {
        setOpened(true);
        form.moveTo();
      }}
      onChangeText={(comment) => void drafts.edit(form.formRef, { comment })}
      testID="field-comment"
    />
  );
}
