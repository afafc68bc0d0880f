import { execFile } from 'node:child_process';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { fileTooLarge, MAX_FILE_BYTES } from '@kettlehour/rules/files/limits';
import { badInput, Refusal } from '@kettlehour/rules/refusal';
import pLimit from 'p-limit';

const SCRIPT = fileURLToPath(new URL('readingProcess.js', import.meta.url));
const MOST_WAITING = 20;
// These keep its heap close to what it holds, and leave the other cores to the server.
const SMALL_HEAP = [
  '--max-old-space-size=256',
  '--max-semi-space-size=2',
  '--optimize-for-size',
  '--no-allocation-site-pretenuring',
  '--single-threaded',
];
const PROCESS = { encoding: 'buffer', maxBuffer: 4 * MAX_FILE_BYTES, timeout: 50_000 };

const inTurn = pLimit(1);

// Node aborts a process whose heap is full.
const failureOf = (error) => {
  if (error.killed) return new Refusal(429, 'busy', 'That file took too long to read. Try again, or split it');
  return error.signal ? fileTooLarge() : error;
};

const run = async (input) => {
  const running = promisify(execFile)(process.execPath, [...SMALL_HEAP, SCRIPT], PROCESS);
  running.child.stdin.on('error', () => {}).end(JSON.stringify(input));
  const { stdout } = await running.catch((error) => Promise.reject(failureOf(error)));
  const lines = [];
  for (let start = 0, end; (end = stdout.indexOf('\n', start)) >= 0; start = end + 1) {
    lines.push(JSON.parse(stdout.toString('utf8', start, end)));
    await nextTurn();
  }
  const [{ answer, refusal }, ...chunks] = lines;
  if (refusal) throw new Refusal(refusal.status, refusal.code, refusal.message, refusal.fields);
  return { ...answer, rows: chunks.flat() };
};

/**
 * Reads an upload in a process of its own, which leaves the event loop free and gives its memory back.
 * `reader` is the URL of a module whose `read(sources, options)` gives an object with `rows`, or throws a Refusal.
 */
export const readApart = (reader, file, options) => {
  if (!file) throw badInput({ file: 'Choose a CSV or Excel file' });
  if (inTurn.pendingCount >= MOST_WAITING) {
    const refusal = new Refusal(429, 'busy', 'Many files are being read just now. Try again in a moment');
    throw Object.assign(refusal, { retryAfterSec: 5 });
  }
  return inTurn(run, { reader, path: file.path, options });
};
