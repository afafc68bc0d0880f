import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components';
import { useClosureOn } from '../../../src/hooks/closures';

const ClosedNote = ({ box, date }) => {
  const { t } = useTranslation();
  const closure = useClosureOn(box.id)(date);
  return (
    closure && (
      <Callout icon="door-closed" title={t('closures.boxClosed', { name: box.name })} detail={closure.reason} />
    )
  );
};

export default ClosedNote;
