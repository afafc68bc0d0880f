import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Tap, Text } from '../components';
import RunningBar from '../screens/member/timer/RunningBar';
import { useWords } from '../src/i18n/words';
import { themedStyles } from '../src/theme';
import useTabsAhead from './useTabsAhead';

const TabButton = ({ name, root, icon, routeKey, selected, navigation }) => {
  const t = useWords();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < 350;
  const tone = selected ? 'highlight' : 'inkFaint';
  const handlePress = () => {
    // The tab's stack hears this, and goes back to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!selected) navigation.navigate(name);
  };
  return (
    <Tap role="tab" aria-selected={selected} onPress={handlePress} style={styles.tab}>
      <Icon name={icon} size={25} tone={tone} />
      <Text
        variant="label"
        size={isNarrow ? 10 : 11}
        tone={tone}
        lines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {t(`common.tabs.${root}`)}
      </Text>
    </Tap>
  );
};

// The bar is drawn again whenever a screen opens or closes in any tab.
const Tab = memo(TabButton);

const TabBar = ({ tabs, state, navigation, insets }) => {
  const styles = useStyles();
  useTabsAhead(navigation);
  return (
    <View>
      <RunningBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ key }, index) => (
          <Tab key={key} {...tabs[index]} routeKey={key} selected={index === state.index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  tab: { flex: 1, minHeight: 62, alignItems: 'center', justifyContent: 'center', gap: 3 },
  label: { letterSpacing: -0.3 },
}));

export default TabBar;
