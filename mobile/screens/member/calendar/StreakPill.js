import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet, StatusPill, Tap, Text, useIsNarrow } from '../../../components';
import { useStreak } from '../../../src/hooks/calendar';
import { useWords } from '../../../src/i18n/words';
import StreakSummary from './StreakSummary';

const StreakPill = () => {
  const t = useWords();
  const streak = useStreak();
  const [open, setOpen] = useState(false);
  const isNarrow = useIsNarrow(385);
  if (!streak?.current) return null;
  const words = t('calendar.streak.days', { count: streak.current });
  return (
    <>
      <Tap label={words} onPress={() => setOpen(true)} style={styles.target}>
        <StatusPill icon="fire" tone="waiting" title={isNarrow ? streak.current : words} />
      </Tap>
      {open && (
        <Sheet title={t('calendar.streak.title')} onClose={() => setOpen(false)}>
          <StreakSummary streak={streak} />
          <Text variant="detail" tone="inkSoft">
            {t('calendar.streak.rule')}
          </Text>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  target: { minWidth: 44, minHeight: 44, marginLeft: 'auto', justifyContent: 'center' },
});

export default StreakPill;
