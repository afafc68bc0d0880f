import { describeClass } from './phrases.js';

const CARDS = { pr: 'PR', podium: 'podium', champion: 'Athlete of the Month' };

// None of these says who reported, or even that anyone did, to the person concerned.
export const MODERATION_WORDS = {
  flagged: {
    title: ({ flagKind }) => `A ${flagKind} was reported`,
    body: () => 'Deal with it within 24 hours, in Admin, under Flagged.',
    next: 'Remove what breaks the terms of use, or dismiss the report.',
  },
  photo_removed: {
    title: () => 'Your photo was removed',
    body: (_data, { boxName }) => `An admin of ${boxName} removed your profile photo. You can choose another.`,
    next: 'Nothing else about your account has changed.',
  },
  card_removed: {
    title: () => 'Your card was removed',
    body: ({ itemKind }) => `An admin took your ${CARDS[itemKind]} card off the feed. Your results and points stay.`,
  },
  review_removed: {
    title: () => 'Your review was removed',
    body: (data, notice) => `An admin removed your review of ${describeClass(data, notice)}.`,
  },
};
