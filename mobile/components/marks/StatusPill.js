import { StyleSheet } from 'react-native';
import { useTheme } from '../../src/theme';
import Icon from '../basics/Icon';
import Row from '../basics/Row';
import Text from '../basics/Text';

const StatusPill = ({ title, icon, tone = 'inkSoft', style }) => {
  const { colors, tints } = useTheme();
  const backgroundColor = tone === 'onHero' ? colors.heroGlass : tints[tone].soft;
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="pill" tone={tone} lines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 4, borderRadius: 20 },
  title: { flexShrink: 1 },
});

export default StatusPill;
