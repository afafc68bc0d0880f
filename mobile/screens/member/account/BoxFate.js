import { useWatch } from 'react-hook-form';
import { Card, ChoiceField, Column, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import SuccessorField from '../../common/people/SuccessorField';
import BoxNameField from './BoxNameField';

export const undecidedFate = ({ id, hasOthers }) => ({
  boxId: id,
  way: hasOthers ? 'handOver' : 'close',
  successorId: '',
  name: '',
});

/** The last admin's choice for one box, held at `index` of the form's `boxes`. */
const BoxFate = ({ form, index, box }) => {
  const t = useWords();
  const at = `boxes.${index}`;
  const way = useWatch({ control: form.control, name: `${at}.way` });
  const { hasOthers } = box;
  const ways = ['handOver', 'close'].map((value) => ({ value, title: t(`account.fate.${value}`) }));

  return (
    <Card tone="waiting" role="group" aria-label={box.name}>
      <Column gap={2}>
        <Text variant="cardTitle">{t('account.fate.onlyAdmin', { name: box.name })}</Text>
        <Text variant="detail" tone="inkSoft">
          {t(hasOthers ? 'account.fate.choose' : 'account.fate.alone')}
        </Text>
      </Column>
      {hasOthers && <ChoiceField form={form} name={`${at}.way`} options={ways} segmented />}
      {way === 'close' ? (
        <BoxNameField form={form} name={`${at}.name`} box={box} />
      ) : (
        <SuccessorField form={form} name={`${at}.successorId`} boxId={box.id} />
      )}
    </Card>
  );
};

export default BoxFate;
