import { CLOCK_FIELDS, FORMAT_SCORES, hasRepsPerRound, WORKOUT_FORMATS } from '@kettlehour/rules/inputs/workouts';
import { SCORE_TYPES } from '@kettlehour/rules/scoreTypes';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips, ChoiceField, Column, DurationField, Field, FieldPair, Heading, TextField } from '../../../components';

const TABATA = { workSec: '20', restSec: '10', rounds: '8' };
const BANDS = ['elite', 'advanced'];

const WorkoutFields = ({ form }) => {
  const { t } = useTranslation();
  const [format, scoreType] = useWatch({ control: form.control, name: ['format', 'scoreType'] });
  const isTimed = scoreType === 'time';
  const hasScoreChoice = FORMAT_SCORES[format].length > 1;
  const counts = CLOCK_FIELDS[format].filter((name) => name !== 'capSec');
  const bandOf = (band) => ({ form, name: `bands.${band}`, label: t(`common.bands.${band}`) });

  const handleFormat = (picked) => {
    if (picked === format) return;
    const [usualScore] = FORMAT_SCORES[picked];
    const changes = {
      format: picked,
      scoreType: usualScore,
      ...(picked === 'tabata' && TABATA),
      // Minutes mean nothing as reps.
      ...(isTimed !== (usualScore === 'time') && { bands: { elite: '', advanced: '' } }),
    };
    form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });
  };

  return (
    <>
      <TextField form={form} name="title" label={t('admin.workoutForm.title')} keyboard="name" next="description" />
      <TextField
        form={form}
        name="description"
        label={t('admin.workoutForm.description')}
        placeholder={t('admin.workoutForm.descriptionPlaceholder')}
        multiline
      />
      <Field
        label={t('admin.workoutForm.format')}
        error={hasScoreChoice ? undefined : form.formState.errors.scoreType?.message}
      >
        <Chips
          label={t('admin.workoutForm.format')}
          options={WORKOUT_FORMATS.map((value) => ({ value, title: t(`common.formats.${value}`) }))}
          value={format}
          onChange={handleFormat}
        />
      </Field>
      {counts.length > 0 && (
        <FieldPair>
          {counts.map((name) => (
            <TextField
              key={name}
              form={form}
              name={name}
              label={t(`admin.workoutForm.${name}`, { context: format })}
              unit={name === 'rounds' ? undefined : t('admin.units.seconds')}
              keyboard="whole"
            />
          ))}
        </FieldPair>
      )}
      {CLOCK_FIELDS[format].includes('capSec') && (
        <DurationField form={form} name="capSec" label={t('admin.workoutForm.capSec', { context: format })} />
      )}
      {hasScoreChoice && (
        <ChoiceField
          form={form}
          name="scoreType"
          label={t('admin.workoutForm.scoreType')}
          options={FORMAT_SCORES[format].map((value) => ({ value, title: SCORE_TYPES[value].title }))}
        />
      )}
      {hasRepsPerRound({ format }) && (
        <TextField form={form} name="repsPerRound" label={t('admin.workoutForm.repsPerRound')} keyboard="whole" />
      )}
      <Heading title={t('admin.workoutForm.bands')} />
      <Field hint={t(`admin.workoutForm.bandsHint.${scoreType}`)}>
        {isTimed ? (
          <Column gap={12}>
            {BANDS.map((band) => (
              <DurationField key={band} {...bandOf(band)} />
            ))}
          </Column>
        ) : (
          <FieldPair>
            {BANDS.map((band) => (
              <TextField key={band} {...bandOf(band)} unit={t('admin.units.reps')} keyboard="whole" />
            ))}
          </FieldPair>
        )}
      </Field>
    </>
  );
};

export default WorkoutFields;
