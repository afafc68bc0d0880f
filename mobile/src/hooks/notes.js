import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { v4 as newId } from 'uuid';
import i18n from '../i18n';
import { queueWrite } from '../stores/outbox';
import { reportQueued } from '../stores/reportQueued';
import { useMe } from './me';
import { useUnsynced } from './outbox';
import { useRead } from './server';

export const notesRead = (boxId, userId) => [
  queryKeys.notes(boxId, userId),
  (api) => api.coaching.notes(boxId, userId),
];

/** The staff's notes on an athlete, newest first. `known` stands in for them until they have been read. */
export const useNotes = (athlete, known = []) => {
  const { box, user } = useMe();
  const query = useRead(...notesRead(box.id, athlete.id));
  const unsynced = useUnsynced('note', query).filter(
    ({ data }) => data.boxId === box.id && data.athleteId === athlete.id,
  );
  const notes = unsynced.reduce((list, entry) => {
    const others = list.filter(({ id }) => id !== entry.data.id);
    return entry.data.text ? [{ ...entry.data, coach: user, coachId: user.id, entry }, ...others] : others;
  }, query.data ?? known);

  const queue = (titleKey, note, call) => {
    const id = queueWrite({
      kind: 'note',
      record: `note/${note.id}`,
      title: i18n.t(titleKey, { name: athlete.name }),
      data: { ...note, boxId: box.id, athleteId: athlete.id },
      refreshes: [SUBJECTS.notes, SUBJECTS.roster],
      call,
    });
    reportQueued([id]);
  };
  const add = ({ text }) => {
    const id = newId();
    queue('coach.notes.queued', { id, text, at: new Date().toISOString() }, (api) =>
      api.coaching.saveNote(box.id, id, { athleteId: athlete.id, text }),
    );
  };
  const remove = ({ id }) => queue('coach.notes.queuedDelete', { id }, (api) => api.coaching.deleteNote(id));

  return { query, notes, add, remove };
};
