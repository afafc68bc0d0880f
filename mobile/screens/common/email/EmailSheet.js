import { changeEmailInput } from '@kettlehour/rules/inputs/accounts';
import { useState } from 'react';
import { ActionButton, Callout, Link, Sheet, SubmitButton, Text, TextField } from '../../../components';
import { useRequestEmailCode } from '../../../src/hooks/account';
import { useInputForm } from '../../../src/hooks/forms';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import EmailField from '../EmailField';
import EmailCode from './EmailCode';

const Unconfirmed = ({ email, request, onChangeAddress }) => {
  const t = useWords();
  return (
    <>
      <Callout icon="email-alert-outline" title={t('account.email.unconfirmed')} detail={email} />
      <Text tone="inkSoft">{t('account.email.whyConfirm')}</Text>
      <ActionButton title={t('auth.code.send')} busy={request.busy} onPress={() => request.run()} />
      <Link title={t('auth.code.otherAddress')} onPress={onChangeAddress} />
    </>
  );
};

const NewAddress = ({ form }) => {
  const t = useWords();
  return (
    <>
      <Text tone="inkSoft">{t('account.email.howToChange')}</Text>
      <EmailField form={form} label={t('account.email.new')} next="password" />
      <TextField
        form={form}
        name="password"
        label={t('account.email.password')}
        icon="lock-outline"
        keyboard="password"
        autoComplete="current-password"
        last
      />
      <SubmitButton form={form} title={t('auth.code.send')} />
    </>
  );
};

/** Confirms the account's address, or moves the account to a new one. Both end with a code. */
const EmailSheet = ({ isCodeSent, onClose }) => {
  const t = useWords();
  const { email, emailProved } = useMe().user;
  const [isChanging, setIsChanging] = useState(emailProved !== false);
  const [sent, setSent] = useState(isCodeSent ? { email } : null);
  const request = useRequestEmailCode((answer, change) => setSent({ email: answer.email, change }));
  const anotherAddress = changeEmailInput.refine((change) => change.email !== email, {
    path: ['email'],
    error: t('account.email.same'),
  });
  const form = useInputForm(anotherAddress, { email: '', password: '' }, request.send);

  const handleChangeAddress = () => {
    setIsChanging(true);
    setSent(null);
  };

  return (
    <Sheet
      title={t(isChanging ? 'account.email.changeTitle' : 'account.email.confirmTitle')}
      dirty={form.dirty || Boolean(sent?.change)}
      onClose={onClose}
    >
      {!sent && !isChanging && <Unconfirmed email={email} request={request} onChangeAddress={handleChangeAddress} />}
      {!sent && isChanging && <NewAddress form={form} />}
      {sent && (
        <EmailCode
          email={sent.email}
          onResend={() => request.send(sent.change)}
          onChangeAddress={handleChangeAddress}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
};

export default EmailSheet;
