import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, IconButton, IconTile, Row, Sparkline, Tap, Text } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatAmount, MEASURE_LOOKS, measureName } from '../../../src/utils/progressText';
import SyncPill from '../../common/SyncPill';
import Change from './Change';
import { pointsOf } from './TrendCard';

const MeasureCard = ({ measure, onOpen, onAdd }) => {
  const t = useWords();
  const formats = useFormats();
  const { kind, readings, unit } = measure;
  const { icon, tone } = MEASURE_LOOKS[kind];
  const name = measureName(measure);
  const latest = readings[readings.length - 1];
  const points = useMemo(() => pointsOf(readings, unit), [readings, unit]);
  return (
    <Card style={styles.card}>
      <Tap onPress={latest ? onOpen : onAdd} style={styles.content}>
        <Row gap={10} style={styles.head}>
          <IconTile icon={icon} tone={tone} />
          <Column grow gap={1} style={styles.words}>
            <Text variant="cardTitle">{name}</Text>
            <Text variant="meta" tone="inkSoft">
              {latest ? formats.date(latest.date) : t('progress.entry.none')}
            </Text>
            <SyncPill entry={latest?.write} />
          </Column>
        </Row>
        {latest && (
          <Row wrap style={styles.figures}>
            <Text variant="figure" size={36}>
              {formatAmount(latest)}
            </Text>
            <Change from={readings[0]} to={latest} unit={unit} tone={tone} />
          </Row>
        )}
        {points.length > 1 && <Sparkline points={points} tone={tone} />}
      </Tap>
      <IconButton
        icon="plus-circle"
        size={30}
        tone="brand"
        label={t('progress.body.add', { name })}
        onPress={onAdd}
        style={styles.add}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: 8, padding: 14 },
  head: { paddingRight: 36 },
  words: { alignItems: 'flex-start' },
  figures: { justifyContent: 'space-between' },
  add: { position: 'absolute', top: 10, right: 6 },
});

export default MeasureCard;
