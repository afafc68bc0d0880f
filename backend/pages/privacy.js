import { html } from './html.js';
import { renderPage } from './layout.js';
import { bullets, contactOf, facts, operatorFacts } from './parts.js';

const LAST_CHANGED = '9 January 2027';

const IN_SHORT = [
  'There are no adverts and no tracking, and we do not sell your data.',
  'Staff see your class results. Other members see your scores only if you turn that on. Nobody at your box sees your body measures.',
  'You can export your data, or delete your account, whenever you like.',
];

const STORED = {
  Account:
    'Your name, e-mail address and settings: notifications, weight unit, 12- or 24-hour clock, and the order of day and month. The last three start from your phone’s. Passwords, codes and sign-in tokens are stored only as hashes.',
  Photo: 'If you add one, a small square copy, with its location and camera details removed.',
  'Your boxes':
    'Your role, when you joined, your opt-ins, and your division (Women or Men) if you choose one. For staff, also the coach card, the classes coached and the messages sent. For admins, the box’s street address and other contact details, which its members see.',
  Memberships:
    'Plans that you ask for or hold, with their prices, dates, balances and pauses, and visits that you owe for. The app takes no payments, and has no card or bank details.',
  Classes: 'Bookings, waitlist places, weekly bookings, days away, check-ins and absences.',
  'Training and health':
    'Results, PRs, your logbook and its notes, timers and their history, and any body measures that you enter, such as weight and body fat. From a logbook that you import, we keep the entries and the file’s name.',
  Community: 'Your feed cards, cheers, monthly points, reviews and inbox.',
  'Reports and blocks':
    'Whom you have blocked, with their name at that time. For a report: who sent it, their note, and a copy of the name, photo or card.',
  'What staff add':
    'Coaches’ notes and draft scores, a phone number or e-mail address, when you became a member, when an admin last contacted you, and whether you were removed.',
};

const SEEN_BY = {
  'Members of your box':
    'Your name and photo, the classes that you are booked in or attended, and your cheers. They see your scores, division, podiums and new PRs only with the leaderboard opt-in, and your points only with the monthly one. Both start off. After a block, neither of you sees the other’s cards, cheers or bookings.',
  'Its coaches':
    'Also your attendance, your plan and what is left of it, your division, your class results and their notes, and the staff’s notes, whatever your opt-ins and blocks. A coach reads your reviews of their classes.',
  'Its admins':
    'Also your e-mail address, phone number, memberships and all reviews. They get reports, without the sender’s name. They can export the box’s members, memberships, attendance and results, and are responsible for those files.',
  'Nobody at your box': 'Your body measures, your timer history and the rest of your logbook.',
  Us: 'We hold the database. We look into it only to run the service, to answer you, to deal with abuse, or where the law demands it.',
};

const SENT = {
  'E-mail':
    'Our mail provider carries codes, invitations, notices and messages from staff to your address. They hold no tracking.',
  'Crash reports':
    'If your copy of the app reports crashes, Google’s Firebase Crashlytics gets the error and where in the code it happened, technical details of the phone and the app, when the app was started, and a random id for the installation. The app adds no name, address or account id.',
  Maps: 'The map in Box info comes from Apple on an iPhone and from Google on Android. They see your phone ask for that place.',
  'Calendar link':
    'If you make one, anyone who has it, your calendar provider included, can read your classes of the last 90 days and those ahead. You can replace it or turn it off.',
  'Photo link':
    'Your photo has a random address, which the app gives to people in your boxes. It opens without signing in, until the photo is replaced or removed. The copy in a report has its own, for the admins, as long as the report stays.',
  Sharing:
    'Your share cards and exports go only where you send them. If you have opted in, other members can share a podium or a champion’s card that shows you.',
};

const KEPT = {
  'Account and training':
    'Until you delete them. A box that you leave keeps your past attendance, results, memberships and reviews, and its notes. A box that closes loses all its records.',
  Inbox: '180 days, or until you leave that box.',
  'Days away': '12 weeks after they end.',
  'Reports and blocks':
    'A report until an admin has dealt with it, or the person reported leaves the box. A block until you lift it, or either account is deleted.',
  'Sign-ins': 'Until you sign out, or leave a phone unused for 180 days.',
  'Imported files': 'Deleted as soon as they have been read.',
  'Short-lived records':
    'An address typed on the deletion page, about an hour. Hashes of e-mail and IP addresses that limit guessing and unwanted mail, about a day. Answers to your changes, so that a retry counts once, two days. An address that you have changed from, up to five days.',
  'Logs and backups':
    'Kettlehour’s log holds the kind, time and outcome of each request, and not who made it. The systems that host it may log IP addresses. Deleted data can remain in a backup until that backup is replaced.',
  'On your phone':
    'Copies of your screens, so that the app works offline, until you sign out. Changes and drafts that have not been sent wait there for your next sign-in, and are erased if you delete your account while that phone is signed in. A copy of a file or photo that you pick or share stays in the app’s private cache until the phone clears it or you remove the app.',
};

export const renderPrivacy = (operator) =>
  renderPage({
    heading: 'Privacy policy',
    lead: `What Kettlehour stores about you, who sees it, and how to take it back. Last changed ${LAST_CHANGED}.`,
    isWide: true,
    content: html`
      <h2>In short</h2>
      ${bullets(IN_SHORT)}

      <h2>Who we are</h2>
      <p>
        Kettlehour is the app of your gym, or “box”. Each box decides what it records about its members. “We” are the
        operator, who runs the app’s server.
      </p>
      ${operatorFacts(operator)}

      <h2>What we store</h2>
      <p>
        We use it to run your account, bookings and logbook, to tell you of changes, and to let your box manage its
        classes and members and follow their attendance. An account needs only a name, an address and a password.
      </p>
      ${facts(STORED)}
      <p>
        The app does not read your location, contacts, microphone or health apps. It gets only the photos and files that
        you take or pick for it.
      </p>

      <h2>Who sees it</h2>
      ${facts(SEEN_BY)}

      <h2>What goes elsewhere</h2>
      ${facts(SENT)}
      <p>These pages set no cookies, and load nothing from other sites.</p>

      <h2>If you have no account</h2>
      <p>
        A box can add you as a member or guest, by hand or from a file. It then holds your name, perhaps your e-mail
        address and phone number, and your memberships, visits, results and the staff’s notes. Its members see your name
        in a class that you attend, but on no board or feed. We write to you only when the box sends an invitation, and
        accepting one moves those records to your account.
      </p>
      <p>To see or correct them, or to be deleted, ask the box. If it does not help, contact us.</p>

      <h2>How long it stays</h2>
      ${facts(KEPT)}

      <h2>Your choices</h2>
      ${facts({
        'Get a copy':
          'In the app, open Settings, then Export my data. The file leaves out the staff’s notes and drafts, and other people’s reports and blocks.',
        'Correct it': 'Change your name, address and photo under Profile, and your entries where you made them.',
        'Opt out':
          'Turn off the leaderboards or the monthly ranking in Settings, which hides your earlier results too. Reminders can be turned off there, or by the link in their e-mail.',
        'Delete it': html`In Settings, or on <a href="/delete-account">the deletion page</a>, which says what goes and
          what a box keeps without your name.`,
        'Ask or object': html`Contact us: ${contactOf(operator)}. You can also complain to the data protection authority
        where you live.`,
      })}
    `,
  });
