import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Column, Row, StatusPill, Text } from '../../../components';
import { nameOf } from '../../../src/utils/personText';

const CoachCard = ({ coach }) => {
  const { t } = useTranslation();
  return (
    <Card>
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
