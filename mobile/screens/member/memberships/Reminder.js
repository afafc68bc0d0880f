import { isCounted } from '@kettlehour/rules/memberships';
import { isEndingSoon, isUnusedDropIn } from '@kettlehour/rules/renewals';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, IconButton, Link, Text, useIsCrowded } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import SwipeAway from '../banners/SwipeAway';

const titleKey = (membership, today) => {
  if (membership.classesLeft === 0) return 'usedUp';
  return isEndingSoon(membership, today) ? 'ends' : 'low';
};

/** `action` holds the props of its link. */
const Reminder = ({ membership, action, onDismiss }) => {
  const t = useWords('memberships.reminder');
  const today = useBoxToday();
  const { name, daysLeft, classesLeft } = membership;
  const isCrowded = useIsCrowded();
  const isDropIn = isUnusedDropIn(membership);
  const tone = isDropIn ? 'highlight' : 'waiting';

  return (
    <SwipeAway onGone={onDismiss}>
      <Card tone={tone} role="group" aria-label={t('label')} style={styles.card}>
        {!isCrowded && <Icon name={isDropIn ? 'ticket-outline' : 'clock-alert-outline'} size={24} tone={tone} />}
        <Column grow gap={1} style={styles.words}>
          <Text variant="cardTitle" maxFontSizeMultiplier={1.3}>
            {isDropIn ? name : t(titleKey(membership, today), { name, count: daysLeft ?? 0 })}
          </Text>
          <Text variant="detail" tone="inkSoft" maxFontSizeMultiplier={1.3}>
            {isCounted(membership)
              ? t('classesLeft', { count: classesLeft })
              : t(membership.oncePerPerson ? 'choosePlan' : 'keepTraining')}
          </Text>
        </Column>
        {action && <Link {...action} />}
        <IconButton icon="close" size={20} tone="inkSoft" label={t('dismiss')} onPress={onDismiss} />
      </Card>
    </SwipeAway>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 8, paddingRight: 0 },
  words: { marginLeft: 8, marginRight: 4 },
});

export default Reminder;
