// Reports a breakdown, accident, hazard or delay. Only its type is required, since it is made in a hurry.
// What the driver must know before sending comes straight after the type, where it needs no scrolling.
import { text } from "@haulpost/core";
import CloudOff from "lucide-react-native/icons/cloud-off";
import History from "lucide-react-native/icons/rotate-ccw-clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useRef, useState } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { client } from "../client";
import { useDriver } from "../use-client";
import { DiscardDraftButton } from "../components/DiscardDraftButton";
import { IncidentPosition } from "../components/incidents/IncidentPosition";
import { IncidentTypeField } from "../components/incidents/IncidentTypeField";
import { useIncidentForm } from "../components/incidents/use-incident-form";
import { PhotoField } from "../components/PhotoField";
import type { StackProps } from "../navigation/routes";
import {
  AppText,
  Banner,
  ChoiceChips,
  ErrorNote,
  PageFrame,
  PillButton,
  RoundButton,
  TextField,
} from "../ui";

const { form: words, history } = text.incidents;
const NO_TASK = "none";

export function IncidentReport({ navigation, route }: StackProps<"IncidentReport">): ReactElement {
  const driver = useDriver();
  const correctsId = route.params?.correctsId;
  const isOnline = useStore(client.connection.store, (connection) => connection.isOnline);
  const isDraftUnsaved = useStore(driver.drafts.store, (drafts) => drafts.isUnsaved);
  const [isAddingPhoto, setAddingPhoto] = useState(false);
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useIncidentForm(correctsId, {
    onInvalid: () => page.current?.scrollTo({ y: 0 }),
    onSaved: () => navigation.isFocused() && navigation.popTo("IncidentHistory"),
  });
  const { draft } = form;
  const taskChoices = form.linkable.map(({ id, number }) => ({ value: id, label: number }));
  const linked = taskChoices.find(({ value }) => value === form.taskId);

  return (
    <PageFrame
      title={words.title}
      subtitle={linked ? text.incidents.task(linked.label) : words.noTask}
      onBack={navigation.goBack}
      scrollRef={page}
      testID="incident-report-screen"
      actions={
        <RoundButton
          icon={History}
          label={history.title}
          onPress={() => navigation.navigate("IncidentHistory")}
          testID="show-incident-history"
        />
      }
      footer={
        <>
          {form.sendProblem !== null && <ErrorNote message={form.sendProblem} testID="send-error" />}
          <PillButton
            label={words.send}
            busy={form.isSending}
            disabled={isAddingPhoto}
            onPress={form.send}
            testID="send-incident"
          />
        </>
      }
    >
      <IncidentTypeField
        type={draft.incidentType}
        problem={form.typeProblem}
        onChange={(incidentType) => form.edit({ incidentType })}
      />
      {correctsId === undefined && <IncidentPosition />}
      {form.wasTaskWithdrawn && (
        <Banner tone="warning" icon={TriangleAlert} message={words.taskWithdrawn} testID="task-withdrawn" />
      )}
      {!isOnline && (
        <Banner tone="warning" icon={CloudOff} title={`${text.common.offline}.`} message={words.offline} />
      )}
      <TextField
        label={words.comment}
        placeholder={words.commentPlaceholder}
        multiline
        value={draft.comment}
        error={form.commentProblem}
        onChangeText={(comment) => form.edit({ comment })}
        testID="incident-comment"
      />
      <PhotoField form={form.formRef} onBusyChange={setAddingPhoto} />

      {taskChoices.length > 0 && (
        <>
          <AppText variant="label">{words.link}</AppText>
          <ChoiceChips
            label={words.link}
            choices={[...taskChoices, { value: NO_TASK, label: words.noTask }]}
            value={form.taskId ?? NO_TASK}
            onChange={(choice) => form.chooseTask(choice === NO_TASK ? null : choice)}
            testID="incident-task"
          />
        </>
      )}
      {isDraftUnsaved && <Banner tone="warning" icon={TriangleAlert} message={text.report.draftUnsaved} />}
      <DiscardDraftButton hasDraft={form.hasDraft} onDiscard={form.discard} />
    </PageFrame>
  );
}
