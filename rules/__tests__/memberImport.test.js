import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { membershipsByPerson } from '../src/boxPeople.js';
import { importDecider, membershipsToAdd, personToStore } from '../src/memberImport/decide.js';
import { readMembers } from '../src/memberImport/file.js';
import { matchPeople } from '../src/memberImport/matching.js';
import { importReport } from '../src/memberImport/report.js';
import { isLive } from '../src/memberships.js';
import { searchable } from '../src/search.js';

const TODAY = '2027-03-01';
const PLANS = [
  { id: 'month', name: 'Ilimitado Mês', durationMonths: 1 },
  { id: 'thrice', name: '3× a Week', durationDays: 30 },
  { id: 'pass', name: 'Pass', durationDays: 90, classCount: 10 },
  { id: 'card', name: 'Card', classCount: 5 },
  { id: 'trial', name: 'Trial', durationDays: 7, oncePerPerson: true },
];

const sourcesOf = (lines) => [(take) => lines.every((text, index) => take(index + 1, text.split(',')))];

const openBox = (known = [], memberships = []) => {
  let lastId = 0;
  const newId = () => `id${(lastId += 1)}`;
  const take = (lines, choices = {}) => {
    const file = readMembers(sourcesOf(lines), choices);
    const [people, held] = [matchPeople(file.people, known), membershipsByPerson(memberships)];
    const decide = importDecider(people, { plans: PLANS, today: TODAY, newId }, choices);
    const decided = people.map((person) => decide(person, held.get(person.match?.id)));
    for (const person of decided.filter(({ isNew }) => isNew)) {
      const { email, ...stored } = personToStore(person, TODAY);
      known.push({ ...stored, nameKey: searchable(stored.name), contactEmail: email });
    }
    memberships.push(...decided.flatMap((person) => membershipsToAdd(person, newId)));
    return importReport(file, decided);
  };
  return { known, memberships, take };
};

const namesIn = (...lines) => readMembers(sourcesOf(lines), {}).people.map(({ details }) => details.name);
const linesOf = (list) => list.map(({ line }) => line);

test('names come from one column or two, whatever else is called a name', () => {
  assert.deepEqual(namesIn('LAST NAME,first_name', 'Lee,Sam', 'Cher,'), ['Sam Lee', 'Cher']);
  assert.deepEqual(namesIn('Name,Vorname', 'Martin,Martin'), ['Martin Martin']);
  assert.deepEqual(namesIn('First name,Full name', 'Sam,Sam Lee'), ['Sam Lee']);
  assert.deepEqual(namesIn('Name,Customer Name', 'Gold,Sam Lee'), ['Sam Lee']);
});

test('unknown headings are refused until columns are assigned, and a first row of data is not lost', () => {
  const sources = sourcesOf(['Sam Lee,sam@example.com', 'Jo Day,']);
  assert.throws(() => readMembers(sources, {}), { status: 400 });
  assert.equal(readMembers(sources, { columns: { name: 0, email: 1 } }).people.length, 2);
  const guessed = readMembers(sourcesOf(['Wer', 'Sam Lee']), { columns: { name: 0 } });
  assert.deepEqual(guessed.warnings, [{ line: 1, reason: 'It is taken for the headings' }]);
});

test('a person is a name and an address; with no address, an id or a phone tells namesakes apart', () => {
  const family = ['José Ruiz,r@example.com', 'JOSE  RUIZ,R@example.com', 'Ana Ruiz,r@example.com'];
  assert.deepEqual(namesIn('Name,Email', ...family), ['José Ruiz', 'Ana Ruiz']);
  assert.equal(namesIn('Name,ID', 'Sam Lee,1', 'Sam Lee,2').length, 2);
  assert.equal(namesIn('Name,Phone', 'Sam Lee,', 'Sam Lee,555 0100', 'Sam Lee,+1 555 0100').length, 1);
  assert.equal(namesIn('Name,Phone', 'Sam Lee,555 0100', 'Sam Lee,555 0199').length, 2);
});

test('each row that is left out has its line and cause, and a mended file adds just those', () => {
  const box = openBox();
  const header = 'Name,Email,Phone,Plan,Start,End,Classes left';
  const good = ['Al,n/a,ask mum,pass,,2027-04-01,3 classes', 'Bo,,,3x a week,,2027-04-01,2'];
  const bad = [',a@example.com', 'Cy,cy@', 'Al,,,Card,,,7/10', 'Di,,,Pass,2027-02-30', 'Ed,,,Gold', good[0]];
  const report = box.take([header, ...good, ...bad, 'Flo,,,Pass,2027-02-02,2027-02-01']);
  assert.deepEqual(
    report.skipped.map(({ line, reason }) => `${line} ${reason}`),
    [
      '4 The name is missing',
      '5 "cy@" is not an e-mail address',
      '6 "7/10" is not a number of classes from 0 to 1000',
      '7 "2027-02-30" is not a date',
      '8 The box has no plan called "Gold". Choose or create one',
      '9 It repeats line 2',
      '10 The last day cannot be before the first',
    ],
  );
  assert.deepEqual([report.added, linesOf(report.warnings)], [2, [2, 3]]);

  const mended = box.take([header, ...good, 'Al,,,Card,,,3', 'Ed,,,Gold'], { plans: [{ name: 'GOLD' }] });
  assert.deepEqual([mended.added, mended.alreadyThere, mended.memberships, mended.warnings], [1, 2, 1, []]);
});

const PERIOD_HEADER = 'Name,Plan,Status,Start,End,Cancelled date,Classes left';

// A row's cells from its plan on, then its end, balance, the day that it was ended, and what had to be assumed.
const PERIODS = [
  ['ilimitado mes,active,2024-01-31', '2027-03-30', null, null, ['end']],
  ['3x a week,,2027-01-01', '2027-03-01', null, null, ['end']],
  ['3x a week,,2027-01-01,No Expiration', '2027-03-01', null, null, ['end']],
  ['3x a week,,2027-01-01,12/31/9999', '2027-03-01', null, null, ['end']],
  ['3x a week,upgraded,2026-01-01', '2026-01-30', null, null, []],
  ['Trial,,2027-01-01', '2027-01-07', null, null, ['end']],
  ['Pass', '2027-05-29', 10, null, ['classesLeft', 'end']],
  ['Pass,,2026-01-01', '2026-03-31', 0, null, ['end']],
  ['Pass,,,2027-04-01,,0', '2027-04-01', 0, null, []],
  ['Card,,2020-01-01,,,4', null, 4, null, []],
  ['Card,completed,2020-01-01', null, 0, '2020-01-01', []],
  ['3x a week,Expired,2026-01-01,2026-06-30', '2026-06-30', null, null, []],
  ['3x a week,Cancelled,2026-01-01,2027-06-30,2027-01-20', '2027-06-30', null, '2027-01-20', []],
  ['3x a week,,2026-01-01,,2027-01-20', '2027-01-20', null, '2027-01-20', []],
  ['3x a week,Cancelled,2026-01-01,2027-06-30,2027-03-20', '2027-03-20', null, null, []],
  ['3x a week,Active,2026-01-01,2027-03-20,2027-02-20', '2027-03-20', null, null, []],
];

for (const [cells, ...expected] of PERIODS) {
  test(`the membership of "${cells}"`, () => {
    const box = openBox();
    const { missing } = box.take([PERIOD_HEADER, `Al,${cells}`]);
    const [{ end, classesLeft, endedOn }] = box.memberships;
    const assumed = Object.keys(missing).filter((field) => missing[field].length > 0);
    assert.deepEqual([end, classesLeft, endedOn, assumed], expected);
  });
}

test('what the admin fills in replaces only what the file lacks', () => {
  const box = openBox();
  const fills = { end: { 2: '2027-04-04', 3: '2027-04-04' }, classesLeft: { 2: 0, 3: 1 } };
  box.take([PERIOD_HEADER, 'Al,Pass', 'Bo,Pass,,,2027-05-05,,8'], { fills });
  assert.deepEqual(
    box.memberships.map(({ end, classesLeft }) => `${end} ${classesLeft}`),
    ['2027-04-04 0', '2027-05-05 8'],
  );
});

test('a row gives nothing to an account or to one of two namesakes, and names a possible double', () => {
  const member = (id, name, email) => ({ id, nameKey: searchable(name), email, hasAccount: Boolean(email) });
  const accounts = [member('al', 'Al', 'al@example.com'), member('cy', 'Cy', 'cy@example.com')];
  const box = openBox([...accounts, member('bo', 'Bo'), member('bo2', 'Bo')]);
  const report = box.take(['Name,Email,Plan', 'al,AL@example.com,Card', 'Bo,,Card', 'Cy,,']);
  assert.deepEqual([linesOf(report.skipped), linesOf(report.warnings), report.added], [[2, 3], [4], 1]);
  assert.deepEqual(box.memberships, []);
});

test('a later file adds the renewal, and not the period that is there', () => {
  const box = openBox();
  box.take([PERIOD_HEADER, 'Al,Pass,,2027-01-01,2027-04-01,,5']);
  const later = box.take([PERIOD_HEADER, 'Al,Pass,,2027-04-01,2027-07-01,,10', 'Al,Pass,,2027-01-01,2027-04-08,,3']);
  assert.deepEqual(linesOf(later.warnings), [3]);
  assert.deepEqual(
    box.memberships.map(({ classesLeft }) => classesLeft),
    [5, 10],
  );
});

test('someone who cancelled and came back gets the new membership', () => {
  const box = openBox();
  box.take([PERIOD_HEADER, 'Al,3x a week,cancelled,2026-09-01,2027-08-31,2026-12-01']);
  assert.equal(box.take([PERIOD_HEADER, 'Al,3x a week,active,2027-02-20']).memberships, 1);
});

test('whatever the rows, every person is accounted for, every membership is sound, and a repeat adds nothing', () => {
  const day = fc.constantFrom('', '', '2025-01-31', '2027-02-28', TODAY, '2027-03-02', '2028-01-01', 'soon');
  const row = fc.tuple(
    fc.constantFrom('Al', 'AL', 'Bo', 'Zoë', 'Zoe'),
    fc.constantFrom('', 'Gold', ...PLANS.map(({ name }) => name)),
    fc.constantFrom('', 'active', 'cancelled', 'expired', 'hold'),
    day,
    day,
    day,
    fc.constantFrom('', '0', '4'),
    fc.constantFrom('', 'a@example.com', 'b@example.com'),
    fc.constantFrom('', '1', '2'),
  );
  const property = fc.property(fc.array(row, { maxLength: 25, size: 'max' }), (rows) => {
    const box = openBox();
    const lines = [`${PERIOD_HEADER},Email,ID`, ...rows.map(String)];
    const first = box.take(lines);
    for (const [index, cells] of rows.entries()) {
      const isStored = box.known.some(
        ({ nameKey, contactEmail = '' }) => nameKey === searchable(cells[0]) && contactEmail === cells[7],
      );
      assert.ok(isStored || linesOf(first.skipped).includes(index + 2));
    }
    for (const { start, end, classesLeft, sold, endedOn } of box.memberships) {
      assert.ok(start && !(end < start) && !(endedOn > TODAY));
      assert.ok(sold.classCount ? Number.isInteger(classesLeft) : classesLeft === null && end);
    }
    const running = rows.filter((cells) => cells[2] !== 'expired' && (cells[2] !== 'cancelled' || cells[5] > TODAY));
    assert.ok(box.memberships.filter((each) => isLive(each, TODAY)).length <= running.length);

    const again = box.take(lines);
    assert.deepEqual([again.added, again.memberships, again.alreadyThere], [0, 0, first.added]);
    assert.deepEqual(again.skipped, first.skipped);
  });
  fc.assert(property, { seed: 38, numRuns: 400 });
});
