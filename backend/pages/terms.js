import { html } from './html.js';
import { renderPage } from './layout.js';
import { bullets, contactOf, facts, operatorFacts } from './parts.js';

const LAST_CHANGED = '9 January 2027';

const FORBIDDEN = [
  'harass, bully or threaten anyone, or stir up hatred',
  'post anything sexual, violent, unlawful or otherwise objectionable',
  'pose as someone else, or post their picture or private details without their consent',
  'send spam, or post what you have no right to use',
  'get into other people’s accounts or data, or disrupt the service',
];

const ADMIN_DUTIES = [
  'Deal with each report within 24 hours: remove what breaks these terms, and remove people who abuse others.',
  'Add or import only people whose data you may hold, and tell them that you keep it here.',
  'Use members’ data, notes and exports only to run your box, and keep exported files safe.',
];

export const renderTerms = (operator) =>
  renderPage({
    heading: 'Terms of use',
    lead: `You accept these terms when you create a Kettlehour account. Last changed ${LAST_CHANGED}.`,
    isWide: true,
    content: html`
      <h2>Who we are</h2>
      <p>
        Kettlehour lets you book classes at your gym, or “box”, time workouts and log your training. These terms are
        between you and us, the operator, who runs its server. The <a href="/privacy">privacy policy</a> says what we do
        with your data.
      </p>
      ${operatorFacts(operator)}

      <h2>Your account</h2>
      <p>
        Use a name that your box knows you by, and an e-mail address of your own. Keep your password and codes to
        yourself. If you are too young to agree to terms where you live, a parent or guardian must agree for you.
      </p>

      <h2>No tolerance of abuse</h2>
      <p>
        <strong>We do not tolerate objectionable content or abusive behaviour.</strong> That goes for names, photos,
        cards, notes, reviews, messages and everything else that you enter. You must not:
      </p>
      ${bullets(FORBIDDEN)}

      <h2>Reporting and blocking</h2>
      ${facts({
        Report:
          'You can report a person’s name, photo or card in the app. The report goes to the admins of your box, without your name.',
        Block:
          'You can block a person. Neither of you then sees the other’s cards, cheers or bookings. Staff still see everyone on their rosters.',
        'What follows':
          'Admins can remove a photo, a card or a review, and remove and bar a person from the box, without warning.',
        'Tell us': html`If your box does not act, or the trouble is with its admin, contact us: ${contactOf(operator)}.`,
      })}

      <h2>What you post</h2>
      <p>
        It stays yours, and you are responsible for it. You let us store it, and show it as the privacy policy
        describes, for as long as it is in Kettlehour.
      </p>

      <h2>You and your box</h2>
      <p>
        Your box provides its classes and sets its own plans, prices and rules. Payments, refunds and disputes about
        them are between you and the box. Kettlehour takes no payments, so leaving a box or deleting your account does
        not cancel what you have agreed to pay it.
      </p>

      <h2>If you run a box</h2>
      ${bullets(ADMIN_DUTIES)}

      <h2>Train with care</h2>
      <p>
        Workouts, suggested weights and body measures in the app are not medical advice. Follow your coach, stop if
        something hurts, and ask a doctor if you are unsure whether to train.
      </p>

      <h2>The service</h2>
      <p>
        Kettlehour is provided as it is. It can be unavailable, and a notice or a timer’s cue can come late or not at
        all. As far as the law allows, we are not liable for loss that follows from that, or for what a box or another
        member does. Nothing here takes away rights that the law gives you.
      </p>

      <h2>Ending and changes</h2>
      <p>
        You can <a href="/delete-account">delete your account</a> at any time. When these terms change, so does the date
        at the top of this page. If you do not accept a change, stop using Kettlehour and delete your account.
      </p>
    `,
  });
