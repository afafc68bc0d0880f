import { View } from 'react-native';
import { themedStyles } from '../../src/theme';
import Tap from '../basics/Tap';
import Text from '../basics/Text';
import { useIsCrowded } from '../basics/useIsNarrow';

const Segments = ({ label, options, value, onChange, style }) => {
  const styles = useStyles();
  const isCrowded = useIsCrowded();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isCrowded ? styles.fitted : styles.equal]}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="label" tone={selected ? 'onFill' : 'inkSoft'} center maxFontSizeMultiplier={1.3}>
                {option.title}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  target: { minHeight: 44, padding: 3 },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: 9 },
  selected: { backgroundColor: colors.highlight },
}));

export default Segments;
