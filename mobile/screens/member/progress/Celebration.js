import { changeIn, valueIn } from '@kettlehour/rules/progress/units';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ActionButton, HeroCard, Icon, Text } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { themedStyles, useTheme } from '../../../src/theme';
import { formatAmount, formatChange } from '../../../src/utils/progressText';

const GOLDEN_ANGLE = 2.4;

// A flat, even scatter round the trophy.
const CONFETTI = Array.from({ length: 26 }, (_, index) => {
  const reach = 70 + 2.4 * index;
  const angle = index * GOLDEN_ANGLE;
  return {
    tone: ['gold', 'onHero', 'onHeroSoft'][index % 3],
    transform: [
      { translateX: Math.cos(angle) * reach },
      { translateY: Math.sin(angle) * 46 },
      { rotate: `${index * 47}deg` },
    ],
  };
});

const Trophy = () => {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = useSharedValue(0.3);
  const burst = useAnimatedStyle(() => ({ transform: [{ scale: size.value }] }));

  useEffect(() => {
    size.value = withTiming(1, { duration: 320 });
  }, [size]);

  return (
    <Animated.View style={[styles.trophy, burst]}>
      <Icon name="trophy" size={40} tone="gold" />
      {CONFETTI.map(({ tone, transform }, index) => (
        <View key={index} style={[styles.scrap, { backgroundColor: colors[tone], transform }]} />
      ))}
    </Animated.View>
  );
};

/** A new best with its margin, in the unit that it was typed in. */
const Celebration = ({ pr, onDone }) => {
  const t = useWords();
  const formats = useFormats();
  const styles = useStyles();
  const { beaten, unit } = pr;
  const title = t('progress.celebration.title', { kind: t(`progress.kinds.${pr.kind}`) });
  const margin = formatChange(changeIn(beaten, pr, unit), unit, pr.kind);
  const before = { best: formatAmount({ value: valueIn(beaten, unit), unit }), date: formats.date(beaten.date) };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${margin}`);
  }, [title, margin]);

  return (
    <>
      <HeroCard style={styles.card}>
        <Trophy />
        <Text role="heading" variant="caps" size={13} tone="onHeroSoft">
          {title}
        </Text>
        <Text variant="figure" size={64} tone="onHero">
          {formatAmount(pr)}
        </Text>
        <Text variant="sheetTitle" tone="onHero" center>
          {margin}
        </Text>
        <Text variant="detail" tone="onHeroSoft" center>
          {t('progress.celebration.before', before)}
        </Text>
      </HeroCard>
      <ActionButton title={t('common.done')} onPress={onDone} />
    </>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  card: { alignItems: 'center', gap: 2, paddingVertical: 28 },
  trophy: {
    width: 72,
    height: 72,
    marginBottom: 22,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.heroGlass,
  },
  scrap: { position: 'absolute', top: 32, left: 34, width: 4, height: 9, borderRadius: 1.5 },
}));

export default Celebration;
