import { sql } from './sql.js';

const MOST_INDEXED_WORDS = 3;

/** The LIKE pattern for keys that contain `word`, whose own wildcards stay text. */
const containing = (word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** A trigram index is read whole for a word without three letters or digits in a row. */
export const suitsTrigrams = (word) => /[\p{L}\p{N}]{3}/u.test(word);

/** `hasWords` of the rules. An index cannot serve `LIKE ALL`, so the first words that suit it are asked for singly. */
export const hasWordsSql = (column, words) => {
  const indexed = words.filter(suitsTrigrams).slice(0, MOST_INDEXED_WORDS);
  const others = words.filter((word) => !indexed.includes(word));
  return indexed.reduce(
    (condition, word) => sql`${condition} AND ${column} LIKE ${containing(word)}`,
    others.length > 0 ? sql`${column} LIKE ALL (${others.map(containing)})` : sql`true`,
  );
};
