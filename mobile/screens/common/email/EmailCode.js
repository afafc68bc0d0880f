import { confirmEmailInput } from '@kettlehour/rules/inputs/accounts';
import { SubmitButton, Text } from '../../../components';
import { useConfirmEmail } from '../../../src/hooks/account';
import { useInputForm } from '../../../src/hooks/forms';
import { useWords } from '../../../src/i18n/words';
import CodeBoxes from '../CodeBoxes';
import CodeLinks from '../CodeLinks';

const EmailCode = ({ email, onResend, onChangeAddress, onDone }) => {
  const t = useWords();
  const confirming = useConfirmEmail();
  const form = useInputForm(confirmEmailInput, { email, code: '' }, (values) => confirming.send(values).then(onDone));

  return (
    <>
      <Text tone="inkSoft">{t('account.email.sent', { email })}</Text>
      <CodeBoxes form={form} onFilled={form.submit} />
      <SubmitButton form={form} title={t('account.email.confirm')} />
      <CodeLinks onResend={onResend} onChangeAddress={onChangeAddress} />
    </>
  );
};

export default EmailCode;
