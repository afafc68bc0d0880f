import { withBandsOf } from '@kettlehour/rules/divisions';
import { isScored } from '@kettlehour/rules/scores';
import { StyleSheet } from 'react-native';
import { Card, IconButton, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { openScreen } from '../../../src/stores/place';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import PartActions from './PartActions';
import { partParams } from './partParams';
import WorkoutText from './WorkoutText';

/** A class's `partOf`, over any `children` and its `actions`. A warm-up among others needs no row of them. */
const PartCard = ({ part, division, actions, children }) => {
  const t = useWords();
  const { workout, workoutIds, mainId } = part;
  const isMain = workout.id === mainId;
  const isBrief = workoutIds.length > 1 && !isScored(workout);
  return (
    <Card role="group" aria-label={workout.title}>
      {workoutIds.length > 1 && (
        <Text variant="caps" tone={isMain ? 'brand' : 'inkFaint'} style={styles.place}>
          {joinWithDots(
            t('schedule.class.part', { number: workoutIds.indexOf(workout.id) + 1 }),
            isMain && t('schedule.class.main'),
          )}
        </Text>
      )}
      <WorkoutText workout={withBandsOf(workout, division)}>
        {isBrief && (
          <IconButton
            icon="timer-outline"
            size={22}
            tone="brand"
            label={`${t('schedule.class.timer')}: ${workout.title}`}
            onPress={() => openScreen('TimerSetup', partParams(part))}
            style={styles.timer}
          />
        )}
      </WorkoutText>
      {children}
      {!isBrief && (actions || <PartActions part={part} />)}
    </Card>
  );
};

const styles = StyleSheet.create({ place: { marginBottom: -8 }, timer: { marginVertical: -11, marginRight: -8 } });

export default PartCard;
