// One phone: all that outlives the app's process, and what a person or the OS can do to it.
import { EventEmitter } from "node:events";
import { mkdirSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { makeTempDir, removeDir } from "../../../server/__tests__/support/cli";

export type LocationGrant = "unasked" | "denied" | "foreground" | "always";
type Notification = { identifier: string; title: string; body: string; data: object };
type TaskRunner = (body: { data: unknown; error: null }) => Promise<unknown>;

const METRES_PER_DEGREE = 111_195;

export class Phone {
  private readonly root = makeTempDir();
  readonly documents = join(this.root, "documents");
  readonly cache = join(this.root, "cache");
  readonly storage = new Map<string, string>();
  readonly keychain = new Map<string, string>();

  /** Carries "appState", "focus", "network", "fix", "locationOff" and "tap" to the running app. */
  readonly events = new EventEmitter().setMaxListeners(0);
  appState = "background";
  hasActivity = false;
  isConnected = true;
  /** Nothing but a sign-in is ever answered. */
  isLinkStalled = false;
  /** The origin of every request and socket the app has opened. */
  readonly contacted = new Set<string>();
  settingsOpened = 0;
  readonly intents: string[] = [];
  /** What the app has handed to the share sheet. */
  readonly shared: string[] = [];
  timeZone = "Europe/Warsaw";
  batteryLevel = 0.57;
  isBatteryOptimised = false;
  /** Whether the installed build was given a Google Maps key. */
  hasMapKey = true;

  location: LocationGrant = "always";
  isLocationOn = true;
  isLocationPrecise = true;
  position = { lat: 52.2, lng: 21.0 };
  metresPerSecond = 20;

  isCameraAllowed = true;
  isCameraPromptBroken = false;
  /** Android 7 to 9 want this permission too, and ask for it as the camera opens. */
  lacksStoragePermission = false;
  /** How many the driver would choose in the library. */
  photosToPick = 1;
  /** The storage is full once the app keeps this many. */
  roomForPhotos = Infinity;
  readonly imageCaches = { disk: new Set<string>(), memory: new Set<string>() };
  /** A shot that Android holds for an activity it destroyed. */
  heldShot: string[] | null = null;
  /** Set to make Android destroy the activity during the next shot. */
  losesActivityInCamera = false;

  notificationsGrant: "unasked" | "granted" = "granted";
  readonly shown = new Map<string, Notification>();
  readonly scheduled = new Map<string, { notification: Notification; dueAt: number }>();
  lastTap: object | null = null;

  /** What the OS has been asked to run, by name. It survives the process. */
  readonly osTasks = new Map<string, { kind: "location" | "periodic" | "idle"; options: object }>();
  /** What the running process has defined. */
  readonly runners = new Map<string, TaskRunner>();

  constructor() {
    mkdirSync(this.documents);
    mkdirSync(this.cache);
  }

  setAppState(state: "active" | "background") {
    this.appState = state;
    this.events.emit("appState", state);
  }

  setAirplaneMode(isOn: boolean) {
    this.isConnected = !isOn;
    this.events.emit("network", { isConnected: this.isConnected });
  }

  switchLocation(isOn: boolean) {
    this.isLocationOn = isOn;
    if (!isOn) this.events.emit("locationOff");
  }

  get isSharingLocation() {
    return [...this.osTasks.values()].some(({ kind }) => kind === "location");
  }

  get currentLocation() {
    const { lat, lng } = this.position;
    return {
      coords: { latitude: lat, longitude: lng, accuracy: 8, speed: this.metresPerSecond },
      timestamp: Date.now(),
    };
  }

  /** Resolves when the app's background handler has, if the OS has one to call. */
  async driveNorth(metres: number) {
    // A fix with the same time as the one before counts as a repeat.
    await new Promise((resolve) => setTimeout(resolve, 3));
    this.position = { ...this.position, lat: this.position.lat + metres / METRES_PER_DEGREE };
    if (this.appState === "active") this.events.emit("fix", this.currentLocation);
    await this.runOsTasks("location", { locations: [this.currentLocation] });
  }

  runPeriodicTask = () => this.runOsTasks("periodic", null);

  get notifications() {
    return [...this.shown.values()];
  }

  showNotification(notification: Notification) {
    if (this.notificationsGrant === "granted") this.shown.set(notification.identifier, notification);
  }

  /** The titles of what would show if the app did nothing more for this long. */
  dueWithin = (minutes: number) =>
    [...this.scheduled.values()]
      .filter(({ dueAt }) => dueAt <= Date.now() + minutes * 60_000)
      .map(({ notification }) => notification.title);

  tapNotification(content: Notification) {
    this.shown.delete(content.identifier);
    this.lastTap = { notification: { request: { content } } };
    this.events.emit("tap", this.lastTap);
  }

  filesIn = (folder: string) =>
    readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());

  purgeCache() {
    removeDir(this.cache);
    mkdirSync(this.cache);
  }

  discard = () => removeDir(this.root);

  private async runOsTasks(wanted: string, data: unknown) {
    for (const [name, { kind }] of [...this.osTasks]) {
      if (kind !== wanted) continue;
      const run = this.runners.get(name);
      if (!run) throw new Error(`The OS called ${name}, which the app did not define while loading.`);
      await run({ data, error: null });
    }
  }
}
