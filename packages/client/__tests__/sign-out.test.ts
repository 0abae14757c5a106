import { Caller } from "../../../apps/server/__tests__/support";
import { takeBackup } from "../../../apps/server/__tests__/support/backup";
import { feedAbout, serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { type Phone, phoneOnTask, refusal, reportNext, signedInPhone } from "./support";

const suite = serverForSuite();
const statusWith = async (token: string | null) =>
  (await new Caller(suite.server.url, token).get("/me")).status;

async function signOut(phone: Phone) {
  const { token } = phone.vault;
  await phone.client.session.signOut();
  await phone.settle();
  return token;
}

test.each<[string, (phone: Phone, login: string) => Promise<unknown>]>([
  ["the network returns", (phone) => phone.goOnline()],
  ["the app starts again, even with no screen", (phone) => phone.launch({ inForeground: false })],
  ["someone signs in", (phone, login) => phone.signIn(login)],
])("a sign-out made offline ends the server's session when %s", async (_, contact) => {
  const { phone, user } = await signedInPhone(suite.server);
  phone.goOffline();
  const token = await signOut(phone);
  expect(await statusWith(token)).toBe(200);
  expect([...phone.storage.values.values()].join()).not.toContain(token);

  phone.network.heal();
  await contact(phone, user.login);
  expect([await statusWith(token), phone.signOutVault.token]).toEqual([401, null]);
  expect(phone.session.expired).toBeNull();
});

test("sign-outs that the server failed all go later, past one whose session has ended meanwhile", async () => {
  const { phone, user, dispatch } = await signedInPhone(suite.server);
  phone.network.fail("POST /auth/logout", refusal(500, "server_error"));
  await signOut(phone);
  const second = await signOut(await phone.signIn((await dispatch.issueDriver()).login));
  await dispatch.resetPassword(user, "another-pass-7");

  phone.network.heal();
  await phone.client.runInBackground();
  await phone.settle();
  expect([await statusWith(second), phone.signOutVault.token]).toEqual([401, null]);
});

test("a session lost in a restore is no sign-out: its reports go again at the next sign-in", async () => {
  const { phone, user, taskId } = await phoneOnTask(suite.server);
  await signOut(phone);
  const backup = await takeBackup(suite.server);
  const id = await reportNext(await phone.signIn(user.login), taskId);
  await backup.restore();
  expect((await phone.launch()).session.expired).not.toBeNull();

  await phone.signIn(user.login);
  expect(await feedAbout(suite.server, id)).toHaveLength(1);
});
