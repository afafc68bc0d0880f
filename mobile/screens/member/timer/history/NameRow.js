import { timerNameInput } from '@kettlehour/rules/inputs/timer';
import { canHaveBest } from '@kettlehour/rules/timer/sessions';
import { useState } from 'react';
import { PanelRow, Sheet, SubmitButton, TextField } from '../../../../components';
import { useEditForm } from '../../../../src/hooks/forms';
import { useWords } from '../../../../src/i18n/words';

const NameSheet = ({ title, onSave, onClose }) => {
  const t = useWords();
  const form = useEditForm(timerNameInput, { title: title ?? '' }, { save: (named) => onSave(named), onDone: onClose });
  return (
    <Sheet title={t('timer.result.addName')} dirty={form.dirty} onClose={onClose}>
      <TextField last form={form} name="title" keyboard="name" label={t('timer.result.name')} />
      <SubmitButton form={form} title={t('common.save')} />
    </Sheet>
  );
};

const NameRow = ({ session, onSave }) => {
  const { title } = session;
  const t = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PanelRow
        icon="pencil-outline"
        title={title ?? t('timer.result.addName')}
        detail={canHaveBest(session) && t('timer.result.nameHint')}
        onPress={() => setOpen(true)}
      />
      {open && <NameSheet title={title} onSave={onSave} onClose={() => setOpen(false)} />}
    </>
  );
};

export default NameRow;
