import { badInput, Refusal, ruleRefusal } from '@kettlehour/rules/refusal';
import pg from 'pg';
import { replyOf, sendReply } from './replies.js';

const DATA_EXCEPTION_CLASS = '22';
// A foreign key, unique or exclusion constraint: another request got there first.
const LOST_RACE_CODES = ['23503', '23505', '23P01'];

export const serverError = () => new Refusal(500, 'server_error', 'Something went wrong on our side. Try again');

const requestRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error instanceof URIError) return badInput({ path: 'That address could not be read' });
};

const failureRefusal = (error) => {
  if (error instanceof pg.DatabaseError) {
    if (error.code.startsWith(DATA_EXCEPTION_CLASS)) return badInput({ body: 'One of the values cannot be stored' });
    if (LOST_RACE_CODES.includes(error.code)) return ruleRefusal('conflict', 'This has just changed. Try again');
  }
  return serverError();
};

/** `answerTo(refusal, request, response)` can give something else in place of the refusal's JSON. */
export const errorHandler =
  (log, answerTo = (refusal) => refusal) =>
  async (error, request, response, _next) => {
    const refusal = requestRefusal(error);
    if (!refusal) log.error({ err: error, method: request.method, route: request.route?.path }, 'A request failed');
    if (response.headersSent) return;
    if (refusal?.retryAfterSec) response.set('Retry-After', refusal.retryAfterSec);
    const answer = await answerTo(refusal ?? failureRefusal(error), request, response);
    sendReply(response, replyOf(answer, response.locals.call?.formats));
  };
