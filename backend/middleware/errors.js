import { badInput, Refusal, ruleRefusal } from '@kettlehour/rules/refusal';
import { MulterError } from 'multer';
import pg from 'pg';
import { refusalReply, sendReply } from './replies.js';

const DATA_EXCEPTION_CLASS = '22';
// A foreign key, unique or exclusion constraint: another request got there first.
const LOST_RACE_CODES = ['23503', '23505', '23P01'];

const tooLarge = () => new Refusal(413, 'too_large', 'That is too large to send');
const unreadable = () => badInput({ body: 'That request could not be read' });

const requestRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error.status === 413 || error.code === 'LIMIT_FILE_SIZE') return tooLarge();
  if (error instanceof MulterError || (error.status >= 400 && error.status < 500)) return unreadable();
};

const failureRefusal = (error) => {
  if (error instanceof pg.DatabaseError) {
    if (error.code.startsWith(DATA_EXCEPTION_CLASS)) return badInput({ body: 'One of the values cannot be stored' });
    if (LOST_RACE_CODES.includes(error.code)) return ruleRefusal('conflict', 'This has just changed. Try again');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again');
};

export const answerErrors = (log) => (error, request, response, _next) => {
  const refusal = requestRefusal(error);
  if (!refusal) log.error({ err: error, method: request.method, route: request.route?.path }, 'A request failed');
  if (refusal?.retryAfterSec) response.set('Retry-After', refusal.retryAfterSec);
  sendReply(response, refusalReply(refusal ?? failureRefusal(error)));
};
