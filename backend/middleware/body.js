import { badInput, Refusal } from '@kettlehour/rules/refusal';
import express from 'express';

const MAX_DEPTH = 12;

const parseJson = express.json({ limit: '256kb' });

const asRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal(413, 'too_large', 'That is too large to send');
  return badInput({ body: 'That request could not be read' });
};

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
  (request, response, next) => parse(request, response, (error) => next(error && asRefusal(error))),
  (request, _response, next) => {
    checkValue(request.body, []);
    checkValue(request.query, []);
    checkValue(request.params, []);
    next();
  },
];
