import { sql } from "kysely";
import { lockChat } from "../../src/chat/access";
import { openThread } from "../../src/chat/threads";
import { eventually } from "../support/eventually";
import { atOnce, outcome, serverForSuite } from "../support/suite";

const suite = serverForSuite();

test("saving a driver while they open a thread does not deadlock", async () => {
  const { dispatch, app } = suite.server;
  const [driver, peer] = await atOnce(2, () => dispatch.issueDriver());
  const waiters = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;

  const { saving } = await app.services.write(async (tx) => {
    await lockChat(tx);
    const saving = dispatch.put(`/dispatch/drivers/${driver.id}`, driver);
    await eventually(async () => expect((await waiters.execute(app.services.db)).rows).toHaveLength(1));
    await openThread(tx, driver.id, peer.id);
    return { saving };
  });
  expect(await outcome(saving)).toBe("200");
});
