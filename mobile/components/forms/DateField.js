import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useFormats } from '../../src/i18n/formats';
import { useServices } from '../../src/services/ServicesContext';
import { phoneDate } from '../../src/utils/dateText';
import Field from './Field';
import memoField from './memoField';
import PickerBox from './PickerBox';

/** Holds YYYY-MM-DD, or HH:mm when `mode` is time. An `optional` one can be cleared to null. */
const DateField = ({ form, name, label, hint, placeholder, mode = 'date', min, max, optional }) => {
  const formats = useFormats();
  const { DatePicker } = useServices().views;
  const { field, fieldState } = useController({ control: form.control, name });
  const [picking, setPicking] = useState(false);
  const isDate = mode === 'date';
  const value = field.value || undefined;
  const handlePick = (picked) => {
    setPicking(false);
    field.onChange(picked);
  };
  return (
    <Field ref={field.ref} label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        text={value && (isDate ? formats.date(value) : formats.time(value))}
        placeholder={placeholder}
        invalid={fieldState.invalid}
        onPress={() => setPicking(true)}
        onClear={optional && value ? () => field.onChange(null) : undefined}
      />
      {picking && (
        <DatePicker
          mode={mode}
          title={label}
          value={value ?? (isDate ? (min ?? phoneDate(Date.now())) : '12:00')}
          min={min}
          max={max}
          onPick={handlePick}
          onCancel={() => setPicking(false)}
        />
      )}
    </Field>
  );
};

export default memoField(DateField);
