import { counterOf, countsReps, isOpenStep, plannedSec } from '@kettlehour/rules/timer/plan';
import { StyleSheet, View } from 'react-native';
import Progress from './Progress';
import RepCounter from './RepCounter';
import RoundPad, { padHeight } from './RoundPad';

/** What counts the rounds and the reps. `inBar`, they stand side by side, and if `cramped` the reps are only typed. */
const Counters = ({ onOpenRounds, ...parts }) => {
  const { run, step, compact, inBar, cramped } = parts;
  const counter = counterOf(run);
  const Rounds = counter === 'taps' || isOpenStep(step) ? RoundPad : Progress;
  // The pad's room is kept between open steps, so that the clock does not change size.
  const keepsRoom = plannedSec(run) === null;
  if (!counter) return null;
  return (
    <View style={[styles.counters, inBar && styles.row]}>
      <View style={[inBar && styles.share, keepsRoom && [styles.room, { minHeight: padHeight(compact) }]]}>
        <Rounds {...parts} />
      </View>
      {countsReps(run) && (
        <View style={inBar && (cramped ? styles.slim : styles.share)}>
          <RepCounter {...parts} onOpenRounds={onOpenRounds} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  counters: { gap: 12 },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  share: { flex: 1 },
  slim: { width: 108 },
  room: { justifyContent: 'center' },
});

export default Counters;
