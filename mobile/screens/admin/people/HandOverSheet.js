import { stepDownInput } from '@kettlehour/rules/inputs/boxes';
import { Link, Loaded, Sheet, SubmitButton, Text } from '../../../components';
import { useHandOvers } from '../../../src/hooks/account';
import { useInputForm } from '../../../src/hooks/forms';
import { useMe } from '../../../src/hooks/me';
import { useSetRole } from '../../../src/hooks/people';
import { useWords } from '../../../src/i18n/words';
import SuccessorField from '../../common/people/SuccessorField';

/** The last admin takes a lesser `role` by naming the next one, or closes the box. */
const HandOverSheet = ({ role, onCloseBox, onClose }) => {
  const t = useWords();
  const { user, box } = useMe();
  const form = useInputForm(stepDownInput, { role, successorId: '' }, useSetRole(user).send);
  const handOvers = useHandOvers();
  const isAlone = handOvers.data?.some(({ id, hasOthers }) => id === box.id && !hasOthers);

  return (
    <Sheet title={t('admin.person.handOver')} onClose={onClose}>
      <Loaded query={handOvers} rows={1}>
        {() => (
          <>
            <Text tone="inkSoft">
              {t(isAlone ? 'admin.person.alone' : 'admin.person.handOverHint', { name: box.name })}
            </Text>
            {!isAlone && (
              <>
                <SuccessorField form={form} name="successorId" boxId={box.id} />
                <SubmitButton form={form} title={t('admin.person.handOverYes')} />
              </>
            )}
          </>
        )}
      </Loaded>
      <Link tone="danger" title={t('admin.box.close')} onPress={onCloseBox} />
    </Sheet>
  );
};

export default HandOverSheet;
