import { isOnSchedule, mayTakeDown } from '@kettlehour/rules/announcements';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Column, Link, Row, StatusPill, Text } from '../../../components';
import { useTakeDown } from '../../../src/hooks/announcements';
import { useNow } from '../../../src/hooks/clock';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useConfirm } from '../../../src/hooks/questions';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatSince } from '../../../src/utils/dateText';
import { joinWithDots } from '../../../src/utils/joinWithDots';

const SentMessage = ({ announcement }) => {
  const formats = useFormats();
  const { id, text, author, createdAt, until, email } = announcement;
  const t = useWords('announcements');
  const { user, box } = useMe();
  const now = useNow();
  const today = useBoxToday();
  const takeDown = useTakeDown();
  const confirm = useConfirm();

  const handleTakeDown = async () => {
    const message = t('takeDown.message', { context: email ? 'mailed' : undefined });
    if (await confirm({ title: t('takeDown.title'), message, yes: t('takeDown.yes') })) takeDown.run(id);
  };

  return (
    <Card style={styles.card}>
      <Row gap={10}>
        <Avatar person={author} size={32} />
        <Column grow gap={0}>
          <Text variant="cardTitle" lines={1}>
            {author.name}
          </Text>
          <Text variant="meta" tone="inkFaint">
            {joinWithDots(formatSince(createdAt, now, formats), email && t('mailed'))}
          </Text>
        </Column>
        {mayTakeDown(announcement, { id: user.id, role: box.role }) && (
          <Link tone="danger" title={t('takeDown.action')} disabled={takeDown.busy} onPress={handleTakeDown} />
        )}
      </Row>
      <Text>{text}</Text>
      {isOnSchedule(announcement, today) && (
        <Row>
          <StatusPill tone="highlight" title={t('shownUntil', { day: formats.shortDay(until) })} />
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 8, paddingTop: 8 } });

export default SentMessage;
