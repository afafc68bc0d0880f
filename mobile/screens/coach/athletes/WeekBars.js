import { View } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import ChartCard from '../analytics/ChartCard';

const HEIGHT = 56;
// One class a week must not look like a full bar.
const LEAST_TOP = 4;

const WeekBars = ({ weeks }) => {
  const t = useWords();
  const formats = useFormats();
  const styles = useStyles();
  const counts = weeks.map(({ checkIns }) => checkIns);
  const top = Math.max(LEAST_TOP, ...counts);
  return (
    <ChartCard title={t('coach.athlete.perWeek')}>
      <Column accessible role="img" aria-label={t('coach.athlete.perWeekLabel', { counts: counts.join(', ') })} gap={6}>
        <Row gap={5} style={styles.bars}>
          {weeks.map(({ from, checkIns }) => (
            <Column key={from} grow gap={2}>
              <Text variant="pill" tone="inkFaint" center>
                {checkIns}
              </Text>
              <View style={[styles.bar, checkIns > 0 && [styles.filled, { height: (HEIGHT * checkIns) / top }]]} />
            </Column>
          ))}
        </Row>
        <Row>
          <Text variant="meta" size={11} tone="inkFaint" grow>
            {formats.dayMonth(weeks[0].from)}
          </Text>
          <Text variant="meta" size={11} tone="inkFaint">
            {t('common.today')}
          </Text>
        </Row>
      </Column>
    </ChartCard>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  bars: { alignItems: 'flex-end' },
  bar: { height: 3, borderRadius: 5, backgroundColor: colors.line },
  filled: { backgroundColor: colors.brand },
}));

export default WeekBars;
