import { Icon, Row, Tap, useIsCrowded } from '../../../components';
import { themedStyles, useTheme } from '../../../src/theme';
import Figure from '../results/Figure';
import Caption from './Caption';

/** Draws one of FEATS. */
const Feat = ({ icon, tone, title, detail, figure, onPress }) => {
  const styles = useStyles();
  const { tints } = useTheme();
  const isCrowded = useIsCrowded();
  const Frame = onPress ? Tap : Row;
  return (
    <Frame onPress={onPress} style={[styles.feat, { backgroundColor: tints[tone].soft }]}>
      {!isCrowded && <Icon name={icon} tone={tone} size={28} />}
      <Caption title={title} detail={detail} />
      <Figure text={figure} size={32} style={isCrowded && styles.beneath} />
    </Frame>
  );
};

const useStyles = themedStyles(({ radii }) => ({
  feat: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    padding: 12,
    borderRadius: radii.tile,
  },
  beneath: { width: '100%' },
}));

export default Feat;
