import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { chunksOf } from '@kettlehour/rules/lists';
import { badInput, Refusal } from '@kettlehour/rules/refusal';

// Each message costs the server a few milliseconds.
const ROWS_PER_MESSAGE = 500;

const send = promisify((message, done) => process.send(message, done));

/** An upload is deleted when its sender hangs up. */
const bytesAt = (path) => readFile(path).catch(() => Promise.reject(badInput({ file: 'Send the file again' })));

/** The other end of `readApart`. `read(bytes, options)` gives an object with `rows`, or throws a Refusal. */
export const answerWith = async (read) => {
  const [{ path, options }] = await once(process, 'message');
  try {
    const { rows, ...answer } = await read(await bytesAt(path), options);
    for (const chunk of chunksOf(rows, ROWS_PER_MESSAGE)) await send({ chunk });
    await send({ answer });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await send({ refusal: [error.status, error.code, error.message, ...(error.fields ? [error.fields] : [])] });
  }
};
