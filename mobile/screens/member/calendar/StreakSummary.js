import { formatShortWeekday, formatWeekday } from '@kettlehour/rules/formats';
import { memo } from 'react';
import { View } from 'react-native';
import { Column, Icon, IconTile, Row, Text } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';

const ICONS = { trained: 'check-bold', skipped: 'minus', rest: 'weather-night' };

const StreakSummary = ({ streak: { current, longest, week } }) => {
  const t = useWords();
  const styles = useStyles();
  const today = useBoxToday();
  const todayState = today === week[6].date ? 'rest' : week.find(({ date }) => date === today).state;
  return (
    <Column gap={14}>
      <Row gap={12}>
        <IconTile icon="fire" tone={current > 0 ? 'waiting' : 'inkSoft'} size={44} />
        <Column grow gap={1}>
          <Text variant="section">{t('calendar.streak.days', { count: current })}</Text>
          <Text variant="detail" tone="inkSoft">
            {t(`calendar.streak.today.${todayState}`, { count: current, next: current + 1 })}
          </Text>
        </Column>
        <Column accessible role="group" aria-label={`${t('calendar.streak.longest')}: ${longest}`}>
          <Text variant="figure" tone="highlight" center>
            {longest}
          </Text>
          <Text variant="meta" tone="inkFaint">
            {t('calendar.streak.longest')}
          </Text>
        </Column>
      </Row>
      <Row gap={0} style={styles.week}>
        {week.map(({ date, state }) => (
          <Column
            key={date}
            accessible
            role="img"
            aria-label={t(`calendar.streak.states.${state}`, { day: formatWeekday(date) })}
            gap={4}
            style={styles.day}
          >
            <View style={[styles.disc, date === today && styles.today, state === 'trained' && styles.trained]}>
              {ICONS[state] && (
                <Icon name={ICONS[state]} size={16} tone={state === 'trained' ? 'onFill' : 'inkFaint'} />
              )}
            </View>
            <Text variant="pill" tone={date === today ? 'highlight' : 'inkFaint'} maxFontSizeMultiplier={1.2}>
              {formatShortWeekday(date)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
};

const useStyles = themedStyles(({ colors, tints }) => ({
  week: { justifyContent: 'space-between' },
  day: { alignItems: 'center' },
  disc: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tints.inkSoft.soft,
  },
  today: { borderWidth: 1.5, borderColor: colors.highlight },
  trained: { borderWidth: 0, backgroundColor: colors.positive },
}));

export default memo(StreakSummary);
