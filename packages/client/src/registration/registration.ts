import {
  type Credentials,
  type Registration,
  readWith,
  registrationReceiptSchema,
  registrationSchema,
  text,
} from "@haulpost/core";
import { createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import { Refusal, describeError } from "../errors";
import { REGISTRATION_DRAFT, storedRegistrationSchema } from "../storage/stored-account";
import type {
  RegistrationAnswers,
  RegistrationAssistant,
  RegistrationField,
  RegistrationState,
} from "./types";

/** In the order the assistant asks. */
export const REGISTRATION_FIELDS: readonly RegistrationField[] = registrationSchema.keyof().options;

const KEPT_FIELDS = REGISTRATION_FIELDS.filter((field) => field !== "password");
const withoutPassword = (answers: RegistrationAnswers): RegistrationAnswers =>
  Object.fromEntries(KEPT_FIELDS.map((field) => [field, answers[field]]));

const CLOSED: RegistrationState = {
  isOpen: false,
  earlierDraft: null,
  answers: {},
  asking: null,
  refusedAnswers: [],
  isLoginTaken: false,
  isSubmitting: false,
  submitProblem: null,
  isUnsaved: false,
};

const firstUnanswered = (answers: RegistrationAnswers): RegistrationField | null =>
  REGISTRATION_FIELDS.find((field) => answers[field] === undefined) ?? null;

/** An older version of the app may have accepted what is refused now. */
const stillValid = (answers: RegistrationAnswers): RegistrationAnswers =>
  Object.fromEntries(
    KEPT_FIELDS.map((field) => [field, registrationSchema.shape[field].safeParse(answers[field]).data]),
  );

/** Takes the phone's own records, and requests that carry no token. */
export function createRegistration(
  { device, log, http, records }: Pick<DriverContext, "device" | "log" | "http" | "records">,
  signIn: (credentials: Credentials) => Promise<void>,
): RegistrationAssistant {
  const store = createStore<RegistrationState>(() => CLOSED);
  let submitted: RegistrationAnswers | null = null;

  async function change(changes: Partial<RegistrationState>): Promise<void> {
    // A reply to a submit can come after the driver has left.
    if (!store.getState().isOpen || store.getState().earlierDraft) return;
    store.setState(changes);
    const { answers, asking } = store.getState();
    const draft = {
      stepIndex: asking === null ? REGISTRATION_FIELDS.length : REGISTRATION_FIELDS.indexOf(asking),
      answers: withoutPassword(answers),
      submitted,
      updatedAt: new Date(device.clock.now()).toISOString(),
    };
    const isSaved = await log.attempt("save the registration", records.write(REGISTRATION_DRAFT, draft));
    store.setState({ isUnsaved: !isSaved });
  }

  const isAsSubmitted = (answers: RegistrationAnswers): boolean =>
    KEPT_FIELDS.every((field) => answers[field] === submitted?.[field]);

  async function registerAndSignIn(registration: Registration): Promise<void> {
    const { login, password } = registration;
    // Signing in with answers edited since would pass them off as saved.
    if (isAsSubmitted(registration)) {
      try {
        return await signIn({ login, password });
      } catch (error) {
        // Only "no such account" shows that the earlier submit never arrived.
        if (!(error instanceof Refusal && error.status === 401)) throw error;
      }
    }
    const answers = withoutPassword(registration);
    if (submitted?.login !== login) submitted = answers;
    await change({});
    await http.post("/auth/register", registration, registrationReceiptSchema);
    submitted = answers;
    await signIn({ login, password });
  }

  function explain(error: unknown): Promise<void> {
    const { answers } = store.getState();
    const refusal = error instanceof Refusal && !error.isTemporary ? error : null;
    const isTaken = refusal?.code === "login_taken";
    if (refusal) submitted = null;
    const field = isTaken ? "login" : REGISTRATION_FIELDS.find((name) => name === refusal?.field);
    if (!field) return change({ isSubmitting: false, submitProblem: describeError(error) });
    const problem = isTaken ? text.account.registration.loginTaken : describeError(error);
    return change({
      isSubmitting: false,
      answers: { ...answers, [field]: undefined },
      asking: field,
      isLoginTaken: isTaken,
      refusedAnswers: [{ typed: answers[field] ?? "", problem }],
    });
  }

  return {
    store,

    async open() {
      const draft = await records.readCached(REGISTRATION_DRAFT, storedRegistrationSchema);
      submitted = null;
      const earlierDraft = draft && (draft.submitted ? "submitted" : "unfinished");
      store.setState({ ...CLOSED, isOpen: true, earlierDraft, asking: firstUnanswered({}) });
    },

    async resume() {
      const draft = await records.readCached(REGISTRATION_DRAFT, storedRegistrationSchema);
      const answers = stillValid(draft?.answers ?? {});
      submitted = draft?.submitted ?? null;
      const asking = REGISTRATION_FIELDS[draft?.stepIndex ?? 0] ?? firstUnanswered(answers);
      store.setState({ earlierDraft: null, answers, asking });
    },

    async startOver() {
      store.setState({ earlierDraft: null });
      await log.attempt("clear the registration", records.remove(REGISTRATION_DRAFT));
    },

    close: () => store.setState(CLOSED),

    async answer(typed) {
      const { answers, asking, refusedAnswers } = store.getState();
      if (asking === null) return;
      const reading = readWith<string>(registrationSchema.shape[asking], typed);
      if (!reading.ok)
        return store.setState({ refusedAnswers: [...refusedAnswers, { typed, problem: reading.problem }] });
      const answered = { ...answers, [asking]: reading.value };
      await change({
        answers: answered,
        asking: firstUnanswered(answered),
        refusedAnswers: [],
        isLoginTaken: false,
      });
    },

    async edit(field) {
      if (!store.getState().isSubmitting)
        await change({ asking: field, refusedAnswers: [], submitProblem: null });
    },

    cancelEdit: () => change({ asking: firstUnanswered(store.getState().answers), refusedAnswers: [] }),

    async submit() {
      const { answers, asking, isSubmitting } = store.getState();
      const registration = registrationSchema.safeParse(answers).data;
      if (!registration || asking !== null || isSubmitting) return;
      store.setState({ isSubmitting: true, submitProblem: null });
      try {
        await registerAndSignIn(registration);
      } catch (error) {
        return explain(error);
      }
      store.setState(CLOSED);
    },
  };
}
