import { bestOf } from '@kettlehour/rules/progress/prs';
import { valueIn } from '@kettlehour/rules/progress/units';
import { addDays } from '@kettlehour/rules/time';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Chips, Column, Row, Text, TrendGraph } from '../../../components';
import { usePhoneToday } from '../../../src/hooks/progress';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { formatAmount } from '../../../src/utils/progressText';
import Change from './Change';

const RANGE_DAYS = { month: 30, quarter: 91, year: 365, all: undefined };
const SCALES = { s: 'seconds', reps: 'whole', m: 'whole', cal: 'whole', bpm: 'whole' };

export const pointsOf = (log, unit) =>
  log.map((entry) => ({ date: entry.date, value: valueIn(entry, unit), apart: entry.scaled }));

/** A log's graph under its latest entry, or under its best when it is `ranked`. */
const TrendCard = ({ log, unit, ranked, tone }) => {
  const t = useWords();
  const formats = useFormats();
  const today = usePhoneToday();
  const [range, setRange] = useState('all');
  const from = RANGE_DAYS[range] && addDays(today, -RANGE_DAYS[range]);
  const shown = useMemo(() => (from ? log.filter(({ date }) => date >= from) : log), [log, from]);
  const points = useMemo(() => pointsOf(shown, unit), [shown, unit]);

  const lead = ranked ? bestOf(log) : log[log.length - 1];
  const bestTitle = lead.scaled ? 'bestScaled' : 'best';
  // A best is measured against the one that stood before the range's first PR.
  const start = ranked ? shown.find(({ beaten }) => beaten)?.beaten : shown[0];
  const describe = ({ date, value, apart }) =>
    joinWithDots(formatAmount({ value, unit }), apart && t('results.score.scaled'), formats.date(date));
  const [first, last] = [points[0], points[points.length - 1]].map((point) => point && describe(point));

  return (
    <Card style={styles.card}>
      <Column gap={2}>
        <Text variant="caps" tone="inkFaint">
          {t(`progress.trend.${ranked ? bestTitle : 'latest'}`, { date: formats.date(lead.date) })}
        </Text>
        <Row wrap style={styles.figures}>
          <Text variant="figure" size={46}>
            {formatAmount({ value: valueIn(lead, unit), unit })}
          </Text>
          <Change from={start} to={lead} unit={unit} tone={ranked ? 'positive' : tone} />
        </Row>
      </Column>
      <TrendGraph
        points={points}
        from={from}
        to={from && today}
        scale={SCALES[unit]}
        tone={tone}
        label={t('progress.trend.graph', { count: points.length, first, last })}
        describe={describe}
        empty={t('progress.trend.none')}
        apartLabel={t('results.score.scaled')}
      />
      <View style={styles.ranges}>
        <Chips
          label={t('progress.trend.range')}
          options={Object.keys(RANGE_DAYS).map((value) => ({ value, title: t(`progress.trend.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 8 },
  figures: { justifyContent: 'space-between', rowGap: 0 },
  ranges: { alignItems: 'center' },
});

export default memo(TrendCard);
