import { StyleSheet } from 'react-native';
import { Avatar, Card, Column, Row, StatusPill, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { personMenuOpener } from '../../../src/stores/personMenu';
import { nameOf } from '../../../src/utils/personText';

const CoachCard = ({ coach, boxId }) => {
  const t = useWords();
  const { user } = useMe();
  return (
    <Card onPress={personMenuOpener(coach, user, { boxId })}>
      <Row gap={12}>
        <Avatar person={coach} size={50} />
        <Column grow gap={4}>
          <Row wrap gap={6}>
            <Text variant="cardTitle" style={styles.name}>
              {nameOf(coach)}
            </Text>
            <StatusPill tone="highlight" title={coach?.specialty || t('common.roles.coach')} />
          </Row>
          {Boolean(coach?.bio) && (
            <Text variant="detail" tone="inkSoft">
              {coach.bio}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ name: { flexShrink: 1 } });

export default CoachCard;
