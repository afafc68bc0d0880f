import { boxFatesInput, deleteAccountInput } from '@kettlehour/rules/inputs/profile';
import { Loaded, SubmitButton, TextField } from '../../../components';
import { useDeleteAccount, useHandOvers } from '../../../src/hooks/account';
import { useInputForm } from '../../../src/hooks/forms';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import BoxFate, { undecidedFate } from './BoxFate';
import Consequences from './Consequences';

const DeleteForm = ({ handOvers }) => {
  const t = useWords();
  const schema = deleteAccountInput.extend(boxFatesInput(handOvers).shape);
  const form = useInputForm(schema, { boxes: handOvers.map(undecidedFate), password: '' }, useDeleteAccount().send);

  return (
    <>
      {handOvers.map((box, index) => (
        <BoxFate key={box.id} form={form} index={index} box={box} />
      ))}
      <TextField
        form={form}
        name="password"
        label={t('account.delete.password')}
        icon="lock-outline"
        keyboard="password"
        autoComplete="current-password"
      />
      <SubmitButton form={form} kind="danger" title={t('account.delete.action')} />
    </>
  );
};

const DeleteAccountScreen = () => {
  const t = useWords();
  const handOvers = useHandOvers();

  return (
    <Page title={t('account.delete.title')}>
      <Consequences step="delete" />
      <Loaded query={handOvers} rows={1}>
        {(boxes) => <DeleteForm key={boxes.map(({ id }) => id).join()} handOvers={boxes} />}
      </Loaded>
    </Page>
  );
};

export default DeleteAccountScreen;
