import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { repeatedIn, requireWithinLimit } from '../src/announcements.js';

const SENT = {
  sessionId: 'a',
  userId: 'cole',
  text: 'Ropes',
  until: null,
  email: false,
  createdAt: '2027-03-01T05:00Z',
};

test('another class, sender, text, last day or choice of e-mail is no repeat', () => {
  assert.equal(repeatedIn([SENT], { ...SENT, createdAt: '2027-03-01T05:09Z' }), SENT);
  for (const change of [
    { sessionId: 'b' },
    { userId: 'ada' },
    { text: 'Rope' },
    { until: '2027-03-02' },
    { email: true },
  ]) {
    assert.equal(repeatedIn([SENT], { ...SENT, ...change }), undefined);
  }
});

test('in any order, a day takes 10 to the box and 30 to classes from each sender', () => {
  const draft = fc.record({ sessionId: fc.constantFrom(null, 'a', 'b'), userId: fc.constantFrom('ada', 'cole') });
  const countsOf = (list) =>
    [null, 'ada', 'cole'].map((who) => list.filter(({ sessionId, userId }) => (sessionId && userId) === who).length);
  const property = fc.property(fc.array(draft, { maxLength: 150, size: 'max' }), (drafts) => {
    const sent = [];
    for (const each of drafts) {
      try {
        requireWithinLimit(sent, each);
        sent.push(each);
      } catch (error) {
        assert.equal(error.status, 429);
      }
    }
    const [toBox, ...toClasses] = countsOf(drafts);
    assert.deepEqual(countsOf(sent), [Math.min(toBox, 10), ...toClasses.map((count) => Math.min(count, 30))]);
  });
  fc.assert(property, { seed: 17 });
});
