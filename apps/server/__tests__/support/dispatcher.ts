import { randomUUID } from "node:crypto";
import type { Approval, DispatchTask, FeedType, LocationPing, User } from "@haulpost/core";
import { Caller, type Json, succeeded } from "./caller";
import { TestDriver } from "./driver";
import { DISPATCH_KEY, driverDetails, taskBody } from "./samples";

/** A dispatch system. It acts only through the dispatch API, so it works with any running server. */
export class TestDispatcher extends Caller {
  constructor(url: string, key = DISPATCH_KEY) {
    super(url, key);
  }

  /** Gives the vehicle's id. It has no odometer baseline unless one is given. */
  async addVehicle(changes: object = {}): Promise<string> {
    const vehicle = { plate: "WX 4821K", type: "Curtainsider", ownership: "employer", ...changes };
    return (await succeeded(this.put(`/dispatch/vehicles/${randomUUID()}`, vehicle))).id;
  }

  /** An approved driver with the password `PASSWORD`, and a new vehicle unless `vehicleId` is given. */
  async issueDriver(changes: object = {}): Promise<User> {
    const vehicle = "vehicleId" in changes ? {} : { vehicleId: await this.addVehicle() };
    return succeeded(
      this.put(`/dispatch/drivers/${randomUUID()}`, { ...driverDetails(), ...vehicle, ...changes }),
    );
  }

  /** Issues a driver and signs them in. */
  async addDriver(changes: Record<string, Json> = {}): Promise<TestDriver> {
    const { login } = await this.issueDriver(changes);
    return TestDriver.signIn(this.url, login, changes.password);
  }

  setApproval = (driverId: string, approval: Approval, reason?: string): Promise<User> =>
    succeeded(this.post(`/dispatch/drivers/${driverId}/approval`, { approval, reason }));

  /** Ends the driver's sessions. */
  resetPassword = (user: User, password: string): Promise<User> =>
    succeeded(this.put(`/dispatch/drivers/${user.id}`, { ...user, password }));

  assignTask = (driverId: string, changes: object = {}): Promise<DispatchTask> =>
    succeeded(this.put(`/dispatch/tasks/${randomUUID()}`, taskBody(driverId, changes)));

  task = (id: string): Promise<DispatchTask> => succeeded(this.get(`/dispatch/tasks/${id}`));

  editTask = async (id: string, changes: object): Promise<DispatchTask> =>
    succeeded(this.put(`/dispatch/tasks/${id}`, { ...(await this.task(id)), ...changes }));

  reassignTask = (id: string, driverId: string) => this.editTask(id, { driverId, vehicleId: null });

  cancelTask = (id: string, reason?: string): Promise<DispatchTask> =>
    succeeded(this.post(`/dispatch/tasks/${id}/cancel`, { reason }));

  /** `change` is new figures, or `{ undo: true }`. */
  correct = (taskId: string, eventId: string, change: object): Promise<DispatchTask> =>
    succeeded(
      this.post(`/dispatch/tasks/${taskId}/corrections`, { eventId, reason: "Typing error", ...change }),
    );

  track = (taskId: string): Promise<LocationPing[]> => succeeded(this.get(`/dispatch/tasks/${taskId}/track`));

  /** Every entry so far, or those of one type. */
  async feed(type?: FeedType): Promise<{ seq: number; type: FeedType; receivedAt: string; data: Json }[]> {
    const entries = [];
    for (let after = 0; ;) {
      const page = await succeeded(this.get(`/dispatch/feed?after=${after}&limit=1000`));
      if (page.entries.length === 0) return entries.filter((entry) => !type || entry.type === type);
      entries.push(...page.entries);
      after = page.next;
    }
  }
}
