import { fillFormInput } from '@kettlehour/rules/inputs/memberImports';
import { Fragment, useState } from 'react';
import { DateField, Heading, Sheet, SubmitButton, TextField } from '../../../components';
import { useInputForm } from '../../../src/hooks/forms';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import FirstRows from '../../common/files/FirstRows';

const BalanceField = ({ usual, ...field }) => <TextField keyboard="whole" placeholder={usual?.toString()} {...field} />;

const EndField = ({ usual, next, ...field }) => {
  const formats = useFormats();
  return <DateField optional placeholder={usual && formats.date(usual)} {...field} />;
};

const FIELDS = { classesLeft: BalanceField, end: EndField };

/** The values of one `field` for the rows in which it is `missing`. `filled` and `onSave` have them by line. */
const FillSheet = ({ field, missing, filled, onSave, onClose }) => {
  const t = useWords();
  // A preview that arrives meanwhile must not move what was typed to another person.
  const [rows] = useState(missing);
  const values = { all: '', each: rows.map(({ line }) => filled[line] ?? '') };
  const form = useInputForm(fillFormInput(field), values, ({ all, each }) => {
    const typed = rows.map(({ line }, index) => [line, each[index] ?? all]);
    onSave(Object.fromEntries(typed.filter(([, value]) => value !== null)));
    onClose();
  });
  const Value = FIELDS[field];
  const all = form.watch('all');

  const renderRow = ({ line, name, plan, assumed }, index) => (
    <Value
      key={line}
      form={form}
      name={`each.${index}`}
      label={joinWithDots(name, plan)}
      usual={all || assumed}
      next={index + 1 < rows.length ? `each.${index + 1}` : undefined}
    />
  );

  return (
    <Sheet title={t(`memberImport.${field}.title`)} dirty={form.dirty} onClose={onClose}>
      {rows.length > 1 && (
        <>
          <Value form={form} name="all" label={t('memberImport.fillAll')} />
          <Heading variant="caps" title={t('memberImport.fillEach')} />
        </>
      )}
      <FirstRows first={4} rows={rows} renderRow={renderRow} Frame={Fragment} />
      <SubmitButton form={form} title={t('common.done')} />
    </Sheet>
  );
};

export default FillSheet;
