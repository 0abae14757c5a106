import {
  PASSWORD,
  type TestServer,
  registrationBody,
  startServer,
} from "../../../apps/server/__tests__/support";
import { REGISTRATION_FIELDS } from "../src";
import { Phone, refusal } from "./support";

let server: TestServer;
let phone: Phone;

const assistant = () => phone.client.registration;
const state = () => assistant().store.getState();
const registered = async (login: string) =>
  (await server.dispatch.feed("driver.registered"))
    .map(({ data }) => data)
    .filter((user) => user.login === login);

async function openAfterRestart() {
  await phone.launch();
  await assistant().open();
  if (state().earlierDraft) await assistant().resume();
}

async function answerAll(changes: object = {}) {
  const body = registrationBody(changes);
  for (const field of REGISTRATION_FIELDS) await assistant().answer(body[field]);
  return body;
}

beforeAll(async () => (server = await startServer()));
afterAll(() => server.close());
beforeEach(async () => {
  phone = new Phone(server.url);
  await openAfterRestart();
});
afterEach(() => phone.kill());

test("explains each wrong answer and asks again, then registers and signs in", async () => {
  const script = [
    ["fullName", "  ", /can’t be empty/, " Ольга Петрова "],
    ["phone", "601234567", /like \+48/, "+7 (916) 123-45-67"],
    ["licenceNo", "", /can’t be empty/, "77 12 345678"],
    ["licenceCategory", "C".repeat(51), /at most 50/, "CE"],
    ["plate", "", /can’t be empty/, "А123ВС77"],
    ["vehicleType", "", /can’t be empty/, "Reefer"],
    ["ownership", "borrowed", /own, rented or employer/, "rented"],
    ["login", "olg", /4 to 32/, "Olga.P "],
    ["password", "abc", /at least 8 characters/, PASSWORD],
  ] as const;
  for (const [field, wrong, explanation, right] of script) {
    await assistant().answer(wrong);
    expect(state()).toMatchObject({
      asking: field,
      refusedAnswers: [{ typed: wrong, problem: expect.stringMatching(explanation) }],
    });
    await assistant().answer(right);
  }
  expect(state()).toMatchObject({ asking: null, refusedAnswers: [] });

  await Promise.all([assistant().submit(), assistant().submit()]);

  expect(phone.network.sentTo("POST /auth/register")).toHaveLength(1);
  expect(phone.session.user).toMatchObject({
    login: "olga.p",
    fullName: "Ольга Петрова",
    phone: "+79161234567",
    approval: "pending",
    vehicle: { plate: "А123ВС77", ownership: "rented" },
  });
  expect(state().answers).toEqual({});
  expect(phone.storage.keysWith("registration")).toEqual([]);
});

test("the draft survives a restart, and never holds the password", async () => {
  await assistant().answer("Marek Nowak");
  await openAfterRestart();
  expect(state()).toMatchObject({ asking: "phone", answers: { fullName: "Marek Nowak" } });

  await assistant().edit("fullName");
  await assistant().answer("Marek Kowal");
  const body = registrationBody({ fullName: "Marek Kowal" });
  for (const field of REGISTRATION_FIELDS.slice(1)) await assistant().answer(body[field]);
  expect([...phone.storage.values.values()].join()).not.toContain(PASSWORD);

  await openAfterRestart();
  expect(state().asking).toBe("password");
  expect(state().answers).toEqual({ ...body, password: undefined });
});

test("leaving the assistant forgets the password", async () => {
  await answerAll();
  assistant().close();
  await assistant().open();
  await assistant().resume();
  expect(state().asking).toBe("password");
});

test("editing asks one question and returns to the summary", async () => {
  const body = await answerAll();
  await assistant().edit("plate");
  await assistant().answer("WX 9000A");
  expect(state()).toMatchObject({ asking: null, answers: { ...body, plate: "WX 9000A" } });
});

test("a taken login is asked again alone, and never signs in to its owner's account", async () => {
  const owner = await server.dispatch.issueDriver();
  await answerAll({ login: owner.login.toUpperCase() });
  for (let tries = 0; tries < 2; tries++) {
    await assistant().submit();
    expect(state()).toMatchObject({
      asking: "login",
      refusedAnswers: [{ problem: expect.stringContaining("taken") }],
    });
    expect(phone.session.user).toBeNull();
    await assistant().answer(tries === 0 ? owner.login : "another-login");
  }

  await assistant().submit();
  expect(phone.session.user?.login).toBe("another-login");
});

test.each([
  ["POST /auth/register", "lost_request"],
  ["POST /auth/register", "lost_reply"],
  ["POST /auth/register", "portal"],
  ["POST /auth/login", "lost_request"],
  ["POST /auth/login", refusal(429, "too_many")],
] as const)("after %s meets %j, submitting again makes one account", async (route, fault) => {
  const { login } = await answerAll();
  phone.network.fail(route, fault, 1);
  await assistant().submit();
  expect(state()).toMatchObject({ asking: null, isSubmitting: false, submitProblem: expect.any(String) });

  await assistant().submit();
  expect(phone.session.user?.login).toBe(login);
  expect(await registered(login)).toHaveLength(1);
});

test("a lost reply is also made good after a restart", async () => {
  const { login } = await answerAll();
  phone.network.fail("POST /auth/register", "lost_reply", 1);
  await assistant().submit();

  await openAfterRestart();
  await assistant().answer(PASSWORD);
  await assistant().submit();
  expect(phone.session.user?.login).toBe(login);
});

test("after a lost reply and a restart, the driver is led to sign in", async () => {
  const { login } = await answerAll();
  phone.network.fail("POST /auth/register", "lost_reply", 1);
  await assistant().submit();

  await phone.launch();
  await assistant().open();
  expect(state().earlierDraft).toBe("submitted");
  await assistant().resume();
  await assistant().answer("another-pass-7");
  await assistant().submit();
  expect(state()).toMatchObject({
    isLoginTaken: true,
    refusedAnswers: [{ problem: expect.stringContaining("sign in") }],
  });
  expect((await phone.signIn(login)).session.user?.login).toBe(login);
});

test.each([
  ["someone else's login", "lost_request"],
  ["the driver's own", "lost_reply"],
] as const)("with %s, an edit after a %s is kept and not passed off as saved", async (_, fault) => {
  await answerAll(fault === "lost_request" ? { login: (await server.dispatch.issueDriver()).login } : {});
  phone.network.fail("POST /auth/register", fault, 1);
  await assistant().submit();
  await assistant().edit("plate");
  await assistant().answer("WX 9000A");

  await assistant().submit();
  expect(phone.session.user).toBeNull();
  expect(state()).toMatchObject({
    answers: { plate: "WX 9000A" },
    refusedAnswers: [{ problem: expect.stringContaining("That login is taken") }],
  });
});

test("a saved draft shows nothing until it is continued, and starting over erases it", async () => {
  for (const typed of ["Marek Nowak", "+48601234567", "PL-448120"]) await assistant().answer(typed);
  assistant().close();
  await assistant().open();
  expect([state().earlierDraft, state().answers]).toEqual(["unfinished", {}]);

  await assistant().startOver();
  expect([state().earlierDraft, state().answers, state().asking]).toEqual([null, {}, "fullName"]);
  expect(phone.storage.keysWith("registration")).toEqual([]);
});

test("anyone's sign-in clears the draft", async () => {
  await assistant().answer("Marek Nowak");
  assistant().close();
  await phone.signIn((await server.dispatch.issueDriver()).login);
  expect(phone.storage.keysWith("registration")).toEqual([]);
});

test("an early answer can be changed, or left as it was, before the summary", async () => {
  for (const typed of ["Marek Nowk", "+48601234567"]) await assistant().answer(typed);
  await assistant().edit("fullName");
  await assistant().answer("Marek Nowak");
  await assistant().edit("phone");
  await assistant().answer("601");
  await assistant().cancelEdit();
  expect(state()).toMatchObject({
    asking: "licenceNo",
    answers: { fullName: "Marek Nowak", phone: "+48601234567" },
    refusedAnswers: [],
  });
});

test.each([
  ["1", /letter/],
  ["Dispatcher", /dispatcher/i],
])("the name %s is explained and asked again, also from an older app's draft", async (name, explanation) => {
  await assistant().answer(name);
  expect(state()).toMatchObject({
    asking: "fullName",
    refusedAnswers: [{ problem: expect.stringMatching(explanation) }],
  });

  await answerAll({ fullName: "Marek Nowak" });
  const key = phone.storage.keysWith("registration")[0]!;
  await phone.storage.setItem(key, phone.storage.values.get(key)!.replace("Marek Nowak", name));
  await openAfterRestart();
  expect(state().asking).toBe("fullName");
});

test("an answer edited after a lost request is the one saved", async () => {
  await answerAll();
  phone.network.fail("POST /auth/register", "lost_request", 1);
  await assistant().submit();
  await assistant().edit("plate");
  await assistant().answer("WX 9000A");

  await assistant().submit();
  expect(phone.session.user?.vehicle?.plate).toBe("WX 9000A");
});

test("a full phone says that the draft is not saved, and still registers", async () => {
  phone.storage.isFull = true;
  const { login } = await answerAll();
  expect(state().isUnsaved).toBe(true);

  await assistant().submit();
  expect(phone.session.user?.login).toBe(login);
});
