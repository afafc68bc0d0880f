import { useController } from 'react-hook-form';
import Chips from '../controls/Chips';
import Segments from '../controls/Segments';
import Field from './Field';
import memoField from './memoField';

/** Chips bound to a form, or Segments when `segmented`. */
const ChoiceField = ({ form, name, label, hint, options, segmented }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const Choices = segmented ? Segments : Chips;
  return (
    <Field ref={field.ref} label={label} hint={hint} error={fieldState.error?.message}>
      <Choices label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
};

export default memoField(ChoiceField);
