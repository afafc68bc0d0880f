import { slotDate, slotTime } from '@kettlehour/rules/series/slots';
import { useWatch } from 'react-hook-form';
import { DateField, FieldPair } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatWeekly } from '../../../src/utils/seriesText';
import TimesField from './TimesField';
import WeekdaysField from './WeekdaysField';

/** When the classes of the form's `scope` take place. With `only`, their days and time are already chosen. */
const WhenFields = ({ form, scope, only, session }) => {
  const t = useWords();
  const formats = useFormats();
  const today = useBoxToday();
  const [from, start] = useWatch({ control: form.control, name: ['from', 'start'] });

  const lastDay = (min) => (
    <DateField
      form={form}
      name="until"
      label={t('admin.classForm.until')}
      placeholder={t('admin.classForm.noEnd')}
      min={min}
      optional
    />
  );

  if (scope === 'weekly') {
    return (
      <>
        <WeekdaysField form={form} />
        <TimesField form={form} />
        <FieldPair>
          <DateField form={form} name="from" label={t('admin.classForm.from')} min={today} />
          {lastDay(from)}
        </FieldPair>
      </>
    );
  }
  if (scope === 'following') {
    const time = slotTime(session.slot);
    const lacking = session.series.except.map((gap) =>
      formatWeekly({ weekdays: [gap.weekday], times: [gap.time] }, formats),
    );
    const hint = t('admin.classForm.dropHint', { count: lacking.length, lacking: lacking.join(', ') });
    return (
      <>
        <DateField
          form={form}
          name="start"
          mode="time"
          label={t('admin.classForm.move', { time: formats.time(time) })}
          hint={t('admin.classForm.moveHint')}
        />
        {!only && <WeekdaysField form={form} />}
        {!only && <TimesField form={form} hint={hint} move={{ from: time, to: start }} />}
        {lastDay(slotDate(session.slot))}
      </>
    );
  }
  return (
    <FieldPair>
      <DateField form={form} name="date" label={t('admin.classForm.date')} min={today} />
      <DateField form={form} name="start" mode="time" label={t('admin.classForm.time')} />
    </FieldPair>
  );
};

export default WhenFields;
