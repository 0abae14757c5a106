import { spawnSync } from "node:child_process";
import { join } from "node:path";

const SCRIPT = join(__dirname, "../../../scripts/simulate.mjs");
const TIMEOUT_MS = 15 * 60_000;

function simulate(...args: string[]) {
  const { status, stdout, stderr } = spawnSync(process.execPath, [SCRIPT, ...args], { encoding: "utf8" });
  return { status, output: stdout + stderr };
}

test(
  "200 seeds of faults lose, double and misdate nothing",
  () => {
    const { status, output } = simulate("--seeds", "200");
    expect({ status, output }).toEqual({ status: 0, output: expect.stringMatching(/^200 seeds passed/m) });
    expect(Number(/(\d+) pushes heard/.exec(output)?.[1])).toBeGreaterThan(100);
    expect(Number(/([\d.]+)% of \d+ recorded pings checked/.exec(output)?.[1])).toBeGreaterThanOrEqual(95);
  },
  TIMEOUT_MS,
);

test.each([
  ["no-repeat-check", "failed for no cause|went back|shows as failed|is stuck"],
  ["delete-before-acknowledgement", "went back|is lost"],
  ["no-photo-upload", "failed for no cause: photo"],
  ["refuse-incidents", "incident .* failed for no cause"],
  ["drop-refused-reports", "was refused, and the dispatcher never got it"],
])(
  "the simulation catches the sabotage %s",
  (name, finding) => {
    expect(simulate("--processes", "1", "--sabotage", name)).toEqual({
      status: 1,
      output: expect.stringMatching(new RegExp(`^Seed \\d+ failed: .*(${finding})`, "m")),
    });
  },
  TIMEOUT_MS,
);
