import { hasEnded } from '@kettlehour/rules/classTimes';
import { groupBy } from '@kettlehour/rules/lists';
import { dateIn, mondayOf } from '@kettlehour/rules/time';
import { useDeferredValue, useState } from 'react';
import { ActionButton, Callout, Column, Empty, Heading, Loaded, Row, useIsNarrow } from '../../../components';
import { useSchedule } from '../../../src/hooks/classes';
import { useNow } from '../../../src/hooks/clock';
import { useOpenDrafts } from '../../../src/hooks/drafts';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { programmingRead } from '../../../src/hooks/programming';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { useCoachView } from '../../../src/stores/coaching';
import { nearDay } from '../../../src/utils/dateText';
import ClosedDay from '../../common/classes/ClosedDay';
import DayStrip from '../../common/classes/DayStrip';
import ZoneNote from '../../common/classes/ZoneNote';
import Page from '../../common/Page';
import WhoseSegments from '../WhoseSegments';
import CoachedCard from './CoachedCard';
import NextClass from './NextClass';

const setWhose = (classes) => useCoachView.setState({ classes });

const CoachClassesScreen = ({ navigation }) => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const { box, user } = useMe();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const today = useBoxToday();
  const chosenWhose = useCoachView(({ classes }) => classes);
  // The segments answer first. A store's change cannot wait, as QuickSegments would need.
  const whose = useDeferredValue(chosenWhose);
  const [picked, setPicked] = useState(null);
  const date = picked ?? today;
  const setDate = (chosen) => setPicked(chosen === today ? null : chosen);
  const { week, day } = useSchedule(box, date);
  const drafts = useOpenDrafts(box.id);
  const readAhead = useReadAhead();

  const dateOf = ({ start }) => dateIn(start, box.timeZone);
  const isShown = ({ coachId }) => whose === 'all' || coachId === user.id;
  const inWeek = week.data?.filter(isShown) ?? [];
  const next = date === today ? inWeek.find((session) => !hasEnded(session, now)) : undefined;
  const listed = day.filter((session) => isShown(session) && session !== next);
  const draftOf = (session) => drafts.find(({ id }) => id === session.id);
  const draftsElsewhere = drafts.filter(({ id }) => ![next, ...listed].some((session) => session?.id === id));

  const coached = week.data?.filter(({ coachId }) => coachId === user.id) ?? [];
  const toneOf = (session) => (draftOf(session) ? 'waiting' : 'highlight');
  const dots = Object.fromEntries([...groupBy(coached, dateOf)].map(([on, sessions]) => [on, sessions.map(toneOf)]));

  const renderCards = (sessions, title) =>
    sessions.length > 0 && (
      <>
        {title && <Heading variant="caps" title={title} />}
        {sessions.map((session) => (
          <CoachedCard key={session.id} session={session} draft={draftOf(session)} />
        ))}
      </>
    );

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
        action={{ title: t('coach.classes.showAll'), kind: 'soft', onPress: () => setWhose('all') }}
      />
    );

  const renderDay = () => {
    if (!day.some(isShown)) return renderEmpty();
    if (date !== today) return renderCards(listed);
    const over = listed.filter((session) => hasEnded(session, now));
    const toCome = listed.filter((session) => !hasEnded(session, now));
    return (
      <>
        {renderCards(toCome, t('coach.classes.later'))}
        {renderCards(over, t('coach.classes.earlier'))}
      </>
    );
  };

  return (
    <Page onRefresh={week.refetch} offlineNote={t('coach.classes.offline')}>
      <DayStrip date={date} dots={dots} onChange={setDate} />
      <Row>
        <Column grow>
          <WhoseSegments value={chosenWhose} onChange={setWhose} />
        </Column>
        <ActionButton
          small
          kind="soft"
          icon={!isNarrow && 'dumbbell'}
          title={t('admin.workouts.title')}
          onPressIn={() => readAhead(...programmingRead(box.id, mondayOf(date)))}
          onPress={() => navigation.navigate('Programming', { date })}
        />
      </Row>
      <ZoneNote date={date} timeZone={box.timeZone} />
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
          <ClosedDay date={date} isEmpty={day.length === 0} onGoTo={setDate}>
            {renderDay()}
          </ClosedDay>
        )}
      </Loaded>
    </Page>
  );
};

export default CoachClassesScreen;
