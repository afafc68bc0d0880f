import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row, Text } from '../../../components';
import { formatRx, formatScore } from '../../../src/utils/scoreText';
import BandPill from '../../common/results/BandPill';
import RankRow from './RankRow';
import Figure from './Figure';

// Below this, a capped score on one line would squeeze the band.
const NARROW_PX = 360;

const BoardRow = ({ row, count }) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <RankRow
      row={row}
      count={count}
      spoken={[formatScore(row), formatRx(row), row.band && t(`common.bands.${row.band}`)]}
      detail={
        <Row wrap gap={6} style={styles.detail}>
          <BandPill band={row.band} />
          <Text variant="meta" tone="inkSoft">
            {formatRx(row)}
          </Text>
        </Row>
      }
    >
      <Figure text={formatScore(row)} style={row.capped && width < NARROW_PX && styles.stacked} />
    </RankRow>
  );
};

const styles = StyleSheet.create({ detail: { rowGap: 2 }, stacked: { maxWidth: 60, textAlign: 'right' } });

export default BoardRow;
