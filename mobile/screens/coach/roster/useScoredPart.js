import { openEntries } from '@kettlehour/rules/coaching/drafts';
import { partOf, usualMain } from '@kettlehour/rules/parts';
import { isScored } from '@kettlehour/rules/scores';
import { useMemo, useState } from 'react';

/** The `partOf` whose results show, and its setter. It starts on `firstId`, where a draft was left, or on the main one. */
const useScoredPart = (session, draft, firstId) => {
  const [chosenId, choose] = useState(firstId);
  const scored = session.parts.filter(isScored);
  const drafted =
    !chosenId && scored.find(({ id }) => openEntries(draft.entries).some(({ workoutId }) => workoutId === id));
  if (drafted) choose(drafted.id);
  const shown = [chosenId, session.workoutId].map((wanted) => scored.find(({ id }) => id === wanted)).find(Boolean);
  const shownId = (shown ?? usualMain(scored))?.id;
  return [useMemo(() => partOf(session, shownId), [session, shownId]), choose];
};

export default useScoredPart;
