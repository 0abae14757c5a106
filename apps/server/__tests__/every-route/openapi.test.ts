import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { type Json, succeeded } from "../support";
import { serverForSuite } from "../support/suite";
import { SAMPLE_REQUESTS } from "./sample-requests";

// Run as a program, since Jest cannot load it.
const VALIDATOR = join(
  __dirname,
  "../../../../node_modules/@seriousme/openapi-schema-validator/bin/validate-api-cli.js",
);

const suite = serverForSuite();
let document: Json;
beforeAll(async () => void (document = await succeeded(suite.server.anonymous.get("/openapi.json"))));

test("the document is valid OpenAPI", () => {
  const file = join(suite.server.options.dataDir, "openapi.json");
  writeFileSync(file, JSON.stringify(document));
  const verdict = execFileSync(process.execPath, [VALIDATOR, file], { encoding: "utf8" });
  expect(JSON.parse(verdict)).toEqual({ valid: true });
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
  expect(JSON.stringify(requestBody.content["application/json"].schema.properties.weightKg)).toContain(
    '"maximum":60000',
  );
});
