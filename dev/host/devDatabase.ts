import { Client } from 'pg';

const DEFAULT_POSTGRES_URL = 'postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable';
const CONNECT_TIMEOUT_MS = 3000;

/** Replaces the database `name` with an empty one, and resolves with its URL. */
export async function createDatabase(name: string): Promise<string> {
  // The server's tests read the same variable.
  const url = new URL(process.env.TEST_DATABASE_URL || DEFAULT_POSTGRES_URL);
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    throw new Error(
      `PostgreSQL at ${url.host} is unreachable (${reason}). Start it or set TEST_DATABASE_URL.`,
    );
  });
  try {
    await client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(name)}`);
    await client.query(`CREATE DATABASE ${client.escapeIdentifier(name)}`);
  } finally {
    await client.end();
  }
  url.pathname = name;
  return url.href;
}
