import { blockPerson } from '../../backend/controllers/blockedPeople.js';
import { raiseFlag } from '../../backend/controllers/flags.js';
import { listFeed } from '../../backend/database/queries/feed.js';
import { NORTHSIDE } from './gym/boxes.js';
import { ALEX, COLM, JON } from './gym/people.js';

const box = NORTHSIDE;

/** Jon has reported a card, and has blocked someone. */
export const topUp = async ({ tx, now, since }) => {
  if (since !== null) return;
  const asJon = { tx, now, box, user: JON };
  const cards = await listFeed(tx, { boxId: box.id, viewerId: JON.id, now, size: 50 });
  const { id: cardId, userId } = cards.find((card) => card.userId && ![JON.id, ALEX.id].includes(card.userId));
  const note = 'I was there, and this is not what was on the whiteboard.';
  await raiseFlag({ ...asJon, body: { kind: 'card', userId, cardId, note } });
  await blockPerson({ ...asJon, params: { userId: COLM.id } });
};
