import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { z } from 'zod';
import * as field from '../src/inputs/fields.js';
import { parseInput } from '../src/refusal.js';
import { formatDuration, readDuration, readNumber, readTimeOfDay } from '../src/typed.js';

const messageOf = (schema, value) => schema.safeParse(value).error.issues[0].message;

test('numbers are read with a comma or a point', () => {
  const typed = ['62,5', ' 62.5 ', ',5', '1 250,5', '1,250.50', '1.250,50', '0,125', '６２'];
  assert.deepEqual(typed.map(readNumber), [62.5, 62.5, 0.5, 1250.5, 1250.5, 1250.5, 0.125, 62]);
});

test('a number may be grouped in lakhs, be in any digits, or carry invisible marks', () => {
  const typed = ['1,20,000', '1,00,00,000.50', '٦٢', '\u200e62,5\u200b', '1,20,00'];
  assert.deepEqual(typed.map(readNumber), [120000, 10000000.5, 62, 62.5, undefined]);
});

test('a number that is unclear is not guessed', () => {
  for (const typed of ['6,2,5', '1,250', '1.250', '', '1e3', '12 kg']) assert.equal(readNumber(typed), undefined);
  assert.match(messageOf(field.decimal(0, 5000), '1,250'), /thousands or decimals/);
});

test('times are read as people write them', () => {
  const typed = ['5:07', '05:07', '1:02:03', '45', ':30', '5:75', '5:7'];
  assert.deepEqual(typed.map(readDuration), [307, 307, 3723, 45, 30, undefined, undefined]);
});

test('a point or a comma stands for the colon only before two digits of seconds, and marks tenths after them', () => {
  const typed = ['5.07', '5,07', '2.5', '5.070', '1:38.4', '1:38.40'];
  assert.deepEqual(typed.map(readDuration), [307, 307, undefined, undefined, 98.4, undefined]);
});

test('any duration reads back from its own text', () => {
  const readsBack = fc.property(fc.nat(400_000), (seconds) => readDuration(formatDuration(seconds)) === seconds);
  fc.assert(readsBack, { seed: 11 });
});

test('a time of day takes either clock', () => {
  const typed = ['6:00', '0615', '18.30', '6 PM', '12am', '24:00'];
  assert.deepEqual(typed.map(readTimeOfDay), ['06:00', '06:15', '18:30', '18:00', '00:00', undefined]);
});

test('fields clean what was typed', () => {
  const schema = z.object({
    name: field.line('a name', 40),
    email: field.email(),
    zone: field.timeZone(),
    phone: field.optional(field.line('a number', 20)),
    site: field.optional(field.line('an address', 20)),
  });
  assert.deepEqual(
    parseInput(schema, { name: '  Ana \n Cruz 💪', email: ' Ana@Example.COM ', zone: 'america/new york', phone: ' ' }),
    { name: 'Ana Cruz 💪', email: 'ana@example.com', zone: 'America/New_York', phone: null },
  );
});

test('a refusal names each wrong field', () => {
  const schema = z.object({ name: field.line('a name', 40), day: field.date() });
  assert.throws(() => parseInput(schema, { name: 'a\0b', day: '2027-02-30' }), {
    status: 400,
    fields: { name: 'Remove the unreadable character', day: 'Choose a date' },
  });
});
