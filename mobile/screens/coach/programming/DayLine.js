import { NO_PARTS } from '@kettlehour/rules/parts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PanelRow, Spinner, Text } from '../../../components';
import { useSetDayWorkout } from '../../../src/hooks/timetable';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import PartsSheet from '../../common/classes/PartsSheet';
import PlannedPart from './PlannedPart';

/** One day's classes of one type, with their usual parts, and any others that some of them have. */
const DayLine = ({ line: { date, type, classes: count, versions }, week: { workouts, deletedIds }, hasLibrary }) => {
  const t = useWords();
  const formats = useFormats();
  const { navigate } = useNavigation();
  const { run, busy } = useSetDayWorkout();
  // While the sheet is open: the parts as they were when it opened.
  const [seenIds, setSeenIds] = useState(null);
  const [usual = NO_PARTS, ...others] = versions;
  const { workoutIds, workoutId } = usual;
  const partsOf = (version) => version.workoutIds.map((id) => workouts.find((workout) => workout.id === id));
  const parts = partsOf(usual);
  const set = usual.times?.length ?? 0;

  const writeNew = (choice) =>
    navigate('WorkoutForm', { putOn: { date, type, seenIds: seenIds ?? workoutIds, ...choice } });

  const handleSave = async (choice) => {
    const isSaved = await run({ date, type, seenIds, ...choice });
    // Having been told of someone else's change, they may still want their own.
    if (!isSaved) setSeenIds((open) => open && workoutIds);
    return isSaved;
  };

  return (
    <>
      <PanelRow
        title={type}
        detail={t(`admin.workouts.${(set === 0 && 'onNone') || (set < count ? 'onSome' : 'onAll')}`, { set, count })}
        chevron={false}
        disabled={busy}
        onPress={() => (hasLibrary ? setSeenIds(workoutIds) : writeNew({ workoutIds: [null] }))}
      >
        {busy ? (
          <Spinner />
        ) : (
          <Text variant="action" tone="highlight" maxFontSizeMultiplier={1.3}>
            {t(set > 0 ? 'admin.workouts.change' : 'common.choose')}
          </Text>
        )}
      </PanelRow>
      {parts.length > 0 && (
        <View style={styles.parts}>
          {parts.map((part) => (
            <PlannedPart
              key={part.id}
              workout={part}
              isMain={parts.length > 1 && part.id === workoutId}
              disabled={deletedIds.includes(part.id)}
              onPress={() => navigate('WorkoutForm', { workout: part, date })}
            />
          ))}
          {others.map((version) => (
            <Text key={[version.workoutId, ...version.workoutIds].join()} variant="detail" tone="inkSoft">
              {t('programming.other', {
                times: version.times.map(formats.time).join(', '),
                titles: partsOf(version)
                  .map(({ title }) => title)
                  .join(', '),
              })}
            </Text>
          ))}
        </View>
      )}
      {seenIds && (
        <PartsSheet
          parts={parts}
          mainId={workoutId}
          onSave={handleSave}
          onWrite={writeNew}
          onClose={() => setSeenIds(null)}
        >
          <Text variant="detail" tone="inkSoft">
            {t('programming.goesOn', { count, type, day: formats.shortDay(date) })}
          </Text>
        </PartsSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({ parts: { gap: 6, paddingHorizontal: 14, paddingBottom: 14 } });

export default DayLine;
