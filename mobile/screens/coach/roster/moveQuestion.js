import { isToldOfRemoval } from '@kettlehour/rules/booking/staff';
import { checkInOpensAt } from '@kettlehour/rules/classTimes';
import { dateIn } from '@kettlehour/rules/time';
import i18n from '../../../src/i18n';
import { formatResults } from '../coachText';

const say = (key, values) => i18n.t(`coach.roster.${key}`, values);

const whenIs = ({ start }, { timeZone }, formats) => ({
  day: formats.day(dateIn(start, timeZone)),
  time: formats.timeIn(start, timeZone),
});

const describeLoss = (session, { athlete, checkInCancels }, formats) =>
  say(`late.${checkInCancels.status}`, { name: athlete.name, ...whenIs(checkInCancels, session, formats) });

const aboutResults = (key, session, row) => {
  const results = formatResults(row, session);
  return results.length > 0 && say(key, { score: results.join(', '), count: results.length, name: row.athlete.name });
};

const aboutRemoval = (session, row) => ({
  title: say('remove.title', { name: row.athlete.name }),
  message: [
    say(row.status === 'checked_in' ? 'remove.undoesCheckIn' : 'remove.losesPlace'),
    aboutResults('remove.deletesResult', session, row),
    say(!row.noAccount && isToldOfRemoval(row, session, Date.now()) ? 'remove.told' : 'remove.untold'),
  ]
    .filter(Boolean)
    .join(' '),
  yes: say('remove.yes'),
});

/** What a coach is asked before a row moves to `status`; undefined for the usual tap. */
export const moveQuestion = (session, row, { status, addSpot }, formats) => {
  const { name } = row.athlete;
  if (status === 'cancelled') return aboutRemoval(session, row);
  const loss = status === 'checked_in' && row.checkInCancels && describeLoss(session, row, formats);
  if (addSpot) {
    const message = [say('fullMessage', { name }), loss].filter(Boolean).join(' ');
    return { title: say('fullTitle'), message, yes: say('addSpot'), kind: 'main' };
  }
  if (loss) return { title: say('late.title', { name }), message: loss, yes: say('late.yes') };
  const message = row.status === 'checked_in' && aboutResults('hasResult.message', session, row);
  if (!message) return undefined;
  return {
    title: aboutResults('hasResult.title', session, row),
    message,
    yes: say(`hasResult.${status}`),
  };
};

/** The same for Check in all. */
export const checkInAllQuestion = (session, rows, formats) => {
  const count = rows.length;
  if (Date.now() < checkInOpensAt(session)) {
    const message = say('early.message', whenIs(session, session, formats));
    return { title: say('early.title', { count }), message, yes: say('early.yes'), kind: 'main' };
  }
  const losses = rows.filter(({ checkInCancels }) => checkInCancels).map((row) => describeLoss(session, row, formats));
  if (losses.length === 0) return undefined;
  return { title: say('late.titleAll', { count }), message: losses.join('\n\n'), yes: say('late.yes') };
};
