import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dateReader } from '../src/files/dates.js';
import { addDays } from '../src/time.js';

const read = (texts, order) => texts.map(dateReader(texts, order));

test('spellings that name the month, or start with the year, need no order', () => {
  const spellings = [
    ...['2026-02-03', '2026/2/3', '20260203', '2026-02-03T23:30:00.000Z', '2026-02-03 18:05:09 +0100', '46056'],
    ...[
      '3 Feb 2026, 18:05',
      'Feb 3, 2026',
      'FEBRUARY 3RD 2026',
      '03-Feb-26',
      'Tue, 3 Feb 2026',
      '3rd of February 2026',
    ],
    ...['Tuesday, February 3, 2026 at 6:05 PM', '3 févr. 2026', '3. Februar 2026', '3 de febrero de 2026', '3.2.26'],
  ];
  for (const text of spellings) assert.deepEqual(read([text]), ['2026-02-03'], text);
});

test('one date that can be read only one way settles the file, whatever order is given', () => {
  assert.deepEqual(read(['03/04/2026', '13/04/2026'], 'mdy'), ['2026-04-03', '2026-04-13']);
  assert.deepEqual(read(['03/04/2026', '4/13/26 6:05 pm']), ['2026-03-04', '2026-04-13']);
});

test('the order is asked for only when it matters and cannot be told', () => {
  const asks = ({ status, fields }) => status === 400 && fields.dateOrder.includes('03/04/2026');
  assert.throws(() => read(['05/05/2026', '03/04/2026']), asks);
  assert.throws(() => read(['03/04/2026', '13/04/2026', '04/13/2026']), asks);
  assert.deepEqual(read(['05/05/2026', '']), ['2026-05-05', undefined]);
  assert.deepEqual(read(['03/04/2026'], 'mdy'), ['2026-03-04']);
  assert.deepEqual(read(['13/04/2026', '04/13/2026'], 'dmy'), ['2026-04-13', undefined]);
});

test('what is no date settles nothing and reads as undefined', () => {
  for (const text of ['31/02/2026', '2026-13-01', 'soon', '3 Foo 2026', 'Feb 2026', '12', '0001-01-01', undefined]) {
    assert.deepEqual(read([text]), [undefined], text);
  }
});

test('any dates written in one order come back as they were', () => {
  const days = fc.array(fc.nat(20_000).map((day) => addDays('1990-01-01', day)));
  const property = fc.property(days, fc.constantFrom('dmy', 'mdy'), fc.constantFrom(...'/-.'), (dates, order, mark) => {
    const written = dates.map((date) => {
      const [year, month, day] = date.split('-');
      return (order === 'dmy' ? [day, month, year] : [month, day, year]).join(mark);
    });
    assert.deepEqual(read(written, order), dates);
  });
  fc.assert(property, { seed: 18 });
});
