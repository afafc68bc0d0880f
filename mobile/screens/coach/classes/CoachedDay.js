import { hasEnded } from '@kettlehour/rules/classTimes';
import { dateIn } from '@kettlehour/rules/time';
import { useNavigation } from '@react-navigation/native';
import { BelowTheFold, Callout, Empty, Heading, Loaded } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { showClassesOf, useCoachView } from '../../../src/stores/coaching';
import { nearDay } from '../../../src/utils/dateText';
import ClosedDay from '../../common/classes/ClosedDay';
import { countInView } from '../../common/countInView';
import CoachedCard from './CoachedCard';
import NextClass from './NextClass';

// The week and most of the segments may have been scrolled away.
const HEIGHTS = { rest: 130, next: 220, heading: 32, card: 92 };

/** The `day`'s classes, mine or the whole box's, under the next one and any drafts that they lack. */
const CoachedDay = ({ date, week, day, drafts, onGoTo }) => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const navigation = useNavigation();
  const { box, user } = useMe();
  const now = useNow();
  const today = useBoxToday();
  const whose = useCoachView(({ classes }) => classes);

  const dateOf = ({ start }) => dateIn(start, box.timeZone);
  const isShown = ({ coachId }) => whose === 'all' || coachId === user.id;
  const inWeek = week.data?.filter(isShown) ?? [];
  const next = date === today ? inWeek.find((session) => !hasEnded(session, now)) : undefined;
  const listed = day.filter((session) => isShown(session) && session !== next);
  const draftOf = (session) => drafts.find(({ id }) => id === session.id);
  const draftsElsewhere = drafts.filter(({ id }) => ![next, ...listed].some((session) => session?.id === id));

  const renderCards = (sessions, title) => [
    ...(title && sessions.length > 0 ? [<Heading key={title} variant="caps" title={title} />] : []),
    ...sessions.map((session) => <CoachedCard key={session.id} session={session} draft={draftOf(session)} />),
  ];

  const renderEmpty = () =>
    day.length === 0 ? (
      <Empty
        icon="calendar-blank-outline"
        title={t('schedule.empty.title')}
        hint={t('schedule.empty.hint')}
        action={
          box.role === 'admin' && {
            title: t('schedule.empty.add'),
            onPress: () => navigation.navigate('AdminNewClasses'),
          }
        }
      />
    ) : (
      <Empty
        icon="whistle-outline"
        title={t('coach.classes.notMine')}
        hint={t('coach.classes.notMineHint', { count: day.length })}
        action={{ title: t('coach.classes.showAll'), kind: 'soft', onPress: () => showClassesOf('all') }}
      />
    );

  const renderDay = () => {
    if (!day.some(isShown)) return renderEmpty();
    if (date !== today) return renderCards(listed);
    const over = listed.filter((session) => hasEnded(session, now));
    const toCome = listed.filter((session) => !hasEnded(session, now));
    const parts = [...renderCards(toCome, t('coach.classes.later')), ...renderCards(over, t('coach.classes.earlier'))];
    const heights = parts.map(({ type }) => (type === Heading ? HEIGHTS.heading : HEIGHTS.card));
    return (
      <BelowTheFold after={countInView(heights, HEIGHTS.rest + (next ? HEIGHTS.next : 0))} subject={whose}>
        {parts}
      </BelowTheFold>
    );
  };

  return (
    <>
      {next && <NextClass listed={next} draft={draftOf(next)} />}
      {draftsElsewhere.map((draft) => (
        <Callout
          key={draft.id}
          icon="playlist-edit"
          title={t('coach.classes.resume')}
          detail={t('coach.classes.draftOf', {
            day: nearDay(dateOf(draft), today) ?? formats.shortDay(dateOf(draft)),
            time: formats.timeIn(draft.start, box.timeZone),
            type: draft.type,
            count: draft.count,
          })}
          onPress={() => navigation.navigate('Roster', { sessionId: draft.id })}
        />
      ))}
      <Loaded query={week}>
        {() => (
          <ClosedDay date={date} isEmpty={day.length === 0} onGoTo={onGoTo}>
            {renderDay()}
          </ClosedDay>
        )}
      </Loaded>
    </>
  );
};

export default CoachedDay;
