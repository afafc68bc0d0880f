import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../../src/i18n/words';
import { themedStyles } from '../../src/theme';
import Column from '../basics/Column';
import Card from '../surfaces/Card';

// An answer this quick would only make the rows flash, and wait for them to be drawn.
const QUICK_MS = 150;

const Skeleton = ({ rows = 4, padded }) => {
  const t = useWords();
  const styles = useStyles();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setSlow(true), QUICK_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.rows, padded && styles.padded]}>
      {Array.from({ length: isSlow ? rows : 0 }, (_, index) => (
        <Card key={index} style={[styles.card, { opacity: 1 - index / (rows + 1) }]}>
          <View style={styles.block} />
          <Column grow gap={10}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </Column>
        </Card>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ tints, radii, space }) => ({
  rows: { minHeight: 80, gap: space.cards },
  padded: { padding: space.page },
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  block: { width: 50, height: 50, borderRadius: radii.tile, backgroundColor: tints.inkSoft.soft },
  line: { width: '70%', height: 12, borderRadius: 6, backgroundColor: tints.inkSoft.soft },
  short: { width: '40%' },
}));

export default Skeleton;
