import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components';
import { useUndoRenewal } from '../../../src/hooks/renewals';

const UndoButton = ({ renewal: { id, name }, member, onDone }) => {
  const { t } = useTranslation();
  const undo = useUndoRenewal(onDone);
  return (
    <ActionButton
      small
      kind="plain"
      title={t('renewals.undo')}
      label={t('renewals.undoLabel', { name: member.name, plan: name })}
      busy={undo.busy}
      onPress={() => undo.run({ id, member })}
    />
  );
};

export default UndoButton;
