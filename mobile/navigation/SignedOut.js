import CodeScreen from '../screens/auth/CodeScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import Stack from './Stack';
import ThemedContainer from './ThemedContainer';

const SCREENS = { SignIn: SignInScreen, SignUp: SignUpScreen, Code: CodeScreen };

const SignedOut = () => (
  <ThemedContainer>
    <Stack screens={SCREENS} first="SignIn" />
  </ThemedContainer>
);

export default SignedOut;
