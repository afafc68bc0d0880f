import { CLOCK_FIELDS, hasRepsPerRound, SCORE_TYPES, WORKOUT_FORMATS } from '@kettlehour/rules/inputs/workouts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips, ChoiceField, Field, FieldPair, Heading, Segments, TextField, useIsNarrow } from '../../../components';

const UNITS = { capSec: 'minutes', workSec: 'seconds', restSec: 'seconds' };
const TABATA = { workSec: '20', restSec: '10', rounds: '8' };

const WorkoutFields = ({ form }) => {
  const { t } = useTranslation();
  const [format, scoreType] = useWatch({ control: form.control, name: ['format', 'scoreType'] });
  const isTimed = scoreType === 'time';
  const hasScoreChoice = SCORE_TYPES[format].length > 1;
  const Formats = useIsNarrow() ? Chips : Segments;

  const handleFormat = (picked) => {
    if (picked === format) return;
    const [usualScore] = SCORE_TYPES[picked];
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
        <Formats
          label={t('admin.workoutForm.format')}
          options={WORKOUT_FORMATS.map((value) => ({ value, title: t(`common.formats.${value}`) }))}
          value={format}
          onChange={handleFormat}
        />
      </Field>
      <FieldPair>
        {CLOCK_FIELDS[format].map((name) => (
          <TextField
            key={name}
            form={form}
            name={name}
            label={t(`admin.workoutForm.${name}`, { context: format })}
            unit={UNITS[name] && t(`admin.units.${UNITS[name]}`)}
            keyboard={name === 'capSec' ? 'punctuated' : 'whole'}
          />
        ))}
      </FieldPair>
      {hasScoreChoice && (
        <ChoiceField
          segmented
          form={form}
          name="scoreType"
          label={t('admin.workoutForm.scoreType')}
          options={SCORE_TYPES[format].map((value) => ({ value, title: t(`admin.workoutForm.scoreTypes.${value}`) }))}
        />
      )}
      {hasRepsPerRound({ format }) && (
        <TextField form={form} name="repsPerRound" label={t('admin.workoutForm.repsPerRound')} keyboard="whole" />
      )}
      <Heading title={t('admin.workoutForm.bands')} />
      <Field hint={t(`admin.workoutForm.bandsHint.${scoreType}`)}>
        <FieldPair>
          {['elite', 'advanced'].map((band) => (
            <TextField
              key={band}
              form={form}
              name={`bands.${band}`}
              label={t(`common.bands.${band}`)}
              unit={t(isTimed ? 'admin.units.minutes' : 'admin.units.reps')}
              keyboard={isTimed ? 'punctuated' : 'whole'}
            />
          ))}
        </FieldPair>
      </Field>
    </>
  );
};

export default WorkoutFields;
