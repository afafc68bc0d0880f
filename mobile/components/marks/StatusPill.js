import { StyleSheet, View } from 'react-native';
import { styleVariants, useTheme } from '../../src/theme';
import Icon from '../basics/Icon';
import Text from '../basics/Text';

const StatusPill = ({ title, icon, tone = 'inkSoft', style }) => {
  const { colors, tints } = useTheme();
  const backgroundColor = tone === 'onHero' ? colors.heroGlass : tints[tone].soft;
  return (
    <View style={[pillStyle(backgroundColor), style]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="pill" tone={tone} lines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
    </View>
  );
};

const pillStyle = styleVariants((backgroundColor) => ({
  maxWidth: '100%',
  flexDirection: 'row',
  alignItems: 'center',
  gap: 4,
  paddingHorizontal: 9,
  paddingVertical: 4,
  borderRadius: 20,
  backgroundColor,
}));

const styles = StyleSheet.create({ title: { flexShrink: 1 } });

export default StatusPill;
