import { View } from 'react-native';
import { useSize } from '../../../components';
import { themedStyles } from '../../../src/theme';
import { CARD_SIZE } from './cardSize';

/** Shows the full-size card shrunk to the free space, so the preview is the very view that is sent. */
const CardPreview = ({ label, children }) => {
  const styles = useStyles();
  const [{ width, height }, measured] = useSize();
  const scale = Math.min(width / CARD_SIZE.width, height / CARD_SIZE.height);

  return (
    <View accessible role="img" aria-label={label} style={styles.stage} {...measured}>
      <View style={[styles.card, scale ? { transform: [{ scale }] } : styles.unmeasured]}>
        {children}
        <View style={styles.edge} />
      </View>
    </View>
  );
};

const CORNER = 32;

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, minHeight: 220, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  card: { ...CARD_SIZE, position: 'absolute', borderRadius: CORNER, overflow: 'hidden' },
  unmeasured: { opacity: 0 },
  edge: { ...CARD_SIZE, position: 'absolute', borderRadius: CORNER, borderWidth: 2, borderColor: colors.fieldLine },
}));

export default CardPreview;
