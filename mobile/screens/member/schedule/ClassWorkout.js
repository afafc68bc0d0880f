import { formatDuration } from '@kettlehour/rules/typed';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton, Card, Panel, PanelRow, Row, StatusPill, Text } from '../../../components';
import { openScreen } from '../../../src/stores/place';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { formatThreshold } from '../../../src/utils/scoreText';
import WorkoutBest from '../results/WorkoutBest';

const ClassWorkout = ({ session }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: sessionId, workout } = session;
  if (!workout) {
    return (
      <Panel>
        <PanelRow
          icon="dumbbell"
          tone="inkSoft"
          title={t('schedule.class.noWorkout')}
          detail={t('schedule.class.noWorkoutHint')}
        />
      </Panel>
    );
  }

  const cap = workout.capSec && formatDuration(workout.capSec);

  return (
    <Card>
      <Row gap={6}>
        <Text role="heading" variant="section" grow>
          {workout.title}
        </Text>
        <StatusPill tone="brand" title={t(`common.formats.${workout.format}`)} />
        {cap && <StatusPill title={workout.format === 'amrap' ? cap : t('schedule.class.cap', { cap })} />}
      </Row>
      {Boolean(workout.description) && <Text>{workout.description}</Text>}
      {workout.bands && (
        <Text variant="meta" tone="inkFaint">
          {joinWithDots(formatThreshold('elite', workout), formatThreshold('advanced', workout))}
        </Text>
      )}
      <WorkoutBest session={session} />
      <Row>
        <ActionButton
          small
          grow
          kind="soft"
          icon="timer-outline"
          title={t('schedule.class.startTimer')}
          onPress={() => openScreen('TimerSetup', { sessionId })}
        />
        <ActionButton
          small
          grow
          kind="soft"
          icon="podium-gold"
          title={t('schedule.class.leaderboard')}
          onPress={() => navigation.navigate('Leaderboard', { sessionId })}
        />
      </Row>
    </Card>
  );
};

export default ClassWorkout;
