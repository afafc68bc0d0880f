import { useState } from 'react';
import { useRequestEmailCode } from '../../../src/hooks/account';
import { useInvite } from '../../../src/hooks/addedPeople';
import { useMe } from '../../../src/hooks/me';
import { useConfirm } from '../../../src/hooks/questions';
import { useWords } from '../../../src/i18n/words';
import EmailSheet from '../../common/email/EmailSheet';

/** `start` asks the `question`, then invites `person` or everyone. An admin whose address is not proved gets a `sheet`. */
const useInviting = (question, person) => {
  const t = useWords('people.invite');
  const { email, emailProved } = useMe().user;
  const confirm = useConfirm(question);
  const invite = useInvite(person);
  const [isProving, setProving] = useState(false);
  const code = useRequestEmailCode(() => setProving(true));

  const start = async () => {
    const proof = { title: t('proveTitle'), message: t('proveMessage', { email }), yes: t('proveYes') };
    const [asked, write] = emailProved ? [{ ...question, yes: t('send') }, invite] : [proof, code];
    if (await confirm({ ...asked, kind: 'main' })) await write.run();
  };

  const sheet = isProving && <EmailSheet isCodeSent onClose={() => setProving(false)} />;
  return { start, busy: invite.busy || code.busy, sheet };
};

export default useInviting;
