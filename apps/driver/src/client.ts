import { createClient } from "@haulpost/client";
import { device } from "./platform/device";
import { serverUrl } from "./platform/server-url";

/** The one client, shared by the screens and the background tasks. */
export const client = createClient({ serverUrl, device });
