import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const { env } = process;
const user = env.PGUSER ?? userInfo().username;

/** A database on the server that DATABASE_URL names or, without it, on this computer's socket. */
function databaseUrl(name: string): string {
  if (env.DATABASE_URL) return Object.assign(new URL(env.DATABASE_URL), { pathname: name }).href;
  const port = env.PGPORT ?? '5432';
  const debian = '/var/run/postgresql';
  const host = env.PGHOST ?? (existsSync(`${debian}/.s.PGSQL.${port}`) ? debian : '/tmp');
  return `postgresql:///${name}?${new URLSearchParams({ host, port, user })}`;
}

function advice(error: Error & { code?: string }): string {
  const createUser = `sudo -u postgres createuser --createdb ${user}`;
  if (env.DATABASE_URL) {
    return `PostgreSQL at DATABASE_URL said no (${error.message || error.code}).\nCheck that it is running and that the address is right.`;
  }
  if (error.code === '28000') return `PostgreSQL does not know you yet. Run:\n  ${createUser}`;
  if (error.code === '42501') {
    return `You may not create databases. Run:\n  sudo -u postgres psql -c 'alter role "${user}" createdb'`;
  }
  return `PostgreSQL is not answering on this computer. Start it, or set DATABASE_URL.\nA new install also needs: ${createUser}`;
}

async function administer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client(env.DATABASE_URL ?? databaseUrl('postgres'));
  try {
    await client.connect();
    await work(client);
  } catch (cause) {
    throw new Error(advice(cause as Error), { cause });
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string): Promise<string> {
  await administer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  });
  return databaseUrl(name);
}

export function dropDatabase(name: string): Promise<void> {
  return administer((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}

export async function devDatabaseUrl(): Promise<string> {
  if (!env.DATABASE_URL) return ensureDatabase('fivefold_dev');
  await administer((client) => client.query('select 1'));
  return env.DATABASE_URL;
}
