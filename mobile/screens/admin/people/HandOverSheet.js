import { stepDownInput } from '@kettlehour/rules/inputs/boxes';
import { isStaff } from '@kettlehour/rules/roles';
import { useTranslation } from 'react-i18next';
import { Link, SelectField, Sheet, SubmitButton, Text } from '../../../components';
import { useInputForm } from '../../../src/hooks/forms';
import { useMe } from '../../../src/hooks/me';
import { usePeople, useSetRole } from '../../../src/hooks/people';

/** The last admin takes a lesser `role` by naming the next one, or closes the box. */
const HandOverSheet = ({ role, onCloseBox, onClose }) => {
  const { t } = useTranslation();
  const { user, box } = useMe();
  const form = useInputForm(stepDownInput, { role, successorId: '' }, useSetRole(user).send);
  const others = usePeople()
    .data.filter(({ id }) => id !== user.id)
    .sort((a, b) => isStaff(b.role) - isStaff(a.role));

  return (
    <Sheet title={t('admin.person.handOver')} onClose={onClose}>
      <Text tone="inkSoft">
        {t(others.length > 0 ? 'admin.person.handOverHint' : 'admin.person.alone', { name: box.name })}
      </Text>
      {others.length > 0 && (
        <>
          <SelectField
            form={form}
            name="successorId"
            label={t('admin.person.successor')}
            icon="shield-crown-outline"
            options={others.map(({ id, name, email }) => ({ value: id, title: `${name} (${email})` }))}
          />
          <SubmitButton form={form} title={t('admin.person.handOverYes')} />
        </>
      )}
      <Link tone="danger" title={t('admin.box.close')} onPress={onCloseBox} />
    </Sheet>
  );
};

export default HandOverSheet;
