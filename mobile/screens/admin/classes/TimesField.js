import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Chip, Chips, Field } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { useServices } from '../../../src/services/ServicesContext';

const USUAL_TIMES = ['06:00', '07:00', '08:00', '09:00', '10:00', '12:00', '16:00', '17:00', '18:00', '19:00'];

const inOrder = (times) => [...new Set(times)].sort();

/** A series' start times: the usual hours take one tap, and any other the picker. `move` is a time being moved. */
const TimesField = ({ form, hint, move }) => {
  const t = useWords();
  const formats = useFormats();
  const { DatePicker } = useServices().views;
  const { field, fieldState } = useController({ control: form.control, name: 'times' });
  // A time that is turned off keeps its chip, so that a slip takes one tap to undo.
  const [kept, setKept] = useState(USUAL_TIMES);
  const offered = inOrder([...kept, ...field.value]);
  const [picking, setPicking] = useState(false);
  const label = t('admin.classForm.times');

  const handleChange = (times) => {
    setKept(offered);
    field.onChange(inOrder(times));
  };
  const handlePick = (time) => {
    setPicking(false);
    handleChange([...field.value, time]);
  };
  const titleOf = (time) =>
    time === move?.from && time !== move.to
      ? t('admin.classForm.moved', { from: formats.time(time), to: formats.time(move.to) })
      : formats.time(time);

  return (
    <Field ref={field.ref} label={label} hint={hint} error={fieldState.error?.message}>
      <Chips
        label={label}
        options={offered.map((time) => ({ value: time, title: titleOf(time) }))}
        value={field.value}
        onChange={handleChange}
      >
        <Chip icon="plus" title={t('admin.classForm.otherTime')} onPress={() => setPicking(true)} />
      </Chips>
      {picking && (
        <DatePicker
          mode="time"
          title={t('admin.classForm.time')}
          value={field.value[field.value.length - 1] ?? USUAL_TIMES[0]}
          onPick={handlePick}
          onCancel={() => setPicking(false)}
        />
      )}
    </Field>
  );
};

export default TimesField;
