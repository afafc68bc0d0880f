import { isMembershipRefusal } from '@kettlehour/rules/memberships';
import { useTranslation } from 'react-i18next';
import { ActionButton, Card, Row, Text } from '../../../components';
import { useRefusedWrites } from '../../../src/hooks/outbox';
import { discardWrite } from '../../../src/stores/outbox';
import { reportQueued } from '../../../src/stores/reportQueued';

/** Walk-ins whom the server refused because no membership pays for this class. */
const UnpaidWalkIns = ({ desk: { session, move } }) => {
  const { t } = useTranslation();
  const refused = useRefusedWrites().filter(
    ({ data, code }) => data?.isWalkIn && data.sessionId === session.id && isMembershipRefusal(code),
  );

  const handleLetIn = async (athlete) => {
    const writeId = await move({ athlete }, 'checked_in', { owing: true });
    if (writeId) reportQueued([writeId], t('coach.walkIn.added', { name: athlete.name }));
  };

  return refused.map(({ id, data: { athlete }, reason }) => (
    <Card key={id} tone="waiting" role="group" aria-label={reason}>
      <Text variant="cardTitle">{reason}</Text>
      <Row>
        <ActionButton small kind="plain" title={t('common.sync.discard')} onPress={() => discardWrite(id)} />
        <ActionButton small grow title={t('renewals.owing.letIn')} onPress={() => handleLetIn(athlete)} />
      </Row>
    </Card>
  ));
};

export default UnpaidWalkIns;
