import { badInput, Refusal } from '@kettlehour/rules/refusal';
import express from 'express';

const MAX_DEPTH = 12;

const parseJson = express.json({ limit: '256kb' });

const parserRefusal = (error) =>
  error.status === 413 || error.code === 'LIMIT_FILE_SIZE'
    ? new Refusal(413, 'too_large', 'That is too large to send')
    : badInput({ body: 'That request could not be read' });

const checkValue = (value, path) => {
  if (typeof value === 'string' && value.includes('\0')) {
    throw badInput({ [path.join('.')]: 'Remove the unreadable character' });
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length === MAX_DEPTH) throw badInput({ body: `Nest at most ${MAX_DEPTH} levels deep` });
  for (const [key, child] of Object.entries(value)) checkValue(child, [...path, key]);
};

/** Parses a body, and refuses what no route takes, whatever its schema. */
export const readBody = (parse = parseJson) => [
  (request, response, next) => parse(request, response, (error) => next(error && parserRefusal(error))),
  (request, _response, next) => {
    checkValue(request.body, []);
    checkValue(request.query, []);
    checkValue(request.params, []);
    next();
  },
];
