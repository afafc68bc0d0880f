import { useState } from 'react';
import { Panel, PanelRow, Text } from '../../../components';
import { useRequestEmailCode } from '../../../src/hooks/account';
import { useMe, useMeQuery } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import EmailSheet from '../../common/email/EmailSheet';

/** Whether an address has an invitation is told only to someone who has proved it. */
const FindInvitation = () => {
  const t = useWords('people.invitation');
  const { user, invitations } = useMe();
  const { isFetching } = useMeQuery();
  const [stage, setStage] = useState('offered');
  const request = useRequestEmailCode(() => setStage('proving'));
  const hasFoundNone = stage === 'done' && user.emailProved && !isFetching && invitations.length === 0;

  return (
    <>
      {!user.emailProved && (
        <Panel>
          <PanelRow
            icon="email-open-outline"
            title={t('find')}
            detail={t('findHint')}
            disabled={request.busy}
            onPress={() => request.run()}
          />
        </Panel>
      )}
      {hasFoundNone && <Text tone="inkSoft">{t('none', { email: user.email })}</Text>}
      {stage === 'proving' && <EmailSheet isCodeSent onClose={() => setStage('done')} />}
    </>
  );
};

export default FindInvitation;
