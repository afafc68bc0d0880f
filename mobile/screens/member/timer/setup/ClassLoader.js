import { useEffect, useEffectEvent } from 'react';
import { Callout, Skeleton } from '../../../../components';
import { useClass } from '../../../../src/hooks/classes';
import { useIsReadingAgain } from '../../../../src/hooks/freshness';
import { useWords } from '../../../../src/i18n/words';

/** Hands a part, by default the main one, and its class to `onLoaded` whenever it changes. Stands in for a missing one. */
const ClassLoader = ({ sessionId, workoutId, onLoaded, onChecked }) => {
  const t = useWords();
  const query = useClass(sessionId);
  const { data, isFetching } = query;
  const isChecking = useIsReadingAgain(query);
  const workout = workoutId ? data?.parts.find(({ id }) => id === workoutId) : data?.workout;

  const handOver = useEffectEvent(() => data && onLoaded(workout, data));
  useEffect(() => void handOver(), [workout]);
  const reportChecked = useEffectEvent(onChecked);
  useEffect(() => {
    if (!isChecking) reportChecked();
  }, [isChecking]);

  if (workout) return null;
  if (isFetching) return <Skeleton rows={1} />;
  if (data) {
    return (
      <Callout
        icon="dumbbell"
        tone="inkSoft"
        title={t('schedule.class.noWorkout')}
        detail={t('timer.setup.noWorkoutHint')}
      />
    );
  }
  return (
    <Callout
      icon="cloud-off-outline"
      title={t('timer.setup.classMissing')}
      detail={t('timer.setup.classMissingHint')}
    />
  );
};

export default ClassLoader;
