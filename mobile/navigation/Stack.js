import { createStackNavigator } from '@react-navigation/stack';
import { memo } from 'react';
import { useRendererProps } from '../src/services/ServicesContext';

const { Navigator, Screen } = createStackNavigator();

const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A stack of `screens` by route name. Each screen draws its own bar. */
const Stack = ({ screens, first }) => (
  <Navigator initialRouteName={first} screenOptions={OPTIONS} {...useRendererProps('stack')}>
    {Object.entries(screens).map(([name, component]) => (
      <Screen key={name} name={name} component={component} />
    ))}
  </Navigator>
);

export default memo(Stack);
