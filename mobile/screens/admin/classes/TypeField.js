import { searchKey } from '@kettlehour/rules/typed';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips, Column, TextField } from '../../../components';
import { useSchedule } from '../../../src/hooks/classes';
import { useBoxToday, useMe } from '../../../src/hooks/me';

const USUAL_TYPES = ['wod', 'openGym', 'weightlifting', 'gymnastics'];

/** Any text, with this week's types and the usual ones a tap away, so that one type keeps one spelling. */
const TypeField = ({ form }) => {
  const { t } = useTranslation();
  const { week } = useSchedule(useMe().box, useBoxToday());
  const typed = useWatch({ control: form.control, name: 'type' });
  const own = [...new Set(week.data?.map(({ type }) => type))];
  const usual = USUAL_TYPES.map((name) => t(`admin.classForm.types.${name}`));
  const types = [...own, ...usual.filter((type) => !own.map(searchKey).includes(searchKey(type)))];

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

export default TypeField;
