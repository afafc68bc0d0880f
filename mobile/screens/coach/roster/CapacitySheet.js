import { classInput } from '@kettlehour/rules/inputs/classes';
import { useTranslation } from 'react-i18next';
import { Sheet, SubmitButton, TextField, toast } from '../../../components';
import { useClass } from '../../../src/hooks/classes';
import { useEditForm } from '../../../src/hooks/forms';
import { useReadAgain } from '../../../src/hooks/freshness';
import { useUpdateClass } from '../../../src/hooks/roster';

const capacityInput = classInput.pick({ capacity: true });

const CapacitySheet = ({ desk: { session }, onClose }) => {
  const { t } = useTranslation();
  useReadAgain(useClass(session.id));
  const tune = useUpdateClass(session.id);
  const form = useEditForm(
    capacityInput,
    { capacity: String(session.capacity) },
    {
      save: async ({ capacity }) => {
        await tune.send({ capacity });
        toast.success(t('coach.options.capacitySet', { count: capacity }));
      },
      onDone: onClose,
    },
  );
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
