import { useTranslation } from 'react-i18next';
import { Chips, Field } from '../../../components';

/** Narrows "this and following" to one time, or to one weekday and time. No `value` is the whole series. */
const ReachChoice = ({ series: { weekdays, times }, when, value, onChange }) => {
  const { t } = useTranslation();
  const weekly = { series: weekdays.length * times.length, time: weekdays.length, weekday_time: 1 };
  if (weekly.series === 1) return null;

  // With one weekday or one time, "every 18:00" is the same as another choice.
  const ways = [undefined, ...(weekdays.length > 1 && times.length > 1 ? ['time'] : []), 'weekday_time'];
  const options = ways.map((only) => ({ value: only, title: t(`admin.classForm.reach.${only ?? 'series'}`, when) }));
  const label = t('admin.classForm.reachFrom', when);
  const hint = t(value ? 'admin.classForm.splitHint' : 'admin.classForm.reachHint', {
    count: weekly[value ?? 'series'],
  });
  return (
    <Field label={label} hint={hint}>
      <Chips label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
};

export default ReachChoice;
