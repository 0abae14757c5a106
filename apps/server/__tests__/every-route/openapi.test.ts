import { spawnSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { type Json, succeeded, taskBody } from "../support";
import { serverForSuite } from "../support/suite";
import { SAMPLE_REQUESTS } from "./sample-requests";

/** Runs a package's program in the data folder, since Jest cannot load these. Gives what it printed. */
function runTool(program: string, ...args: string[]): string {
  const path = join(__dirname, "../../../../node_modules", program);
  const cwd = suite.server.options.dataDir;
  const { stdout, stderr } = spawnSync(process.execPath, [path, ...args], { cwd, encoding: "utf8" });
  return stdout + stderr;
}

const save = (name: string, content: string) =>
  writeFileSync(join(suite.server.options.dataDir, name), content);

const suite = serverForSuite();
let document: Json;
beforeAll(async () => {
  document = await succeeded(suite.server.anonymous.get("/openapi.json"));
  save("openapi.json", JSON.stringify(document));
});

test("the document is valid OpenAPI", () => {
  const result = runTool("@seriousme/openapi-schema-validator/bin/validate-api-cli.js", "openapi.json");
  expect(JSON.parse(result)).toEqual({ valid: true });
});

const READER = `
  import type { components, operations } from "./haulpost";
  type Schemas = components["schemas"];
  type Page = operations["readFeed"]["responses"][200]["content"]["application/json"];

  function describe(entry: Schemas["FeedEntry"]): string {
    switch (entry.type) {
      case "status.reported":
        // @ts-expect-error A report has no login.
        entry.data.login;
        return entry.data.taskNumber + entry.data.weightKg?.toFixed(1);
      case "status.corrected": return entry.data.original.status;
      case "report.refused": return entry.data.kind === "status" ? entry.data.status : entry.data.type;
      case "incident.announced":
      case "incident.reported": return entry.data.comment;
      case "task.seen": return entry.data.version.toFixed();
      case "driver.registered": return entry.data.login;
      case "message.posted": return entry.data.text;
      case "message.read": return entry.data.driverId;
      case "server.restored": return entry.data.backupAt;
    }
  }
  export const read = (page: Page): string[] => page.entries.map(describe);

  export const task: Schemas["TaskPlanInput"] = ${JSON.stringify(taskBody("an id"))};
  export const body: operations["saveTask"]["requestBody"]["content"]["application/json"] = task;
  export const query: operations["readFeed"]["parameters"]["query"] = { after: 0, wait: 25 };
`;

test("a feed reader compiles against the generated types, in which no field is unknown", () => {
  const types = runTool("openapi-typescript/bin/cli.js", "openapi.json");
  expect(types.match(/^ *\w+\??: unknown.*/gm)).toBeNull();
  save("haulpost.d.ts", types);
  save("reader.ts", READER);
  expect(runTool("typescript/bin/tsc", "--noEmit", "--strict", "--lib", "es2020", "reader.ts")).toBe("");
});

test("every operation has a name of its own", () => {
  const names = Object.values<Json>(document.paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  expect(names).toEqual([...new Set(names.filter(Boolean))]);
});

test("it gives each route's purpose and answer", () => {
  const undescribed = Object.keys(SAMPLE_REQUESTS).filter((route) => {
    const [method, path] = route.replace(/:(\w+)/, "{$1}").split(" ");
    const operation = document.paths[path]?.[method.toLowerCase()];
    return !(operation?.summary && operation.responses[200].content);
  });
  expect(undescribed).toEqual(["GET /openapi.json"]);
});

test("it says which token a route takes, and carries the rules of its fields", () => {
  const { paths } = document;
  expect(paths["/auth/login"].post.security).toEqual([]);
  expect(paths["/dispatch/feed"].get.security).toEqual([{ dispatchKey: [] }]);
  const { security, requestBody } = paths["/status-events"].post;
  expect(security).toEqual([{ accessToken: [] }]);
  expect(requestBody.content["application/json"].schema).toEqual({
    $ref: "#/components/schemas/StatusReportInput",
  });
  expect(JSON.stringify(document.components.schemas.StatusReportInput.properties.weightKg)).toContain(
    '"maximum":60000',
  );
});

test("no schema forbids the fields that a later version may add", () => {
  expect(JSON.stringify(document)).not.toContain('"additionalProperties":false');
});
