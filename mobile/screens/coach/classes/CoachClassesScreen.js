import { groupBy } from '@kettlehour/rules/lists';
import { dateIn, mondayOf } from '@kettlehour/rules/time';
import { useState } from 'react';
import { ActionButton, Column, Row, useIsNarrow } from '../../../components';
import { useSchedule } from '../../../src/hooks/classes';
import { useOpenDrafts } from '../../../src/hooks/drafts';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { programmingRead } from '../../../src/hooks/programming';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { useWords } from '../../../src/i18n/words';
import { showClassesOf, useCoachView } from '../../../src/stores/coaching';
import DayStrip from '../../common/classes/DayStrip';
import ZoneNote from '../../common/classes/ZoneNote';
import Page from '../../common/Page';
import WhoseSegments from '../WhoseSegments';
import CoachedDay from './CoachedDay';

const WhoseChoice = () => <WhoseSegments value={useCoachView(({ classes }) => classes)} onChange={showClassesOf} />;

const CoachClassesScreen = ({ navigation }) => {
  'use memo';
  const t = useWords();
  const { box, user } = useMe();
  const isNarrow = useIsNarrow();
  const today = useBoxToday();
  const [picked, setPicked] = useState(null);
  const date = picked ?? today;
  const setDate = (chosen) => setPicked(chosen === today ? null : chosen);
  const { week, day } = useSchedule(box, date);
  const drafts = useOpenDrafts(box.id);
  const readAhead = useReadAhead();

  const dateOf = ({ start }) => dateIn(start, box.timeZone);
  const coached = week.data?.filter(({ coachId }) => coachId === user.id) ?? [];
  const toneOf = (session) => (drafts.some(({ id }) => id === session.id) ? 'waiting' : 'highlight');
  const dots = Object.fromEntries([...groupBy(coached, dateOf)].map(([on, sessions]) => [on, sessions.map(toneOf)]));

  return (
    <Page onRefresh={week.refetch} offlineNote={t('coach.classes.offline')}>
      <DayStrip date={date} dots={dots} onChange={setDate} />
      <Row>
        <Column grow>
          <WhoseChoice />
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
      <CoachedDay date={date} week={week} day={day} drafts={drafts} onGoTo={setDate} />
    </Page>
  );
};

export default CoachClassesScreen;
