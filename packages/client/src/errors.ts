import { type RefusalBody, text } from "@haulpost/core";

/** An error whose message is written for the driver. */
export class ClientError extends Error {}

/** No answer, a timeout, or a reply that is not this server's. The request may still have arrived. */
export class Unreachable extends ClientError {
  readonly code = "unreachable";
  constructor(cause?: unknown) {
    super(text.sync.unreachable, { cause });
  }
}

const TEMPORARY_STATUSES = [401, 403, 408, 429];

/** The server's own "no", with its reason. */
export class Refusal extends ClientError {
  readonly status: number;
  readonly code: string;
  readonly field: string | null;
  /** How long a 429 asks to be left alone. */
  readonly retryAfterMs: number | null;

  constructor(status: number, body: RefusalBody, retryAfterMs: number | null = null) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.field = body.field ?? null;
    this.retryAfterMs = retryAfterMs;
  }

  /** Whether the very same request may succeed later. */
  get isTemporary(): boolean {
    return this.status >= 500 || TEMPORARY_STATUSES.includes(this.status);
  }
}

/** The driver's session is over, so nothing more is sent or stored for it. */
export class SignedOut extends ClientError {
  readonly code = "signed_out";
  constructor() {
    super(text.sync.signedOut);
  }
}

/** The phone's storage refused a write. */
export class NotSaved extends ClientError {
  readonly code = "not_saved";
  constructor(cause: unknown) {
    super(text.sync.notSaved, { cause });
  }
}

/** What to show the driver when an action rejects. */
export const describeError = (error: unknown): string =>
  error instanceof ClientError ? error.message : text.sync.unexpected;
