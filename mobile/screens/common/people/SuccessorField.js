import { isStaff } from '@kettlehour/rules/roles';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Field, PickerBox } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import PersonPicker from './PersonPicker';

/** Picks the next admin of `boxId` from anyone else in it who has an account, staff first. */
const SuccessorField = ({ form, name, boxId }) => {
  const t = useWords();
  // The chosen name goes with this field, so the id must not stay behind in the form.
  const { field, fieldState } = useController({ control: form.control, name, shouldUnregister: true });
  const [chosen, setChosen] = useState(null);
  const [picking, setPicking] = useState(false);
  const label = t('admin.person.successor');
  const { user } = useMe();
  const candidatesIn = (people) =>
    people
      .filter(({ id, noAccount }) => id !== user.id && !noAccount)
      .sort((a, b) => isStaff(b.role) - isStaff(a.role));
  const handlePick = (person) => {
    setPicking(false);
    setChosen(person);
    field.onChange(person.id);
  };
  return (
    <Field ref={field.ref} label={label} error={fieldState.error?.message}>
      {picking ? (
        <PersonPicker boxId={boxId} narrow={candidatesIn} onPick={handlePick} />
      ) : (
        <PickerBox
          label={label}
          icon="shield-crown-outline"
          text={chosen?.name}
          invalid={fieldState.invalid}
          onPress={() => setPicking(true)}
        />
      )}
    </Field>
  );
};

export default SuccessorField;
