import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

const ROOT = join(import.meta.dirname, '..');
const SHIPPED = ['rules/src', 'backend', 'mobile/components', 'mobile/navigation', 'mobile/screens', 'mobile/src'];

const sources = SHIPPED.flatMap((folder) =>
  readdirSync(join(ROOT, folder), { recursive: true }).map((name) => join(folder, name)),
)
  .filter((path) => /\.js(on)?$/.test(path) && !/__tests__|node_modules/.test(path))
  .map((path) => ({ path, text: readFileSync(join(ROOT, path), 'utf8') }));

// Each has an example that it must catch, and the files that use it for something that nobody reads.
const WAYS_ROUND = {
  'a pattern with names or a 12-hour clock': [/\b(MMMM?|dddd?|h:mm)\b/, "format('D MMM')"],
  'a pattern of digits that is no ISO date': [
    /\.format\(['"`](?!YYYY-MM(-DD)?['"`])/,
    "moment(start).format('DD/MM')",
    'mobile/src/utils/dateText.js',
  ],
  "moment's or the system's own words": [
    /toLocale(Date|Time)String|toDateString|moment\.(weekdays|months)|DateTimeFormat\([^)]/,
    'start.toLocaleTimeString()',
    'rules/src/files/dates.js',
  ],
  'a bare time in a sentence': [/\w \$\{(timeIn|slotTime)\(/, '`at ${timeIn(start, zone)}`'],
  "the rules' 24-hour timeIn in the app": [
    /\btimeIn\b[^;]* from '@kettlehour\/rules\/time'/,
    "import { timeIn } from '@kettlehour/rules/time'",
    'mobile/screens/admin/classes/EditClassScreen.js',
    'mobile/screens/member/schedule/DayClasses.js',
  ],
};

for (const [way, [pattern, example, ...allowed]] of Object.entries(WAYS_ROUND)) {
  test(`dates and times come from formats.js, not from ${way}`, () => {
    assert.match(example, pattern);
    assert.deepEqual(
      sources.filter(({ text }) => pattern.test(text)).map(({ path }) => path),
      allowed,
    );
  });
}
