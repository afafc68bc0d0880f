import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTapGuard } from '../components';
import { useTheme } from '../src/theme';

const NO_TITLE = { enabled: false };

const ThemedContainer = (props) => {
  const { dark, colors } = useTheme();
  const tapGuard = useTapGuard();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.highlight,
        background: colors.canvas,
        card: colors.surface,
        text: colors.ink,
        border: colors.line,
        notification: colors.danger,
      },
    }),
    [dark, colors],
  );
  return <NavigationContainer theme={theme} documentTitle={NO_TITLE} onStateChange={tapGuard.look} {...props} />;
};

export default ThemedContainer;
