import { groupBy } from '@kettlehour/rules/lists';
import { addDays } from '@kettlehour/rules/time';
import { useNavigation } from '@react-navigation/native';
import { Fragment, memo } from 'react';
import { BelowTheFold, Empty, Heading, Panel } from '../../../components';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { countInView } from '../countInView';
import DayLine from './DayLine';

const HEIGHTS = { room: 640, heading: 44, line: 58, part: 50 };

const heightOf = ([, lines]) => {
  const parts = lines.flatMap(({ versions }) => versions[0]?.workoutIds ?? []);
  return HEIGHTS.heading + lines.length * HEIGHTS.line + parts.length * HEIGHTS.part;
};

/** Each day that has classes, with a line for each type of them. */
const Week = ({ week, monday, hasLibrary }) => {
  const t = useWords();
  const formats = useFormats();
  const { navigate } = useNavigation();
  const { box } = useMe();
  const today = useBoxToday();

  const renderDay = ([date, lines]) => (
    <Fragment key={date}>
      <Heading
        variant="caps"
        title={joinWithDots(formats.shortDay(date), date === today && t('common.today'))}
        link={
          lines.some(({ versions }) => versions.length > 0) && {
            title: t('programming.copyDay'),
            label: t('programming.copy.title', { days: formats.day(date) }),
            onPress: () => navigate('CopyProgramming', { from: date, to: addDays(date, 1), days: 1 }),
          }
        }
      />
      <Panel role="group" aria-label={formats.day(date)}>
        {lines.map((line) => (
          <DayLine key={line.type} line={line} week={week} hasLibrary={hasLibrary} />
        ))}
      </Panel>
    </Fragment>
  );

  const days = [...groupBy(week.items, ({ date }) => date)];
  return days.length > 0 ? (
    <BelowTheFold after={countInView(days.map(heightOf), HEIGHTS.room)}>{days.map(renderDay)}</BelowTheFold>
  ) : (
    <Empty
      icon="calendar-blank-outline"
      title={t('programming.noClasses')}
      hint={t('programming.noClassesHint')}
      action={
        box.role === 'admin' && {
          title: t('schedule.empty.add'),
          kind: 'soft',
          onPress: () => navigate('AdminClasses', { date: monday }),
        }
      }
    />
  );
};

export default memo(Week);
