// The registration assistant: one question at a time, then a summary to edit or submit.
import { REGISTRATION_FIELDS } from "@haulpost/client";
import { text } from "@haulpost/core";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";
import { client } from "../client";
import { AnswerInput } from "../components/registration/AnswerInput";
import { AnswerSummary } from "../components/registration/AnswerSummary";
import { EarlierDraft } from "../components/registration/EarlierDraft";
import { Transcript } from "../components/registration/Transcript";
import type { StackProps } from "../navigation/routes";
import { Banner, ErrorNote, Loading, PageFrame, PillButton, useSecondTapBlock } from "../ui";

const words = text.account.registration;

export function Registration({ navigation }: StackProps<"Registration">): ReactElement {
  const { registration } = client;
  const state = useStore(registration.store);
  const { answers, asking, submitProblem } = state;
  const toSignIn = (): void => navigation.popTo("SignIn");
  useSecondTapBlock(state.earlierDraft ?? (asking === null || asking === "ownership" ? asking : "typing"));

  useEffect(() => {
    void registration.open();
    return registration.close;
  }, [registration]);

  const frame = {
    title: words.title,
    onBack: toSignIn,
    banner: state.isUnsaved && <Banner tone="warning" icon={TriangleAlert} message={words.unsaved} />,
    testID: "registration-screen",
  };
  if (!state.isOpen) {
    return (
      <PageFrame {...frame}>
        <Loading />
      </PageFrame>
    );
  }
  if (state.earlierDraft)
    return <EarlierDraft wasSubmitted={state.earlierDraft === "submitted"} onSignIn={toSignIn} />;

  if (asking === null) {
    const footer = (
      <>
        {!!submitProblem && <ErrorNote message={submitProblem} testID="submit-problem" />}
        <PillButton
          label={words.submit}
          busy={state.isSubmitting}
          onPress={registration.submit}
          testID="submit-registration"
        />
      </>
    );
    return (
      <PageFrame {...frame} subtitle={words.lastStep} footer={footer}>
        <AnswerSummary answers={answers} onEdit={registration.edit} />
      </PageFrame>
    );
  }

  const footer = (
    <>
      {state.isLoginTaken && <PillButton look="plain" compact label={words.toSignIn} onPress={toSignIn} />}
      <AnswerInput
        field={asking}
        earlier={answers[asking]}
        onAnswer={registration.answer}
        onCancel={registration.cancelEdit}
      />
    </>
  );
  const progress = words.progress(REGISTRATION_FIELDS.indexOf(asking) + 1, REGISTRATION_FIELDS.length);
  return (
    <PageFrame {...frame} subtitle={progress} scroll={false} footer={footer}>
      <Transcript
        answers={answers}
        asking={asking}
        refusedAnswers={state.refusedAnswers}
        onEdit={registration.edit}
      />
    </PageFrame>
  );
}
