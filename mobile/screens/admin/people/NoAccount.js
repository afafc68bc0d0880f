import { dateIn } from '@kettlehour/rules/time';
import { useNavigation } from '@react-navigation/native';
import { ActionButton, Card, Column, Heading, Panel, PanelRow, Row, Text } from '../../../components';
import { useWithdrawInvitation } from '../../../src/hooks/addedPeople';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import useInviting from './useInviting';

/** The two ways in which someone who was added comes to an account. */
const NoAccount = ({ person, onEdit }) => {
  const t = useWords('people');
  const formats = useFormats();
  const navigation = useNavigation();
  const { timeZone } = useMe().box;
  const { id, name, email, invitedAt } = person;
  const inviting = useInviting(
    { title: t('invite.askOne', { name }), message: t('invite.askOneMessage', { email }) },
    person,
  );
  const withdrawal = useWithdrawInvitation(person);

  return (
    <>
      <Heading title={t('invite.heading')} />
      <Text variant="detail" tone="inkSoft">
        {t('invite.untold')}
      </Text>
      {invitedAt && (
        <Card tone="highlight">
          <Column gap={1}>
            <Text variant="cardTitle">{t('invite.sentOn', { date: formats.date(dateIn(invitedAt, timeZone)) })}</Text>
            <Text variant="detail" tone="inkSoft">
              {t('invite.waiting')}
            </Text>
          </Column>
          <Row>
            <ActionButton
              small
              grow
              kind="plain"
              title={t('invite.withdraw')}
              busy={withdrawal.busy}
              onPress={() => withdrawal.run()}
            />
            <ActionButton
              small
              grow
              kind="soft"
              title={t('invite.again')}
              busy={inviting.busy}
              onPress={inviting.start}
            />
          </Row>
        </Card>
      )}
      <Panel>
        {!invitedAt && (
          <PanelRow
            icon="email-fast-outline"
            title={t('invite.title')}
            detail={t(email ? 'invite.hint' : 'invite.needsAddress')}
            disabled={inviting.busy}
            onPress={email ? inviting.start : onEdit}
          />
        )}
        <PanelRow
          icon="call-merge"
          tone="highlight"
          title={t('merge.row')}
          detail={t('merge.rowHint')}
          onPress={() => navigation.navigate('AdminMerge', { from: { id, name } })}
        />
      </Panel>
      {inviting.sheet}
    </>
  );
};

export default NoAccount;
