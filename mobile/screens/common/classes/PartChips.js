import { isScored } from '@kettlehour/rules/scores';
import { Chips } from '../../../components';
import { useWords } from '../../../src/i18n/words';

/** Chooses among a class's scored parts, where there is one besides this `part`. */
const PartChips = ({ part: { parts, workoutId }, onChange }) => {
  const t = useWords();
  const options = parts.filter(isScored).map(({ id, title }) => ({ value: id, title }));
  if (options.every(({ value }) => value === workoutId)) return null;
  return <Chips label={t('schedule.class.parts')} options={options} value={workoutId} onChange={onChange} />;
};

export default PartChips;
