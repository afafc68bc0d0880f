import { z } from 'zod';

const BAD_CURSOR = 'That page is not available. Load the list again';

const decode = (cursor) => {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
};

/** The query schema of a paged list. `fields` are the schemas of its sort key, and `cursor` is their values. */
export const pageQuery = (...fields) =>
  z.object({ cursor: z.string(BAD_CURSOR).transform(decode).pipe(z.tuple(fields, BAD_CURSOR)).optional() });

/** A page from rows that were read with `LIMIT size + 1`. */
export const pageOf = (rows, size, sortKeyOf) => ({
  items: rows.slice(0, size),
  nextCursor: rows.length > size ? Buffer.from(JSON.stringify(sortKeyOf(rows[size - 1]))).toString('base64url') : null,
});
