import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../components';
import { formatRx, formatScore } from '../../../src/utils/scoreText';
import BandPill from '../../common/results/BandPill';
import RankRow from './RankRow';
import Figure from './Figure';

const BoardRow = ({ row, count }) => {
  const { t } = useTranslation();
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
      <Figure text={formatScore(row)} />
    </RankRow>
  );
};

const styles = StyleSheet.create({ detail: { rowGap: 2 } });

export default BoardRow;
