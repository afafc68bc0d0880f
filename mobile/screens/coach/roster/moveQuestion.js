import { isToldOfRemoval } from '@kettlehour/rules/booking/staff';
import i18n from '../../../src/i18n';
import { formatResult } from '../coachText';

const say = (key, values) => i18n.t(`coach.roster.${key}`, values);

const aboutRemoval = (session, row) => ({
  title: say('remove.title', { name: row.athlete.name }),
  message: [
    say(row.status === 'checked_in' ? 'remove.undoesCheckIn' : 'remove.losesPlace'),
    row.result && say('remove.deletesResult', { score: formatResult(row.result) }),
    say(isToldOfRemoval(row, session, Date.now()) ? 'remove.told' : 'remove.untold'),
  ]
    .filter(Boolean)
    .join(' '),
  yes: say('remove.yes'),
});

/** What a coach is asked before a row moves to `status`; undefined for the usual tap. */
export const moveQuestion = (session, row, { status, addSpot }) => {
  const { name } = row.athlete;
  if (status === 'cancelled') return aboutRemoval(session, row);
  if (addSpot)
    return { title: say('fullTitle'), message: say('fullMessage', { name }), yes: say('addSpot'), kind: 'main' };
  if (row.status !== 'checked_in' || !row.result) return undefined;
  return {
    title: say('hasResult.title', { name }),
    message: say('hasResult.message', { score: formatResult(row.result) }),
    yes: say(`hasResult.${status}`),
  };
};
