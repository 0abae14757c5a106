import {
  type ReportStatus,
  type Step,
  type Task,
  type User,
  fieldsFor,
  nextStep,
  stepsOf,
} from "@haulpost/core";
import { Caller, type Json, succeeded } from "./caller";
import { PASSWORD, makeJpeg, photoForm, registrationBody, reportBody } from "./samples";

/** A signed-in driver, calling the routes directly. */
export class TestDriver extends Caller {
  readonly id: string;
  readonly login: string;

  constructor(
    url: string,
    override readonly token: string,
    readonly user: User,
  ) {
    super(url, token);
    this.id = user.id;
    this.login = user.login;
  }

  static async signIn(url: string, login: string, password = PASSWORD): Promise<TestDriver> {
    const grant = await succeeded(new Caller(url).post("/auth/login", { login, password }));
    return new TestDriver(url, grant.accessToken, grant.user);
  }

  /** Registers and signs in, so the driver is pending. */
  static async register(url: string, changes: object = {}): Promise<TestDriver> {
    const body = registrationBody(changes);
    await succeeded(new Caller(url).post("/auth/register", body));
    return TestDriver.signIn(url, body.login, body.password);
  }

  /** The same session, on another node. */
  on = (url: string) => new TestDriver(url, this.token, this.user);

  tasks = (): Promise<Task[]> => succeeded(this.get("/tasks"));

  /** Gives the photo's id. */
  async uploadPhoto(bytes?: Uint8Array): Promise<string> {
    return (await succeeded(this.post("/photos", photoForm(bytes ?? (await makeJpeg()))))).remoteKey;
  }

  /** A valid report of a step, not yet sent. Its photo, if it needs one, is uploaded. */
  async draft(taskId: string, step: Step, changes: object = {}): Promise<Json> {
    const photos = fieldsFor(step.status).includes("photoIds")
      ? { photoIds: [await this.uploadPhoto()] }
      : {};
    return reportBody(taskId, step, { ...photos, ...changes });
  }

  async draftNext(taskId: string, changes: object = {}): Promise<Json> {
    const task = (await this.tasks()).find(({ id }) => id === taskId);
    const step = task && nextStep(stepsOf(task.points), task.events);
    if (!step) throw new Error("The task has no next step.");
    return this.draft(taskId, step, changes);
  }

  /** Reports the next step, and gives what was sent. */
  async reportNext(taskId: string, changes: object = {}): Promise<Json> {
    const report = await this.draftNext(taskId, changes);
    await succeeded(this.post("/status-events", report));
    return report;
  }

  /** Reports step after step, up to and including the next one of this status. Gives that last report. */
  async reportUntil(taskId: string, status: ReportStatus): Promise<Json> {
    const report = await this.reportNext(taskId);
    return report.status === status ? report : this.reportUntil(taskId, status);
  }
}
