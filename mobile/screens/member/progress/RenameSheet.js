import { measureRenameInput } from '@kettlehour/rules/inputs/progress';
import { kindNamed, measureKey } from '@kettlehour/rules/progress/body';
import { Sheet, SubmitButton, TextField } from '../../../components';
import { useEditForm } from '../../../src/hooks/forms';
import { useConfirm } from '../../../src/hooks/questions';
import { useWords } from '../../../src/i18n/words';
import { renameMeasure } from '../../../src/stores/progress';
import { reportQueued } from '../../../src/stores/reportQueued';
import { measureName } from '../../../src/utils/progressText';

/** Renames one of the `measures` with all its readings. `onRenamed` gets its new key. */
const RenameSheet = ({ measures, measure: { key, label, unit, readings }, onRenamed, onClose }) => {
  const t = useWords();
  const count = readings.length;
  const confirm = useConfirm(count);

  const mayJoin = (other) =>
    confirm({
      title: t('progress.body.joinTitle', { name: measureName(other) }),
      message: t('progress.body.joinMessage', { count }),
      yes: t('progress.body.join'),
    });

  const save = async (_changes, renaming) => {
    const newKey = measureKey({ ...renaming, kind: kindNamed(renaming) });
    const namesake = newKey !== key && measures.find((other) => other.key === newKey);
    if (namesake && !(await mayJoin(namesake))) return false;
    reportQueued([renameMeasure(renaming, t('progress.body.renaming', renaming))]);
    return onRenamed(newKey);
  };
  const form = useEditForm(measureRenameInput, { from: label, unit, label }, { save, onDone: onClose });

  return (
    <Sheet title={t('progress.body.renameTitle')} dirty={form.dirty} onClose={onClose}>
      <TextField
        last
        autoFocus
        form={form}
        name="label"
        label={t('progress.body.name')}
        hint={t('progress.body.renameHint', { count })}
      />
      <SubmitButton form={form} title={t('common.save')} />
    </Sheet>
  );
};

export default RenameSheet;
