import anyAscii from 'any-ascii';
import { searchKey } from './typed.js';

// A search finds a text that has each of its words somewhere, in any order.

/** What a search looks through: the text's key, and its Latin spelling too where the key is in another script. */
export const searchable = (text) => {
  const key = searchKey(text).replace(/,/g, '');
  return /\p{Lo}/u.test(key) ? `${key}/${searchKey(text.replace(/[\p{Lo}\p{M}]+/gu, anyAscii))}` : key;
};

export const searchWords = (query) =>
  query
    .split(/\s/)
    .flatMap((word) => searchKey(word).split(/[,;]/))
    .filter(Boolean);

export const hasWords = (searched, words) => words.every((word) => searched.includes(word));

export const matchesSearch = (text, query) => query === '' || hasWords(searchable(text), searchWords(query));

/** What a word's singular and plural both start with: "press" of "presses". Short names such as OHS keep their s. */
export const stemOf = (word) =>
  word.length > 3 || word === 'ups' ? word.replace(/(ss|ch|sh|x)es?$|ies$|([^s])s$/, '$1$2') : word;

/** For movements and workouts. People's names have no plural. */
export const searchStems = (query) => searchWords(query).map(stemOf);
