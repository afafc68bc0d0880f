import { html } from './html.js';
import { renderMessage, renderPage } from './layout.js';
import { contactOf, facts, failure, field, hidden } from './parts.js';

const CONSEQUENCES = facts({
  'Everything personal is erased':
    'Your profile and photo, results, PRs, logbook, body measures, timer history, reviews and the staff’s notes about you, in every box.',
  'Bookings and memberships end':
    'Your spots go to the waitlist. Payments are not stopped or refunded here: speak to your box.',
  'The box’s records lose your name':
    'Past rosters, the plans you bought and the hall of fame say “Former member”, for as long as the box exists.',
});

const errorsOf = (refusal, name) => {
  const error = refusal?.fields?.[name];
  return { error, notice: !error && failure(refusal?.message) };
};

/** `requestId` is new with each showing, so the same form sent twice asks for one code. */
export const renderAddressStep = ({ operator, requestId, email, refusal }) => {
  const { error, notice } = errorsOf(refusal, 'email');
  return renderPage({
    heading: 'Delete your account',
    lead: 'This cannot be undone. To keep a copy, first open Settings in the app, then Export my data.',
    content: html`
      ${notice} ${CONSEQUENCES}
      <form class="card stack" method="post" action="/delete-account" novalidate>
        ${hidden('requestId', requestId)}
        ${field(
          {
            name: 'email',
            label: 'E-mail',
            hint: 'We send it a six-digit code. Nothing is deleted until you enter that.',
            error,
          },
          (attributes) =>
            html`<input
              ${attributes}
              value="${email}"
              inputmode="email"
              autocomplete="email"
              autocapitalize="none"
              spellcheck="false"
              required
              ${error && html`autofocus`}
            />`,
        )}
        <button>Send code</button>
      </form>

      <h2>Good to know</h2>
      <p>
        Deletion happens at once, and signs out all your phones. You can also do it in the app, under Settings, Delete
        account.
      </p>
      <p>If you are the only admin of a box, you will be asked to hand it over or close it.</p>
      <p>
        Text that other people typed is not searched for your name, and files that a box has exported stay with that
        box. A backup holds your data until it is replaced.
      </p>
      <p>
        If you no longer have that address, use the app, which asks only for your password. If a box added you without
        an account, its admin can delete you. For other help, contact ${operator.name}: ${contactOf(operator)}.
      </p>
    `,
  });
};

export const renderCodeStep = ({ request: { id, email }, nextRequestId, isResent, refusal }) => {
  const { error, notice } = errorsOf(refusal, 'code');
  return renderPage({
    heading: 'Enter your code',
    lead: `If ${email} has an account, a code is on its way. It works for 15 minutes.`,
    content: html`
      ${notice}
      ${isResent && html`<p class="notice" role="status">You asked for a new code. Only the newest one works.</p>`}
      <form class="card stack" method="post" action="/delete-account/${id}" novalidate>
        ${field(
          {
            name: 'code',
            label: 'Six-digit code',
            hint: 'This deletes your account at once, and cannot be undone.',
            error,
          },
          (attributes) => html`<input ${attributes} inputmode="numeric" autocomplete="one-time-code" required />`,
        )}
        <button class="danger">Delete my account</button>
      </form>
      <form class="links" method="post" action="/delete-account">
        ${[hidden('requestId', nextRequestId), hidden('formerId', id), hidden('email', email)]}
        <button>Send a new code</button>
        <a href="/delete-account">Change address</a>
      </form>
      ${CONSEQUENCES}
    `,
  });
};

export const renderDeleted = () =>
  renderMessage({
    heading: 'Your account is deleted',
    paragraphs: [
      'Your personal data is erased, your bookings are cancelled, and your phones are signed out.',
      'The app erases what it kept on a phone the next time it connects. You are welcome back with a new account at any time.',
    ],
  });
