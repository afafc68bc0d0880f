import { hasEnded } from '@kettlehour/rules/classTimes';
import { covers, freeClasses } from '@kettlehour/rules/memberships';
import { dateIn } from '@kettlehour/rules/time';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useMyMemberships } from '../../../src/hooks/memberships';

/** What the check-in that comes with a result costs. A late one takes its class back from a newer booking. */
const CheckInNote = ({ session }) => {
  const { t } = useTranslation();
  const isLate = hasEnded(session, useNow());
  const date = dateIn(session.start, session.timeZone);
  const covering = (useMyMemberships().data ?? []).filter(
    (each) => each.boxId === session.boxId && covers(each, { date, type: session.type }),
  );
  const costsBooking =
    isLate && covering.every((each) => freeClasses(each) <= 0) && covering.some(({ reserved }) => reserved > 0);
  return (
    <Callout
      tone={costsBooking ? 'waiting' : 'highlight'}
      icon="account-check-outline"
      title={t('results.entry.checksIn')}
      detail={t(costsBooking ? 'results.entry.costsBooking' : 'results.entry.checksInHint')}
    />
  );
};

export default CheckInNote;
