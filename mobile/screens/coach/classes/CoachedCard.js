import { hasEnded } from '@kettlehour/rules/classTimes';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Tap, Text } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useMe } from '../../../src/hooks/me';
import { useRosterAhead } from '../../../src/hooks/roster';
import { useWords } from '../../../src/i18n/words';
import ClassCard from '../../common/classes/ClassCard';

const CoachedCard = ({ session, draft }) => {
  const t = useWords();
  const navigation = useNavigation();
  const { capacity, spotsLeft } = session;
  const taken = capacity - spotsLeft;
  const isOver = hasEnded(session, useNow());
  const opener = {
    onPressIn: useRosterAhead(session.id),
    onPress: () => navigation.navigate('Roster', { sessionId: session.id }),
  };
  return (
    <ClassCard
      session={session}
      timeZone={useMe().box.timeZone}
      tone={draft && 'waiting'}
      {...opener}
      side={
        isOver ? (
          <Icon name="chevron-right" />
        ) : (
          <Tap label={t('schedule.class.taken', { taken, count: capacity })} {...opener} style={styles.count}>
            <Text variant="figure" tone="highlight">
              {taken}
            </Text>
            <Text variant="meta" tone="inkFaint">
              {t('coach.classes.outOf', { capacity })}
            </Text>
          </Tap>
        )
      }
    >
      {draft && (
        <Tap {...opener} style={styles.resume}>
          <Icon name="playlist-edit" size={22} tone="waiting" />
          <Column grow>
            <Text variant="action" tone="waiting">
              {t('coach.classes.resume')}
            </Text>
            <Text variant="meta" tone="inkSoft">
              {t('coach.classes.unposted', { count: draft.count })}
            </Text>
          </Column>
          <Icon name="chevron-right" />
        </Tap>
      )}
    </ClassCard>
  );
};

const styles = StyleSheet.create({
  count: { minWidth: 44, alignItems: 'center' },
  resume: { minHeight: 44, marginVertical: -4, flexDirection: 'row', alignItems: 'center', gap: 10 },
});

export default memo(CoachedCard);
