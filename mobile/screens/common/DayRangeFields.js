import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField, FieldPair } from '../../components';
import { useBoxToday } from '../../src/hooks/me';
import { useWords } from '../../src/i18n/words';

/** A form's `from` and `to`, today or later. One day takes one pick. */
const DayRangeFields = ({ form }) => {
  const t = useWords('common.dayRange');
  const today = useBoxToday();
  const { control, getValues, setValue } = form;
  const from = useWatch({ control, name: 'from' });
  useEffect(() => {
    if (getValues('to') < from) setValue('to', from, { shouldValidate: true });
  }, [from, getValues, setValue]);

  return (
    <FieldPair>
      <DateField form={form} name="from" label={t('from')} placeholder={t('choose')} min={today} />
      <DateField form={form} name="to" label={t('to')} placeholder={t('choose')} min={from || today} />
    </FieldPair>
  );
};

export default DayRangeFields;
