import { MARKS } from '@kettlehour/rules/calendar';
import { formatMonth } from '@kettlehour/rules/formats';
import { addMonths } from '@kettlehour/rules/time';
import { useWindowDimensions } from 'react-native';
import { Card, IconButton, Row, SwipePages, Text, useAnswerFirst } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import DayMark from './DayMark';
import MonthGrid from './MonthGrid';

const MonthCard = ({ month, onMonth, chosen, onChoose, entries, today }) => {
  'use memo';
  const t = useWords();
  const styles = useStyles();
  const title = useAnswerFirst({ value: month, onChange: onMonth });
  const day = useAnswerFirst({ value: chosen, onChange: onChoose });
  const handleTurn = (step) => title.onChange(addMonths(title.value, step));
  // Inside the page's margins, a day would be narrower than a thumb.
  const isSmall = useWindowDimensions().width < 350;
  return (
    <Card style={[styles.card, isSmall && styles.edgeToEdge]}>
      <Row gap={0}>
        <IconButton icon="chevron-left" label={t('calendar.previousMonth')} onPress={() => handleTurn(-1)} />
        <Text role="heading" aria-live="polite" variant="section" center grow>
          {formatMonth(title.value)}
        </Text>
        <IconButton icon="chevron-right" label={t('calendar.nextMonth')} onPress={() => handleTurn(1)} />
      </Row>
      <SwipePages onTurn={handleTurn}>
        <MonthGrid month={month} entries={entries} today={today} chosen={day.value} onChoose={day.onChange} />
      </SwipePages>
      <Row wrap style={styles.legend}>
        {MARKS.map((mark) => (
          <Row key={mark} gap={4}>
            <DayMark mark={mark} />
            <Text variant="meta" tone="inkSoft">
              {t(`calendar.marks.${mark}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
};

const useStyles = themedStyles(({ colors, radii, space }) => ({
  card: { gap: 0, padding: 4, overflow: 'hidden', borderRadius: radii.panel },
  edgeToEdge: { marginHorizontal: -space.page, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  legend: {
    justifyContent: 'space-evenly',
    columnGap: 4,
    marginHorizontal: -4,
    marginTop: 2,
    paddingTop: 10,
    paddingBottom: 6,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));

export default MonthCard;
