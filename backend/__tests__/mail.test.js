import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startSmtpServer } from '../../test/support/smtp.js';
import { renderMail } from '../mail/layout.js';
import { AddressRefused, createSmtpMailer } from '../mail/smtp.js';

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

test('a letter reaches a domain in another script, and a refusal leaves out its xn-- spelling too', async () => {
  const letter = { to: 'ana@müller.example', subject: 'Hello', text: 'Hello' };
  await mailer.send(letter);
  assert.equal((await smtp.next()).to.text, letter.to);
  smtp.refusals.set(letter.to, '550 <ana@xn--mller-kva.example> is unknown');
  await assert.rejects(mailer.send(letter), /550 <recipient> is unknown/);
});

test('the error of a refused letter, which is logged and stored, leaves the address out', async () => {
  smtp.refusals.set('typo@example.com', '550 <typo@example.com> is unknown');
  await assert.rejects(mailer.send({ to: 'typo@example.com', subject: 'Hello', text: 'Hello' }), ({ stack }) => {
    assert.match(stack, /550/);
    assert.doesNotMatch(stack, /typo/);
    return true;
  });
});

test('only a refusal of the address is final: faults of the server, the sender or its login are not', async () => {
  const smtpUrl = smtp.url.replace('//', '//gym:secret@');
  const isFinal = async (refused, reply) => {
    smtp.refusals.set(refused, reply);
    const sending = createSmtpMailer({ smtpUrl, mailFrom: 'hello@example.com' });
    const error = await sending.send({ to: 'author@example.com', text: 'Hello' }).catch((failure) => failure);
    smtp.refusals.delete(refused);
    assert.ok(error.message.includes(reply.slice(0, 3)));
    return error instanceof AddressRefused;
  };
  const cases = [
    [true, '550 <author@example.com> is unknown'],
    [true, '550 5.1.1 User unknown in relay recipient table'],
    [true, '553 Mailbox name not allowed'],
    [true, '550 5.7.1 No such user!'],
    [true, '550 5.5.0 Requested action not taken: mailbox unavailable'],
    [true, '550 5.3.0 <author@example.com>... User unknown'],
    [false, '550 5.1.0 Sender address rejected: User unknown'],
    [false, '550 Access denied - Invalid HELO name'],
    [false, '550 Client host is on a blocklist'],
    [false, '550 5.7.0 Must issue a STARTTLS command first'],
    [false, '450 4.2.0 Greylisted'],
    [false, '550 relay not permitted'],
    [false, '550 5.7.1 Client host blocked'],
    [false, '553 5.1.8 Sender address rejected'],
    [false, '530 Authentication required'],
    [false, '550 Not verified', 'hello@example.com'],
    [false, '535 Wrong password', 'gym'],
  ];
  for (const [expected, reply, refused = 'author@example.com'] of cases)
    assert.equal(await isFinal(refused, reply), expected, reply);
});
