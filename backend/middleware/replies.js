import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { DEFAULT_FORMATS } from '@kettlehour/rules/formats';
import { Refusal, wordRefusal } from '@kettlehour/rules/refusal';

class FileResponse {
  constructor(body, headers, status = 200) {
    this.status = status;
    this.body = body;
    this.headers = headers;
  }
}

/** What a controller returns to answer with something other than JSON, or with a stream. */
export const fileResponse = (type, body, headers) => new FileResponse(body, { 'Content-Type': type, ...headers });

export const pageResponse = (page, status) =>
  new FileResponse(page, { 'Content-Type': 'text/html; charset=utf-8' }, status);

/** The answer to a form, after which a reload sends nothing again. */
export const seeOther = (path) => new FileResponse(null, { Location: path }, 303);

const refusalReply = (refusal, formats) => {
  const { status, code, phrase } = refusal;
  return { status, body: JSON.stringify({ error: { code, ...wordRefusal(refusal, formats), phrase } }) };
};

export const replyOf = (answer, formats = DEFAULT_FORMATS) => {
  if (answer instanceof Refusal) return refusalReply(answer, formats);
  if (answer instanceof FileResponse) return answer;
  return answer === undefined ? { status: 204, body: null } : { status: 200, body: JSON.stringify(answer) };
};

// Half an answer must not pass for a whole one. To a proxy that speaks HTTP/1.0, only a reset tells them apart.
const sendStream = (body, response) => {
  body.once('error', () => response.req.socket.resetAndDestroy());
  return pipeline(body, response).catch((error) => {
    const hasCallerLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasCallerLeft) throw error;
  });
};

export const sendReply = (response, { status, body, headers, isReplay }) => {
  response.status(status).setHeader('Cache-Control', 'no-store');
  if (isReplay) response.setHeader('Idempotent-Replayed', 'true');
  if (headers) response.set(headers);
  else if (body !== null) response.setHeader('Content-Type', 'application/json; charset=utf-8');
  return body instanceof Readable ? sendStream(body, response) : response.end(body);
};
