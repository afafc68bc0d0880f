import { figuresOf, offersCapped } from '@kettlehour/rules/scoreEntry';
import { useWatch } from 'react-hook-form';
import { ChoiceField, Column, DurationField, FieldPair, TextField, useIsNarrow } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import NoteField from './NoteField';
import RxField from './RxField';
import SetFields from './SetFields';

/** The fields of a form that is checked by `scoreFormInput(workout)`. */
const ScoreFields = ({ form, workout, likelyLoads }) => {
  const t = useWords();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const capped = useWatch({ control: form.control, name: 'capped' });
  const figure = { form, keyboard: 'whole', placeholder: '0', selectTextOnFocus: true, inputStyle: styles.figure };
  const { scoreType, repsPerRound } = workout;
  const hasEnding = offersCapped(workout, { capped });

  const renderFigures = () => {
    const [name] = figuresOf(workout, { capped });
    if (name === 'load') return <SetFields form={form} likely={likelyLoads} />;
    if (name === 'rounds') {
      const hint = repsPerRound ? t('results.fields.perRound', { count: repsPerRound }) : undefined;
      return (
        <FieldPair short>
          <TextField {...figure} name="rounds" label={t('results.fields.rounds')} hint={hint} next="reps" />
          <TextField {...figure} name="reps" label={t('results.fields.extraReps')} />
        </FieldPair>
      );
    }
    const label = t(`results.fields.${hasEnding && capped ? 'repsAtCap' : scoreType}`);
    if (name === 'scoreSec') {
      const large = { inputStyle: [styles.figure, isNarrow && styles.narrow], maxFontSizeMultiplier: 1.15 };
      return <DurationField tenths {...large} form={form} name={name} label={label} />;
    }
    return <TextField {...figure} name={name} label={label} />;
  };

  return (
    <Column gap={14}>
      {hasEnding && (
        <ChoiceField
          segmented
          form={form}
          name="capped"
          label={t('results.fields.ending')}
          options={[
            { value: false, title: t('results.fields.finished') },
            { value: true, title: t('results.fields.capped') },
          ]}
        />
      )}
      {renderFigures()}
      <RxField form={form} hint={t('results.fields.standardHint')} />
      <NoteField form={form} />
    </Column>
  );
};

const useStyles = themedStyles(({ fonts }) => ({
  figure: { minHeight: 72, fontFamily: fonts.figure, fontSize: 44, textAlign: 'center' },
  narrow: { fontSize: 36 },
}));

export default ScoreFields;
