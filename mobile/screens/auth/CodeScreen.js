import { requestCodeInput } from '@kettlehour/rules/inputs/accounts';
import { useState } from 'react';
import { SubmitButton, Text } from '../../components';
import { useSignIn } from '../../src/hooks/auth';
import { useInputForm } from '../../src/hooks/forms';
import { useWords } from '../../src/i18n/words';
import EmailField from '../common/EmailField';
import AuthPage from './AuthPage';
import RedeemCode from './RedeemCode';

/** `purpose` is signIn or reset. */
const CodeScreen = ({ route: { params } }) => {
  const t = useWords();
  const { requestCode } = useSignIn();
  const [sentTo, setSentTo] = useState(null);
  const form = useInputForm(requestCodeInput, { email: params.email }, async ({ email }) => {
    await requestCode(email);
    setSentTo(email);
  });
  return (
    <AuthPage title={t(`auth.code.${params.purpose}.title`)}>
      {sentTo ? (
        <RedeemCode email={sentTo} purpose={params.purpose} onChangeAddress={() => setSentTo(null)} />
      ) : (
        <>
          <Text tone="inkSoft">{t('auth.code.intro')}</Text>
          <EmailField form={form} last />
          <SubmitButton form={form} title={t('auth.code.send')} />
        </>
      )}
    </AuthPage>
  );
};

export default CodeScreen;
