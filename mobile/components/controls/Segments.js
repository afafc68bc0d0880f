import { View } from 'react-native';
import { themedStyles } from '../../src/theme';
import Tap from '../basics/Tap';
import Text from '../basics/Text';

const Segments = ({ label, options, value, onChange, style }) => {
  const styles = useStyles();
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
            style={styles.target}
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
  target: { flex: 1, minHeight: 44, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: 9 },
  selected: { backgroundColor: colors.highlight },
}));

export default Segments;
