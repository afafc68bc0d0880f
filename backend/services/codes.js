import { Refusal } from '@kettlehour/rules/refusal';
import { epochMs, MINUTE_MS } from '@kettlehour/rules/time';
import { PRIORITY } from '../database/jobPriorities.js';
import { hashSecret, newSignInCode } from '../secrets.js';

const CODE_MINUTES = 15;
export const MAX_CODE_TRIES = 5;

export const codeExpiry = (now) => new Date(epochMs(now) + CODE_MINUTES * MINUTE_MS);

export const wrongCode = (status) => {
  const message = 'That code is wrong or has expired. Check it, or ask for a new one';
  return new Refusal(status, 'wrong_code', message, { code: message });
};

export const enqueueCode = (tx, job, userId) =>
  tx.enqueue(job, { userId, expiresAt: codeExpiry(tx.now) }, { key: `${job}:${userId}`, priority: PRIORITY.code });

/** Whoever asked has given up by now, and a code out of the blue would alarm them. */
export const isTooLate = ({ payload, now }) => epochMs(payload.expiresAt) <= epochMs(now);

/** A code is made as it is sent, so it never rests in the job queue and a late mail still has its full time. */
export const makeCode = async (now, use) => {
  const code = newSignInCode();
  const letter = {
    subject: 'Your Kettlehour code',
    heading: 'Here is your code',
    figure: code,
    paragraphs: [`Enter it ${use}. It works once, for ${CODE_MINUTES} minutes.`],
    footer: 'If you did not ask for a code, you can ignore this message. Never pass the code on.',
  };
  return { letter, codeHash: await hashSecret(code), expiresAt: codeExpiry(now) };
};
