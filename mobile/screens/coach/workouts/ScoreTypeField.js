import { scoreTypesOf, USUAL_SCORES } from '@kettlehour/rules/inputs/workouts';
import { SCORE_TYPES } from '@kettlehour/rules/scoreTypes';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chips, Dropdown, Field, Row, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const optionOf = (value) => ({ value, title: SCORE_TYPES[value].title });

/** A chip for each usual way to score the `format`, and the rest behind More. */
const ScoreTypeField = ({ form, format, onChange }) => {
  const t = useWords();
  const { field, fieldState } = useController({ control: form.control, name: 'scoreType' });
  const { value } = field;
  const label = t('admin.workoutForm.scoreType');
  const isUsual = USUAL_SCORES[format].includes(value);
  return (
    <Field ref={field.ref} error={fieldState.error?.message}>
      <Row wrap gap={0} style={styles.row}>
        <Text role="heading" variant="section">
          {label}
        </Text>
        <View style={styles.choices}>
          <Chips label={label} options={USUAL_SCORES[format].map(optionOf)} value={value} onChange={onChange}>
            <Dropdown
              label={t('admin.workoutForm.moreScoreTypes')}
              title={isUsual ? t('admin.workoutForm.more') : undefined}
              selected={!isUsual}
              options={scoreTypesOf(format).map(optionOf)}
              value={value}
              onChange={onChange}
            />
          </Chips>
        </View>
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', marginBottom: -5 },
  choices: { maxWidth: '100%' },
});

export default ScoreTypeField;
