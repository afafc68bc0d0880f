import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Skeleton } from '../../../../components';
import { useClass } from '../../../../src/hooks/classes';

/** Stands in for a class's workout until `onLoaded` has it. */
const ClassLoader = ({ sessionId, onLoaded }) => {
  const { t } = useTranslation();
  const { data, isFetching } = useClass(sessionId);

  useEffect(() => {
    if (data?.workout) onLoaded(data);
  }, [data, onLoaded]);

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
