import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const eslint = new ESLint();

const BREACHES = [
  ['rules/src/a.js', 'export const a = Date.now();', /Rules are pure/],
  ['rules/src/a.js', 'export const a = new Date();', /Rules are pure/],
  ['rules/src/a.js', 'export const a = Math.random();', /Rules are pure/],
  ['rules/src/a.js', "import 'node:fs';", /Rules are pure/],
  ['backend/controllers/a.js', 'export const a = ({ db }) => db.one`SELECT 1`;', /SQL lives in database/],
  ['backend/controllers/a.js', "import './feed.js';", /belongs in services/],
  ['backend/services/a.js', "import '../controllers/feed.js';", /layers below/],
  ['backend/jobs/a.js', "import '../controllers/feed.js';", /layers below/],
  ['backend/database/a.js', 'export const a = (db) => db.one`SELECT now() AT TIME ZONE zone`;', /Time zones/],
  ['backend/a.js', "import '../dev/demo.js';", /Shipped code/],
  ['mobile/components/basics/A.js', "import '../../src/hooks/me';", /fetch nothing/],
  ['mobile/components/basics/A.js', "import '../../src/stores/outbox';", /fetch nothing/],
  ['mobile/src/hooks/a.js', "import '../../components';", /layers below/],
  ['mobile/src/api/a.js', "import '../stores/account';", /layers below/],
  ['mobile/src/stores/a.js', "import '../services/sync';", /layers below/],
  ['mobile/screens/coach/A.js', "import '../admin/home/Areas';", /Roles share/],
  ['mobile/screens/coach/A.js', "import 'react-native-share';", /entry hands in/],
];

for (const [filePath, code, complaint] of BREACHES) {
  test(`lint refuses \`${code}\` in ${filePath}`, async () => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    assert.match(messages.map(({ message }) => message).join(), complaint);
  });
}
