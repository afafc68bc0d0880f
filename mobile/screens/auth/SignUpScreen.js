import { signUpInput } from '@kettlehour/rules/inputs/accounts';
import { SubmitButton, TextField } from '../../components';
import { useSignIn } from '../../src/hooks/auth';
import { useInputForm } from '../../src/hooks/forms';
import { useWords } from '../../src/i18n/words';
import EmailField from '../common/EmailField';
import NewPassword from '../common/NewPassword';
import AuthPage from './AuthPage';
import TermsNote from './TermsNote';

const SignUpScreen = ({ navigation, route }) => {
  const t = useWords();
  const form = useInputForm(signUpInput, { name: '', email: route.params.email, password: '' }, useSignIn().signUp);
  return (
    <AuthPage
      title={t('auth.signUp.title')}
      other={{ question: t('auth.signUp.other'), title: t('auth.signIn.title'), onPress: () => navigation.goBack() }}
    >
      <TextField
        form={form}
        name="name"
        label={t('auth.name')}
        icon="account-outline"
        keyboard="name"
        autoComplete="name"
        next="email"
      />
      <EmailField form={form} next="password" />
      <NewPassword form={form} label={t('auth.password')} />
      <SubmitButton form={form} title={t('auth.signUp.action')} />
      <TermsNote />
    </AuthPage>
  );
};

export default SignUpScreen;
