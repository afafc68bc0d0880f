import { isSameName } from '@kettlehour/rules/addedPeople';
import { useState } from 'react';
import { Callout } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import InvitationSheet from './InvitationSheet';

/** At `most` so many of the open invitations, those in my own name first. */
const Invitations = ({ most }) => {
  const t = useWords('people.invitation');
  const { user, invitations } = useMe();
  const inOrder = [...invitations].sort((a, b) => isSameName(b.name, user.name) - isSameName(a.name, user.name));
  const [openId, setOpenId] = useState(null);
  const open = invitations.find(({ id }) => id === openId);
  return (
    <>
      {inOrder.slice(0, most).map(({ id, boxName, name }) => (
        <Callout
          key={id}
          tone="brand"
          icon="email-open-outline"
          title={t('title', { boxName })}
          detail={t('as', { name })}
          onPress={() => setOpenId(id)}
        />
      ))}
      {open && <InvitationSheet invitation={open} onClose={() => setOpenId(null)} />}
    </>
  );
};

export default Invitations;
