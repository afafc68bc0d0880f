import { isSameName } from '@kettlehour/rules/addedPeople';
import { ActionButton, Callout, Link, Loaded, Sheet, Text } from '../../../components';
import { useAnswerInvitation, useInvitation } from '../../../src/hooks/addedPeople';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import MergeImpact from '../../common/people/MergeImpact';

const InvitationSheet = ({ invitation, onClose }) => {
  const t = useWords('people.invitation');
  const { user } = useMe();
  const query = useInvitation(invitation);
  const { accept, decline } = useAnswerInvitation(invitation);
  const { name, boxName } = invitation;

  const renderWarning = (title) => (
    <Callout icon="account-question-outline" title={title} detail={t('otherNameHint')} />
  );

  const renderOffer = (offer) =>
    offer.joinedAs ? (
      renderWarning(t('joinedAs', { name: offer.joinedAs }))
    ) : (
      <>
        <Text tone="inkSoft">{t('effect', { boxName })}</Text>
        <MergeImpact impact={offer} keeper={user} timeZone={offer.timeZone} />
        {!isSameName(name, user.name) && renderWarning(t('otherName', { name: user.name }))}
        <ActionButton title={t('accept')} busy={accept.busy} onPress={() => accept.run(offer.token)} />
      </>
    );

  return (
    <Sheet title={t('question', { name })} onClose={onClose}>
      <Loaded query={query} rows={2}>
        {renderOffer}
      </Loaded>
      <Link title={t('decline')} disabled={accept.busy || decline.busy} onPress={() => decline.run()} />
    </Sheet>
  );
};

export default InvitationSheet;
