import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { redeemCodeInput, signInInput } from '../src/inputs/accounts.js';
import { boxInput, joinBoxInput } from '../src/inputs/boxes.js';

const boxField = (name, typed) => boxInput.shape[name].safeParse(typed).data;

test('a password is taken as typed, and an address is tidied', () => {
  assert.deepEqual(signInInput.parse({ email: ' Mia@Example.com ', password: ' Two Words ' }), {
    email: 'mia@example.com',
    password: ' Two Words ',
  });
});

test('a mailed code may be spaced, dashed or in wide digits', () => {
  const { code } = redeemCodeInput.shape;
  for (const typed of ['012345', ' 012 345 ', '012-345', '０１２３４５']) assert.equal(code.parse(typed), '012345');
  for (const typed of ['12345', '0123456', 'O12345', 12345]) assert.equal(code.safeParse(typed).success, false);
});

test('case, spaces and dashes never change a join code', () => {
  const character = fc.tuple(
    fc.constantFrom(...'2345ACDEFH'),
    fc.boolean(),
    fc.constantFrom('', ' ', '-', '–', '\u00a0'),
  );
  const holds = fc.property(fc.array(character, { minLength: 8, maxLength: 8 }), (characters) => {
    const typed = characters.map(([letter, small, gap]) => (small ? letter.toLowerCase() : letter) + gap).join('');
    assert.equal(joinBoxInput.parse({ code: typed }).code, characters.map(([letter]) => letter).join(''));
  });
  fc.assert(holds, { seed: 8 });
});

test('a website gets its scheme, and only a web address is taken', () => {
  assert.equal(boxField('website', ' example.com/gym '), 'https://example.com/gym');
  assert.equal(boxField('website', 'Http://example.com'), 'http://example.com');
  assert.equal(boxField('website', ''), null);
  for (const typed of ['javascript:alert(1)', 'ftp://example.com', 'my gym', 'hello@example.com']) {
    assert.equal(boxField('website', typed), undefined);
  }
});

test('a phone number keeps its spacing', () => {
  assert.equal(boxField('phone', '\u202a+1 (555) 010‑0199\u202c'), '+1 (555) 010-0199');
  assert.equal(boxField('phone', 'call us'), undefined);
});

test('degrees take a decimal comma and three decimals', () => {
  assert.deepEqual(
    ['59,913', ' −33.868° ', '91', '5,9,1'].map((typed) => boxField('lat', typed)),
    [59.913, -33.868, undefined, undefined],
  );
});
