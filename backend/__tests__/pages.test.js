import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../test/support/server.js';
import { readSettings } from '../settings.js';

const operator = { name: 'Berg & <b>Sons</b>', contact: '"><script>alert(1)</script>' };
const server = await startTestServer({ settings: { operator } });
after(server.stop);

for (const path of ['/privacy', '/terms', '/delete-account']) {
  test(`${path} opens for anyone, names the operator as text, and loads nothing else`, async () => {
    const response = await fetch(`${server.url}${path}?utm_source=store`);
    const page = await response.text();
    assert.deepEqual([response.status, response.headers.get('Content-Type')], [200, 'text/html; charset=utf-8']);
    assert.match(response.headers.get('Content-Security-Policy'), /^default-src 'none';/);
    assert.equal(response.headers.get('Set-Cookie'), null);
    assert.ok(page.includes('Berg &amp; &lt;b&gt;Sons&lt;/b&gt;'));
    assert.ok(page.includes('&quot;&gt;&lt;script&gt;'));
    assert.doesNotMatch(page, /<script|<b>|mailto:|https?:|\ssrc=|url\(/);
  });
}

test('the operator is the sender of the mail, unless settings name another', () => {
  const required = {
    DATABASE_URL: 'postgres://localhost/kettlehour',
    SMTP_URL: 'smtp://localhost',
    PUBLIC_URL: 'https://gym.example.com',
  };
  const operatorOf = (MAIL_FROM, others) => Object.values(readSettings({ ...required, MAIL_FROM, ...others }).operator);
  assert.deepEqual(operatorOf('Forge <hi@example.com>'), ['Forge', 'hi@example.com']);
  assert.deepEqual(operatorOf('"Førde, Berg & Co" <hi@example.com>'), ['Førde, Berg & Co', 'hi@example.com']);
  assert.deepEqual(operatorOf('Forge, Inc. <hi@example.com>'), ['Forge, Inc.', 'hi@example.com']);
  assert.deepEqual(operatorOf(' hi@example.com', { OPERATOR_NAME: ' ' }), ['hi@example.com', 'hi@example.com']);
  assert.deepEqual(operatorOf('Forge <hi@example.com>', { OPERATOR_NAME: ' Berg AS ' }), ['Berg AS', 'hi@example.com']);
  assert.deepEqual(operatorOf('Forge <hi@example.com>', { OPERATOR_CONTACT: '1 Main St' }), ['Forge', '1 Main St']);
});
