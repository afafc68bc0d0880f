import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard, MessageLayer, TapGuard } from './components';
import SignedIn from './navigation/SignedIn';
import StorageGuard from './screens/auth/StorageGuard';
import UnreadableScreen from './screens/auth/UnreadableScreen';
import { useChosenFormats } from './src/hooks/formats';
import { FormatsContext } from './src/i18n/formats';
import { WordsProvider } from './src/i18n/words';
import { ServicesContext } from './src/services/ServicesContext';
import { restoreAccount, useAccount } from './src/stores/account';
import { useAppearance } from './src/stores/appearance';
import { useUnreadable } from './src/stores/keptStore';
import { ThemeContext, themes } from './src/theme';
import { onDemand } from './src/utils/onDemand';

const SignedOut = onDemand(() => import('./navigation/SignedOut'));

const Screens = ({ userId }) => {
  if (useUnreadable((errors) => Object.keys(errors).length > 0)) return <UnreadableScreen />;
  return userId ? <SignedIn key={userId} userId={userId} /> : <SignedOut />;
};

const App = ({ services }) => {
  const [opened, setOpened] = useState(false);
  const userId = useAccount((account) => account.userId);
  const systemTheme = useColorScheme();
  const theme = themes[useAppearance().theme] ?? themes[systemTheme] ?? themes.light;
  const formats = useChosenFormats(services.readLocale);

  useEffect(() => {
    restoreAccount(services.storage).then(() => setOpened(true));
  }, [services.storage]);

  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <WordsProvider>
          <FormatsContext value={formats}>
            <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.canvas }}>
              <SafeAreaProvider>
                <StatusBar barStyle={theme.dark || !userId ? 'light-content' : 'dark-content'} />
                <TapGuard>
                  <CrashGuard>
                    <StorageGuard>{opened && <Screens userId={userId} />}</StorageGuard>
                  </CrashGuard>
                  <MessageLayer />
                </TapGuard>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </FormatsContext>
        </WordsProvider>
      </ThemeContext>
    </ServicesContext>
  );
};

export default App;
