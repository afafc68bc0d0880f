import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { dismissQuestion } from '../components';
import PersonMenu from '../screens/member/moderation/PersonMenu';
import NewPr from '../screens/member/progress/NewPr';
import { useMe } from '../src/hooks/me';
import { useDestination, usePlace } from '../src/stores/place';
import { fullScreens, screens } from './routes';
import Stack from './Stack';
import Tabs from './Tabs';
import { tabsFor } from './tabSets';
import ThemedContainer from './ThemedContainer';

const WITH_BOX = { screens: { Tabs, ...fullScreens }, first: 'Tabs' };
const WITHOUT_BOX = { screens: { ...screens, ...fullScreens }, first: 'AddBox' };

const goTo = (navigation, me, { name, params }) => {
  if (name in fullScreens) return navigation.navigate(name, params, { pop: true });
  if (!me.box) return navigation.navigate(WITHOUT_BOX.first, undefined, { pop: true });
  const tabs = tabsFor(me);
  const ownTab = tabs.find(({ root }) => root === name);
  const { key, index, routes } = navigation.getRootState();
  if (!ownTab && index > 0) {
    // Params that are handed down through the tabs would redraw every one of them, twice.
    navigation.dispatch({ ...StackActions.popToTop(), target: key });
    return navigation.navigate(name, params);
  }
  const tab = ownTab ?? tabs[routes[0].state?.index ?? 0];
  const inTab = ownTab ? { screen: name, params, pop: true } : { screen: name, params, initial: false };
  return navigation.navigate('Tabs', { screen: tab.name, params: inTab }, { pop: true });
};

/** The screens of one box for a member, a coach or an admin. It is mounted anew when either changes. */
const BoxNavigator = () => {
  const me = useMe();
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const place = usePlace();

  useEffect(() => {
    // Navigating within the tap draws the screen together with the tap's other changes. A new place is drawn
    // first, since it may replace this navigator.
    const follow = ({ route }) => {
      if (!ready || !route || usePlace.getState() !== place) return;
      useDestination.setState({ route: null });
      goTo(navigation, me, route);
    };
    follow(useDestination.getState());
    return useDestination.subscribe(follow);
  }, [ready, place, navigation, me]);
  useEffect(() => dismissQuestion, []);

  return (
    <ThemedContainer ref={navigation} onReady={() => setReady(true)}>
      <Stack {...(me.box ? WITH_BOX : WITHOUT_BOX)} />
      <NewPr />
      <PersonMenu />
    </ThemedContainer>
  );
};

export default BoxNavigator;
