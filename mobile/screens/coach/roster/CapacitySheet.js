import { classInput } from '@kettlehour/rules/inputs/classes';
import { useTranslation } from 'react-i18next';
import { Sheet, SubmitButton, TextField, toast } from '../../../components';
import { useInputForm } from '../../../src/hooks/forms';
import { useUpdateClass } from '../../../src/hooks/roster';

const capacityInput = classInput.pick({ capacity: true });

const CapacitySheet = ({ desk: { session }, onClose }) => {
  const { t } = useTranslation();
  const tune = useUpdateClass(session.id);
  const form = useInputForm(capacityInput, { capacity: String(session.capacity) }, async ({ capacity }) => {
    await tune.send({ capacity });
    onClose();
    toast.success(t('coach.options.capacitySet', { count: capacity }));
  });
  return (
    <Sheet title={t('coach.options.capacity')} dirty={form.dirty} onClose={onClose}>
      <TextField
        form={form}
        name="capacity"
        label={t('coach.options.spotsField')}
        hint={t('coach.options.capacityHint')}
        keyboard="whole"
        selectTextOnFocus
        last
      />
      <SubmitButton form={form} title={t('common.save')} />
    </Sheet>
  );
};

export default CapacitySheet;
