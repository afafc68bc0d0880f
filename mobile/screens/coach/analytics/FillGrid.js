import { formatShortWeekday, formatWeekday } from '@kettlehour/rules/formats';
import { datesFrom, mondayOf } from '@kettlehour/rules/time';
import { View } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import ChartCard from './ChartCard';

const SHADES = [
  { from: 0, shade: 'faint', tone: 'inkSoft' },
  { from: 40, shade: 'light', tone: 'ink' },
  { from: 60, shade: 'medium', tone: 'ink' },
  { from: 80, shade: 'full', tone: 'onFill' },
];

const Label = (text) => <Text variant="meta" size={11} tone="inkFaint" maxFontSizeMultiplier={1.15} {...text} />;

/** A heat map of `slots` ({weekday, hour, fill}), with a row for each hour in which classes start. */
const FillGrid = ({ slots }) => {
  const t = useWords();
  const formats = useFormats();
  const styles = useStyles();
  const days = datesFrom(mondayOf(useBoxToday()), 7);

  const renderCell = (hour, day, index) => {
    const slot = slots.find((known) => known.hour === hour && known.weekday === index + 1);
    if (!slot) {
      return (
        <View key={day} style={styles.cell}>
          <View style={styles.none} />
        </View>
      );
    }
    const { shade, tone } = SHADES.filter(({ from }) => slot.fill >= from).pop();
    const label = t('coach.analytics.heatCell', {
      day: formatWeekday(day),
      time: formats.hour(hour),
      value: slot.fill,
    });
    return (
      <View key={day} accessible role="img" aria-label={label} style={[styles.cell, styles[shade]]}>
        <Text variant="figure" size={16} tone={tone} maxFontSizeMultiplier={1}>
          {slot.fill}
        </Text>
      </View>
    );
  };

  return (
    <ChartCard title={t('coach.analytics.heat')} hint={t('coach.analytics.heatHint')}>
      <Column gap={3}>
        <Row aria-hidden gap={3}>
          <View style={styles.hour} />
          {days.map((day) => (
            <Label key={day} grow center>
              {formatShortWeekday(day)}
            </Label>
          ))}
        </Row>
        {[...new Set(slots.map(({ hour }) => hour))].map((hour) => (
          <Row key={hour} gap={3}>
            <Label aria-hidden style={styles.hour}>
              {formats.hour(hour)}
            </Label>
            {days.map((day, index) => renderCell(hour, day, index))}
          </Row>
        ))}
      </Column>
      <Row aria-hidden wrap gap={10} style={styles.legend}>
        {SHADES.map(({ from, shade }) => (
          <Row key={shade} gap={4}>
            <View style={[styles.swatch, styles[shade]]} />
            <Label>{t('coach.analytics.heatFrom', { value: from })}</Label>
          </Row>
        ))}
      </Row>
    </ChartCard>
  );
};

const useStyles = themedStyles(({ colors, tints }) => ({
  hour: { width: 42 },
  cell: { flex: 1, height: 30, borderRadius: 7, alignItems: 'center', justifyContent: 'center' },
  none: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.line },
  faint: { backgroundColor: tints.brand.wash },
  light: { backgroundColor: tints.brand.soft },
  medium: { backgroundColor: tints.brand.edge },
  full: { backgroundColor: colors.brand },
  legend: { justifyContent: 'flex-end' },
  swatch: { width: 12, height: 12, borderRadius: 3 },
}));

export default FillGrid;
