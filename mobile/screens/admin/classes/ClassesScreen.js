import { dateIn } from '@kettlehour/rules/time';
import { ActionButton, BelowTheFold, Empty, Icon, Loaded } from '../../../components';
import { classRead, useSchedule } from '../../../src/hooks/classes';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useParamState } from '../../../src/hooks/paramState';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { nameOf } from '../../../src/utils/personText';
import ClassCard from '../../common/classes/ClassCard';
import ClosedDay from '../../common/classes/ClosedDay';
import DayStrip from '../../common/classes/DayStrip';
import ZoneNote from '../../common/classes/ZoneNote';
import { countInView } from '../../common/countInView';
import Page from '../../common/Page';

const HEIGHTS = { rest: 320, card: 92 };

const ClassesScreen = ({ navigation, route: { params } }) => {
  const t = useWords();
  const { box } = useMe();
  const today = useBoxToday();
  const readAhead = useReadAhead();
  const [date = today, setDate] = useParamState(params, 'date');
  const { week, day } = useSchedule(box, date);
  const dots = Object.fromEntries((week.data ?? []).map(({ start }) => [dateIn(start, box.timeZone), ['highlight']]));
  const heights = day.map(() => HEIGHTS.card);

  const toClosures = { kind: 'soft', title: t('closures.title'), onPress: () => navigation.navigate('AdminClosures') };

  const renderClass = (session) => (
    <ClassCard
      key={session.id}
      session={session}
      timeZone={box.timeZone}
      detail={joinWithDots(t(session.seriesId ? 'admin.classes.weekly' : 'admin.classes.once'), nameOf(session.coach))}
      onPressIn={() => readAhead(...classRead(session.id))}
      onPress={() => navigation.navigate('AdminEditClass', { sessionId: session.id })}
      side={<Icon name="chevron-right" />}
    />
  );

  return (
    <Page
      title={t('admin.classes.title')}
      onRefresh={week.refetch}
      footer={
        <ActionButton
          icon="plus"
          title={t('admin.classes.add')}
          onPress={() => navigation.navigate('AdminNewClasses', { date: date < today ? today : date })}
        />
      }
    >
      <DayStrip date={date} onChange={setDate} dots={dots} />
      <ZoneNote date={date} timeZone={box.timeZone} />
      <Loaded query={week}>
        {() => (
          <ClosedDay date={date} isEmpty={day.length === 0} action={toClosures}>
            {day.length > 0 ? (
              <BelowTheFold after={countInView(heights, HEIGHTS.rest)}>{day.map(renderClass)}</BelowTheFold>
            ) : (
              <Empty icon="calendar-blank-outline" title={t('admin.classes.none')} hint={t('admin.classes.noneHint')} />
            )}
          </ClosedDay>
        )}
      </Loaded>
    </Page>
  );
};

export default ClassesScreen;
