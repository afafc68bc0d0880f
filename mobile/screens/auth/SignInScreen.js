import { signInInput } from '@kettlehour/rules/inputs/accounts';
import { StyleSheet } from 'react-native';
import { ActionButton, Callout, Link, SubmitButton, TextField } from '../../components';
import { useSignIn } from '../../src/hooks/auth';
import { useInputForm } from '../../src/hooks/forms';
import { useWords } from '../../src/i18n/words';
import { useForcedSignOut } from '../../src/stores/account';
import EmailField from '../common/EmailField';
import AuthPage from './AuthPage';

const SignInScreen = ({ navigation }) => {
  const t = useWords();
  const { reason } = useForcedSignOut();
  const form = useInputForm(signInInput, { email: '', password: '' }, useSignIn().signIn);
  const open = (screen, params) => () => navigation.navigate(screen, { email: form.getValues('email'), ...params });
  return (
    <AuthPage
      first
      title={t('auth.signIn.title')}
      other={{ question: t('auth.signIn.other'), title: t('auth.signUp.title'), onPress: open('SignUp') }}
    >
      {reason && <Callout role="alert" icon="logout" title={t('auth.signIn.signedOut')} detail={reason} />}
      <EmailField form={form} next="password" />
      <TextField
        form={form}
        name="password"
        label={t('auth.password')}
        icon="lock-outline"
        keyboard="password"
        autoComplete="current-password"
        last
      />
      <Link title={t('auth.signIn.forgot')} onPress={open('Code', { purpose: 'reset' })} style={styles.forgot} />
      <SubmitButton form={form} title={t('auth.signIn.title')} />
      <ActionButton kind="soft" title={t('auth.signIn.byCode')} onPress={open('Code', { purpose: 'signIn' })} />
    </AuthPage>
  );
};

const styles = StyleSheet.create({ forgot: { alignSelf: 'flex-end', marginVertical: -10 } });

export default SignInScreen;
