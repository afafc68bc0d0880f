import { closeBoxInput } from '@kettlehour/rules/inputs/profile';
import { SubmitButton } from '../../../components';
import { useLeaveBox } from '../../../src/hooks/account';
import { useInputForm } from '../../../src/hooks/forms';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import BoxNameField from './BoxNameField';
import Consequences from './Consequences';

const CloseBoxScreen = () => {
  const t = useWords();
  const { box } = useMe();
  const form = useInputForm(closeBoxInput, { name: '' }, useLeaveBox().send);

  return (
    <Page title={t('account.close.title')}>
      <Consequences step="close" name={box.name} />
      <BoxNameField form={form} name="name" box={box} />
      <SubmitButton form={form} kind="danger" title={t('account.close.action')} />
    </Page>
  );
};

export default CloseBoxScreen;
