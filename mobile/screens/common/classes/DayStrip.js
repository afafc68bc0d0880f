import { formatDayNumber, formatMonth, formatShortWeekday } from '@kettlehour/rules/formats';
import { addDays, datesFrom, mondayOf } from '@kettlehour/rules/time';
import { View } from 'react-native';
import { SwipePages, Tap, Text, useAnswerFirst } from '../../../components';
import { useClosureOn } from '../../../src/hooks/closures';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { themedStyles, useTheme } from '../../../src/theme';
import { deepMemo } from '../../../src/utils/deepMemo';
import WeekHeading from './WeekHeading';
import WeekRow from './WeekRow';

const DayButton = ({ day, dots, isChosen, isToday, isClosed, onChoose }) => {
  const t = useWords();
  const formats = useFormats();
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = (isChosen && 'onFill') || (isToday && 'highlight') || (isClosed && 'inkFaint');
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      label={isClosed ? `${formats.day(day)}, ${t('closures.closed')}` : formats.day(day)}
      onPress={() => onChoose(day)}
      style={[styles.day, isToday && styles.today, isChosen && styles.chosen]}
    >
      <Text variant="meta" tone={tone || 'inkFaint'} maxFontSizeMultiplier={1.3}>
        {formatShortWeekday(day)}
      </Text>
      <Text variant="section" tone={tone || 'ink'} maxFontSizeMultiplier={1.3} style={isClosed && styles.closed}>
        {formatDayNumber(day)}
      </Text>
      <View style={styles.dots}>
        {dots?.slice(0, 3).map((dot, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: colors[isChosen ? 'onFill' : dot] }]} />
        ))}
      </View>
    </Tap>
  );
};

const Day = deepMemo(DayButton);

/** One week of the box's days. `dots` maps a date to the tones of its marks. */
const DayStrip = ({ date: value, onChange: onDate, dots }) => {
  'use memo';
  const { value: date, onChange } = useAnswerFirst({ value, onChange: onDate });
  const t = useWords();
  const styles = useStyles();
  const today = useBoxToday();
  const closureOn = useClosureOn(useMe().box.id);
  const handleTurn = (step) => onChange(addDays(date, 7 * step));
  return (
    <View style={styles.strip}>
      <WeekHeading title={formatMonth(date)} onToday={date !== today && (() => onChange(today))} onTurn={handleTurn} />
      <SwipePages onTurn={handleTurn}>
        <WeekRow role="radiogroup" aria-label={t('schedule.day')}>
          {datesFrom(mondayOf(date), 7).map((day, weekday) => (
            <Day
              key={weekday}
              day={day}
              dots={dots?.[day]}
              isChosen={day === date}
              isToday={day === today}
              isClosed={Boolean(closureOn(day))}
              onChoose={onChange}
            />
          ))}
        </WeekRow>
      </SwipePages>
    </View>
  );
};

const useStyles = themedStyles(({ colors, tints, radii }) => ({
  strip: { marginTop: -10 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: tints.highlight.edge },
  chosen: { backgroundColor: colors.highlight, borderColor: colors.highlight },
  closed: { textDecorationLine: 'line-through' },
  dots: { height: 7, flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: 3 },
}));

export default DayStrip;
