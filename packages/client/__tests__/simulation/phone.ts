// The tests' fake phone on a simulated link, with a clock that can be wrong.
import { ManualClock, Phone } from "../support";
import { SimulatedLink } from "./link";
import type { SimulatedServer } from "./server";
import { WrongClock } from "./wrong-clock";

export class SimulatedPhone extends Phone {
  readonly link: SimulatedLink;
  readonly wrongClock: WrongClock;
  /** Its fixes carry the receiver's time, and not its own. */
  hasTrueFixTimes = false;
  /** Called when what the app holds only in memory is lost. */
  onMemoryLost = () => {};

  constructor(
    readonly name: string,
    { connections, clock }: SimulatedServer,
  ) {
    const link = new SimulatedLink(connections, clock);
    super("http://127.0.0.1", { openSocket: link.openSocket, clock: new ManualClock() });
    this.link = link;
    this.wrongClock = new WrongClock(clock);
    this.clock.now = () => clock.now() + this.wrongClock.errorMs;
    this.clock.after = (ms, run) => clock.after(Math.ceil(ms), run);
    this.network.adapter = link.adapter;
    this.settle = connections.settle;
  }

  get isSignedIn() {
    return this.isRunning && this.session.user !== null;
  }

  get isInUse() {
    return this.isSignedIn && this.client.connection.store.getState().isForeground;
  }

  override kill() {
    super.kill();
    this.link.cutAll();
    this.wrongClock.noteRestart();
    this.onMemoryLost();
  }
}
