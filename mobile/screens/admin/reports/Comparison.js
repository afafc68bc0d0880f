import { StyleSheet } from 'react-native';
import { Panel, Row, Text, useIsCrowded } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const LONG_FIGURE = 7;

const Figure = ({ text, tone }) => (
  <Text variant="figure" tone={tone} size={text.length > LONG_FIGURE ? 15 : 21} style={styles.cell}>
    {text}
  </Text>
);

/** A table of two periods, which are named by `days`. A row has a `title` and the two `figures` as text. */
const Comparison = ({ title, days: [currentDays, previousDays], rows }) => {
  const t = useWords();
  const nameStyle = useIsCrowded() ? styles.above : styles.beside;
  return (
    <Panel>
      <Row gap={4} style={styles.row}>
        <Text role="heading" variant="cardTitle" style={nameStyle}>
          {title}
        </Text>
        {[currentDays, previousDays].map((days) => (
          <Text key={days} variant="meta" tone="inkFaint" maxFontSizeMultiplier={1.2} style={styles.cell}>
            {days}
          </Text>
        ))}
      </Row>
      {rows.map(({ key, title: name, figures: [current, previous] }) => (
        <Row
          key={key}
          gap={4}
          accessible
          role="group"
          aria-label={t('reports.month.rowLabel', { title: name, current, previous, currentDays, previousDays })}
          style={styles.row}
        >
          <Text maxFontSizeMultiplier={1.3} style={nameStyle}>
            {name}
          </Text>
          <Figure text={current} tone="highlight" />
          <Figure text={previous} tone="inkFaint" />
        </Row>
      ))}
    </Panel>
  );
};

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: 42,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  beside: { flex: 1, minWidth: 0 },
  above: { width: '100%' },
  cell: { flexShrink: 0, width: '27%', textAlign: 'right' },
});

export default Comparison;
