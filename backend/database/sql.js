import pg from 'pg';

class Fragment {
  constructor(strings, values) {
    this.strings = strings;
    this.values = values;
  }
}

/** A piece of SQL to place in a statement. Its values stay parameters. */
export const sql = (strings, ...values) => new Fragment(strings, values);

export const identifier = (name) => new Fragment([pg.escapeIdentifier(name)], []);

/** A query's rows as a JSON array. Whole rows turn into JSON faster than json_build_object makes it. */
export const jsonList = (rows) => sql`to_json(ARRAY(SELECT item FROM (${rows}) item))`;

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

const commaList = (fragments) => fragments.reduce((list, fragment) => sql`${list}, ${fragment}`);

const columnsOf = (row) =>
  Object.entries(row)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ({ column: identifier(snakeCase(key)), value }));

/** `t.a, t.b` from names in camelCase. */
export const columnsIn = (table, names) => commaList(names.map((name) => sql`${table}.${identifier(snakeCase(name))}`));

/** The same columns as a JSON object with those names. */
export const objectIn = (table, names) => {
  const pairs = names.map((name) => sql`${new Fragment([pg.escapeLiteral(name)], [])}, ${columnsIn(table, [name])}`);
  return sql`json_build_object(${commaList(pairs)})`;
};

/** A fragment with no values, as one piece of text that no statement has to put together again. */
export const fixed = ({ strings, values }) => new Fragment([render(strings, values, Object.freeze([]))], []);

/** `(a, b) VALUES ($1, $2)` from an object's defined keys. */
export const inserted = (row) => {
  const columns = columnsOf(row);
  const values = columns.map(({ value }) => sql`${value}`);
  return sql`(${commaList(columns.map(({ column }) => column))}) VALUES (${commaList(values)})`;
};

/** `a = $1, b = $2` from an object's defined keys, of which there must be one. */
export const assigned = (changes) =>
  commaList(columnsOf(changes).map(({ column, value }) => sql`${column} = ${value}`));

const render = (strings, values, parameters) =>
  values.reduce((text, value, index) => {
    const piece =
      value instanceof Fragment ? render(value.strings, value.values, parameters) : `$${parameters.push(value)}`;
    return text + piece + strings[index + 1];
  }, strings[0]);

const statements = new Map();

const execute = async (client, strings, values) => {
  const parameters = [];
  const text = render(strings, values, parameters);
  if (!statements.has(text)) statements.set(text, { name: `s${statements.size}`, text });
  const statement = statements.get(text);
  const result = await client.query({
    name: statement.name,
    text: statement.text,
    values: parameters,
    rowMode: 'array',
  });
  const keys = (statement.keys ??= result.fields.map(({ name }) => camelCase(name)));
  const rows = result.rows.map((cells) => {
    const row = {};
    keys.forEach((key, index) => (row[key] = cells[index]));
    return row;
  });
  return { rows, count: result.rowCount };
};

/** Template tags that run prepared statements on a pool or on one connection. */
export const createDb = (client) => ({
  all: async (strings, ...values) => (await execute(client, strings, values)).rows,
  one: async (strings, ...values) => (await execute(client, strings, values)).rows[0],
  run: async (strings, ...values) => (await execute(client, strings, values)).count,
});
