import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Avatar, Card, confirm, PanelRow, Row } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useActivate, useDecline } from '../../../src/hooks/memberships';
import { formatSince } from '../../../src/utils/dateText';
import { dotted } from '../../../src/utils/membershipText';
import { PENDING_ICON } from '../../common/memberships/membershipLook';
import Price from '../../common/memberships/Price';

/** A pending membership, headed by its `member` where the list names one. */
const RequestCard = ({ request }) => {
  const { t } = useTranslation();
  const now = useNow();
  const activate = useActivate();
  const decline = useDecline();
  const { member, name, createdAt } = request;
  const asked = t('memberships.requests.asked', { when: formatSince(createdAt, now) });
  const head = member
    ? { lead: <Avatar person={member} size={44} />, title: member.name, detail: `${name}\n${asked}` }
    : { icon: PENDING_ICON, tone: 'waiting', title: name, detail: asked };

  const handleDecline = async () => {
    const question = {
      title: t('memberships.requests.declineTitle'),
      message: t('memberships.requests.declineMessage', { name }),
      yes: t('memberships.requests.declineYes'),
    };
    if (await confirm(question)) decline.run(request);
  };

  return (
    <Card tone={head.tone} role="group" aria-label={dotted(member?.name, name)}>
      <PanelRow {...head} style={styles.head}>
        <Price of={request} size={28} />
      </PanelRow>
      <Row>
        <ActionButton
          small
          grow
          kind="plain"
          title={t('memberships.requests.decline')}
          busy={decline.busy}
          disabled={activate.busy}
          onPress={handleDecline}
        />
        <ActionButton
          small
          grow
          title={t('memberships.requests.activate')}
          busy={activate.busy}
          disabled={decline.busy}
          onPress={() => activate.run(request)}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ head: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 } });

export default RequestCard;
