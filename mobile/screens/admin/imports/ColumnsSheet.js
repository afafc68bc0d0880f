import { columnsFormInput } from '@kettlehour/rules/inputs/memberImports';
import { SelectField, Sheet, SubmitButton } from '../../../components';
import { useInputForm } from '../../../src/hooks/forms';
import { useWords } from '../../../src/i18n/words';

const ColumnsSheet = ({ preview: { headings, columns }, onSave, onClose }) => {
  const t = useWords();
  const form = useInputForm(columnsFormInput, columns, (assigned) => {
    onSave(assigned);
    onClose();
  });
  const options = [
    { value: null, title: t('memberImport.columns.none') },
    ...headings.map(({ heading }, value) => ({
      value,
      title: heading || t('memberImport.columns.numbered', { number: value + 1 }),
    })),
  ];

  return (
    <Sheet title={t('memberImport.columns.title')} dirty={form.dirty} onClose={onClose}>
      {Object.entries(form.watch()).map(([field, index]) => (
        <SelectField
          key={field}
          form={form}
          name={field}
          label={t(`memberImport.fields.${field}`)}
          hint={headings[index]?.example ? t('memberImport.columns.example', headings[index]) : undefined}
          options={options}
        />
      ))}
      <SubmitButton form={form} title={t('common.done')} />
    </Sheet>
  );
};

export default ColumnsSheet;
