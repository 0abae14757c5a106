import type { Clock } from "../../src";

interface Timer {
  dueAt: number;
  run(): void;
}

/** Time stands still until a test moves it. As on a phone, setting the date does not move timers. */
export class ManualClock implements Clock {
  private elapsed = 0;
  private readonly timers = new Set<Timer>();

  constructor(
    private origin = Date.now(),
    private readonly onElapsed: (ms: number) => void = () => {},
  ) {}

  now = () => this.origin + this.elapsed;

  after = (ms: number, run: () => void) => {
    const timer = { dueAt: this.elapsed + Math.max(0, ms), run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Runs each timer that falls due, at its own time, and awaits `afterEach` in between. */
  async advance(ms: number, afterEach: () => Promise<void> = async () => {}) {
    const end = this.elapsed + ms;
    for (;;) {
      const [next] = [...this.timers].filter(({ dueAt }) => dueAt <= end).sort((a, b) => a.dueAt - b.dueAt);
      if (!next) break;
      this.timers.delete(next);
      this.sleep(Math.max(0, next.dueAt - this.elapsed));
      next.run();
      await afterEach();
    }
    this.sleep(end - this.elapsed);
  }

  /** Time passes with timers paused, as in the background on Android. */
  sleep(ms: number) {
    this.elapsed += ms;
    this.onElapsed(ms);
  }

  /** The date is changed, forwards or back. */
  jump(ms: number) {
    this.origin += ms;
  }
}
