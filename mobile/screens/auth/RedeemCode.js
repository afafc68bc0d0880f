import { redeemCodeInput, signUpInput } from '@kettlehour/rules/inputs/accounts';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout, Link, Row, SubmitButton, Text, toast } from '../../components';
import { useSignIn } from '../../src/hooks/auth';
import { useInputForm } from '../../src/hooks/forms';
import NewPassword from '../common/NewPassword';
import CodeBoxes from './CodeBoxes';

const RESEND_SEC = 60;

const codeAlone = redeemCodeInput.omit({ password: true });
const codeAndPassword = codeAlone.extend({ password: signUpInput.shape.password });

const Resend = ({ email }) => {
  const { t } = useTranslation();
  const { requestCode } = useSignIn();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const wait = RESEND_SEC - Math.max(0, Math.round((now - sentAt) / 1000));

  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);

  const handleResend = async () => {
    setSentAt(Date.now());
    try {
      await requestCode(email);
      toast.success(t('auth.code.resent'));
    } catch (error) {
      setSentAt(0);
      toast.failure(error.message);
    }
  };

  if (wait <= 0) return <Link title={t('auth.code.resend')} onPress={handleResend} />;
  return (
    <Text size={14} tone="inkFaint">
      {t('auth.code.resendIn', { count: wait })}
    </Text>
  );
};

const RedeemCode = ({ email, purpose, onChangeAddress }) => {
  const { t } = useTranslation();
  const { redeemCode } = useSignIn();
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
      <Row wrap style={styles.links}>
        <Resend email={email} />
        <Link title={t('auth.code.otherAddress')} onPress={onChangeAddress} />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ links: { justifyContent: 'space-between' } });

export default RedeemCode;
