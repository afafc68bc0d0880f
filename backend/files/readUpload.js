import { readApart } from './readApart.js';

/** The table in an uploaded file: `{ header, above, rows }`. The options are those of `tableOf`. */
export const readUpload = (file, options) => readApart(new URL('tableProcess.js', import.meta.url), file, options);
