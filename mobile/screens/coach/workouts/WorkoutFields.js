import {
  CLOCK_FIELDS,
  hasRepsPerRound,
  isLift,
  USUAL_SCORES,
  WORKOUT_FORMATS,
} from '@kettlehour/rules/inputs/workouts';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { Chips, DurationField, Field, FieldPair, memoField, TextField } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import BandFields from './BandFields';
import IntervalFields from './IntervalFields';
import LiftFields from './LiftFields';
import ScoreTypeField from './ScoreTypeField';
import { formBandUnit, workoutValues } from './workoutValues';

const TABATA = { workSec: '20', restSec: '10', rounds: '8' };

const WorkoutFields = ({ form }) => {
  const t = useWords();
  const { weightUnit } = useMe().user;
  const [format, scoreType] = useWatch({ control: form.control, name: ['format', 'scoreType'] });
  const lastPlan = useRef(null);
  const counts = CLOCK_FIELDS[format].filter((name) => name !== 'capSec');

  const change = (changes) => {
    const values = form.getValues();
    // Minutes mean nothing as reps.
    const isSameUnit = formBandUnit(values) === formBandUnit({ ...values, ...changes });
    const { bands, divisionBands } = workoutValues();
    const cleared = !isSameUnit && { bands, divisionBands, bandUnit: weightUnit };
    form.reset({ ...values, ...changes, ...cleared }, { keepDefaultValues: true });
  };
  const handleFormat = (picked) => {
    if (picked === format) return;
    // A plan outlasts a stray tap on another format.
    lastPlan.current = form.getValues('blocks') ?? lastPlan.current;
    const blocks = picked === 'intervals' ? (lastPlan.current ?? workoutValues({ format: picked }).blocks) : null;
    change({ format: picked, scoreType: USUAL_SCORES[picked][0], blocks, ...(picked === 'tabata' && TABATA) });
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
      <Field label={t('admin.workoutForm.format')}>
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
      <IntervalFields form={form} />
      <ScoreTypeField form={form} format={format} onChange={(picked) => change({ scoreType: picked })} />
      {isLift({ format, scoreType }) && <LiftFields form={form} />}
      {hasRepsPerRound({ format, scoreType }) && (
        <TextField form={form} name="repsPerRound" label={t('admin.workoutForm.repsPerRound')} keyboard="whole" />
      )}
      <BandFields form={form} />
    </>
  );
};

export default memoField(WorkoutFields);
