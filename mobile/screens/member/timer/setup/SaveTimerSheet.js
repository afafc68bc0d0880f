import { savedTimerWordsInput } from '@kettlehour/rules/inputs/savedTimers';
import { checkQuota } from '@kettlehour/rules/quotas';
import { searchKey } from '@kettlehour/rules/typed';
import { v4 as newId } from 'uuid';
import { ActionButton, Sheet, SubmitButton, Text, TextField } from '../../../../components';
import { useInputForm } from '../../../../src/hooks/forms';
import { useConfirm } from '../../../../src/hooks/questions';
import { queueSavedTimer, queueTimerRemoval, useSavedTimers } from '../../../../src/hooks/savedTimers';
import { useWords } from '../../../../src/i18n/words';
import { reportQueued } from '../../../../src/stores/reportQueued';
import { timerFormat } from '../../../../src/utils/timerText';

/** Keeps the `timer` that is set up. One with a `savedId` can also be renamed or deleted. */
const SaveTimerSheet = ({ timer: { savedId, mode, config, title, description }, onSaved, onDeleted, onClose }) => {
  const t = useWords();
  const timers = useSavedTimers();
  const opened = timers.find(({ id }) => id === savedId);
  // Two phones that were offline may each have saved a timer under one name.
  const named = (name) => [opened, ...timers].find((each) => each && searchKey(each.title) === searchKey(name));
  const confirm = useConfirm(opened?.id);

  const saveOver = (stored, words) => {
    if (!stored) checkQuota('savedTimers', timers.length + 1);
    const id = stored?.id ?? newId();
    reportQueued([queueSavedTimer({ id, mode, config, ...words })], t('savedTimers.saved'));
    onSaved({ ...words, savedId: id });
    onClose();
  };
  const form = useInputForm(savedTimerWordsInput, { title: title ?? '', description: description ?? '' }, (words) =>
    saveOver(named(words.title), words),
  );
  const replaced = named(form.watch('title'));
  const action = replaced ? (replaced === opened ? 'update' : 'replace') : opened ? 'saveNew' : 'save';

  const handleDelete = async () => {
    const question = {
      title: t('savedTimers.deleteTitle', opened),
      message: t('savedTimers.deleteMessage'),
      yes: t('savedTimers.deleteYes'),
    };
    if (!(await confirm(question))) return;
    reportQueued([queueTimerRemoval(opened)], t('savedTimers.deleted'));
    onDeleted();
    onClose();
  };

  return (
    <Sheet title={t(opened ? 'savedTimers.editTitle' : 'savedTimers.title')} dirty={form.dirty} onClose={onClose}>
      <Text tone="inkSoft">{timerFormat({ mode, config })}</Text>
      <TextField form={form} name="title" label={t('savedTimers.name')} icon="bookmark-outline" last />
      <TextField
        form={form}
        name="description"
        label={t('savedTimers.text')}
        hint={t('savedTimers.textHint')}
        multiline
      />
      <SubmitButton form={form} title={t(`savedTimers.${action}`, { title: replaced?.title })} />
      {action === 'saveNew' && (
        <ActionButton
          kind="soft"
          title={t('savedTimers.rename', opened)}
          onPress={() => form.submitTo((words) => saveOver(opened, words))}
        />
      )}
      {action === 'update' && <ActionButton kind="danger" title={t('common.delete')} onPress={handleDelete} />}
    </Sheet>
  );
};

export default SaveTimerSheet;
