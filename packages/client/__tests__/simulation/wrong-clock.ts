// How wrong a phone's clock is, and what the app on it can know of that.
import type { ManualClock } from "../support";

export interface Span {
  from: number;
  to: number;
}

/** An error that the app corrects for, and how exactly it could measure it. */
interface KnownError {
  errorMs: number;
  withinMs: number;
}

export const isWithin = (at: number, { from, to }: Span) => from <= at && at <= to;

export class WrongClock {
  /** How far it is ahead of the true time. */
  errorMs = 0;
  changedAt = -Infinity;
  /** More than one when a fault leaves it open which the app goes by. */
  private known: KnownError[] = [{ errorMs: 0, withinMs: 0 }];
  private stored = this.known;

  constructor(private readonly trueClock: ManualClock) {}

  get hasBeenSet() {
    return this.changedAt > -Infinity;
  }

  get knownErrors() {
    return this.known.map(({ errorMs }) => errorMs);
  }

  /** The app dates things by the true time. */
  get isCorrected() {
    return this.knownErrors.every((errorMs) => errorMs === this.errorMs);
  }

  set(errorMs: number) {
    this.errorMs = errorMs;
    this.changedAt = this.trueClock.now();
  }

  noteCheckIn(sentAt: number, isSureToBeStored: boolean) {
    const { errorMs } = this;
    const measured = { errorMs, withinMs: errorMs === 0 ? 0 : this.trueClock.now() - sentAt };
    const stillFitting = this.known.filter((known) => known.errorMs === errorMs);
    // A clock that was set during the request spoils the measurement.
    const spoilt = { errorMs: errorMs + 1, withinMs: Infinity };
    this.known = sentAt < this.changedAt ? [...this.known, spoilt] : [...stillFitting, measured];
    this.stored = isSureToBeStored ? this.known : [...this.stored, ...this.known.slice(-1)];
  }

  noteRestart() {
    this.known = this.stored;
  }

  /** What the app may take the present time to be. */
  appTimes = (trueAt = this.trueClock.now()): Span[] =>
    this.known.map(({ errorMs, withinMs }) => {
      const at = trueAt + this.errorMs - errorMs;
      return { from: at - withinMs, to: at + withinMs };
    });
}
