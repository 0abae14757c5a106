import type { Registration } from "@haulpost/core";
import type { StoreApi } from "zustand/vanilla";

export type RegistrationField = keyof Registration;

/** Accepted answers, as the server will store them. */
export type RegistrationAnswers = Partial<Record<RegistrationField, string>>;

/** An answer that was not accepted, and why. */
export interface RefusedAnswer {
  typed: string;
  problem: string;
}

export interface RegistrationState {
  /** False until the draft has been read. */
  isOpen: boolean;
  /** Set while a saved draft, which may be someone else's, waits for "Continue or start over". */
  earlierDraft: "unfinished" | "submitted" | null;
  answers: RegistrationAnswers;
  /** Null once everything is answered, which is when the summary shows. */
  asking: RegistrationField | null;
  /** The refused answers to the open question, oldest first. */
  refusedAnswers: RefusedAnswer[];
  /** The server said so of the last login submitted, which may be the driver's own. */
  isLoginTaken: boolean;
  isSubmitting: boolean;
  /** Why the last submit failed, when no single answer is to blame. */
  submitProblem: string | null;
  /** The phone refused to store the draft, so a restart would lose it. */
  isUnsaved: boolean;
}

/** None of these rejects. */
export interface RegistrationAssistant {
  store: StoreApi<RegistrationState>;
  /** Looks for a saved draft, and shows none of it yet. */
  open(): Promise<void>;
  /** Takes up the saved draft. It holds no password, so that is asked again. */
  resume(): Promise<void>;
  startOver(): Promise<void>;
  /** Forgets the password. The draft stays. */
  close(): void;
  /** Checks an answer to the open question, and either moves on or explains. */
  answer(typed: string): Promise<void>;
  /** Asks one question again, and then returns to where the driver was. */
  edit(field: RegistrationField): Promise<void>;
  cancelEdit(): Promise<void>;
  /** Registers and signs in. A login that is taken becomes the open question. */
  submit(): Promise<void>;
}
