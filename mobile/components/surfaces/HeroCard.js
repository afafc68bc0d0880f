import { View } from 'react-native';
import { useServices } from '../../src/services/ServicesContext';
import { themedStyles, useTheme } from '../../src/theme';

/** The violet card. Its text takes the tones onHero and onHeroSoft. */
const HeroCard = ({ style, children, ...rest }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { Gradient } = useServices().views;
  return (
    <View style={[styles.card, style]} {...rest}>
      <Gradient colors={[colors.hero, colors.heroDeep]} />
      {children}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  card: { gap: 8, padding: 16, borderRadius: radii.panel, overflow: 'hidden', backgroundColor: colors.hero },
}));

export default HeroCard;
