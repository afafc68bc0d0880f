import { offersFor } from '@kettlehour/rules/classOffers';
import { dateIn } from '@kettlehour/rules/time';
import { BelowTheFold, Empty, isGone, Loaded } from '../../../components';
import { useClass, useSchedule } from '../../../src/hooks/classes';
import { useNow } from '../../../src/hooks/clock';
import { useBoxOf, useMe } from '../../../src/hooks/me';
import { useOpenAt } from '../../../src/hooks/place';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import ClassReviewCard from '../reviews/ClassReviewCard';
import WeeklySwitch from '../weekly/WeeklySwitch';
import Attendees from './Attendees';
import ClassActions from './ClassActions';
import ClassHero from './ClassHero';
import ClassWorkouts from './ClassWorkouts';
import CoachCard from './CoachCard';
import { statusPillOf } from './statusPill';

const PARTS_THAT_FILL_A_SCREEN = 3;

const CancelledClass = () => {
  const t = useWords();
  const openAt = useOpenAt();
  return (
    <Page title={t('schedule.class.title')}>
      <Empty
        icon="calendar-remove-outline"
        tone="danger"
        title={t('schedule.class.cancelled.title')}
        hint={t('schedule.class.cancelled.hint')}
        action={{ title: t('schedule.class.cancelled.action'), onPress: () => openAt({ mode: 'member' }, 'Schedule') }}
      />
    </Page>
  );
};

const ClassDetailScreen = ({ route }) => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const me = useMe();
  const now = useNow();
  const query = useClass(route.params.sessionId);
  const session = isGone(query.error) ? undefined : query.data;
  const box = useBoxOf(session);
  const { week, day } = useSchedule(box, dateIn(session?.start ?? now, box.timeZone));
  const offers = session && offersFor(session, { sameDay: day, box, now });
  const hasActions = offers && (offers.book || offers.cancel || offers.checkIn);
  if (query.error?.code === 'not_found') return <CancelledClass />;

  return (
    <Page
      title={box === me.box ? t('schedule.class.title') : t('schedule.class.titleAt', { name: box.name })}
      onRefresh={query.refetch}
      offlineNote={t('schedule.class.offline')}
      footer={hasActions && <ClassActions session={session} offers={offers} />}
    >
      <Loaded query={query}>
        {() => (
          <>
            <ClassHero session={session} status={statusPillOf(session, offers, now, formats)} isOver={offers.isOver} />
            <ClassWorkouts session={session} />
            <BelowTheFold after={session.parts.length < PARTS_THAT_FILL_A_SCREEN ? Infinity : 0}>
              {session.slot && !offers.isOver && <WeeklySwitch session={session} week={week.data} />}
              <ClassReviewCard session={session} />
              <CoachCard coach={session.coach} boxId={box.id} />
              <Attendees session={session} isOver={offers.isOver} />
            </BelowTheFold>
          </>
        )}
      </Loaded>
    </Page>
  );
};

export default ClassDetailScreen;
