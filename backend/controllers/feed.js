import { SUBJECTS } from '@kettlehour/rules/events';
import { notFound } from '@kettlehour/rules/refusal';
import { countCheers, deleteCheer, lockCard, insertCheer, listFeed } from '../database/queries/feed.js';
import { pageOf } from '../paging.js';
import { sendNotice } from '../services/notices.js';

const PAGE_SIZE = 20;

export const showFeed = async ({ db, box, user, query: { cursor }, now }) => {
  const rows = await listFeed(db, { boxId: box.id, viewerId: user.id, now, cursor, size: PAGE_SIZE });
  return pageOf(rows, PAGE_SIZE, ({ at, id }) => [at, id]);
};

const changeCheer =
  (change) =>
  async ({ tx, box, user, params, now }) => {
    const card = await lockCard(tx, params.id, user.id, now);
    if (!card) throw notFound('card');
    await change(tx, { card, boxId: box.id, userId: user.id });
    tx.changed({ box: box.id }, SUBJECTS.feed);
    return countCheers(tx, card.id, user.id);
  };

export const giveCheer = changeCheer(async (tx, { card, boxId, userId }) => {
  if (!(await insertCheer(tx, card.id, userId)) || !card.userId || card.userId === userId) return;
  const data = { userId, itemKind: card.kind };
  await sendNotice(tx, { userIds: [card.userId], boxId, kind: 'cheer', key: `cheer:${card.id}:${userId}`, data });
});

export const takeCheerBack = changeCheer((tx, { card, userId }) => deleteCheer(tx, card.id, userId));
