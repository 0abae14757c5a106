import { Caller, PASSWORD, TestDriver, registrationBody, startServer } from "./support";
import { DAY_MS, MINUTE_MS, atOnce, feedAbout, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();
const signIn = (login: string, password = PASSWORD) =>
  suite.server.anonymous.post("/auth/login", { login, password });
const register = (changes: object) =>
  suite.server.anonymous.post("/auth/register", registrationBody(changes));

describe("signing in", () => {
  test("a login ignores case and surrounding spaces", async () => {
    const user = await suite.server.dispatch.issueDriver({ login: "driver1" });
    expect((await signIn("Driver1 ")).body.user).toEqual(user);
    expect(user).toMatchObject({ origin: "issued", approval: "approved", vehicle: { plate: "WX 4821K" } });
  });

  test("a wrong password and an unknown login get the same answer", async () => {
    const { login } = await suite.server.dispatch.issueDriver();
    const [wrong, unknown] = [await signIn(login, "wrong-pass-1"), await signIn("nobody")];
    expect([wrong.status, unknown.status]).toEqual([401, 401]);
    expect(wrong.body).toEqual(unknown.body);
  });

  test("neither the password nor the token is stored", async () => {
    const driver = await suite.server.dispatch.addDriver();
    const rows = await suite.server.app.services.db
      .selectFrom("users")
      .innerJoin("sessions", "userId", "users.id")
      .selectAll()
      .where("userId", "=", driver.id)
      .execute();
    expect(rows[0].passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(rows)).not.toContain(driver.token);
    expect(JSON.stringify(rows)).not.toContain(PASSWORD);
  });

  test("ten guesses, even at once, lock that login for 15 minutes and nobody else at the address", async () => {
    const [victim, colleague] = await atOnce(2, () => suite.server.dispatch.issueDriver());
    const guesses = await atOnce(14, (index) => signIn(victim.login, `guess-number-${index}`));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);

    await suite.server.restart();
    const locked = await signIn(victim.login);
    expect(locked.status).toBe(429);
    expect(Number(locked.headers.get("retry-after"))).toBeGreaterThan(600);
    expect((await signIn(colleague.login)).status).toBe(200);
    suite.clock.advance(15 * MINUTE_MS);
    expect((await signIn(victim.login)).status).toBe(200);
  });

  const signInFrom = (address: string, login: string, password: string) =>
    suite.server.anonymous.send("POST", "/auth/login", { login, password }, { "x-forwarded-for": address });

  test("behind a proxy on this computer, a stranger's guesses lock out only the stranger", async () => {
    const { login } = await suite.server.dispatch.issueDriver();
    await atOnce(10, (index) => signInFrom(`198.51.100.${index}, 192.0.2.1:${index}`, login, "a-guess-1"));
    expect((await signInFrom("192.0.2.2", login, PASSWORD)).status).toBe(200);
    expect((await signInFrom("192.0.2.1", login, PASSWORD)).status).toBe(429);
  });

  test("guesses stay bounded whatever the header says, and a password reset lifts the lockout", async () => {
    const user = await suite.server.dispatch.issueDriver();
    const answered = async (count: number, addressOf: (index: number) => string) =>
      (await atOnce(count, (index) => signInFrom(addressOf(index), user.login, "a-guess-1"))).filter(
        ({ status }) => status !== 429,
      ).length;
    expect(await answered(12, (index) => `no address ${index}`)).toBe(10);
    expect(await answered(45, (index) => `2001:db8::${index}`)).toBe(40);
    expect((await signIn(user.login)).status).toBe(429);

    await suite.server.dispatch.resetPassword(user, "a-new-password-1");
    expect((await signIn(user.login, "a-new-password-1")).status).toBe(200);
  });

  test("no stranger locks out a phone that has signed in before, and its own guesses are bounded", async () => {
    const [user, other] = await atOnce(2, () => suite.server.dispatch.issueDriver());
    const [own, foreign] = [(await signIn(user.login)).body, (await signIn(other.login)).body];
    const signInWith = async (deviceKey: string, password = PASSWORD) =>
      (await suite.server.anonymous.post("/auth/login", { login: user.login, password, deviceKey })).status;
    const lockOut = () => atOnce(10, () => signIn(user.login, "a-guess-1"));
    await lockOut();
    await atOnce(40, (index) => signInFrom(`192.0.2.${index}`, user.login, "a-guess-1"));

    for (const key of [foreign.deviceKey, `x${own.deviceKey}`, ""]) expect(await signInWith(key)).toBe(429);
    expect(await signInWith(own.deviceKey)).toBe(200);
    const guesses = await atOnce(12, () => signInWith(own.deviceKey, "a-guess-1"));
    expect(guesses.filter((status) => status === 401)).toHaveLength(10);
    await suite.server.dispatch.resetPassword(user, PASSWORD);
    expect(await signInWith(own.deviceKey)).toBe(200);

    await suite.server.dispatch.resetPassword(user, "a-new-password-1");
    await lockOut();
    expect(await signInWith(own.deviceKey, "a-new-password-1")).toBe(429);
  });

  test("right sign-ins are never limited", async () => {
    const { login } = await suite.server.dispatch.issueDriver();
    expect(await atOnce(12, () => outcome(signIn(login)))).toEqual(Array(12).fill("200"));
  });

  test.each([
    ["10.0.0.0/8", 429],
    ["127.0.0.1", 401],
  ])(
    "with trusted proxy %s, a new forwarded address after ten failures gets %d",
    async (trustProxy, status) => {
      const server = await startServer({ trustProxy });
      const guess = (address: string) =>
        server.anonymous.send(
          "POST",
          "/auth/login",
          { login: "nobody", password: "x" },
          { "x-forwarded-for": address },
        );
      await atOnce(10, () => guess("192.0.2.1"));
      const answer = await guess("192.0.2.2");
      await server.close();
      expect(answer.status).toBe(status);
    },
  );
});

describe("a session", () => {
  test("ends at sign-out, and leaves the driver's other phone signed in", async () => {
    const phone = await suite.server.dispatch.addDriver();
    const tablet = await TestDriver.signIn(suite.server.url, phone.login);
    expect(await outcome(phone.post("/auth/logout", ""))).toBe("200");
    expect(await outcome(phone.get("/me"))).toBe("401 unauthorized");
    expect(await outcome(tablet.get("/me"))).toBe("200");
  });

  test("lasts while it is used, and expires after 30 idle days", async () => {
    const driver = await suite.server.dispatch.addDriver();
    for (const [idleDays, status] of [
      [29, 200],
      [29, 200],
      [30, 401],
    ]) {
      suite.clock.advance(idleDays * DAY_MS);
      expect((await driver.get("/me")).status).toBe(status);
    }
  });

  test("ends at a password reset, but not when the same record is sent again", async () => {
    const { dispatch } = suite.server;
    const driver = await dispatch.addDriver();
    await dispatch.resetPassword(driver.user, PASSWORD);
    expect((await driver.get("/me")).status).toBe(200);
    await dispatch.resetPassword(driver.user, "another-pass-7");
    expect((await driver.get("/me")).status).toBe(401);
    expect((await signIn(driver.login)).status).toBe(401);
    expect((await signIn(driver.login, "another-pass-7")).status).toBe(200);
  });

  test("costs no query once it is known", async () => {
    const { token, id } = await suite.server.dispatch.addDriver();
    const { sessions, db } = suite.server.app.services;
    await sessions.find(token);
    const reads = jest.spyOn(db, "selectFrom");
    expect(await sessions.find(token)).toMatchObject({ userId: id });
    expect(reads).not.toHaveBeenCalled();
    reads.mockRestore();
  });

  test("is no dispatch key, nor is the key a session", async () => {
    const { dispatch, url } = suite.server;
    const driver = await dispatch.addDriver();
    expect((await driver.get("/dispatch/feed")).status).toBe(401);
    expect((await dispatch.get("/me")).status).toBe(401);
    expect((await new Caller(url, "made-up").get("/me")).status).toBe(401);
  });
});

describe("registering", () => {
  test("makes a pending driver, with the phone as E.164, and tells the dispatcher", async () => {
    const driver = await TestDriver.register(suite.server.url, { phone: "+7 (916) 123-45-67" });
    expect(driver.user).toMatchObject({ origin: "self", approval: "pending", phone: "+79161234567" });
    expect(await feedAbout(suite.server, driver.id)).toMatchObject([
      { type: "driver.registered", data: driver.user },
    ]);
    const pending = await suite.server.dispatch.get("/dispatch/drivers?approval=pending");
    expect(pending.body).toEqual([driver.user]);
  });

  test("a fleet's plate gives a vehicle of one's own, not the fleet's", async () => {
    const fleetVehicleId = await suite.server.dispatch.addVehicle({ plate: "KR 7001A" });
    const { user } = await TestDriver.register(suite.server.url, {
      plate: "KR 7001A",
      vehicleId: fleetVehicleId,
    });
    expect(user.vehicle?.plate).toBe("KR 7001A");
    expect(user.vehicleId).not.toBe(fleetVehicleId);
  });

  test("of several who want one login at once, one gets it", async () => {
    const answers = await atOnce(3, (index) => outcome(register({ login: index ? " Wanted" : "wanted" })));
    expect(answers.sort()).toEqual(["200", "422 login_taken login", "422 login_taken login"]);
  });

  test.each([
    ["phone", "601234567"],
    ["password", "abc"],
    ["login", "abc"],
    ["licenceNo", " "],
    ["fullName", "Ann\u0000"],
    ["plate", "\ud83d"],
  ])("a bad %s is refused by name", async (field, value) => {
    expect(await outcome(register({ [field]: value }))).toBe(`422 invalid ${field}`);
  });

  test("a change of approval takes effect at once", async () => {
    const { dispatch, url } = suite.server;
    const driver = await TestDriver.register(url);
    expect(await outcome(driver.get("/incidents"))).toBe("403 not_approved");
    await dispatch.setApproval(driver.id, "approved");
    await dispatch.assignTask(driver.id);
    expect(await driver.tasks()).toHaveLength(1);
    await dispatch.setApproval(driver.id, "rejected", "Licence expired");
    expect(await driver.tasks()).toEqual([]);
    expect((await driver.get("/me")).body).toMatchObject({
      approval: "rejected",
      rejectionReason: "Licence expired",
    });
  });

  test("one address can register 30 times an hour", async () => {
    suite.clock.advance(DAY_MS);
    const answers = await atOnce(32, () => outcome(register({})));
    expect(answers.filter((answer) => answer !== "200")).toEqual(["429 rate_limited", "429 rate_limited"]);
  });
});
