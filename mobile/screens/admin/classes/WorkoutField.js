import { differs } from '@kettlehour/rules/edits';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Field, PickerBox } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { partsTitle } from '../../../src/utils/classText';
import PartsChanged from '../../common/classes/PartsChanged';
import PartsSheet from '../../common/classes/PartsSheet';

/** Sets the form's `workoutIds` and `workoutId`, and keeps the `parts` beside them to show. */
const WorkoutField = ({ form, session }) => {
  const t = useWords();
  const { control } = form;
  const list = useController({ control, name: 'workoutIds' });
  const main = useController({ control, name: 'workoutId' });
  const parts = useWatch({ control, name: 'parts' });
  const [picking, setPicking] = useState(false);
  // The parts of the edited `session` when others were first chosen.
  const [seenIds, setSeenIds] = useState();
  const isOvertaken = seenIds && [seenIds, list.field.value].every((ids) => differs(ids, session.workoutIds));
  const label = t('admin.classForm.workout');
  const error = list.fieldState.error ?? main.fieldState.error;

  const handleSave = (choice) => {
    setSeenIds(seenIds ?? session?.workoutIds);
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
      {isOvertaken && <PartsChanged parts={session.parts} />}
      {picking && (
        <PartsSheet parts={parts} mainId={main.field.value} onSave={handleSave} onClose={() => setPicking(false)} />
      )}
    </Field>
  );
};

export default WorkoutField;
