import { draftEntriesOf, draftView } from '@kettlehour/rules/coaching/drafts';
import { SUBJECTS } from '@kettlehour/rules/events';
import { findClass } from '../database/queries/classes.js';
import { listDraftEntries, listOpenDrafts, mergeDraftEntries } from '../database/queries/drafts.js';

const keyOf = ({ box, user, params }) => ({ boxId: box.id, sessionId: params.id, coachId: user.id });

const readDraft = async (db, key) => draftView(key, await listDraftEntries(db, key));

export const showDraft = (call) => readDraft(call.db, keyOf(call));

export const saveDraft = async (call) => {
  const { tx, user, params, body } = call;
  const [session, stored] = await Promise.all([findClass(tx, params.id), listDraftEntries(tx, keyOf(call))]);
  await mergeDraftEntries(tx, keyOf(call), draftEntriesOf(session, stored, body.data.entries));
  tx.changed({ user: user.id }, SUBJECTS.drafts);
  return readDraft(tx, keyOf(call));
};

export const showOpenDrafts = async ({ db, box, user }) => ({ items: await listOpenDrafts(db, box.id, user.id) });
