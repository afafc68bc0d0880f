import { readFileSync } from 'node:fs';
import { queryOnce } from '../../dev/postgres.js';
import { createTestClock } from './clock.js';

export const readFixture = (name) => readFileSync(new URL(`../fixtures/1.0.0/${name}`, import.meta.url), 'utf8');

export const RELEASED_ANSWERS = JSON.parse(readFixture('answers.json'));

/** A phone's storage by key, with its values parsed. */
export const RELEASED_PHONE = {
  ...JSON.parse(readFixture('phone-stores.json')),
  ...JSON.parse(readFixture('phone-cache.json')),
};

export const restoreReleased = (databaseUrl) => queryOnce(databaseUrl, readFixture('database.sql'));

export const releasedClock = () => createTestClock(RELEASED_ANSWERS.now);
