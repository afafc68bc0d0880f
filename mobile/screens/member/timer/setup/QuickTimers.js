import { BENCHMARKS } from '@kettlehour/rules/benchmarks';
import { recentTimers, withText } from '@kettlehour/rules/timer/history';
import { useDeferredValue } from 'react';
import { ScrollView } from 'react-native';
import { Chip, Column, Heading } from '../../../../components';
import { useSchedule } from '../../../../src/hooks/classes';
import { useBoxToday, useMe } from '../../../../src/hooks/me';
import { useSavedTimers } from '../../../../src/hooks/savedTimers';
import { useTimerHistory } from '../../../../src/hooks/timerHistory';
import { useFormats } from '../../../../src/i18n/formats';
import { useWords } from '../../../../src/i18n/words';
import { themedStyles } from '../../../../src/theme';
import { timerName } from '../../../../src/utils/timerText';

const RECENT_COUNT = 6;

const Shelf = ({ title, children }) => {
  const styles = useStyles();
  return (
    <Column role="group" aria-label={title} gap={4}>
      <Heading variant="caps" title={title} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.shelf}
        contentContainerStyle={styles.chips}
      >
        {children}
      </ScrollView>
    </Column>
  );
};

/** Timers that one tap sets up: my classes of today, recent sessions, my saved timers and the benchmarks. */
const QuickTimers = ({ onClass, onTimer, onWorkout }) => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const { box } = useMe();
  const { day } = useSchedule(box, useBoxToday());
  const saved = useSavedTimers();
  const sessions = useDeferredValue(useTimerHistory().sessions);
  const classes = day.filter(({ myBooking, workoutId }) => workoutId && myBooking);
  const titleOf = ({ start, workoutTitle }) =>
    classes.length > 1
      ? `${formats.timeIn(start, box.timeZone)} ${workoutTitle}`
      : t('timer.setup.todays', { title: workoutTitle });
  const unsaved = sessions.filter(({ title }) => !saved.some((timer) => timer.title === title));
  const recent = recentTimers(unsaved, RECENT_COUNT);
  return (
    <>
      {classes.length + recent.length > 0 && (
        <Shelf title={t('timer.setup.recent')}>
          {classes.map((session) => (
            <Chip key={session.id} title={titleOf(session)} onPress={() => onClass(session.id)} />
          ))}
          {recent.map((timer) => (
            <Chip
              key={JSON.stringify(timer)}
              title={timerName(timer)}
              onPress={() => onTimer(withText(timer, saved))}
            />
          ))}
        </Shelf>
      )}
      {saved.length > 0 && (
        <Shelf title={t('savedTimers.shelf')}>
          {saved.map(({ id, ...timer }) => (
            <Chip key={id} icon="bookmark" title={timer.title} onPress={() => onTimer({ ...timer, savedId: id })} />
          ))}
        </Shelf>
      )}
      <Shelf title={t('timer.setup.benchmarks')}>
        {BENCHMARKS.map((workout) => (
          <Chip key={workout.title} title={workout.title} onPress={() => onWorkout(workout)} />
        ))}
      </Shelf>
    </>
  );
};

const useStyles = themedStyles(({ space }) => ({
  shelf: { marginHorizontal: -space.page, marginBottom: -5 },
  chips: { gap: 6, paddingHorizontal: space.page },
}));

export default QuickTimers;
