import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileTooLarge } from '@kettlehour/rules/files/limits';
import { badInput, Refusal } from '@kettlehour/rules/refusal';
import pLimit from 'p-limit';

const MOST_WAITING = 20;
const PROCESS = {
  execArgv: ['--max-old-space-size=256', '--max-semi-space-size=2'],
  stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  timeout: 40_000,
};

const inTurn = pLimit(1);

const run = async (script, input) => {
  const child = fork(script, PROCESS);
  const chunks = [];
  let outcome;
  child.on('message', (message) => (message.chunk ? chunks.push(message.chunk) : (outcome = message)));
  child.send(input);
  const [, signal] = await once(child, 'close');
  if (outcome?.answer) return { ...outcome.answer, rows: chunks.flat() };
  if (outcome) throw new Refusal(...outcome.refusal);
  // It ran out of its memory or its time.
  throw signal ? fileTooLarge() : new Error('The process that reads a file failed');
};

/**
 * Reads an upload in a process of its own, which leaves the event loop free and gives its memory back.
 * The `script` answers through `answerWith`.
 */
export const readApart = (script, file, options) => {
  if (!file) throw badInput({ file: 'Choose a CSV or Excel file' });
  if (inTurn.pendingCount >= MOST_WAITING) {
    const refusal = new Refusal(429, 'busy', 'Many files are being read just now. Try again in a moment');
    throw Object.assign(refusal, { retryAfterSec: 5 });
  }
  return inTurn(run, script, { path: file.path, options });
};
