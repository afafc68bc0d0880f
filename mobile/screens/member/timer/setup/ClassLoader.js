import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Skeleton } from '../../../../components';
import { useClass } from '../../../../src/hooks/classes';
import { useReadAgain } from '../../../../src/hooks/freshness';

/** Hands a class to `onLoaded` whenever its workout changes, and stands in for one that is missing. */
const ClassLoader = ({ sessionId, onLoaded, onChecked }) => {
  const { t } = useTranslation();
  const query = useClass(sessionId);
  const { data, isFetching } = query;
  const isChecking = useReadAgain(query);

  const handOver = useEffectEvent(() => data && onLoaded(data));
  useEffect(() => void handOver(), [data?.workout]);
  const reportChecked = useEffectEvent(onChecked);
  useEffect(() => {
    if (!isChecking) reportChecked();
  }, [isChecking]);

  if (data?.workout) return null;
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
