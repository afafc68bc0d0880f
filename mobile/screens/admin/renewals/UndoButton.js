import { ActionButton } from '../../../components';
import { useUndoRenewal } from '../../../src/hooks/renewals';
import { useWords } from '../../../src/i18n/words';

const UndoButton = ({ renewal: { id, name }, member, onDone }) => {
  const t = useWords();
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
