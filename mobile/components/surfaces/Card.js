import { View } from 'react-native';
import { themedStyles, useTheme } from '../../src/theme';
import Tap from '../basics/Tap';

/** A `tone` gives the stripe and wash of a state. A card with `onPress` must hold no other control. */
const Card = ({ tone, style, ...rest }) => {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const Frame = rest.onPress ? Tap : View;
  const state = tone && {
    backgroundColor: tints[tone].wash,
    borderColor: tints[tone].edge,
    borderLeftColor: colors[tone],
  };
  return <Frame style={[styles.card, tone && styles.striped, state, style]} {...rest} />;
};

const useStyles = themedStyles(({ colors, radii }) => ({
  card: {
    gap: 10,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  striped: { borderLeftWidth: 3, paddingLeft: 12 },
}));

export default Card;
