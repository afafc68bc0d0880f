import { mergeEntries } from '@kettlehour/rules/coaching/drafts';
import { SUBJECTS } from '@kettlehour/rules/events';
import i18n from '../i18n';
import { personStore } from './keptStore';
import { queueWrite } from './outbox';

/** Whose classes each tab shows, and over how many weeks. */
export const useCoachView = personStore('coachView', { classes: 'mine', analytics: 'all', weeks: 4 });

export const showClassesOf = (classes) => useCoachView.setState({ classes });

/** What was typed since the last autosave, by class, as {session, entries}. Each keystroke is on the device at once. */
export const useDraftEdits = personStore('draftEdits', { edits: {} });

export const keepDraftEdits = ({ id, boxId, type, start, workoutId, workoutIds }, entries) =>
  useDraftEdits.setState(({ edits }) => ({
    edits: {
      ...edits,
      [id]: {
        session: { id, boxId, type, start, workoutId, workoutIds },
        entries: mergeEntries(entries, edits[id]?.entries ?? []),
      },
    },
  }));

export const draftRecord = (sessionId) => `draft/${sessionId}`;

export const sendDraftEdits = () => {
  const drafts = Object.values(useDraftEdits.getState().edits);
  for (const { session, entries } of drafts) {
    queueWrite({
      kind: 'draft',
      record: draftRecord(session.id),
      title: i18n.t('coach.draft.queued', { title: session.type }),
      data: { session, entries },
      refreshes: [SUBJECTS.drafts],
      call: (api) => api.coaching.saveDraft(session.id, entries),
    });
  }
  if (drafts.length > 0) useDraftEdits.setState({ edits: {} });
};
