import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startSmtpServer } from '../../test/support/smtp.js';
import { renderMail } from '../mail/layout.js';
import { createSmtpMailer } from '../mail/smtp.js';

const smtp = await startSmtpServer();
after(smtp.stop);
const mailer = createSmtpMailer({ smtpUrl: smtp.url, mailFrom: 'Kettlehour <hello@example.com>' });

const deliver = async (letter) => {
  await mailer.send({ to: 'mia@example.com', subject: letter.subject, ...renderMail(letter) });
  return smtp.next();
};

test('a letter arrives from the set sender, as text and as HTML', async () => {
  const message = await deliver({ subject: 'Du er påmeldt', figure: '18:00', paragraphs: ['See you there.'] });
  assert.deepEqual([message.from.value[0].address, message.to.text], ['hello@example.com', 'mia@example.com']);
  assert.equal(message.text.trim(), 'Du er påmeldt\n\n18:00\n\nSee you there.\n\nSent by Kettlehour.');
  assert.match(message.html, /Du er påmeldt<\/h1>/);
});

test("people's text stays text in the page and the headers", async () => {
  const typed = '<img src=x> & "Co"\r\nBcc: other@example.com';
  const message = await deliver({ subject: typed, figure: typed, paragraphs: [typed], footer: typed });
  assert.doesNotMatch(message.html, /<img/);
  assert.match(message.html, /&lt;img src=x&gt; &amp; &quot;Co&quot;/);
  assert.equal(message.headers.has('bcc'), false);
});

test('the error of a refused letter, which is logged and stored, leaves the address out', async () => {
  smtp.refusals.set('typo@example.com', '550 <typo@example.com> is unknown');
  await assert.rejects(mailer.send({ to: 'typo@example.com', subject: 'Hello', text: 'Hello' }), ({ stack }) => {
    assert.match(stack, /550/);
    assert.doesNotMatch(stack, /typo/);
    return true;
  });
});
