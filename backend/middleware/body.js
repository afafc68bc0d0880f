import { badInput } from '@kettlehour/rules/refusal';
import express from 'express';

const MAX_DEPTH = 12;

const isDeeperThan = (depth, value) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((child) => isDeeperThan(depth - 1, child)));

const limitNesting = (request, _response, next) => {
  if (isDeeperThan(MAX_DEPTH, request.body)) throw badInput({ body: `Nest at most ${MAX_DEPTH} levels deep` });
  next();
};

export const jsonBody = [express.json({ limit: '256kb' }), limitNesting];
