import { StyleSheet } from 'react-native';
import { themedStyles } from '../../src/theme';
import Icon from '../basics/Icon';
import Spinner from '../basics/Spinner';
import Tap from '../basics/Tap';
import Text from '../basics/Text';
import useIsNarrow from '../basics/useIsNarrow';
import memoControl from '../taps/memoControl';

const TEXT_TONES = {
  main: 'onFill',
  soft: 'brand',
  danger: 'danger',
  plain: 'ink',
  onHero: 'heroDeep',
  glass: 'onHero',
};

/** `kind` is a key of TEXT_TONES; the last two sit on a hero card. `label` replaces the title for screen readers. */
const ActionButton = ({ title, label = title, icon, kind = 'main', small, grow, busy, disabled, style, ...rest }) => {
  const styles = useStyles();
  const tone = TEXT_TONES[kind];
  // Buttons that share a row have room for large words, or for their icons.
  const isCrowded = useIsNarrow(310) && grow;
  return (
    <Tap
      label={label}
      meaning={title}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], small && styles.small, grow && styles.grow, busy && styles.busy, style]}
      {...rest}
    >
      {icon && !isCrowded && <Icon name={icon} size={small ? 18 : 20} tone={tone} style={busy && styles.hidden} />}
      <Text
        variant="action"
        size={small ? 14 : 16}
        tone={tone}
        center
        maxFontSizeMultiplier={grow || small ? 1.3 : 1.6}
        style={busy ? [styles.title, styles.hidden] : styles.title}
      >
        {title}
      </Text>
      {busy && <Spinner tone={tone} style={StyleSheet.absoluteFill} />}
    </Tap>
  );
};

const useStyles = themedStyles(({ colors, tints, radii }) => ({
  button: {
    minHeight: 54,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  small: { minHeight: 44, minWidth: 66, borderRadius: radii.button },
  grow: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 6 },
  busy: { opacity: 1 },
  hidden: { opacity: 0 },
  title: { flexShrink: 1 },
  main: { backgroundColor: colors.brand },
  soft: { backgroundColor: tints.brand.soft },
  danger: { backgroundColor: tints.danger.soft },
  plain: { backgroundColor: tints.inkSoft.soft },
  onHero: { backgroundColor: colors.onHero },
  glass: { backgroundColor: colors.heroGlass },
}));

export default memoControl(ActionButton);
