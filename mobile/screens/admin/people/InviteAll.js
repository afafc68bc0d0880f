import { DAILY_INVITATIONS, isUninvited } from '@kettlehour/rules/addedPeople';
import { Callout } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import useInviting from './useInviting';

const InviteAll = ({ people }) => {
  const t = useWords('people.invite');
  const count = people.filter(isUninvited).length;
  const { start, busy, sheet } = useInviting({
    title: t('askAll', { count: Math.min(count, DAILY_INVITATIONS) }),
    message: t('askAllMessage', { limit: DAILY_INVITATIONS }),
  });
  if (count === 0) return null;
  return (
    <>
      <Callout
        tone="highlight"
        icon="email-fast-outline"
        title={t('all', { count })}
        detail={t('allHint')}
        disabled={busy}
        onPress={start}
      />
      {sheet}
    </>
  );
};

export default InviteAll;
