import type { Fix } from "@haulpost/core";
import type { LocationAccess, Locator } from "../../src";

export class FakeLocator implements Locator {
  permission: LocationAccess = "always";
  /** What `locate` gives. */
  fix: Fix | null = null;
  /** Whether the OS's updates are registered. They outlive the app. */
  isSharing = false;
  refusesToStart = false;
  starts = 0;

  async access() {
    return this.permission;
  }

  async startSharing() {
    if (this.refusesToStart) throw new Error("The OS refused to start updates");
    this.isSharing = true;
    this.starts += 1;
  }

  async stopSharing() {
    this.isSharing = false;
  }

  async locate() {
    return this.fix;
  }
}
