import { ScrollView, View } from 'react-native';
import { themedStyles } from '../../src/theme';
import Chip from './Chip';

/** One of `options` ({value, title}), or several when `value` is an array. They wrap, or `scroll` across the page. */
const Chips = ({ label, options, value, onChange, scroll, children }) => {
  const styles = useStyles();
  const several = Array.isArray(value);
  const chips = (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={[styles.chips, !scroll && styles.wrap]}>
      {options.map((option) => {
        const selected = several ? value.includes(option.value) : value === option.value;
        const toggled = () => (selected ? value.filter((kept) => kept !== option.value) : [...value, option.value]);
        return (
          <Chip
            key={String(option.value)}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={selected}
            title={option.title}
            selected={selected}
            onPress={() => onChange(several ? toggled() : option.value)}
          />
        );
      })}
      {children}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      {chips}
    </ScrollView>
  );
};

const useStyles = themedStyles(({ space }) => ({
  chips: { flexDirection: 'row', columnGap: 6 },
  wrap: { flexWrap: 'wrap' },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.page },
  inset: { paddingHorizontal: space.page },
}));

export default Chips;
