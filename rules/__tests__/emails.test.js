import assert from 'node:assert/strict';
import { test } from 'node:test';
import { domainToASCII, domainToUnicode } from 'node:url';
import fc from 'fast-check';
import punycode from 'punycode.js';
import { z } from 'zod';
import { email } from '../src/inputs/fields.js';

const SEEDED = { seed: 25, numRuns: 2000 };
const field = email();

test('every spelling of an address gives the same one', () => {
  for (const typed of [
    'ana@müller.example',
    ' Ana@MÜLLER.example ',
    'ana@mu\u0308ller.example',
    'ana@XN--MLLER-KVA.example',
    'ａｎａ＠müller。example',
    '\u202aana\u200b@mül\u00adler.example\u202c\u200e \ufeff',
  ]) {
    assert.equal(field.parse(typed), 'ana@müller.example', typed);
  }
  assert.equal(field.parse('ana@xn--e1afmkfd.xn--p1ai'), 'ana@пример.рф');
});

test('what no mail server would take is refused', () => {
  for (const typed of [
    'ana',
    'ana@müller',
    'an a@example.com',
    'zoë@example.com',
    'ana@example.com”',
    'a@b@example.com',
    'ana@example.com\nbcc',
  ]) {
    assert.match(field.safeParse(typed).error.issues[0].message, /like name@example.com/, typed);
  }
});

test('a domain is spelt as the platform spells it, from either of its forms', () => {
  const label = fc.string({ unit: fc.constantFrom(...'abÜüéßøΣσςЯя例'), minLength: 2, maxLength: 8 });
  const agrees = (name) => {
    const domain = `${name}.example`;
    return [domain, domainToASCII(domain)].every((form) => field.parse(`a@${form}`) === `a@${domainToUnicode(domain)}`);
  };
  fc.assert(fc.property(label, agrees), SEEDED);
});

test('any ASCII address stays valid and apart from all others, however its xn-- label is made', () => {
  const label = fc.string({ unit: fc.constantFrom(...'abhklmsv0189-'), maxLength: 10 });
  const holds = (rest) => {
    const typed = `o'neil+gym@xn--${rest}.example`;
    fc.pre(z.regexes.email.test(typed));
    const stored = field.parse(typed);
    return punycode.toASCII(stored) === typed && field.parse(stored) === stored;
  };
  fc.assert(fc.property(label, holds), { ...SEEDED, examples: [['ls8h'], ['example-'], ['mller-kva']] });
});
