import { movementInput } from '@kettlehour/rules/inputs/progress';
import { MOVEMENT_KINDS } from '@kettlehour/rules/progress/kinds';
import { CATEGORIES, isSameName } from '@kettlehour/rules/progress/movements';
import { badInput } from '@kettlehour/rules/refusal';
import { v4 as newId } from 'uuid';
import { ActionButton, ChoiceField, Sheet, SubmitButton, TextField } from '../../../components';
import { useEditForm } from '../../../src/hooks/forms';
import { useLogbook } from '../../../src/hooks/logbook';
import { useReadLogAgain } from '../../../src/hooks/progress';
import { useConfirm } from '../../../src/hooks/questions';
import { useWords } from '../../../src/i18n/words';
import { LOGS, removeRow, saveRow } from '../../../src/stores/progress';
import { reportQueued } from '../../../src/stores/reportQueued';

/** Edits the person's own `movement`, or adds one, starting from `name`. */
const MovementSheet = ({ movement, name, onAdded, onClose }) => {
  const t = useWords();
  const { movements } = useLogbook();
  const start = movement ?? { name, category: 'barbell', kinds: ['1rm'] };
  const entryCount = movement?.entries.filter(({ source }) => source === 'typed').length;
  const confirm = useConfirm(entryCount);
  useReadLogAgain(LOGS.movements, Boolean(movement));

  const handleSave = (_changes, fields) => {
    const id = movement?.id ?? newId();
    const namesake = movements.find((other) => other.id !== id && isSameName(other.name, fields.name));
    if (namesake && fields.name !== movement?.name)
      throw badInput({ name: t('progress.movement.taken', { name: namesake.name }) });
    reportQueued([saveRow(LOGS.movements, { id, ...fields }, fields.name)]);
    onAdded?.(id);
  };
  const form = useEditForm(
    movementInput,
    { name: start.name, category: start.category, kinds: start.kinds },
    { isNew: !movement, save: handleSave, onDone: onClose },
  );

  const handleDelete = async () => {
    const question = {
      title: t('progress.movement.deleteTitle', { name: movement.name }),
      message: t('progress.movement.deleteMessage', { count: entryCount }),
      yes: t('common.delete'),
    };
    if (!(await confirm(question))) return;
    onClose();
    reportQueued([removeRow(LOGS.movements, movement, t('progress.entry.removal', { title: movement.name }))]);
  };

  const optionsOf = (group, values) => values.map((value) => ({ value, title: t(`progress.${group}.${value}`) }));
  return (
    <Sheet
      title={t(movement ? 'progress.movement.edit' : 'progress.movement.new')}
      dirty={form.dirty}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('progress.movement.name')} keyboard="name" />
      <ChoiceField
        form={form}
        name="category"
        label={t('progress.movement.category')}
        options={optionsOf('categories', CATEGORIES)}
      />
      <ChoiceField
        form={form}
        name="kinds"
        label={t('progress.movement.kinds')}
        hint={t('progress.movement.kindsHint')}
        options={optionsOf('kinds', MOVEMENT_KINDS)}
      />
      <SubmitButton form={form} title={t('progress.movement.save')} />
      {movement && <ActionButton small kind="danger" title={t('progress.movement.delete')} onPress={handleDelete} />}
    </Sheet>
  );
};

export default MovementSheet;
