import { roundRepsInput } from '@kettlehour/rules/inputs/timer';
import { scoreTypeOfTimer } from '@kettlehour/rules/timer/modes';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet, SubmitButton, TextField } from '../../../../components';
import { useEditForm } from '../../../../src/hooks/forms';
import { useTimerHistory } from '../../../../src/hooks/timerHistory';
import { useWords } from '../../../../src/i18n/words';
import { keepRoundReps } from '../../../../src/stores/timer';

/** Types the reps or calories of every round so far. The round in hand comes first. */
const RoundRepsSheet = ({ run, step, onClose }) => {
  const t = useWords();
  const { sessions } = useTimerHistory();
  const context = scoreTypeOfTimer(run);
  // No field is added under the thumb when the next round starts.
  const [rounds] = useState(() => [...Array(Math.max(step.planRound + 1, run.roundReps.length)).keys()]);
  const current = { roundReps: rounds.map((round) => String(run.roundReps[round] || '')) };
  const form = useEditForm(roundRepsInput, current, {
    save: ({ roundReps }) => keepRoundReps(roundReps, sessions),
    onDone: onClose,
  });
  return (
    <Sheet title={t('timer.reps.title', { context })} dirty={form.dirty} onClose={onClose}>
      <View style={styles.grid}>
        {[...rounds].reverse().map((round, place) => (
          <View key={round} style={styles.cell}>
            <TextField
              last
              form={form}
              name={`roundReps.${round}`}
              label={t('timer.round', { number: round + 1, context })}
              keyboard="whole"
              placeholder="0"
              selectTextOnFocus
              autoFocus={place === 0}
            />
          </View>
        ))}
      </View>
      <SubmitButton form={form} title={t('common.save')} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { width: '33.33%', padding: 5 },
});

export default RoundRepsSheet;
