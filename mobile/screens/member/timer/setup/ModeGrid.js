import { TIMER_MODES } from '@kettlehour/rules/timer/modes';
import { View } from 'react-native';
import { Icon, Tap, Text, useAnswerFirst, useIsNarrow } from '../../../../components';
import { useWords } from '../../../../src/i18n/words';
import { themedStyles } from '../../../../src/theme';
import { modeName } from '../../../../src/utils/timerText';
import { MODE_ICONS } from '../looks';

const ModeTile = ({ mode, selected, onChoose }) => {
  'use memo';
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const width = useIsNarrow(310) ? '33.33%' : '25%';
  const tone = selected ? 'onFill' : 'ink';
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      onPress={() => selected || onChoose(mode)}
      style={[styles.cell, { width }]}
    >
      <View style={[styles.tile, selected && styles.selected]}>
        <Icon name={MODE_ICONS[mode]} size={26} tone={tone} />
        <Text
          variant="action"
          size={isNarrow ? 11 : 12}
          tone={tone}
          lines={1}
          maxFontSizeMultiplier={1.3}
          adjustsFontSizeToFit
        >
          {modeName(mode)}
        </Text>
      </View>
    </Tap>
  );
};

const ModeGrid = (choice) => {
  'use memo';
  const { value, onChange } = useAnswerFirst(choice);
  const t = useWords();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('timer.setup.mode')} style={styles.grid}>
      {TIMER_MODES.map((mode) => (
        <ModeTile key={mode} mode={mode} selected={mode === value} onChoose={onChange} />
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  tile: {
    minHeight: 70,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));

export default ModeGrid;
