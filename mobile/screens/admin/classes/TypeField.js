import { useWatch } from 'react-hook-form';
import { Chips, Column, memoField, TextField } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { useClassTypes } from './useClassTypes';

/** Any text, with this week's types and the usual ones a tap away, so that one type keeps one spelling. */
const TypeField = ({ form }) => {
  const t = useWords();
  const types = useClassTypes();
  const typed = useWatch({ control: form.control, name: 'type' });

  return (
    <Column gap={2}>
      <TextField form={form} name="type" label={t('admin.classForm.type')} keyboard="name" />
      <Chips
        scroll
        label={t('admin.classForm.usualTypes')}
        options={types.map((type) => ({ value: type, title: type }))}
        value={typed}
        onChange={(type) => form.setValue('type', type, { shouldDirty: true, shouldValidate: true })}
      />
    </Column>
  );
};

export default memoField(TypeField);
