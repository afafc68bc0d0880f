import { draftEntriesOf, editOf, openEntries } from '@kettlehour/rules/coaching/drafts';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { draftRecord, keepDraftEdits, sendDraftEdits, useDraftEdits } from '../stores/coaching';
import { useUnsentWrite, useUnsynced } from './outbox';
import { ON_EACH_OPENING, useRead } from './server';

const AUTOSAVE_MS = 5000;

const autosave = () => {
  // The app may have been closed with edits that were not sent yet.
  sendDraftEdits();
  const interval = setInterval(sendDraftEdits, AUTOSAVE_MS);
  const stopWatching = focusManager.subscribe(sendDraftEdits);
  return () => {
    clearInterval(interval);
    stopWatching();
    sendDraftEdits();
  };
};

/** This device's edits that `query` does not hold yet. They are sent every 5 s, and on leaving the screen or the app. */
const useOwnEdits = (query) => {
  'use memo';
  useFocusEffect(autosave);
  const queued = useUnsynced('draft', query);
  const { edits } = useDraftEdits();
  return [...queued.map(({ data }) => data), ...Object.values(edits)];
};

const entriesIn = (drafts, sessionId) =>
  drafts.filter(({ session }) => session.id === sessionId).flatMap(({ entries }) => entries);

export const draftRead = (sessionId) => [
  queryKeys.draft(sessionId),
  (api) => api.coaching.draft(sessionId),
  ON_EACH_OPENING,
];

/** My draft for a class. `edit` takes a list of {userId, workoutId, values}, and `clear` one of entries. */
export const useDraft = (session) => {
  const query = useRead(...draftRead(session.id));
  const entries = draftEntriesOf(session, query.data?.data.entries ?? [], entriesIn(useOwnEdits(query), session.id));
  const edit = (changes) =>
    keepDraftEdits(
      session,
      changes.map((change) => editOf(entries, change, Date.now())),
    );
  const clear = (cleared) => {
    edit(cleared.map((entry) => ({ ...entry, values: null })));
    sendDraftEdits();
  };
  const unsent = useUnsentWrite(draftRecord(session.id));
  const hasEdits = useDraftEdits(({ edits }) => session.id in edits);
  return { entries, edit, clear, isSynced: !unsent && !hasEdits };
};

/** My classes that have results typed but not posted, each with their `count`. */
export const useOpenDrafts = (boxId) => {
  'use memo';
  const query = useRead(queryKeys.openDrafts(boxId), (api) => api.coaching.openDrafts(boxId));
  const drafts = [...(query.data ?? []), ...useOwnEdits(query)].filter(({ session }) => session.boxId === boxId);
  return [...new Map(drafts.map(({ session }) => [session.id, session])).values()]
    .map((session) => ({
      ...session,
      count: openEntries(draftEntriesOf(session, entriesIn(drafts, session.id))).length,
    }))
    .filter(({ count }) => count > 0);
};
