import type { Fix } from "@haulpost/core";
import type { LocationAccess, Locator } from "../../src";

export class FakeLocator implements Locator {
  permission: LocationAccess = "always";
  /** What a watch opens with. */
  fix: Fix | null = null;
  readonly watches = new Set<(fix: Fix) => void>();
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

  async watch(onFix: (fix: Fix) => void) {
    if (["unasked", "denied"].includes(this.permission)) throw new Error("Not authorized to use location");
    this.watches.add(onFix);
    if (this.fix) onFix(this.fix);
    return () => void this.watches.delete(onFix);
  }

  find(fix: Fix) {
    this.fix = fix;
    this.watches.forEach((onFix) => onFix(fix));
  }
}
