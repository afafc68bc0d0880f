import { Callout } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { partsTitle } from '../../../src/utils/classText';

/** Tells whoever is editing that someone else has saved these `parts` meanwhile. */
const PartsChanged = ({ parts }) => {
  const t = useWords();
  return (
    <Callout
      tone="waiting"
      title={t('admin.parts.changed')}
      detail={t('admin.parts.changedHint', { title: partsTitle(parts) ?? t('admin.workouts.without') })}
    />
  );
};

export default PartsChanged;
