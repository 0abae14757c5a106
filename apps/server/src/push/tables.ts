import { required } from "../db/columns";
import type { Db } from "../db/store";

/** Where a session's phone can be reached. It goes when the session ends. */
export interface PushTokenRow {
  sessionId: string;
  token: string;
}

export async function createPushTable({ schema }: Db): Promise<void> {
  await schema
    .createTable("pushTokens")
    .addColumn("sessionId", "text", (column) =>
      column.notNull().primaryKey().references("sessions.id").onDelete("cascade"),
    )
    .addColumn("token", "text", required)
    .execute();
}
