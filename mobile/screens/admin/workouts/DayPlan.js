import { dateIn } from '@kettlehour/rules/time';
import { searchKey } from '@kettlehour/rules/typed';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Panel, PanelRow, Spinner, Text } from '../../../components';
import { useClass, useSchedule } from '../../../src/hooks/classes';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useSetDayWorkout } from '../../../src/hooks/timetable';
import DayStrip from '../../common/classes/DayStrip';
import PartsSheet from '../../common/classes/PartsSheet';

/** One line for each type of class in `day`, with those of its classes that have a workout. */
const linesOf = (day) =>
  [...new Set(day.map(({ type }) => searchKey(type)))].map((key) => {
    const classes = day.filter(({ type }) => searchKey(type) === key);
    return {
      type: classes[0].type,
      count: classes.length,
      first: classes[0],
      planned: classes.filter(({ workoutId }) => workoutId),
    };
  });

const LineSheet = ({ line, ...sheet }) => {
  const session = useClass((line.planned[0] ?? line.first).id).data;
  return session ? <PartsSheet parts={session.parts} mainId={session.workoutId} {...sheet} /> : null;
};

/** Each day's workout for each type of class. */
const DayPlan = ({ hasLibrary }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { box } = useMe();
  const [date, setDate] = useState(useBoxToday());
  const { week, day } = useSchedule(box, date);
  const setWorkout = useSetDayWorkout();
  const [choosing, setChoosing] = useState(null);
  const planned = (week.data ?? []).filter(({ workoutId }) => workoutId);
  const dots = Object.fromEntries(planned.map(({ start }) => [dateIn(start, box.timeZone), ['highlight']]));

  const writeNew = ({ type }, parts = { workoutIds: [null] }) =>
    navigate('AdminWorkoutForm', { putOn: { date, type, ...parts } });

  const renderLine = (line) => {
    const { type, count } = line;
    const set = line.planned.length;
    const titles = [...new Set(line.planned.map(({ workoutTitle }) => workoutTitle))].join(', ');
    return (
      <PanelRow
        key={type}
        icon="dumbbell"
        tone={set > 0 ? 'highlight' : 'inkSoft'}
        title={set > 0 ? `${type} · ${titles}` : type}
        detail={t(`admin.workouts.${(set === 0 && 'onNone') || (set < count ? 'onSome' : 'onAll')}`, { set, count })}
        chevron={false}
        onPress={() => (hasLibrary ? setChoosing(line) : writeNew(line))}
      >
        {setWorkout.busy && setWorkout.input.type === type ? (
          <Spinner />
        ) : (
          <Text variant="action" tone="highlight">
            {t(set > 0 ? 'admin.workouts.change' : 'common.choose')}
          </Text>
        )}
      </PanelRow>
    );
  };

  return (
    <>
      <DayStrip date={date} onChange={setDate} dots={dots} />
      <Loaded query={week} rows={1}>
        {() => (
          <Panel>
            {linesOf(day).map(renderLine)}
            {day.length === 0 && (
              <PanelRow
                icon="calendar-blank-outline"
                tone="inkSoft"
                title={t('admin.workouts.noClasses')}
                detail={t('admin.workouts.noClassesHint')}
                onPress={() => navigate('AdminClasses', { date })}
              />
            )}
          </Panel>
        )}
      </Loaded>
      {choosing && (
        <LineSheet
          line={choosing}
          onSave={(choice) => setWorkout.run({ date, type: choosing.type, ...choice })}
          onWrite={(parts) => writeNew(choosing, parts)}
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  );
};

export default DayPlan;
