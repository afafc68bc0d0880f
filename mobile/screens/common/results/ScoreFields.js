import { formatDuration } from '@kettlehour/rules/typed';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, Column, DurationField, FieldPair, TextField } from '../../../components';
import { themedStyles } from '../../../src/theme';

/** A form's starting values, from a score, a part of one, or nothing. */
export const scoreValues = (score) => ({
  scoreSec: score?.scoreSec == null ? '' : formatDuration(score.scoreSec),
  rounds: String(score?.rounds ?? ''),
  reps: String(score?.reps ?? ''),
  capped: score?.capped ?? false,
  rx: score?.rx ?? true,
});

/** The fields of a form that is checked by `scoreInput(workout)`. */
const ScoreFields = ({ form, workout: { scoreType, capSec, repsPerRound } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const capped = useWatch({ control: form.control, name: 'capped' });
  const figure = { form, keyboard: 'whole', placeholder: '0', selectTextOnFocus: true, inputStyle: styles.figure };
  const isTimed = scoreType === 'time';

  const renderFigures = () => {
    if (scoreType === 'rounds_reps') {
      const hint = repsPerRound ? t('results.fields.perRound', { count: repsPerRound }) : undefined;
      return (
        <FieldPair>
          <TextField {...figure} name="rounds" label={t('results.fields.rounds')} hint={hint} next="reps" />
          <TextField {...figure} name="reps" label={t('results.fields.extraReps')} />
        </FieldPair>
      );
    }
    if (isTimed && !capped) {
      const large = { inputStyle: styles.figure, maxFontSizeMultiplier: 1.15 };
      return <DurationField {...large} form={form} name="scoreSec" label={t('results.fields.time')} />;
    }
    return <TextField {...figure} name="reps" label={t(`results.fields.${isTimed ? 'repsAtCap' : 'reps'}`)} />;
  };

  return (
    <Column gap={14}>
      {isTimed && (capSec > 0 || capped) && (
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
      <ChoiceField
        segmented
        form={form}
        name="rx"
        label={t('results.fields.standard')}
        hint={t('results.fields.standardHint')}
        options={[
          { value: true, title: t('results.score.rx') },
          { value: false, title: t('results.score.scaled') },
        ]}
      />
    </Column>
  );
};

const useStyles = themedStyles(({ fonts }) => ({
  figure: { minHeight: 72, fontFamily: fonts.figure, fontSize: 44, textAlign: 'center' },
}));

export default ScoreFields;
