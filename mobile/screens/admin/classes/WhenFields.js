import { dateIn, timeIn } from '@kettlehour/rules/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FieldPair } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import TimesField from './TimesField';
import WeekdaysField from './WeekdaysField';

/** When the classes of the form's `scope` take place. With `only`, their days and time are already chosen. */
const WhenFields = ({ form, scope, only, session }) => {
  const { t } = useTranslation();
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
    const time = timeIn(session.start, session.timeZone);
    return (
      <>
        <DateField
          form={form}
          name="start"
          mode="time"
          label={t('admin.classForm.move', { time })}
          hint={t('admin.classForm.moveHint')}
        />
        {!only && <WeekdaysField form={form} />}
        {!only && <TimesField form={form} hint={t('admin.classForm.dropHint')} move={{ from: time, to: start }} />}
        {lastDay(dateIn(session.start, session.timeZone))}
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
