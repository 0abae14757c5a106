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
    expect(simulate("--seeds", "200")).toEqual({
      status: 0,
      output: expect.stringMatching(/^200 seeds passed/m),
    });
  },
  TIMEOUT_MS,
);

test.each(["no-repeat-check", "delete-before-acknowledgement"])(
  "the simulation catches the sabotage %s",
  (name) => {
    const finding = /^Seed \d+ failed: .*(went back|is lost|shows as failed|is stuck)/m;
    expect(simulate("--processes", "1", "--sabotage", name)).toEqual({
      status: 1,
      output: expect.stringMatching(finding),
    });
  },
  TIMEOUT_MS,
);
