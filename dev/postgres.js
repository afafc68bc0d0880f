import pg from 'pg';

export const databaseUrl = process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/kettlehour_dev';

/** Another database on the same PostgreSQL server. */
export const urlOfDatabase = (name) => Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

export const queryOnce = async (url, text, values) => {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 15_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
};

export const createDatabase = (name) =>
  queryOnce(urlOfDatabase('postgres'), `CREATE DATABASE ${pg.escapeIdentifier(name)}`);

export const dropDatabase = (name, { force } = {}) =>
  queryOnce(
    urlOfDatabase('postgres'),
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} ${force ? 'WITH (FORCE)' : ''}`,
  );
