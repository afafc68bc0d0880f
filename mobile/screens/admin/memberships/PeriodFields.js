import { DateField, TextField } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';

/** A membership's dates, and its balance where it is `counted`. `usual` is what an empty field stands for. */
const PeriodFields = ({ form, counted, usual, balanceHint, isTold }) => {
  const t = useWords();
  const formats = useFormats();
  return (
    <>
      <DateField
        form={form}
        name="start"
        label={t('memberships.detail.start')}
        placeholder={usual && formats.date(usual.start)}
        optional={Boolean(usual)}
      />
      <DateField
        form={form}
        name="end"
        label={t('memberships.detail.end')}
        placeholder={usual?.end ? formats.date(usual.end) : t('memberships.noExpiry')}
        optional={Boolean(usual) || counted}
      />
      {counted && (
        <TextField
          form={form}
          name="classesLeft"
          label={t('memberships.manage.classesLeft')}
          placeholder={usual && String(usual.classesLeft)}
          hint={balanceHint}
          keyboard="whole"
        />
      )}
      <TextField
        form={form}
        name="note"
        label={t('memberships.manage.note')}
        hint={t('memberships.manage.noteHint', { context: isTold ? 'told' : undefined })}
        last
      />
    </>
  );
};

export default PeriodFields;
