import { createDatabase, databaseUrl, dropDatabase, queryOnce } from './postgres.js';

const NO_SUCH_DATABASE = '3D000';

const { host, pathname } = new URL(databaseUrl);
const name = decodeURIComponent(pathname.slice(1));

const listTables = async () => {
  try {
    const rows = await queryOnce(databaseUrl, 'SELECT relname FROM pg_stat_user_tables');
    return rows.map((row) => row.relname);
  } catch (error) {
    if (error.code === NO_SUCH_DATABASE) return createDatabase(name).then(() => []);
    throw new Error(
      `PostgreSQL at ${host} cannot be reached (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:5432/kettlehour_dev',
      { cause: error },
    );
  }
};

const isUnused = async (tables) =>
  tables.length === 0 ||
  (tables.includes('box_members') && (await queryOnce(databaseUrl, 'SELECT FROM users LIMIT 1')).length === 0);

/** Makes sure that the database exists, and says whether demo data may go into it. */
export const openDevDatabase = async ({ reseed }) => {
  const tables = await listTables();
  const wasSeeded = tables.includes('demo_runs');
  const isDemo = wasSeeded || (await isUnused(tables));
  if (reseed && !isDemo) throw new Error(`${name} is not a demo database, so it was left as it is`);
  if (reseed) await dropDatabase(name).then(() => createDatabase(name));
  return { name, isDemo };
};
