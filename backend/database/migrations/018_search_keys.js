import { readEmail } from '@kettlehour/rules/emails';
import { searchable } from '@kettlehour/rules/search';
import { searchKey } from '@kettlehour/rules/typed';

// Writes addresses and keys as the rules spell them, which SQL cannot do.
export const up = async ({ db }) => {
  const rewrite = async ({ table, column, source, spell, prefix = "''" }) => {
    const rows = await db.select(`SELECT DISTINCT ${source} AS text FROM ${table} WHERE ${column} IS NOT NULL`);
    const texts = rows.map(({ text }) => text);
    await db.query(
      `UPDATE ${table} SET ${column} = ${prefix} || spelt FROM unnest($1::text[], $2::text[]) pair (typed, spelt)
       WHERE ${source} = typed AND ${column} <> ${prefix} || spelt`,
      [texts, texts.map(spell)],
    );
  };

  await rewrite({ table: 'users', column: 'email', source: 'email', spell: readEmail });
  await rewrite({ table: 'users', column: 'email_key', source: 'email', spell: searchable });
  await rewrite({ table: 'users', column: 'name_key', source: 'name', spell: searchable });
  await rewrite({ table: 'workouts', column: 'search_key', source: "title || '/' || description", spell: searchable });
  // The mode and four settings come before the title.
  const prefix = "substring(workout_key FROM '^(?:[^/]*/){5}')";
  await rewrite({ table: 'timer_sessions', column: 'workout_key', source: 'title', spell: searchKey, prefix });
};
