import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { planInput } from '../src/inputs/memberships.js';
import { CURRENCIES, formatPrice, priceText, readPrice } from '../src/prices.js';
import { parseInput } from '../src/refusal.js';

const anyPrice = fc.record({ priceMinor: fc.nat(), currency: fc.constantFrom(...CURRENCIES) });

test('prices are read as people type them', () => {
  const cases = [
    ['139', 'EUR', 13900],
    ['139,50', 'EUR', 13950],
    [' 139.5 ', 'EUR', 13950],
    ['19.99', 'USD', 1999],
    ['€139', 'EUR', 13900],
    ['139,- €', 'EUR', 13900],
    ['chf 1’250.00', 'CHF', 125000],
    ['$220', 'AUD', 22000],
    ['1.250,50', 'EUR', 125050],
    ['0', 'GBP', 0],
    ['12000', 'JPY', 12000],
    ['￥12,000', 'JPY', 12000],
    ['45.000', 'CLP', 45000],
    ['12.500', 'KWD', 12500],
    ['12,5', 'KWD', 12500],
    ['899 kr', 'SEK', 89900],
    ['kr. 899,-', 'DKK', 89900],
    ['899:-', 'SEK', 89900],
    ['149,99 zł', 'PLN', 14999],
    ['R$ 250', 'BRL', 25000],
    ['$.50', 'USD', 50],
    ['Rs. 2500', 'INR', 250000],
    ['Rs.50/-', 'PKR', 5000],
    ['1,20,000', 'INR', 12000000],
    ['\u200f50 000 IQD', 'IQD', 50000000],
  ];
  for (const [typed, currency, priceMinor] of cases)
    assert.deepEqual(readPrice(typed, currency), { priceMinor }, typed);
});

test('a price that is unclear is refused with its cause', () => {
  assert.match(readPrice('1,250', 'EUR').problem, /thousands or decimals/);
  for (const typed of ['50,000', '50.000']) assert.match(readPrice(typed, 'IQD').problem, /For thousands, type 50000/);
  assert.match(readPrice('1,250', 'KWD').problem, /For decimals, type 1,2500/);
  assert.match(readPrice('139,50', 'JPY').problem, /JPY prices have no decimals/);
  assert.match(readPrice('1.2345', 'EUR').problem, /at most 2 decimals/);
  for (const typed of ['', '-5', 'free', '1,3,9', '$139', '899 kr', '5k', '12€50'])
    assert.match(readPrice(typed, 'EUR').problem, /Enter a price/);
});

test('prices show decimals only where there are some', () => {
  assert.equal(formatPrice({ priceMinor: 13900, currency: 'EUR' }), '€139');
  assert.equal(formatPrice({ priceMinor: 13950, currency: 'EUR' }), '€139.50');
  assert.equal(formatPrice({ priceMinor: 12000, currency: 'JPY' }), '¥12,000');
});

test('any price survives being opened in the form and saved again', () => {
  const readsBack = (price) => readPrice(priceText(price), price.currency).priceMinor === price.priceMinor;
  fc.assert(fc.property(anyPrice, readsBack), {
    seed: 31,
    numRuns: 1000,
    examples: [[{ priceMinor: 50125, currency: 'IQD' }]],
  });
});

test('a price is read back with the sign that it is shown with', () => {
  for (const currency of CURRENCIES) {
    const price = readPrice('25', currency);
    assert.deepEqual(readPrice(formatPrice({ ...price, currency }), currency), price, currency);
  }
});

test('what the plan form gives passes the server unchanged', () => {
  const typed = {
    name: ' Ten  Pack ',
    price: '139,50',
    currency: 'eur',
    durationDays: '',
    classCount: '10',
    terms: '',
  };
  const plan = parseInput(planInput, typed);
  const clean = {
    name: 'Ten Pack',
    priceMinor: 13950,
    currency: 'EUR',
    durationDays: null,
    durationMonths: null,
    classCount: 10,
    classesPerWeek: null,
    classTypes: null,
    oncePerPerson: false,
    listed: true,
    terms: '',
  };
  assert.deepEqual(plan, clean);
  assert.deepEqual(parseInput(planInput, plan), clean);
});

test('an empty plan form gets all its errors at once', () => {
  const { error } = planInput.safeParse({ name: '', price: '', currency: 'EUR', durationDays: '', classCount: '' });
  assert.deepEqual(error.issues.map(({ path }) => path[0]).sort(), ['durationDays', 'name', 'price']);
});

test('no value makes the plan schema throw', () => {
  const plan = fc.record({ price: fc.jsonValue(), currency: fc.constantFrom('EUR', 'x', 4) });
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), plan), (value) => !planInput.safeParse(value).success),
    { seed: 32 },
  );
});
