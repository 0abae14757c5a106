import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Place } from "@haulpost/core";
import { succeeded } from "../support";
import { runCli } from "../support/cli";
import { cliForSuite, failureSaying } from "../support/cli-suite";

const { folder, start } = cliForSuite();

function importRows(dataDir: string, ...rows: string[]) {
  const file = join(folder(), "places.csv");
  writeFileSync(file, ["name,category,lat,lng", ...rows].join("\n"));
  return runCli(["places", "import", file, "--data", dataDir]);
}

test("an import makes the store, and a later one reaches the running server", async () => {
  const dataDir = join(folder(), "new");
  expect(await importRows(dataDir, "Near Fuel,fuel,52.1,21")).toMatchObject({ code: 0, stderr: "" });
  const driver = await (await start({ dataDir })).dispatch.addDriver();
  const names = async () =>
    (await succeeded(driver.get("/places?lat=52&lng=21"))).map(({ name }: Place) => name);
  expect(await names()).toEqual(["Near Fuel"]);

  const { code, stdout } = await importRows(dataDir, "Far Tyres,tyres,53,21", "Nowhere,fuel,95,21");
  expect(code).toBe(1);
  expect(stdout).toMatch(/line 3/i);
  expect(await names()).toEqual(["Near Fuel", "Far Tyres"]);
});

test("a file that cannot be read gets one line, and makes no store", async () => {
  const dataDir = join(folder(), "new");
  expect(await runCli(["places", "import", "missing.csv", "--data", dataDir])).toEqual(
    failureSaying("missing.csv"),
  );
  expect(existsSync(dataDir)).toBe(false);
});
