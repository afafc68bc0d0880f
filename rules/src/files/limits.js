import { Refusal } from '../refusal.js';

const MAX_FILE_MB = 20;

export const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;
export const MAX_FILE_ROWS = 30_000;

export const tooLarge = (limit) =>
  new Refusal(413, 'too_large', `That file holds more than ${limit}. Split it, and import each part`);

export const fileTooLarge = () => tooLarge(`${MAX_FILE_MB} MB`);

export const tooManyRows = () => tooLarge(`${MAX_FILE_ROWS.toLocaleString('en')} rows`);
