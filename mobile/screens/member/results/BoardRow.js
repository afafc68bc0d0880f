import { StyleSheet } from 'react-native';
import { Column, Row, Text, useIsNarrow } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { formatRx, formatScore } from '../../../src/utils/scoreText';
import BandPill from '../../common/results/BandPill';
import Figure from '../../common/results/Figure';
import RankRow from './RankRow';

const BoardRow = ({ row, count, workout, boxId }) => {
  const t = useWords();
  const isNarrow = useIsNarrow(360);
  const score = formatScore(row, useMe().user.weightUnit);
  // It explains a band that is higher than those of better scores.
  const division = workout.divisionBands?.[row.division] && t(`common.divisions.${row.division}`);
  const remarks = joinWithDots(!isNarrow && formatRx(row), division);
  return (
    <RankRow
      row={row}
      count={count}
      boxId={boxId}
      spoken={[score, formatRx(row), row.band && t(`common.bands.${row.band}`), division]}
      detail={
        <Row wrap gap={6} style={styles.detail}>
          <BandPill band={row.band} />
          {Boolean(remarks) && (
            <Text variant="meta" tone="inkSoft">
              {remarks}
            </Text>
          )}
        </Row>
      }
    >
      <Column style={styles.score}>
        <Figure text={score} style={row.capped && isNarrow && styles.stacked} />
        {isNarrow && (
          <Text variant="meta" tone="inkSoft">
            {formatRx(row)}
          </Text>
        )}
      </Column>
    </RankRow>
  );
};

const styles = StyleSheet.create({
  detail: { rowGap: 2 },
  score: { alignItems: 'flex-end' },
  stacked: { maxWidth: 60, textAlign: 'right' },
});

export default BoardRow;
