import { StyleSheet } from 'react-native';
import { ActionButton, Avatar, Card, Icon, PanelRow, Row, Text, useIsNarrow } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useActivate, useDecline } from '../../../src/hooks/memberships';
import { useConfirm } from '../../../src/hooks/questions';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatSince } from '../../../src/utils/dateText';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { PENDING_ICON } from '../../common/memberships/membershipLook';
import Price from '../../common/memberships/Price';

/** A pending membership, headed by its `member` if it names one. `onActivate` gets a promise of whether it worked. */
const RequestCard = ({ request, activated, onActivate }) => {
  const t = useWords();
  const isNarrow = useIsNarrow();
  const formats = useFormats();
  const confirm = useConfirm(activated);
  const now = useNow();
  const activate = useActivate();
  const decline = useDecline();
  const { member, name, createdAt } = request;
  const asked = t('memberships.requests.asked', { when: formatSince(createdAt, now, formats) });
  const head = member
    ? { picture: !isNarrow && <Avatar person={member} size={44} />, title: member.name, detail: `${name}\n${asked}` }
    : { icon: PENDING_ICON, tone: 'waiting', title: name, detail: asked };

  const handleActivate = () => {
    const worked = activate.run(request);
    onActivate?.(worked);
  };

  const handleDecline = async () => {
    const question = {
      title: t('memberships.requests.declineTitle'),
      message: t('memberships.requests.declineMessage', { name }),
      yes: t('memberships.requests.declineYes'),
    };
    if (await confirm(question)) decline.run(request);
  };

  return (
    <Card tone={activated ? 'positive' : head.tone} role="group" aria-label={joinWithDots(member?.name, name)}>
      <PanelRow {...head} style={styles.head}>
        <Price of={request} size={28} />
      </PanelRow>
      {activated ? (
        <Row style={styles.outcome}>
          <Icon name="check-circle" tone="positive" />
          <Text variant="action" tone="positive">
            {t('memberships.requests.activated')}
          </Text>
        </Row>
      ) : (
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
            onPress={handleActivate}
          />
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  head: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  outcome: { minHeight: 44, justifyContent: 'center' },
});

export default RequestCard;
