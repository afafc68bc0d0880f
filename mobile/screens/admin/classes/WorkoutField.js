import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, PickerBox } from '../../../components';
import WorkoutPicker from '../../common/classes/WorkoutPicker';

/** Sets the form's `workoutId`, and keeps `workoutTitle` beside it to show. */
const WorkoutField = ({ form }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'workoutId' });
  const [picking, setPicking] = useState(false);
  const label = t('admin.classForm.workout');

  const handlePick = (workout) => {
    setPicking(false);
    form.setValue('workoutTitle', workout?.title ?? null);
    field.onChange(workout?.id ?? null);
  };

  return (
    <Field ref={field.ref} label={label} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        icon="dumbbell"
        text={form.getValues('workoutTitle')}
        placeholder={t('admin.workouts.unset')}
        invalid={fieldState.invalid}
        onPress={() => setPicking(true)}
      />
      {picking && <WorkoutPicker chosenId={field.value} onPick={handlePick} onClose={() => setPicking(false)} />}
    </Field>
  );
};

export default WorkoutField;
