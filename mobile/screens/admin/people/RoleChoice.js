import { ROLES } from '@kettlehour/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Field, Heading, Segments } from '../../../components';
import { usePeople, useSetRole } from '../../../src/hooks/people';
import { useConfirm } from '../../../src/hooks/questions';
import { useWords } from '../../../src/i18n/words';
import HandOverSheet from './HandOverSheet';

const RoleChoice = ({ person, isMe }) => {
  const t = useWords();
  const navigation = useNavigation();
  const setRole = useSetRole(person);
  const hasOtherAdmin = usePeople().data?.some(({ id, role }) => role === 'admin' && id !== person.id);
  const confirm = useConfirm(person.role, isMe && hasOtherAdmin);
  const [lesserRole, setLesserRole] = useState(null);
  const shown = setRole.busy ? setRole.input.role : person.role;

  const questionFor = (role) =>
    isMe
      ? {
          title: t('admin.person.stepDownTitle'),
          message: t(`admin.person.stepDownEffect.${role}`),
          yes: t('admin.person.stepDown'),
        }
      : {
          title: t(`admin.person.make.${role}`, { name: person.name }),
          message: t(`admin.person.effect.${role}`),
          yes: t('admin.person.makeYes'),
          kind: 'main',
        };

  const handleChange = async (role) => {
    if (role === shown) return;
    if (isMe && !hasOtherAdmin) setLesserRole(role);
    else if (await confirm(questionFor(role))) await setRole.run({ role });
  };

  const handleCloseBox = () => {
    setLesserRole(null);
    navigation.navigate('CloseBox');
  };

  return (
    <>
      <Heading title={t('admin.person.role')} />
      <Field hint={t(`admin.person.can.${shown}`)}>
        <Segments
          label={t('admin.person.role')}
          options={ROLES.map((value) => ({ value, title: t(`common.roles.${value}`) }))}
          value={shown}
          onChange={handleChange}
        />
      </Field>
      {lesserRole && (
        <HandOverSheet role={lesserRole} onCloseBox={handleCloseBox} onClose={() => setLesserRole(null)} />
      )}
    </>
  );
};

export default RoleChoice;
