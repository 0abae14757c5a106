import { outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();

test("health needs no token", async () => {
  expect((await suite.server.anonymous.get("/health")).body).toEqual({ status: "ok" });
});

test("a phone may not cache a driver's answers", async () => {
  const driver = await suite.server.dispatch.addDriver();
  expect((await driver.get("/tasks")).headers.get("cache-control")).toBe("no-store");
});

test.each([
  ["cut-off JSON", '{"id":', "400 bad_request"],
  ["a poisoned prototype", '{"__proto__":{"id":1}}', "400 bad_request"],
  ["no body", "", "422 invalid"],
  ["null", "null", "422 invalid"],
  ["deep nesting", `{"id":${"[".repeat(200_000)}${"]".repeat(200_000)}}`, "422 invalid id"],
  ["a huge number", '{"id":1e999}', "422 invalid id"],
  ["over 1 MB", JSON.stringify({ comment: "x".repeat(2 ** 20) }), "413 too_large"],
])("%s gets a refusal in the usual shape", async (_name, body, expected) => {
  const driver = await suite.server.dispatch.addDriver();
  const answer = await driver.post("/incidents", body);
  expect(await outcome(answer)).toBe(expected);
  expect(answer.body.message).toEqual(expect.any(String));
});

test.each([
  ["/nowhere", "404 not_found"],
  ["/dispatch/tasks/%00", "404 not_found"],
  ["/dispatch/tasks/%ff", "400 bad_request"],
])("the address %s gets %s", async (path, expected) => {
  expect(await outcome(suite.server.dispatch.get(path))).toBe(expected);
});

test("a type other than JSON is refused only when there is a body", async () => {
  const driver = await suite.server.dispatch.addDriver();
  const signOut = (body: string) =>
    outcome(
      driver.send("POST", "/auth/logout", body, { "content-type": "application/x-www-form-urlencoded" }),
    );
  expect(await signOut("a=1")).toBe("415 bad_request");
  expect(await signOut("")).toBe("200");
});

test.each([
  "/dispatch/feed?after=&limit=&wait=",
  "/dispatch/drivers?approval=",
  "/dispatch/tasks?before=&limit=",
])("an empty parameter counts as left out in %s", async (path) => {
  const { dispatch } = suite.server;
  const [bare] = path.split("?");
  expect(await dispatch.get(path)).toMatchObject({ status: 200, body: (await dispatch.get(bare)).body });
});
