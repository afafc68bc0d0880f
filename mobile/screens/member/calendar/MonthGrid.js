import { MARKS, weeksOf } from '@kettlehour/rules/calendar';
import { formatMonth, formatWeekday } from '@kettlehour/rules/formats';
import { datesFrom, mondayOf } from '@kettlehour/rules/time';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Row, Tap, Text } from '../../../components';
import { useClosureOn } from '../../../src/hooks/closures';
import { useMe } from '../../../src/hooks/me';
import i18n from '../../../src/i18n';
import { useFormats } from '../../../src/i18n/formats';
import { themedStyles } from '../../../src/theme';
import DayMark from './DayMark';

const describeDay = (date, marks, isClosed, formats) => {
  const counts = MARKS.filter((mark) => marks.includes(mark)).map((mark) =>
    i18n.t(`calendar.counts.${mark}`, { count: marks.filter((other) => other === mark).length }),
  );
  return [formats.day(date), ...(isClosed ? [i18n.t('closures.closed')] : []), ...counts].join(', ');
};

const DayCell = ({ date, marks = [], isToday, isChosen, isClosed, onChoose }) => {
  const formats = useFormats();
  const styles = useStyles();
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      label={describeDay(date, marks, isClosed, formats)}
      onPress={() => onChoose(date)}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isChosen && styles.chosen]}>
        <Text
          variant={isToday || isChosen ? 'cardTitle' : 'body'}
          tone={(isChosen && 'onFill') || (isToday && 'highlight') || (isClosed ? 'inkFaint' : 'ink')}
          style={isClosed && styles.closed}
          maxFontSizeMultiplier={1.2}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      {marks.length > 0 && (
        <Row gap={3} style={[styles.marks, !isToday && !isChosen && styles.tucked]}>
          {marks.slice(0, 3).map((mark, index) => (
            <DayMark key={index} mark={mark} />
          ))}
        </Row>
      )}
    </Tap>
  );
};

// Choosing a day draws two cells again, not the month.
const Day = memo(DayCell);

const MonthGrid = ({ month, entries, today, chosen, onChoose }) => {
  const styles = useStyles();
  const closureOn = useClosureOn(useMe().box.id);
  const marksByDate = useMemo(() => {
    const marks = {};
    for (const { date, mark } of entries) (marks[date] ??= []).push(mark);
    return marks;
  }, [entries]);
  return (
    <View role="radiogroup" aria-label={formatMonth(month)}>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {datesFrom(mondayOf(today), 7).map((date) => (
          <Text key={date} variant="pill" tone="inkFaint" center grow>
            {formatWeekday(date)[0]}
          </Text>
        ))}
      </Row>
      {weeksOf(month).map((week, row) => (
        <Row key={row} gap={0}>
          {week.map((date, column) =>
            date ? (
              <Day
                key={column}
                date={date}
                marks={marksByDate[date]}
                isToday={date === today}
                isChosen={date === chosen}
                isClosed={Boolean(closureOn(date))}
                onChoose={onChoose}
              />
            ) : (
              <View key={column} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  weekdays: { paddingTop: 4, paddingBottom: 8 },
  cell: { flex: 1, height: 46, alignItems: 'center' },
  circle: {
    width: 34,
    height: 34,
    borderRadius: 17,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 1.5, borderColor: colors.highlight },
  chosen: { backgroundColor: colors.highlight },
  closed: { textDecorationLine: 'line-through' },
  marks: { height: 11 },
  // With no circle to clear, marks move up so that they read as this day's and not the next week's.
  tucked: { marginTop: -5 },
}));

export default MonthGrid;
