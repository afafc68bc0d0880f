// The other end of `readApart`.

import { readFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { chunksOf } from '@kettlehour/rules/lists';
import { badInput, Refusal } from '@kettlehour/rules/refusal';
import { sourcesOf } from './sourcesOf.js';

// Each line costs the server a few milliseconds.
const ROWS_PER_LINE = 500;

const print = (value) => new Promise((done) => process.stdout.write(`${JSON.stringify(value)}\n`, done));

/** An upload is deleted when its sender hangs up. */
const bytesAt = (path) => readFile(path).catch(() => Promise.reject(badInput({ file: 'Send the file again' })));

const { reader, path, options } = await json(process.stdin);
try {
  const sources = await bytesAt(path).then(sourcesOf);
  // Only now, so that the rules take up the memory that unpacking has left behind.
  const { read } = await import(reader);
  const { rows, ...answer } = read(sources, options);
  await print({ answer });
  for (const chunk of chunksOf(rows, ROWS_PER_LINE)) await print(chunk);
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  await print({ refusal: { ...error, message: error.message } });
}
