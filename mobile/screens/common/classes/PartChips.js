import { isScored } from '@kettlehour/rules/scores';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../../components';

/** Chooses among a class's scored parts, where there is one besides this `part`. */
const PartChips = ({ part: { parts, workoutId }, onChange }) => {
  const { t } = useTranslation();
  const options = parts.filter(isScored).map(({ id, title }) => ({ value: id, title }));
  if (options.every(({ value }) => value === workoutId)) return null;
  return <Chips label={t('schedule.class.parts')} options={options} value={workoutId} onChange={onChange} />;
};

export default PartChips;
