import { hasEnded } from '@kettlehour/rules/classTimes';
import { covers, freeClasses, hasRoomInWeek } from '@kettlehour/rules/memberships';
import { dateIn } from '@kettlehour/rules/time';
import { Callout } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useMyMemberships } from '../../../src/hooks/memberships';
import { useWords } from '../../../src/i18n/words';

const lateCostOf = (covering, date) => {
  const free = covering.filter((each) => freeClasses(each) > 0);
  if (free.length === 0) return covering.some(({ reserved }) => reserved > 0) && 'costsBooking';
  return !free.some((each) => hasRoomInWeek(each, { date })) && 'weekFull';
};

/** What the check-in that comes with a result costs. A late one takes its class back from a newer booking. */
const CheckInNote = ({ session }) => {
  const t = useWords();
  const isLate = hasEnded(session, useNow());
  const date = dateIn(session.start, session.timeZone);
  const covering = (useMyMemberships().data ?? []).filter(
    (each) => each.boxId === session.boxId && covers(each, { date, type: session.type }),
  );
  const cost = isLate && lateCostOf(covering, date);
  return (
    <Callout
      tone={cost ? 'waiting' : 'highlight'}
      icon="account-check-outline"
      title={t('results.entry.checksIn')}
      detail={t(`results.entry.${cost || 'checksInHint'}`)}
    />
  );
};

export default CheckInNote;
