import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { compareNames } from '../src/lists.js';
import { isSameName, matchesMovement } from '../src/progress/movements.js';
import { matchesSearch, searchWords } from '../src/search.js';

const NAMES = [
  'Ana María Ruiz',
  'Οδυσσέας Νικολάου',
  'Işık Güneş',
  'Jörg Weiß',
  'Илья Юрьев',
  '王 伟',
  '김 민준',
  'راشد أحمد',
];

test('a search takes its words in any order, case and script', () => {
  for (const [text, ...queries] of [
    ['Benjamin Ito', 'Ben Ito', 'Ito, Ben', 'ito,ben', 'benjaminito', '\u200eBen\u200b', 'ＢＥＮ', ' ', ''],
    ['Ana María Ruiz', 'Ana Ruiz', 'RUIZ maria', 'Ana M. Ruiz'],
    ['Zoë Sørensen-Núñez', 'sorensen nunez'],
    ['Þórður Łukasz', 'thordur lukasz'],
    ['Οδυσσέας', 'ΟΔΥΣ', 'οδυσσεασ', 'odysseas'],
    ['Иван Петров', 'ПЕТРОВ ив', 'Ivan'],
    ['Ivan Petrov', 'Иван'],
    ['田中 さくら', 'サクラ', 'sakura 田中'],
    ['王伟', '王', 'Wei Wang'],
    ['أَحْمَد', 'احمد', 'احمـد'],
  ]) {
    for (const query of queries) assert.ok(matchesSearch(text, query), `${query} finds ${text}`);
  }
});

test('a search needs every word, and a character does not find those that sound like it', () => {
  for (const [text, query] of [
    ['Benjamin Ito', 'Ben Ruiz'],
    ['Pull-up', 'push'],
    ['Alice', '李'],
    ['刘丽', '李'],
  ]) {
    assert.ok(!matchesSearch(text, query), query);
  }
});

test('every look-alike of an apostrophe matches every other', () => {
  const spellings = [..."'’‘ʼʻ´`′＇", ''].map((mark) => `O${mark}Brien`);
  for (const text of spellings)
    for (const query of spellings) assert.ok(matchesSearch(text, query), `${query} ${text}`);
});

test('a name is found at every keystroke of its words, also by the words that a phone sends on', () => {
  const typing = fc
    .constantFrom(...NAMES)
    .chain((name) => fc.tuple(fc.constant(name), fc.shuffledSubarray(name.split(' ')), fc.nat(20), fc.boolean()));
  const isFound = ([name, words, length, isUpper]) => {
    const typed = words.join(', ').slice(0, length);
    const query = isUpper ? typed.toUpperCase() : typed;
    return matchesSearch(name, query) && matchesSearch(name, searchWords(query).join(' '));
  };
  fc.assert(fc.property(typing, isFound), { seed: 13, numRuns: 1000 });
});

test('a plural finds its movement', () => {
  for (const [name, plural] of [
    ['Push Press', 'presses'],
    ['Push Press', 'presse'],
    ['Snatch', 'snatches'],
    ['Box Jump', 'boxes'],
    ['Pull-up', 'pull ups'],
    ['Farmer Carry', 'carries'],
  ]) {
    assert.ok(matchesMovement({ name, aliases: [] }, plural), plural);
  }
  for (const [one, many] of [
    ['Press', 'presses'],
    ['Leg raise', 'leg raises'],
    ['Carry', 'carries'],
    ['Calorie', 'calories'],
  ]) {
    assert.ok(isSameName(one, many), many);
  }
});

test('names sort as in a dictionary', () => {
  const names = ['Álvaro', 'Ann Young', 'Anna Berg', 'ben', 'Łukasz', 'Øyvind', 'Zoe'];
  assert.deepEqual(names.toReversed().sort(compareNames), names);
});
