import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useMe } from '../src/hooks/me';
import BrowserScene from './BrowserScene';
import { screens } from './routes';
import Stack from './Stack';
import TabBar from './TabBar';
import { tabsFor } from './tabSets';

const { Navigator, Screen } = createBottomTabNavigator();

const OPTIONS = { headerShown: false };

// A browser takes a detached screen's size away, and its list would lose its place.
const DETACHES = Platform.OS !== 'web';
const screenLayout = DETACHES ? undefined : ({ children }) => <BrowserScene>{children}</BrowserScene>;

const Tabs = () => {
  const tabs = tabsFor(useMe());
  return (
    <Navigator
      screenOptions={OPTIONS}
      detachInactiveScreens={DETACHES}
      tabBar={(bar) => <TabBar tabs={tabs} {...bar} />}
    >
      {tabs.map(({ name, root }) => (
        <Screen key={name} name={name}>
          {() => <Stack screens={screens} first={root} detachInactiveScreens={DETACHES} screenLayout={screenLayout} />}
        </Screen>
      ))}
    </Navigator>
  );
};

export default Tabs;
