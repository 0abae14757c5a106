// The tests' fake phone on a simulated link, with a clock that can be wrong.
import { ManualClock, Phone } from "../support";
import { SimulatedLink } from "./link";
import type { SimulatedServer } from "./server";

export class SimulatedPhone extends Phone {
  readonly link: SimulatedLink;
  /** How far its clock is ahead of the true time. */
  clockErrorMs = 0;
  /** Called when what the app holds only in memory is lost. */
  onMemoryLost = () => {};

  constructor(
    readonly name: string,
    { connections, clock }: SimulatedServer,
  ) {
    const link = new SimulatedLink(connections, clock);
    super("http://127.0.0.1", { openSocket: link.openSocket, clock: new ManualClock() });
    this.link = link;
    this.clock.now = () => clock.now() + this.clockErrorMs;
    this.clock.after = clock.after;
    this.network.adapter = link.adapter;
    this.settle = connections.settle;
  }

  get isInUse() {
    return (
      this.isRunning && this.session.user !== null && this.client.connection.store.getState().isForeground
    );
  }

  override kill() {
    super.kill();
    this.link.cutAll();
    this.onMemoryLost();
  }
}
