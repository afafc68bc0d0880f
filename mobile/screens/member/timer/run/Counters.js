import { counterOf, countsReps, isOpen, plannedSec } from '@kettlehour/rules/timer/plan';
import { StyleSheet, View } from 'react-native';
import Progress from './Progress';
import RepCounter from './RepCounter';
import RoundPad from './RoundPad';

/** What counts the rounds and the reps. When `compact`, they stand side by side. */
const Counters = ({ onOpenRounds, ...parts }) => {
  const { run, step, compact } = parts;
  const counter = counterOf(run);
  const Rounds = counter === 'taps' || isOpen(step) ? RoundPad : Progress;
  // The pad's room is kept between open steps, so that the clock does not change size.
  const keepsRoom = !compact && plannedSec(run) === null;
  if (!counter) return null;
  return (
    <View style={[styles.counters, compact && styles.row]}>
      <View style={[compact && styles.share, keepsRoom && styles.room]}>
        <Rounds {...parts} />
      </View>
      {countsReps(run) && (
        <View style={compact && styles.share}>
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
  room: { minHeight: 108, justifyContent: 'center' },
});

export default Counters;
