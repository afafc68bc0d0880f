import { SUBJECTS } from '@kettlehour/rules/events';
import { TOGGLES } from '@kettlehour/rules/notices/kinds';
import { z } from 'zod';
import { findSubscriber, savePrefs } from '../database/queries/notificationPrefs.js';
import { pageResponse } from '../middleware/replies.js';
import { renderMessage } from '../pages/layout.js';

const WORDS = {
  classReminder: { name: 'Class reminders', effect: 'No reminder will come before your classes.' },
  waitlist: { name: 'Waitlist notices', effect: 'You will still be booked when a spot frees up, but not told.' },
  renewal: { name: 'Renewal reminders', effect: 'No reminder will come when a membership is about to run out.' },
  community: { name: 'Community notices', effect: 'You will not hear of cheers, podiums and champions.' },
  announcements: {
    name: 'Messages from staff',
    effect:
      'You will not get what staff write to your classes or to the whole box. Closures and cancelled classes are still told.',
  },
};

const WAY_BACK = "This goes for e-mail and for the app. You can turn them on again in the app's Settings.";

const DEAD_LINK = {
  heading: 'This link no longer works',
  paragraphs: [
    'The account has been deleted or has moved to another address.',
    "If it is yours, choose what you are told in the app's Settings.",
  ],
};

const CUT_LINK = {
  heading: 'This link is not complete',
  paragraphs: [
    'Nothing has been turned off.',
    "Open the whole link from the e-mail, or choose what you are told in the app's Settings.",
  ],
};

export const unsubscribeLink = z.object({ token: z.guid(CUT_LINK.heading), toggle: z.enum(TOGGLES, CUT_LINK.heading) });

const wordsFor = ({ isOn }, { name, effect }) => ({
  heading: isOn ? `Turn off ${name.toLowerCase()}?` : `${name} are off`,
  paragraphs: [effect, WAY_BACK],
  button: isOn && 'Turn off',
});

const pageOf = (words) => pageResponse(renderMessage(words));

const pageFor = (subscriber, toggle) => pageOf(subscriber ? wordsFor(subscriber, WORDS[toggle]) : DEAD_LINK);

/** Only asks, because mail scanners open every link. */
export const showUnsubscribe = async ({ db, params }) =>
  unsubscribeLink.safeParse(params).success
    ? pageFor(await findSubscriber(db, params), params.toggle)
    : pageOf(CUT_LINK);

export const unsubscribe = async ({ tx, params }) => {
  const subscriber = await findSubscriber(tx, params);
  if (subscriber?.isOn) {
    await savePrefs(tx, { userId: subscriber.id, [params.toggle]: false });
    tx.changed({ user: subscriber.id }, SUBJECTS.notificationPrefs);
  }
  return pageFor(subscriber && { isOn: false }, params.toggle);
};
