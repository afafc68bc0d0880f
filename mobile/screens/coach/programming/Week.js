import { groupBy, sumOf } from '@kettlehour/rules/lists';
import { addDays } from '@kettlehour/rules/time';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { BelowTheFold, Empty, Heading, Panel } from '../../../components';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { countInView } from '../../common/countInView';
import DayLine from './DayLine';

const HEIGHTS = { rest: 300, heading: 50, line: 60, part: 52, underParts: 8 };

const heightOf = ({ versions: [usual] }) =>
  HEIGHTS.line + (usual ? usual.workoutIds.length * HEIGHTS.part + HEIGHTS.underParts : 0);

const heightsOfDay = ([, lines]) => [HEIGHTS.heading, sumOf(lines, heightOf)];

/** Each day that has classes, with a line for each type of them. */
const Week = ({ week, monday, hasLibrary }) => {
  const t = useWords();
  const formats = useFormats();
  const { navigate } = useNavigation();
  const { box } = useMe();
  const today = useBoxToday();

  const renderDay = ([date, lines]) => [
    <Heading
      key={`${date} heading`}
      variant="caps"
      title={joinWithDots(formats.shortDay(date), date === today && t('common.today'))}
      link={
        lines.some(({ versions }) => versions.length > 0) && {
          title: t('programming.copyDay'),
          label: t('programming.copy.title', { days: formats.day(date) }),
          onPress: () => navigate('CopyProgramming', { from: date, to: addDays(date, 1), days: 1 }),
        }
      }
    />,
    <Panel key={date} role="group" aria-label={formats.day(date)}>
      {lines.map((line) => (
        <DayLine key={line.type} line={line} week={week} hasLibrary={hasLibrary} />
      ))}
    </Panel>,
  ];

  const days = [...groupBy(week.items, ({ date }) => date)];
  return days.length > 0 ? (
    <BelowTheFold after={countInView(days.flatMap(heightsOfDay), HEIGHTS.rest)}>{days.flatMap(renderDay)}</BelowTheFold>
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
