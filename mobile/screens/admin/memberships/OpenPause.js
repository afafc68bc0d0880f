import { Link } from '../../../components';
import { useEndPause } from '../../../src/hooks/memberships';
import { reportFailure } from '../../../src/hooks/server';
import { useWords } from '../../../src/i18n/words';
import PauseCallout from '../../common/memberships/PauseCallout';
import { useConfirmedPause } from './useConfirmedPause';

/** A pause that is running or still to come, for an admin to end. */
const OpenPause = ({ membershipId, pause, noAccount, disabled }) => {
  const t = useWords();
  const writes = useEndPause(membershipId);
  const endPause = useConfirmedPause('end', writes, noAccount);
  const handleEnd = () => endPause({ pauseId: pause.id }).catch((error) => reportFailure(error, handleEnd));
  return (
    <PauseCallout pause={pause} icon={null}>
      <Link
        title={t('memberships.pause.end')}
        disabled={disabled || writes.preview.busy || writes.write.busy}
        onPress={handleEnd}
      />
    </PauseCallout>
  );
};

export default OpenPause;
