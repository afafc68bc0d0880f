import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMe } from '../src/hooks/me';
import { useRendererProps } from '../src/services/ServicesContext';
import { screens } from './routes';
import Stack from './Stack';
import TabBar from './TabBar';
import { tabsFor } from './tabSets';

const { Navigator, Screen } = createBottomTabNavigator();

const OPTIONS = { headerShown: false };

const Tabs = () => {
  const tabs = tabsFor(useMe());
  const tabsProps = useRendererProps('tabs');
  return (
    <Navigator screenOptions={OPTIONS} tabBar={(bar) => <TabBar tabs={tabs} {...bar} />} {...tabsProps}>
      {tabs.map(({ name, root }) => (
        <Screen key={name} name={name}>
          {() => <Stack screens={screens} first={root} />}
        </Screen>
      ))}
    </Navigator>
  );
};

export default Tabs;
