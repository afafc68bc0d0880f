import { SUBJECTS } from '@kettlehour/rules/events';

// A booking comes back to the phone that made it twice, in either order: as its answer, and as events.

const LONGEST_HOLD_MS = 1000;
const ANSWERED_SUBJECTS = [SUBJECTS.schedule, SUBJECTS.memberships];

const createEchoes = () => {
  const holds = new Set();
  const held = [];
  const answered = new Map();

  return {
    /** Keeps events back until the function that this gives is called, but not for the whole wait of a lost reply. */
    hold: () => {
      const release = () => {
        clearTimeout(timeout);
        holds.delete(release);
        if (holds.size === 0) for (const handle of held.splice(0)) handle();
      };
      const timeout = setTimeout(release, LONGEST_HOLD_MS);
      holds.add(release);
      return release;
    },
    afterHolds: (handle) => (holds.size > 0 ? held.push(handle) : handle()),
    noteAnswered: (classes) => classes.forEach(({ id, version }) => answered.set(id, version)),
    /** Whether an event's payload tells only of what an answer has already shown. */
    isEcho: ({ subject, sessionIds, versions }) =>
      ANSWERED_SUBJECTS.includes(subject) &&
      versions?.every((version, index) => version === answered.get(sessionIds[index])),
  };
};

const byClient = new WeakMap();

export const echoesOf = (queryClient) => {
  if (!byClient.has(queryClient)) byClient.set(queryClient, createEchoes());
  return byClient.get(queryClient);
};
