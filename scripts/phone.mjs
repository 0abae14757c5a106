// Starts Expo for a phone, and the demo on this computer's network for it to talk to.
// With EXPO_PUBLIC_SERVER_URL set, it starts only Expo, against that server. Flags go to `expo start`.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { APP, BUILT_CLI, EXPO_ENV, ROOT, expoCli } from "./tools.mjs";

const DEMO_PORT = "8080";

const children = [];
const start = (args, options) => children.push(spawn(process.execPath, args, options));
const stopAll = () => children.forEach((child) => child.kill());

function startDemo() {
  const interfaces = Object.values(networkInterfaces()).flat();
  const address = interfaces.find(({ family, internal }) => family === "IPv4" && !internal)?.address;
  if (address === undefined) {
    console.error("This computer is on no network. Join the phone's Wi-Fi, or set EXPO_PUBLIC_SERVER_URL.");
    process.exit(1);
  }
  start([BUILT_CLI, "demo", "--host", "0.0.0.0", "--port", DEMO_PORT], {
    cwd: ROOT,
    stdio: ["ignore", "inherit", "inherit"],
  });
  return `http://${address}:${DEMO_PORT}`;
}

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL || startDemo();
console.log(`The phone will talk to ${serverUrl}`);
start([expoCli(), "start", "--dev-client", ...process.argv.slice(2)], {
  cwd: APP,
  stdio: "inherit",
  env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: serverUrl },
});

process.once("SIGTERM", stopAll);
const [exitCode] = await Promise.race(children.map((child) => once(child, "exit")));
stopAll();
process.exitCode = exitCode ?? 0;
