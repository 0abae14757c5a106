import { randomUUID } from "node:crypto";
import pg from "pg";

/** Set to run the server's tests on PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined;

/** Runs a statement on the PostgreSQL server, outside any test's own database. */
export async function administer(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A fresh PostgreSQL database. Without TEST_DATABASE_URL there is none to make, and `url` is undefined. */
export async function createDatabase(): Promise<{ url: string | undefined; drop(): Promise<void> }> {
  if (POSTGRES_URL === undefined) return { url: undefined, drop: async () => {} };
  const name = `haulpost_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database if exists ${name} with (force)`) };
}
