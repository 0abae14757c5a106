import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Place } from "@haulpost/core";
import { succeeded } from "../support";
import { runCli } from "../support/cli";
import { cliForSuite, failureSaying } from "../support/cli-suite";

const { folder, start } = cliForSuite();

function importRows(dataDir: string, rows: string[], ...flags: string[]) {
  const file = join(folder(), "places.csv");
  writeFileSync(file, ["name,category,lat,lng", ...rows].join("\n"));
  return runCli(["places", "import", file, "--data", dataDir, ...flags]);
}

async function namesServedFrom(dataDir: string) {
  const driver = await (await start({ dataDir })).dispatch.addDriver();
  return async () => (await succeeded(driver.get("/places?lat=52&lng=21"))).map(({ name }: Place) => name);
}

test("an import makes the store, and a later one reaches the running server", async () => {
  const dataDir = join(folder(), "new");
  expect(await importRows(dataDir, ["Near Fuel,fuel,52.1,21"])).toMatchObject({ code: 0, stderr: "" });
  const names = await namesServedFrom(dataDir);
  expect(await names()).toEqual(["Near Fuel"]);

  const { code, stdout } = await importRows(dataDir, ["Far Tyres,tyres,53,21", "Nowhere,fuel,95,21"]);
  expect(code).toBe(1);
  expect(stdout).toMatch(/line 3/i);
  expect(await names()).toEqual(["Near Fuel", "Far Tyres"]);
});

test("--replace removes a place that has closed, unless the file is empty or has a mistake", async () => {
  const dataDir = join(folder(), "new");
  await importRows(dataDir, ["Open,fuel,52.1,21", "Closed,fuel,52.2,21"]);
  const names = await namesServedFrom(dataDir);

  for (const rows of [[], ["Open,fuel,52.1,21", "Closed,feul,52.2,21"]]) {
    const outcome = await importRows(dataDir, rows, "--replace");
    expect(outcome).toMatchObject({ code: 1, stdout: expect.stringContaining("Removed nothing") });
  }
  expect(await names()).toEqual(["Open", "Closed"]);

  const outcome = await importRows(dataDir, ["Open,fuel,52.1,21", "New,fuel,52.3,21"], "--replace");
  expect(outcome).toMatchObject({ code: 0, stdout: expect.stringContaining("Removed 1:") });
  expect(await names()).toEqual(["Open", "New"]);
});

test("a file that cannot be read gets one line, and makes no store", async () => {
  const dataDir = join(folder(), "new");
  expect(await runCli(["places", "import", "missing.csv", "--data", dataDir])).toEqual(
    failureSaying("missing.csv"),
  );
  expect(existsSync(dataDir)).toBe(false);
});
