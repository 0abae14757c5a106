// The registration assistant: one question at a time, then a summary to edit or submit.
import { REGISTRATION_FIELDS } from "@haulpost/client";
import { text } from "@haulpost/core";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ComponentRef, type ReactElement, useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { client } from "../client";
import { AnswerInput } from "../components/registration/AnswerInput";
import { AnswerSummary } from "../components/registration/AnswerSummary";
import { Transcript } from "../components/registration/Transcript";
import type { StackProps } from "../navigation/routes";
import { gap } from "../theme";
import { Banner, ErrorNote, Loading, PageFrame, PillButton } from "../ui";

const words = text.account.registration;

export function Registration({ navigation }: StackProps<"Registration">): ReactElement {
  const { registration } = client;
  const { isOpen, answers, asking, refusedAnswers, isSubmitting, submitProblem, isUnsaved } = useStore(
    registration.store,
  );
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const showLatest = (): void => scroll.current?.scrollToEnd({ animated: false });

  useEffect(() => {
    void registration.open();
    return registration.close;
  }, [registration]);

  const frame = { title: words.title, onBack: navigation.goBack, testID: "registration-screen" };
  if (!isOpen) {
    return (
      <PageFrame {...frame}>
        <Loading />
      </PageFrame>
    );
  }

  const footer = asking ? (
    <AnswerInput key={asking} field={asking} earlier={answers[asking]} onAnswer={registration.answer} />
  ) : (
    <>
      {!!submitProblem && <ErrorNote message={submitProblem} testID="submit-problem" />}
      <PillButton
        label={words.submit}
        busy={isSubmitting}
        onPress={registration.submit}
        testID="submit-registration"
      />
    </>
  );

  return (
    <PageFrame
      {...frame}
      subtitle={
        asking
          ? words.progress(REGISTRATION_FIELDS.indexOf(asking) + 1, REGISTRATION_FIELDS.length)
          : words.lastStep
      }
      banner={isUnsaved && <Banner tone="warning" icon={TriangleAlert} message={words.unsaved} />}
      scroll={false}
      footer={footer}
    >
      <ScrollView
        ref={scroll}
        tabIndex={0}
        contentContainerStyle={styles.conversation}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showLatest}
        onLayout={showLatest}
      >
        <Transcript answers={answers} asking={asking} refusedAnswers={refusedAnswers} />
        {asking === null && <AnswerSummary answers={answers} onEdit={registration.edit} />}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  conversation: { flexGrow: 1, justifyContent: "flex-end", gap: gap.sm, padding: gap.gutter },
});
