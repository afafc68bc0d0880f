import { classInput } from '@kettlehour/rules/inputs/classes';
import { Sheet, SubmitButton, TextField, toast } from '../../../components';
import { useClass } from '../../../src/hooks/classes';
import { useEditForm } from '../../../src/hooks/forms';
import { useReadAgain } from '../../../src/hooks/freshness';
import { useUpdateClass } from '../../../src/hooks/roster';
import { useWords } from '../../../src/i18n/words';
import { useDesk } from './DeskContext';

const capacityInput = classInput.pick({ capacity: true });

const CapacitySheet = ({ onClose }) => {
  const { session } = useDesk();
  const t = useWords();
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
