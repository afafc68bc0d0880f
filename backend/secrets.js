import { hash, randomBytes, randomInt } from 'node:crypto';
import argon2 from 'argon2';
import pLimit from 'p-limit';

// No two of these look alike.
const JOIN_CODE_ALPHABET = '23456789ACDEFHJKMNPRTVWXY';

const randomText = (alphabet, length) => Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const newJoinCode = () => randomText(JOIN_CODE_ALPHABET, 8);

export const newSignInCode = () => randomText('0123456789', 6);

export const newToken = () => randomBytes(32).toString('base64url');

export const digest = (text) => hash('sha256', text, 'buffer');

// A hash takes a whole core and one of Node's four worker threads, which compression needs too.
const inTurn = pLimit(2);

// Keyboards differ in how they compose accents, so both sides normalise.
export const hashSecret = (secret) =>
  inTurn(argon2.hash, secret.normalize('NFKC'), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

/** With no hash to match, it takes as long to say no. */
export const matchesSecret = (secretHash, secret) =>
  secretHash ? inTurn(argon2.verify, secretHash, secret.normalize('NFKC')) : hashSecret(secret).then(() => false);

/** A preview's answer, with the token by which the write can tell that it still holds. */
export const withToken = (impact) => ({ ...impact, token: digest(JSON.stringify(impact)).toString('hex') });
