import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvite } from '../../../src/hooks/addedPeople';
import { useMe } from '../../../src/hooks/me';
import { useConfirm } from '../../../src/hooks/questions';
import EmailSheet from '../../common/email/EmailSheet';

/** `start` asks the `question`, then invites `person` or everyone. An admin whose address is not proved gets a `sheet`. */
const useInviting = (question, person) => {
  const { t } = useTranslation(undefined, { keyPrefix: 'people.invite' });
  const { emailProved } = useMe().user;
  const confirm = useConfirm(question);
  const invite = useInvite(person);
  const [isProving, setProving] = useState(false);

  const start = async () => {
    const proof = { title: t('proveTitle'), message: t('proveMessage'), yes: t('proveYes'), kind: 'main' };
    if (!emailProved) setProving(await confirm(proof));
    else if (await confirm({ ...question, yes: t('send'), kind: 'main' })) await invite.run();
  };

  return { start, busy: invite.busy, sheet: isProving && <EmailSheet onClose={() => setProving(false)} /> };
};

export default useInviting;
