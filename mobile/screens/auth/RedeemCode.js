import { redeemCodeInput, signUpInput } from '@kettlehour/rules/inputs/accounts';
import { useState } from 'react';
import { Callout, SubmitButton, Text } from '../../components';
import { useSignIn } from '../../src/hooks/auth';
import { useInputForm } from '../../src/hooks/forms';
import { useWords } from '../../src/i18n/words';
import CodeBoxes from '../common/CodeBoxes';
import CodeLinks from '../common/CodeLinks';
import NewPassword from '../common/NewPassword';

const codeAlone = redeemCodeInput.omit({ password: true });
const codeAndPassword = codeAlone.extend({ password: signUpInput.shape.password });

const RedeemCode = ({ email, purpose, onChangeAddress }) => {
  const t = useWords();
  const { redeemCode, requestCode } = useSignIn();
  const [whyPassword, setWhyPassword] = useState(null);
  const setsPassword = purpose === 'reset' || whyPassword !== null;
  const form = useInputForm(setsPassword ? codeAndPassword : codeAlone, { email, code: '', password: '' }, (input) =>
    redeemCode(input).catch((error) => {
      if (error.code !== 'password_required') throw error;
      setWhyPassword(error.message);
    }),
  );
  return (
    <>
      <Text tone="inkSoft">{t('auth.code.sent', { email })}</Text>
      <CodeBoxes form={form} onFilled={setsPassword ? () => form.setFocus('password') : form.submit} />
      {whyPassword && (
        <Callout icon="shield-key-outline" tone="highlight" title={t('auth.code.oneMoreStep')} detail={whyPassword} />
      )}
      {setsPassword && <NewPassword form={form} label={t('auth.newPassword')} />}
      <SubmitButton form={form} title={t(`auth.code.${purpose}.action`)} />
      <CodeLinks onResend={() => requestCode(email)} onChangeAddress={onChangeAddress} />
    </>
  );
};

export default RedeemCode;
