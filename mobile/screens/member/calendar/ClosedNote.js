import { Callout } from '../../../components';
import { useClosureOn } from '../../../src/hooks/closures';
import { useWords } from '../../../src/i18n/words';

const ClosedNote = ({ box, date }) => {
  const t = useWords();
  const closure = useClosureOn(box.id)(date);
  return (
    closure && (
      <Callout icon="door-closed" title={t('closures.boxClosed', { name: box.name })} detail={closure.reason} />
    )
  );
};

export default ClosedNote;
