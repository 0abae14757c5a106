// Drivers who keep sending statuses, pings, photos and messages, the way a phone does: each item is sent
// again under the same id until it is acknowledged, and never after. So a lost one stays lost.
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { type Message, stepsOf } from "@haulpost/core";
import { type Answer, type Json, succeeded } from "./caller";
import { TestDispatcher } from "./dispatcher";
import type { TestDriver } from "./driver";
import { eventually } from "./eventually";
import { iso, makeJpeg, photoForm, pingBody, reportBody, taskBody } from "./samples";
import { TestSocket, channelOf } from "./socket";

const DRIVERS = 4;
const RETRY_MS = 20;
/** Keeps a driver near the limit on messages. */
const MESSAGE_GAP_MS = 150;

type Items = Record<"statuses" | "pings" | "photos" | "messages", string[]>;

const sorted = (items: Items) =>
  Object.fromEntries(Object.entries(items).map(([kind, keys]) => [kind, [...keys].sort()]));

export async function readChannel(dispatch: TestDispatcher, id: string, after = 0): Promise<Message[]> {
  const page: Message[] = await succeeded(
    dispatch.get(`/dispatch/channels/${id}/messages?after=${after}&limit=200`),
  );
  return page.length === 0 ? [] : [...page, ...(await readChannel(dispatch, id, page.at(-1)?.seq))];
}

export class MixedLoad {
  channelId = "";
  private readonly acknowledged: Items = { statuses: [], pings: [], photos: [], messages: [] };
  private readonly trackedTaskIds: string[] = [];
  private readonly loops: Promise<void>[] = [];
  private readonly failures: unknown[] = [];
  private isRunning = true;
  private isAbandoned = false;

  /** `pickNode` is asked for each attempt, so that it can follow restarts and spread the load. */
  constructor(private readonly pickNode: () => { url: string; dispatchKey: string }) {}

  async start(): Promise<this> {
    for (let count = 0; count < DRIVERS; count++) {
      const driver = await this.dispatch().addDriver();
      const { id: taskId } = await this.dispatch().assignTask(driver.id);
      this.acknowledged.statuses.push((await driver.reportNext(taskId)).id);
      this.trackedTaskIds.push(taskId);
      this.channelId = (await channelOf(driver, "general")).id;
      this.repeat(() => this.workTask(driver));
      this.repeat(() => this.ping(driver, taskId));
      this.repeat(() => this.say(driver));
    }
    return this;
  }

  /** Waits until more of every kind has been acknowledged. */
  async progress(): Promise<void> {
    const counts = () => Object.values(this.acknowledged).map((keys) => keys.length);
    const before = counts();
    await eventually(() => {
      if (this.failures.length === 0)
        counts().forEach((count, kind) => expect(count).toBeGreaterThan(before[kind]));
    });
    expect(this.failures).toEqual([]);
  }

  /** Lets each item in flight get through, then gives all that was acknowledged and all that is stored. */
  async finish() {
    this.isRunning = false;
    await Promise.all(this.loops);
    expect(this.failures).toEqual([]);
    return { acknowledged: sorted(this.acknowledged), stored: sorted(await this.readStored()) };
  }

  /** For a test that has failed, whose servers may never answer again. */
  async abandon(): Promise<void> {
    this.isRunning = false;
    this.isAbandoned = true;
    await Promise.all(this.loops);
  }

  private async readStored(): Promise<Items> {
    const dispatch = this.dispatch();
    const events = (await dispatch.feed("status.reported")).map(({ data }) => data);
    const tracks = await Promise.all(this.trackedTaskIds.map(dispatch.track));
    const photos = [];
    for (const id of events.flatMap((event) => event.photoIds))
      if ((await dispatch.get(`/dispatch/photos/${id}`)).status === 200) photos.push(id);
    return {
      statuses: events.map(({ id }) => id),
      pings: tracks.flat().map(({ taskId, at }) => `${taskId} ${at}`),
      photos,
      messages: (await readChannel(dispatch, this.channelId)).map(({ id, seq }) => `${id} ${seq}`),
    };
  }

  private dispatch() {
    const { url, dispatchKey } = this.pickNode();
    return new TestDispatcher(url, dispatchKey);
  }

  private repeat(work: () => Promise<void>): void {
    const loop = async () => {
      while (this.isRunning) await work();
    };
    this.loops.push(loop().catch((error) => void this.failures.push(error)));
  }

  private async retrying(attempt: () => Promise<Json>, isFinal: (answer: Json) => boolean): Promise<Json> {
    while (!this.isAbandoned) {
      const answer = await attempt().catch(() => null);
      if (answer && isFinal(answer)) return answer;
      await sleep(RETRY_MS);
    }
    throw new Error("Abandoned.");
  }

  private deliver = (attempt: () => Promise<Answer>) =>
    succeeded(this.retrying(attempt, ({ status }) => status < 500));

  private post = (driver: TestDriver, path: string, body: unknown) =>
    this.deliver(() => driver.on(this.pickNode().url).post(path, body));

  private async workTask(driver: TestDriver): Promise<void> {
    const [taskId, order] = [randomUUID(), taskBody(driver.id)];
    const task = await this.deliver(() => this.dispatch().put(`/dispatch/tasks/${taskId}`, order));
    for (const step of stepsOf(task.points)) {
      const report: Json = reportBody(taskId, step);
      if (report.photoIds) {
        const { remoteKey } = await this.post(
          driver,
          "/photos",
          photoForm(await makeJpeg(), { id: randomUUID() }),
        );
        this.acknowledged.photos.push(remoteKey);
        report.photoIds = [remoteKey];
      }
      this.acknowledged.statuses.push((await this.post(driver, "/status-events", report)).id);
    }
  }

  private async ping(driver: TestDriver, taskId: string): Promise<void> {
    // The pause also gives each ping a time of its own.
    await sleep(5);
    const at = Date.now();
    await this.post(driver, "/pings", pingBody(taskId, at));
    this.acknowledged.pings.push(`${taskId} ${iso(at)}`);
  }

  private async say(driver: TestDriver): Promise<void> {
    const id = randomUUID();
    const attempt = async () => {
      const socket = await TestSocket.open(driver.on(this.pickNode().url));
      return socket.say(this.channelId, "Rolling", { id }).finally(() => socket.raw.terminate());
    };
    const answer = await this.retrying(
      attempt,
      ({ code }) => !["server_error", "rate_limited"].includes(code),
    );
    expect(answer).toMatchObject({ type: "message.ack" });
    this.acknowledged.messages.push(`${id} ${answer.seq}`);
    await sleep(MESSAGE_GAP_MS);
  }
}
