import { createStackNavigator } from '@react-navigation/stack';

const { Navigator, Screen } = createStackNavigator();

const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A stack of `screens` by route name. Each screen draws its own bar. */
const Stack = ({ screens, first, ...rest }) => (
  <Navigator initialRouteName={first} screenOptions={OPTIONS} {...rest}>
    {Object.entries(screens).map(([name, component]) => (
      <Screen key={name} name={name} component={component} />
    ))}
  </Navigator>
);

export default Stack;
