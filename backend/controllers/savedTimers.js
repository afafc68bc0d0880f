import { SUBJECTS } from '@kettlehour/rules/events';
import { notFound } from '@kettlehour/rules/refusal';
import { deleteSavedTimer, listSavedTimers, upsertSavedTimer } from '../database/queries/savedTimers.js';
import { requireRoom } from '../services/quotas.js';

export const showSavedTimers = async ({ db, user }) => ({ items: await listSavedTimers(db, user.id) });

export const saveTimer = async ({ tx, user, params: { id }, body }) => {
  await requireRoom(tx, 'savedTimers', { userId: user.id, id });
  await upsertSavedTimer(tx, { ...body, id, userId: user.id });
  tx.changed({ user: user.id }, SUBJECTS.savedTimers);
  return { id, ...body };
};

export const removeSavedTimer = async ({ tx, user, params }) => {
  if ((await deleteSavedTimer(tx, user.id, params.id)) === 0) throw notFound('timer');
  tx.changed({ user: user.id }, SUBJECTS.savedTimers);
};
