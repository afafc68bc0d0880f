import { withBandsOf } from '@kettlehour/rules/divisions';
import { bandAbove, bandProgress, isVoid } from '@kettlehour/rules/scores';
import { topSetOf } from '@kettlehour/rules/sets';
import { StyleSheet } from 'react-native';
import { Column, HeroCard, IconButton, Meter, Row, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { formatGap, formatPlace, formatRx, formatScore, formatThreshold } from '../../../src/utils/scoreText';
import ResultDetails from '../../common/results/ResultDetails';
import Figure from '../../common/results/Figure';

const MyRank = ({ mine, count, workout: written, onEdit }) => {
  const t = useWords();
  const workout = withBandsOf(written, mine.division);
  const { bands } = workout;
  // My lift reads in the unit that I logged it in.
  const unit = mine.sets && (topSetOf(mine.sets) ?? mine.sets[0]).unit;
  const bandName = (band) => t(`common.bands.${band}`);
  const isDeveloping = mine.band === 'in_development';

  const describeGap = () => {
    if (mine.capped) return t('results.board.beatCap');
    if (isVoid(mine)) return t('results.board.makeLift');
    if (mine.gap === null) return t('results.board.topBand');
    return t('results.board.gap', { gap: formatGap(mine.gap, workout, unit), band: bandName(bandAbove(mine.band)) });
  };

  return (
    <HeroCard style={styles.card}>
      <Row>
        <Text variant="caps" tone="onHeroSoft" grow>
          {t('results.board.you', { place: formatPlace(mine.rank), count })}
        </Text>
        <IconButton
          icon="pencil-outline"
          size={18}
          tone="onHero"
          label={t('results.card.edit')}
          onPress={onEdit}
          style={styles.edit}
        />
      </Row>
      <Row wrap style={styles.score}>
        <Figure text={formatScore(mine)} size={46} tone="onHero" />
        <Column style={styles.band}>
          <Text variant="section" tone="onHero" style={styles.end}>
            {bands ? joinWithDots(bandName(mine.band), !mine.rx && formatRx(mine)) : formatRx(mine)}
          </Text>
          {bands && (
            <Text variant="detail" tone="onHeroSoft" style={styles.end}>
              {describeGap()}
            </Text>
          )}
        </Column>
      </Row>
      <ResultDetails result={mine} tone="onHeroSoft" />
      {bands && (
        <Column gap={8} style={styles.meter}>
          <Meter tone="onHero" share={bandProgress(mine, workout)} />
          <Row>
            <Text variant="detail" tone="onHeroSoft" grow>
              {isDeveloping ? '' : formatThreshold('advanced', workout, unit)}
            </Text>
            <Text variant="detail" tone="onHeroSoft">
              {formatThreshold(isDeveloping ? 'advanced' : 'elite', workout, unit)}
            </Text>
          </Row>
        </Column>
      )}
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2 },
  score: { rowGap: 0 },
  band: { flexGrow: 1, flexShrink: 1 },
  meter: { marginTop: 4 },
  edit: { margin: -14 },
  end: { textAlign: 'right' },
});

export default MyRank;
