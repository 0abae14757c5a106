import { Caller, TestDriver } from "../../../apps/server/__tests__/support";
import { atOnce, feedAbout, serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { Refusal, Unreachable } from "../src";
import { Phone, phoneOnTask, reportNext, signedInPhone } from "./support";

const suite = serverForSuite();

test("a wrong password and an unreachable server are different errors", async () => {
  const { login } = await suite.server.dispatch.issueDriver();
  const phone = await new Phone(`${suite.server.url}/`).launch();
  await expect(phone.signIn(login, "wrong-pass-1")).rejects.toBeInstanceOf(Refusal);
  phone.network.failAll("portal");
  await expect(phone.signIn(login)).rejects.toBeInstanceOf(Unreachable);
  expect(phone.session).toEqual({ phase: "signed_out", user: null, expired: null, driver: null });
});

test("a stranger at the same address cannot keep a driver from signing in again on their phone", async () => {
  const { phone, user } = await signedInPhone(suite.server);
  await phone.client.session.signOut();
  await atOnce(10, () => suite.server.anonymous.post("/auth/login", { login: user.login, password: "x" }));
  await (await phone.launch()).signIn(` ${user.login.toUpperCase()}`);
  expect(phone.session.phase).toBe("signed_in");
});

test("the app opens signed in with no network, and the token is only in the vault", async () => {
  const { phone, user, taskId } = await phoneOnTask(suite.server);
  phone.goOffline();
  await phone.launch();
  expect(phone.session.user).toEqual(user);
  expect(phone.client.tasks.store.getState()).toMatchObject({ tasks: [{ id: taskId }], hasLoaded: true });
  expect(phone.client.connection.store.getState().isOnline).toBe(false);
  expect([...phone.storage.values.values()].join()).not.toContain(await phone.client.session.readToken());
});

test("a locked vault means later, not signed out", async () => {
  const { phone, taskId } = await phoneOnTask(suite.server);
  phone.vault.isLocked = true;
  phone.network.requests.length = 0;
  await phone.launch();
  const id = await reportNext(phone, taskId);
  expect(phone.session.phase).toBe("signed_in");
  expect(phone.network.routes()).toEqual([]);

  phone.vault.isLocked = false;
  await phone.wait(5000);
  expect(await feedAbout(suite.server, id)).toHaveLength(1);
});

test("a token left in the vault by an earlier install is cleared", async () => {
  const phone = new Phone(suite.server.url);
  phone.vault.token = (await suite.server.dispatch.addDriver()).token;
  await phone.launch();
  expect([phone.session.phase, phone.vault.token]).toEqual(["signed_out", null]);
});

test("signing out ends the session on the server", async () => {
  const { phone } = await signedInPhone(suite.server);
  const { token } = phone.vault;
  await phone.client.session.signOut();
  await phone.settle();
  expect((await new Caller(suite.server.url, token).get("/me")).status).toBe(401);
});

test("a session that expires while signing out stays signed out, and shares no location", async () => {
  const { phone } = await phoneOnTask(suite.server);
  phone.vault.token = null;
  await phone.launch({ inForeground: false });

  await phone.client.session.signOut();
  await phone.settle();

  await phone.launch();
  expect(phone.session).toEqual({ phase: "signed_out", user: null, expired: null, driver: null });
  expect(phone.locator.isSharing).toBe(false);
});

test("signing out works offline and keeps the items, which another driver neither sees nor sends", async () => {
  const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
  phone.goOffline();
  const own = await reportNext(phone, taskId);
  await phone.client.session.signOut();
  expect([phone.session.driver, phone.vault.token]).toEqual([null, null]);

  const other = await dispatch.issueDriver();
  const otherTask = await dispatch.assignTask(other.id);
  await phone.goOnline();
  await phone.signIn(other.login);
  expect(phone.outbox.items).toEqual([]);
  expect(await feedAbout(suite.server, await reportNext(phone, otherTask.id))).toHaveLength(1);
  expect(await feedAbout(suite.server, own)).toEqual([]);

  await phone.client.session.signOut();
  await (await phone.launch()).signIn(user.login);
  expect(await feedAbout(suite.server, own)).toMatchObject([{ data: { driverId: user.id } }]);
});

test("a kill at any write of a sign-in never pairs one driver's queue with another's token", async () => {
  for (let writes = 0; writes < 4; writes++) {
    const { phone, dispatch } = await signedInPhone(suite.server);
    phone.goOffline();
    const id = await phone.client.outbox.reportIncident({
      type: "delay",
      comment: "",
      taskId: null,
      photos: [],
    });
    await phone.settle();
    const other = await dispatch.issueDriver();
    phone.network.heal();
    phone.writesUntilKill = writes;
    void phone.signIn(other.login);
    await phone.settle();
    await phone.launch();
    expect((await feedAbout(suite.server, id)).map(({ data }) => data.driverId)).not.toContain(other.id);
  }
});

test("a full store does not keep a driver from signing in to empty it", async () => {
  const { phone, user, taskId } = await phoneOnTask(suite.server);
  phone.goOffline();
  const id = await reportNext(phone, taskId);
  await phone.client.session.signOut();
  phone.storage.isFull = true;
  phone.network.heal();
  await phone.signIn(user.login);
  expect(await feedAbout(suite.server, id)).toHaveLength(1);
});

test("an approval is learnt without a restart, announced once and remembered", async () => {
  const { id, login } = await TestDriver.register(suite.server.url);
  const phone = await (await new Phone(suite.server.url).launch()).signIn(login);
  expect(phone.session.user?.approval).toBe("pending");
  await suite.server.dispatch.setApproval(id, "approved");
  await phone.client.refresh();
  await phone.client.refresh();
  phone.goOffline();
  expect((await phone.launch()).session.user?.approval).toBe("approved");
  expect(phone.notices).toMatchObject([{ title: "Your registration is approved" }]);
});
