import { canNarrow, reachedTimes } from '@kettlehour/rules/series/split';
import { Chips, Field } from '../../../components';
import { useWords } from '../../../src/i18n/words';

/** The values of `only` that reach different classes from this one, widest first. Undefined is the whole series. */
export const waysToNarrow = ({ series, slot }) => {
  if (!canNarrow(series, slot)) return [undefined];
  const [all, atTime] = [undefined, 'time'].map((only) => reachedTimes(series, slot, only).length);
  return [undefined, ...(atTime > 1 && atTime < all ? ['time'] : []), ...(all > 1 ? ['weekday_time'] : [])];
};

/** Narrows "this and following" to one time, or to one weekday and time. `when` words the class's slot. */
const ReachChoice = ({ session, when, value, onChange }) => {
  const t = useWords();
  const ways = waysToNarrow(session);
  if (ways.length === 1) return null;

  const options = ways.map((only) => ({ value: only, title: t(`admin.classForm.reach.${only ?? 'series'}`, when) }));
  const label = t('admin.classForm.reachFrom', when);
  const hint = t(value ? 'admin.classForm.splitHint' : 'admin.classForm.reachHint', {
    count: reachedTimes(session.series, session.slot, value).length,
  });
  return (
    <Field label={label} hint={hint}>
      <Chips label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
};

export default ReachChoice;
