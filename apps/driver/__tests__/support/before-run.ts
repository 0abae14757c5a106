import { currentBundle } from "../../../server/__tests__/support/cli";

/** Every test file starts a server, and would otherwise bundle it again. */
export default function bundleServerOnce() {
  delete process.env.IS_SERVER_BUNDLED;
  currentBundle();
}
