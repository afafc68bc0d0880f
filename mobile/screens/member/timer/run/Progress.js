import { canUndoIn } from '@kettlehour/rules/timer/engine';
import { blocksOf, placeOfBlock } from '@kettlehour/rules/timer/plan';
import { View } from 'react-native';
import { Column, Row, Text } from '../../../../components';
import { useWords } from '../../../../src/i18n/words';
import { themedStyles } from '../../../../src/theme';
import { placeInPlan } from './placeInPlan';
import Tally from './Tally';
import UndoButton from './UndoButton';

/** How far through its plan the clock has come. */
const Progress = ({ run, phase, step, narrow, compact }) => {
  const t = useWords();
  const styles = useStyles();
  const { unit, number, count } = placeInPlan(run, step);
  const blocks = blocksOf(run);
  const block = placeOfBlock(blocks, step.block);
  return (
    <Column gap={compact ? 4 : 8}>
      <View style={styles.heading}>
        <Tally narrow={narrow}>{t(`timer.run.${unit}`, { number, count })}</Tally>
        {canUndoIn(run, step) && <UndoButton run={run} tone="onHero" />}
      </View>
      <Row gap={count > 30 ? 1 : 4} style={styles.pips}>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={[styles.pip, phase !== 'lead_in' && index < number && styles.reached]} />
        ))}
      </Row>
      {blocks.length > 1 && !compact && (
        <Text variant="action" tone="onHero" center maxFontSizeMultiplier={1.2}>
          {unit === block.unit ? ' ' : t(`timer.run.${block.unit}`, block)}
        </Text>
      )}
    </Column>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  heading: { justifyContent: 'center' },
  pips: { marginHorizontal: 8 },
  pip: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.phaseShade },
  reached: { backgroundColor: colors.onHero },
}));

export default Progress;
