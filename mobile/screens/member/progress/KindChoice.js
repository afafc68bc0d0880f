import { offeredAs } from '@kettlehour/rules/progress/kinds';
import { Chips, Segments } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const MOST_SEGMENTS = 4;

/** One of a movement's `kinds`, where it has several. */
const KindChoice = ({ kinds, kind, onChange }) => {
  const t = useWords();
  if (kinds.length < 2) return null;
  const Choice = kinds.length > MOST_SEGMENTS ? Chips : Segments;
  const options = kinds.map((value) => ({ value, title: t(`progress.kinds.${value}`) }));
  return <Choice label={t('progress.entry.kind')} options={options} value={offeredAs(kind)} onChange={onChange} />;
};

export default KindChoice;
