import { randomUUID } from "node:crypto";
import { type ChannelScope, DISPATCHER_ID, chatName, text } from "@haulpost/core";
import { type ColumnDefinitionBuilder, type Generated, sql } from "kysely";
import { type Engine, type MigrationDb, primaryKey, required } from "../columns";

export interface ChannelRow {
  id: string;
  /** Null for a thread between two drivers. */
  scope: ChannelScope | null;
  /** Empty for a thread between two drivers, where each sees the other's name. */
  title: string;
  /** The drivers of a direct thread, so that they have only one. Null for a group. */
  threadKey: string | null;
  /** Kept as a number, since counting would grow with the fleet. */
  memberCount: Generated<number>;
  lastSeq: Generated<number>;
  lastRemovalSeq: Generated<number>;
  /** The last message that a phone announces: any between two drivers, and elsewhere the dispatcher's. */
  lastAlertSeq: Generated<number>;
}

export interface MembershipRow {
  userId: string;
  channelId: string;
  /** The other driver of a thread between two. */
  peerId: string | null;
  joined: Generated<number>;
  muted: Generated<number>;
  readSeq: Generated<number>;
}

export interface MessageRow {
  id: string;
  channelId: string;
  seq: number;
  senderId: string;
  /** As it was when the message was written. */
  senderName: string;
  text: string;
  photoId: string | null;
  photoWidth: number | null;
  photoHeight: number | null;
  replyToId: string | null;
  lat: number | null;
  lng: number | null;
  sentAt: number;
  /** Set once the message is removed. */
  removalSeq: number | null;
}

export interface BlockRow {
  userId: string;
  blockedId: string;
}

/** One word of an approved driver's name, folded for searching. */
export interface NameWordRow {
  word: string;
  userId: string;
}

const fromZero = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().defaultTo(0);
const userReference = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references("users.id");

async function createChannels(db: MigrationDb): Promise<void> {
  const { schema } = db;
  await schema
    .createTable("channels")
    .addColumn("id", "text", primaryKey)
    .addColumn("scope", "text")
    .addColumn("title", "text", required)
    .addColumn("threadKey", "text", (column) => column.unique())
    .addColumn("memberCount", "integer", fromZero)
    .addColumn("lastSeq", "integer", fromZero)
    .addColumn("lastRemovalSeq", "integer", fromZero)
    .execute();
  await schema.createIndex("channelsByScope").on("channels").column("scope").execute();
  await db
    .withTables<{ channels: ChannelRow }>()
    .insertInto("channels")
    .values({ id: randomUUID(), scope: "general", title: text.chatDelivery.general })
    .execute();

  await schema
    .createTable("memberships")
    .addColumn("userId", "text", userReference)
    .addColumn("channelId", "text", (column) => column.notNull().references("channels.id"))
    .addColumn("peerId", "text")
    .addColumn("joined", "integer", fromZero)
    .addColumn("muted", "integer", fromZero)
    .addColumn("readSeq", "integer", fromZero)
    .addPrimaryKeyConstraint("membershipsKey", ["userId", "channelId"])
    .execute();
  await schema
    .createIndex("membersByChannel")
    .on("memberships")
    .columns(["channelId", "joined", "userId"])
    .execute();
}

async function createMessages({ schema }: MigrationDb): Promise<void> {
  await schema
    .createTable("messages")
    .addColumn("id", "text", primaryKey)
    .addColumn("channelId", "text", required)
    .addColumn("seq", "integer", required)
    .addColumn("senderId", "text", required)
    .addColumn("senderName", "text", required)
    .addColumn("text", "text", required)
    .addColumn("photoId", "text")
    .addColumn("photoWidth", "integer")
    .addColumn("photoHeight", "integer")
    .addColumn("sentAt", "bigint", required)
    .addColumn("removalSeq", "integer")
    .addUniqueConstraint("messagesInOrder", ["channelId", "seq"])
    .execute();
  const indexes = [
    ["messagesBySender", ["channelId", "senderId", "seq", "removalSeq"], "is"],
    ["removedMessages", ["channelId", "seq", "removalSeq"], "is not"],
    ["removalsInOrder", ["channelId", "removalSeq"], "is not"],
  ] as const;
  for (const [name, columns, operator] of indexes) {
    await schema
      .createIndex(name)
      .on("messages")
      .columns([...columns])
      .where("removalSeq", operator, null)
      .execute();
  }
}

export async function createChatTables(db: MigrationDb, engine: Engine): Promise<void> {
  await createChannels(db);
  await createMessages(db);

  await db.schema
    .createTable("blocks")
    .addColumn("userId", "text", userReference)
    .addColumn("blockedId", "text", userReference)
    .addPrimaryKeyConstraint("blocksKey", ["userId", "blockedId"])
    .execute();

  await db.schema
    .createTable("nameWords")
    // Words with one prefix are neighbours only in byte order, which is SQLite's own.
    .addColumn("word", engine === "postgres" ? sql`text collate "C"` : "text", required)
    .addColumn("userId", "text", userReference)
    .addPrimaryKeyConstraint("nameWordsKey", ["word", "userId"])
    .execute();
  await db.schema.createIndex("nameWordsByUser").on("nameWords").columns(["userId", "word"]).execute();
}

export async function addRepliesAndLocations(untyped: MigrationDb): Promise<void> {
  const db = untyped.withTables<{ channels: ChannelRow; messages: MessageRow }>();
  await db.schema.alterTable("messages").addColumn("replyToId", "text").execute();
  await db.schema.alterTable("messages").addColumn("lat", "double precision").execute();
  await db.schema.alterTable("messages").addColumn("lng", "double precision").execute();
  await db.schema.alterTable("channels").addColumn("lastAlertSeq", "integer", fromZero).execute();
  await db
    .updateTable("channels")
    .set(({ ref }) => ({ lastAlertSeq: ref("lastSeq") }))
    .execute();

  // Until now a driver could write under the dispatcher's name.
  const ofDrivers = sql<boolean>`"senderId" <> ${DISPATCHER_ID}`;
  const names = await db.selectFrom("messages").select("senderName").distinct().where(ofDrivers).execute();
  for (const { senderName } of names.filter((name) => chatName(name.senderName) !== name.senderName)) {
    await db
      .updateTable("messages")
      .set({ senderName: chatName(senderName) })
      .where("senderName", "=", senderName)
      .where(ofDrivers)
      .execute();
  }
}
