import fc from 'fast-check';
import { addDays } from '../../src/time.js';

export const TODAY = '2027-04-10';
export const day = (offset) => addDays(TODAY, offset);

export const held = (id, fields) => ({
  id,
  planId: id,
  status: 'active',
  start: '2027-04-01',
  end: '2027-04-30',
  classesLeft: null,
  reserved: 0,
  createdAt: '2027-04-01T09:00:00Z',
  ...fields,
});

export const anyWallet = fc
  .array(
    fc.record({
      planId: fc.constantFrom('a', 'b', 'c'),
      status: fc.constantFrom('active', 'active', 'active', 'pending', 'expired'),
      start: fc.integer({ min: -9, max: 3 }).map(day),
      end: fc.option(fc.integer({ min: 3, max: 12 }).map(day)),
      classesLeft: fc.option(fc.nat(4)),
      reserved: fc.nat(2),
      reminderDismissed: fc.boolean(),
    }),
    { maxLength: 6 },
  )
  .map((wallet) => wallet.map((fields, index) => held(`m${index}`, fields)));
