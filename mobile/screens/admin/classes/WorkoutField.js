import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, PickerBox } from '../../../components';
import { partsTitle } from '../../../src/utils/classText';
import PartsSheet from '../../common/classes/PartsSheet';

/** Sets the form's `workoutIds` and `workoutId`, and keeps the `parts` beside them to show. */
const WorkoutField = ({ form }) => {
  const { t } = useTranslation();
  const { control } = form;
  const list = useController({ control, name: 'workoutIds' });
  const main = useController({ control, name: 'workoutId' });
  const parts = useWatch({ control, name: 'parts' });
  const [picking, setPicking] = useState(false);
  const label = t('admin.classForm.workout');
  const error = list.fieldState.error ?? main.fieldState.error;

  const handleSave = (choice) => {
    form.setValue('parts', choice.parts);
    list.field.onChange(choice.workoutIds);
    main.field.onChange(choice.workoutId);
    return true;
  };

  return (
    <Field ref={(view) => [list, main].forEach(({ field }) => field.ref(view))} label={label} error={error?.message}>
      <PickerBox
        label={label}
        icon="dumbbell"
        text={partsTitle(parts)}
        placeholder={t('admin.workouts.unset')}
        invalid={Boolean(error)}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PartsSheet parts={parts} mainId={main.field.value} onSave={handleSave} onClose={() => setPicking(false)} />
      )}
    </Field>
  );
};

export default WorkoutField;
