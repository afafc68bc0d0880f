import { StyleSheet } from 'react-native';
import { Column, Meter, Panel, PanelRow, Row, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import Stars from '../../common/results/Stars';
import ChartCard from './ChartCard';

const RatingCard = ({ title, rating: { count, average, spread } }) => {
  const t = useWords();
  if (count === 0) {
    return (
      <Panel>
        <PanelRow
          icon="star-outline"
          tone="inkSoft"
          title={t('coach.reviews.none')}
          detail={t('coach.reviews.noneHint')}
        />
      </Panel>
    );
  }
  const bars = spread.map((given, index) => (
    <Row
      key={index}
      accessible
      role="group"
      aria-label={`${t('community.review.stars', { count: index + 1 })}: ${given}`}
    >
      <Text variant="pill" tone="inkSoft" center style={styles.stars}>
        {index + 1}
      </Text>
      <Meter share={given / count} tone="gold" style={styles.meter} />
      <Text variant="meta" tone="inkFaint" style={styles.given}>
        {given}
      </Text>
    </Row>
  ));
  return (
    <ChartCard title={title}>
      <Row gap={20}>
        <Column gap={2} style={styles.average}>
          <Text variant="figure" size={44}>
            {average.toFixed(1)}
          </Text>
          <Stars value={Math.round(average * 2) / 2} />
          <Text variant="meta" tone="inkFaint">
            {t('coach.reviews.count', { count })}
          </Text>
        </Column>
        <Column grow gap={2}>
          {bars.reverse()}
        </Column>
      </Row>
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  average: { alignItems: 'center' },
  stars: { minWidth: 9 },
  meter: { flex: 1 },
  given: { minWidth: 22, textAlign: 'right' },
});

export default RatingCard;
