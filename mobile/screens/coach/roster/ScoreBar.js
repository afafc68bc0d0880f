import { figuresOf, offersCapped } from '@kettlehour/rules/scoreEntry';
import { LOAD_UNITS } from '@kettlehour/rules/sets';
import { StyleSheet } from 'react-native';
import { ActionButton, Chip, Chips, Column, Link, Row, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { rxOptions } from '../../../src/utils/scoreText';
import { formatResult } from '../coachText';
import { useDesk } from './DeskContext';

/** Sits on the keyboard while a result is typed. */
const ScoreBar = () => {
  const { part, scoring } = useDesk();
  const t = useWords();
  const { active, following, isTyping } = scoring;
  const { row, values, score, problem } = active;
  const { workout } = part;

  const describe = () => {
    const saved = row.isResultSynced ? 'coach.scores.posted' : 'coach.scores.onPhone';
    if (row.result) return t(score ? 'coach.scores.replaces' : saved, { score: formatResult(row.result) });
    return score
      ? formatResult(score)
      : t(values.capped ? 'results.fields.repsAtCap' : `coach.scores.hints.${workout.scoreType}`);
  };
  const handleChoice = (change) => {
    scoring.edit(active, change);
    scoring.refocus();
  };

  return (
    <Column style={styles.bar}>
      <Row gap={12}>
        <Column grow>
          <Text variant="cardTitle" lines={1} ellipsizeMode="middle" maxFontSizeMultiplier={1.3}>
            {row.athlete.name}
          </Text>
          <Text role="status" variant="detail" tone={problem && !isTyping ? 'danger' : 'inkSoft'}>
            {problem ?? describe()}
          </Text>
        </Column>
        {following && <Link title={t('common.done')} onPress={scoring.finish} />}
      </Row>
      <Row gap={6} wrap>
        <Chips
          label={t('results.fields.standard')}
          value={values.rx}
          onChange={(rx) => handleChoice({ rx })}
          options={rxOptions()}
        />
        {offersCapped(workout, values) && (
          <Chip
            role="checkbox"
            aria-checked={values.capped}
            selected={values.capped}
            title={t('results.fields.capped')}
            onPress={() => handleChoice({ capped: !values.capped })}
          />
        )}
        {figuresOf(workout, values).includes('load') && (
          <Chip
            label={t('coach.scores.unit', { unit: values.unit })}
            title={values.unit}
            endIcon="swap-horizontal"
            onPress={() => handleChoice({ unit: LOAD_UNITS.find((other) => other !== values.unit) })}
          />
        )}
        <ActionButton
          small
          title={t(following ? 'coach.scores.next' : 'common.done')}
          onPress={scoring.advance}
          style={styles.next}
        />
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({ bar: { marginVertical: -4, gap: 2 }, next: { marginLeft: 'auto' } });

export default ScoreBar;
