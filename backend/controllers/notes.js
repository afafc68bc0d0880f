import { SUBJECTS } from '@kettlehour/rules/events';
import { forbidden, notFound } from '@kettlehour/rules/refusal';
import { findRole } from '../database/queries/boxPeople.js';
import { deleteNote, listNotes, upsertNote } from '../database/queries/notes.js';
import { announceToStaff } from '../services/events.js';
import { requireRoom } from '../services/quotas.js';

// Members are not told even that a note was written.
const tellStaff = (tx, boxId, { athleteId }) =>
  announceToStaff(tx, { boxId, userIds: [athleteId] }, SUBJECTS.notes, SUBJECTS.roster);

export const showNotes = async ({ db, box, params }) => ({ items: await listNotes(db, box.id, params.userId) });

export const saveNote = async ({ tx, box, user, params, body, now }) => {
  if (!(await findRole(tx, box.id, body.athleteId))) throw notFound('athlete');
  await requireRoom(tx, 'notes', { boxId: box.id, userId: body.athleteId, id: params.noteId });
  const note = await upsertNote(tx, { ...body, id: params.noteId, boxId: box.id, coachId: user.id, at: now });
  if (!note) throw notFound('note');
  await tellStaff(tx, box.id, note);
  return note;
};

export const removeNote = async ({ tx, box, user, params }) => {
  const note = await deleteNote(tx, params.id);
  if (!note) throw notFound('note');
  if (note.coachId !== user.id && box.role !== 'admin')
    throw forbidden('Only its author or an admin can delete a note');
  await tellStaff(tx, box.id, note);
};
