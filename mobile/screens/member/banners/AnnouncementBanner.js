import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, IconButton, Tap, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { firstNameOf } from '../../../src/utils/personText';
import SwipeAway from './SwipeAway';

/** A long message leaves room for the classes until it is tapped. */
const AnnouncementBanner = ({ announcement: { text, author }, onDismiss }) => {
  const t = useWords('announcements.banner');
  const [isWhole, setWhole] = useState(false);
  return (
    <SwipeAway onGone={onDismiss}>
      <Card tone="highlight" role="group" aria-label={t('label')} style={styles.card}>
        <Icon name="bullhorn-outline" size={24} tone="highlight" />
        <Tap aria-expanded={isWhole} onPress={() => setWhole(!isWhole)} style={styles.words}>
          <Text variant="cardTitle" lines={1}>
            {t('from', { name: firstNameOf(author) })}
          </Text>
          <Text variant="detail" tone="inkSoft" lines={isWhole ? undefined : 3}>
            {isWhole ? text : text.replace(/\s+/g, ' ')}
          </Text>
        </Tap>
        <IconButton icon="close" size={20} tone="inkSoft" label={t('dismiss')} onPress={onDismiss} />
      </Card>
    </SwipeAway>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 8, paddingRight: 0 },
  words: { flex: 1, gap: 1, minHeight: 44, justifyContent: 'center', marginLeft: 8 },
});

export default AnnouncementBanner;
